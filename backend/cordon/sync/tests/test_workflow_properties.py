"""Random histories of changes, checked against invariants and a plain recurring calculation."""

from datetime import timedelta

from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.django import TestCase

from cordon.hazards.models import Hazard
from cordon.hazards.tests.site import Site, get_hazard, post_photo, push_change
from cordon.hazards.workflow import TRANSITIONS, ChangeType
from cordon.locations.tests.factories import ZoneFactory

USER_NAMES = ["reporter", "assignee", "other_assignee", "ehs"]
LATER_CHANGE_TYPES = [value for value in ChangeType if value != ChangeType.CREATE_HAZARD]
# Most steps move the hazard on, so that histories reach the final statuses.
NEXT_STEPS = {
    "Reported": [("ehs", "review_hazard")],
    "Assigned": [("assignee", "acknowledge_hazard")],
    "Acknowledged": [("assignee", "add_action"), ("assignee", "submit_for_validation")],
    "PendingValidation": [("ehs", "close_hazard"), ("ehs", "return_hazard")],
    "Returned": [("assignee", "add_action")],
}
ANY_STEP = st.tuples(st.sampled_from(USER_NAMES), st.sampled_from(LATER_CHANGE_TYPES))


def check_invariants(hazard):
    event_types = [event["type"] for event in hazard["events"]]
    assert hazard["returnCount"] == event_types.count("returned")
    assert (hazard["status"] == "Closed") == (hazard["closedAt"] is not None)
    assert (hazard["acknowledgedAt"] is not None) == ("acknowledged" in event_types)
    if hazard["status"] == "Closed":
        uploaded_ids = {photo["id"] for photo in hazard["photos"] if photo["uploaded"]}
        assert any(
            action["returnCount"] == hazard["returnCount"]
            and uploaded_ids.intersection(action["afterPhotoIds"])
            for action in hazard["actions"]
        )


class WorkflowProperties(TestCase):
    @settings(max_examples=10)
    @given(st.data())
    def test_change_applies_once_or_not_at_all(self, data):
        site = Site()
        hazard = Hazard.objects.get(id=site.report(risk="High")["hazard"]["id"])
        for _ in range(12):
            hazard.refresh_from_db()
            before = get_hazard(site.ehs, hazard.id).json()
            next_step = st.sampled_from(NEXT_STEPS.get(hazard.status, [("ehs", "add_comment")]))
            is_random_step = data.draw(st.integers(0, 3)) == 3
            user_name, change_type = data.draw(ANY_STEP if is_random_step else next_step)
            user = getattr(site, user_name)
            change = site.build_change(change_type, hazard, riskNote="Fenced off")

            result = push_change(user, change)
            after = get_hazard(site.ehs, hazard.id).json()

            if result["status"] == 200:
                assert after["version"] == before["version"] + TRANSITIONS[change_type].is_versioned
                assert after["events"][: len(before["events"])] == before["events"]
            else:
                assert (result["status"] < 500, after) == (True, before)
            assert push_change(user, change)["status"] == result["status"]
            assert get_hazard(site.ehs, hazard.id).json() == after
            check_invariants(after)
            if change_type == "add_action" and not data.draw(st.booleans()):
                photo_id = change["payload"]["afterPhotoIds"][0]
                post_photo(user, photo_id=photo_id, hazard_id=hazard.id, kind="after")

    @settings(max_examples=15)
    @given(
        st.lists(st.sampled_from([0, 0, 10, 45, 90, 91, 135, 200]), min_size=4, max_size=8),
        st.lists(st.sampled_from(["keep", "reject", "recategorize", "move"]), min_size=8),
    )
    def test_recurring_flags_equal_a_full_recalculation(self, day_counts, decisions):
        site, now = Site(), timezone.now()
        reviews = {
            "recategorize": {"category": "Health"},
            "move": {"zoneId": ZoneFactory(plant=site.plant).id},
        }
        for day_count in day_counts:
            site.report(occurred_at=now - timedelta(days=day_count))
        for hazard, decision in zip(Hazard.objects.order_by("ref_number"), decisions, strict=False):
            change_type = "reject_hazard" if decision == "reject" else "review_hazard"
            site.push(site.ehs, change_type, hazard, **reviews.get(decision, {}))

        hazards = list(
            Hazard.objects.exclude(status="Invalid").order_by("reported_at", "ref_number")
        )

        assert [hazard.recurring for hazard in hazards] == [
            sum(
                (earlier.zone_id, earlier.category) == (hazard.zone_id, hazard.category)
                and hazard.reported_at - earlier.reported_at <= timedelta(days=90)
                for earlier in hazards[: index + 1]
            )
            >= 3
            for index, hazard in enumerate(hazards)
        ]
