from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.hazards.choices import Status
from cordon.hazards.models import Hazard
from cordon.hazards.tests.site import get_hazard
from cordon.locations.tests.factories import ZoneFactory


@pytest.fixture
def report_days_ago(site):
    now = timezone.now()

    def report(*day_counts, **payload):
        results = [
            site.report(occurred_at=now - timedelta(days=day_count), **payload)
            for day_count in day_counts
        ]
        return [Hazard.objects.get(id=result["hazard"]["id"]) for result in results]

    return report


def get_flags():
    hazards = Hazard.objects.order_by("reported_at", "ref_number")
    return list(hazards.values_list("recurring", flat=True))


@pytest.mark.parametrize(
    ("day_counts", "expected_flags"),
    [
        ((90, 30, 0), [False, False, True]),
        ((91, 30, 0), [False, False, False]),
        ((0, 0, 0), [False, False, True]),
        ((30, 0, 60), [False, False, True]),
    ],
    ids=["within 90 days", "beyond 90 days", "same instant", "late sync"],
)
def test_third_hazard_within_90_days_is_flagged(report_days_ago, day_counts, expected_flags):
    report_days_ago(*day_counts)

    assert get_flags() == expected_flags


def test_other_categories_and_zones_do_not_count(site, report_days_ago):
    report_days_ago(4, category="Health")
    report_days_ago(3, zoneId=str(ZoneFactory(plant=site.plant).id))
    report_days_ago(2, 1)

    assert not any(get_flags())


def test_automatic_flag_resends_the_hazard_without_a_new_version(report_days_ago):
    _, newest = report_days_ago(2, 1)
    old_change_sequence = newest.change_sequence

    report_days_ago(3)

    newest.refresh_from_db()
    assert newest.version == 1
    assert newest.change_sequence > old_change_sequence


def test_rejection_clears_the_flag_that_depended_on_it(site, report_days_ago):
    first, *_ = report_days_ago(4, 3, 2, 1)

    site.push(site.ehs, "reject_hazard", first)

    assert get_flags() == [False, False, False, True]


def test_category_change_recomputes_both_groups(site, report_days_ago):
    report_days_ago(6, 5, category="Health")
    moved, *_ = report_days_ago(3, 2, 1)

    site.push(site.ehs, "review_hazard", moved, category="Health")

    assert get_flags() == [False, False, True, False, False]


@pytest.mark.parametrize("manual_flag", [True, False])
def test_manual_flag_is_never_overwritten(site, report_days_ago, manual_flag):
    (hazard,) = report_days_ago(1)
    site.push(site.ehs, "review_hazard", hazard, recurring=manual_flag)

    report_days_ago(3, 2)

    assert get_flags() == [False, False, manual_flag]


@pytest.mark.parametrize(
    ("viewer_name", "fix_count"), [("ehs", 3), ("assignee", 3), ("reporter", 0)]
)
def test_latest_three_fixes_are_shown_to_ehs_and_the_assignee(site, viewer_name, fix_count):
    closed_hazards = [site.create_fixed_hazard(Status.CLOSED) for _ in range(4)]
    hazard = site.create_hazard(Status.ASSIGNED, recurring=True)

    fixes = get_hazard(getattr(site, viewer_name), hazard.id).json()["earlierFixes"]

    assert [fix["refNo"] for fix in fixes] == [
        closed.ref_no for closed in closed_hazards[::-1][:fix_count]
    ]
