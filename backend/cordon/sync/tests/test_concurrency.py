"""Each thread has its own PostgreSQL connection and commits for real."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from threading import Barrier, Event

import pytest
from django.db import connection, transaction
from django.utils import timezone

from cordon.hazards.change_counter import mark_hazards_changed
from cordon.hazards.models import Hazard
from cordon.hazards.tests.factories import PhotoFactory
from cordon.hazards.tests.site import create_client, post_photo, push_change
from cordon.locations.tests.factories import ZoneFactory
from cordon.notifications.models import Notification

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 6
TIMEOUT_SECONDS = 60


def run_concurrently(functions):
    barrier = Barrier(len(functions), timeout=TIMEOUT_SECONDS)

    def run(function):
        try:
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def push_concurrently(user, changes):
    results = run_concurrently([partial(push_change, user, change) for change in changes])
    return sorted(result["status"] for result in results)


def pull_page(user, cursor):
    page = create_client(user).get("/sync/pull", {"since": cursor}).json()
    return {hazard["id"] for hazard in page["hazards"]}, page["cursor"]


def test_concurrent_resends_have_one_effect(site):
    statuses = push_concurrently(site.reporter, [site.build_report()] * THREAD_COUNT)

    assert statuses == [200] * THREAD_COUNT
    assert (Hazard.objects.count(), Notification.objects.count()) == (1, 1)


def test_one_change_wins_a_version(site):
    hazard = site.create_hazard()
    changes = [site.build_change("review_hazard", hazard) for _ in range(THREAD_COUNT)]

    assert push_concurrently(site.ehs, changes) == [200] + [409] * (THREAD_COUNT - 1)


def test_concurrent_reports_get_the_right_recurring_flags(site):
    now = timezone.now()
    reports = [
        site.build_report(occurred_at=now - timedelta(days=index)) for index in range(THREAD_COUNT)
    ]

    push_concurrently(site.reporter, reports)

    flags = Hazard.objects.order_by("reported_at").values_list("recurring", flat=True)
    assert list(flags) == [False, False] + [True] * (THREAD_COUNT - 2)


def test_reviews_that_swap_zones_do_not_deadlock(site):
    zones = [site.zone, ZoneFactory(plant=site.plant)]
    changes = [
        site.build_change(
            "review_hazard",
            site.create_hazard(zone=zones[index % 2]),
            zoneId=zones[1 - index % 2].id,
        )
        for index in range(THREAD_COUNT)
    ]

    assert push_concurrently(site.ehs, changes) == [200] * THREAD_COUNT


def test_concurrent_uploads_store_one_photo(site, settings, tmp_path):
    backend = "django.core.files.storage.FileSystemStorage"
    settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": {"location": tmp_path}}}
    photo = PhotoFactory(hazard=site.create_hazard())
    upload = partial(post_photo, site.reporter, photo_id=photo.id, hazard_id=photo.hazard_id)

    run_concurrently([upload] * THREAD_COUNT)

    photo.refresh_from_db()
    stored_names = {str(path.relative_to(tmp_path)) for path in tmp_path.rglob("*.jpg")}
    assert stored_names == {photo.file.name, photo.thumbnail.name}


def test_row_committed_late_is_still_pulled(site):
    other_zone = ZoneFactory(plant=site.plant)
    has_started, has_pulled = Event(), Event()

    def write_slowly():
        with transaction.atomic():
            hazard = site.create_hazard(zone=other_zone)
            has_started.set()
            has_pulled.wait(TIMEOUT_SECONDS)
            mark_hazards_changed([hazard.id])
        return str(hazard.id)

    def overtake_and_pull():
        has_started.wait(TIMEOUT_SECONDS)
        site.report()
        _, cursor = pull_page(site.ehs, "")
        has_pulled.set()
        return cursor

    late_hazard_id, cursor = run_concurrently([write_slowly, overtake_and_pull])

    assert pull_page(site.ehs, cursor)[0] == {late_hazard_id}


def test_pull_during_concurrent_writes_misses_no_row(site):
    finished_zone_ids = []

    def write_reports(zone_id):
        try:
            return {site.report(zoneId=zone_id)["hazard"]["id"] for _ in range(8)}
        finally:
            finished_zone_ids.append(zone_id)

    def pull_until_finished():
        pulled_ids, cursor, is_last_pull = set(), "", False
        while not is_last_pull:
            is_last_pull = len(finished_zone_ids) == THREAD_COUNT
            page_ids, cursor = pull_page(site.ehs, cursor)
            pulled_ids |= page_ids
        return pulled_ids

    zones = ZoneFactory.create_batch(THREAD_COUNT, plant=site.plant)
    writers = [partial(write_reports, zone.id) for zone in zones]

    pulled_ids, *written_ids = run_concurrently([pull_until_finished, *writers])

    assert pulled_ids == set().union(*written_ids)
