from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.notifications import delivery, publisher
from cordon.notifications.services import create_notifications
from cordon.notifications.tasks import deliver_pushes
from cordon.notifications.tests.factories import DraftFactory, NotificationFactory
from cordon_dev.deployment.waiting import wait_until

pytestmark = pytest.mark.django_db


def test_nothing_is_sent_before_commit(user, sent_pushes, mailoutbox):
    create_notifications([DraftFactory(user_id=user.id, is_urgent=True)])

    assert (sent_pushes, mailoutbox) == ([], [])


def test_push_is_sent_once(user, notify_users, sent_pushes):
    notify_users(user)

    deliver_pushes()

    assert [push.user_id for push in sent_pushes] == [user.id]


def test_push_switch_stops_only_push(notify_users, sent_pushes, mailoutbox):
    user = UserFactory(push_enabled=False)

    notify_users(user, is_urgent=True)

    assert (len(sent_pushes), len(mailoutbox), user.notifications.count()) == (0, 1, 1)


def test_user_deactivated_before_delivery_gets_nothing(notify_users, sent_pushes, mailoutbox):
    notify_users(UserFactory(is_active=False), is_urgent=True)

    assert (sent_pushes, mailoutbox) == ([], [])


def test_push_has_no_hazard_id_when_user_may_not_open_it(user, notify_users, sent_pushes):
    notify_users(user, type="confirmed_closed")

    assert sent_pushes[0].hazard_id is None


def test_no_task_is_queued_without_device_or_email(user, relay, notify_users, monkeypatch):
    task_names = []
    monkeypatch.setattr(publisher, "queue_tasks", task_names.extend)

    notify_users(user)

    assert task_names == []


def test_backlog_is_sent_newest_first(user, sent_pushes, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", 1)
    older = NotificationFactory(user=user, push_due_at=timezone.now() - timedelta(hours=1))
    newer = NotificationFactory(user=user, push_due_at=timezone.now())

    deliver_pushes()

    assert [push.notification_id for push in sent_pushes] == [newer.id, older.id]


@pytest.mark.parametrize(("minutes", "expected_count"), [(4, 0), (5, 1)])
def test_claimed_batch_is_sent_again_only_after_claim_timeout(
    sent_pushes, time_machine, minutes, expected_count
):
    NotificationFactory(push_due_at=timezone.now())
    delivery.claim_batch("push_due_at")
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes, seconds=1))

    deliver_pushes()

    assert len(sent_pushes) == expected_count


@pytest.mark.parametrize(("age_seconds", "expected_delay_seconds"), [(0, 5), (40, 40), (3600, 300)])
def test_retry_delay_follows_age_within_bounds(age_seconds, expected_delay_seconds):
    now = timezone.now()

    retry_at = delivery.compute_retry_time(created_at=now - timedelta(seconds=age_seconds), now=now)

    assert retry_at == now + timedelta(seconds=expected_delay_seconds)


def test_retries_stop_after_three_days():
    now = timezone.now()

    assert delivery.compute_retry_time(created_at=now - timedelta(hours=73), now=now) is None


def claim_on_own_connection(due_field):
    try:
        return delivery.claim_batch(due_field)
    finally:
        connection.close()


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("first_due_field", "expected_count"), [("email_due_at", 1), ("push_due_at", 0)]
)
def test_push_claim_during_another_claim(first_due_field, expected_count):
    NotificationFactory(push_due_at=timezone.now(), email_due_at=timezone.now())

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        delivery.claim_batch(first_due_field)
        push_claim = executor.submit(claim_on_own_connection, "push_due_at")
        wait_until(lambda: push_claim.done() or is_blocking_another_connection(), "the push claim")

    assert len(push_claim.result()) == expected_count
