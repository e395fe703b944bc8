from collections.abc import Sequence
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from django.db import connection, transaction
from django.utils import timezone

from cordon.common.bulk import copy_rows, encode_json
from cordon.common.concurrency import run_queries_concurrently
from cordon.common.lookups import IdIn
from cordon.escalations.models import SlaJobStatus
from cordon.escalations.recipients import RecipientDirectory
from cordon.escalations.thresholds import LEVEL_BY_STAGE, Crossing, advance_timers
from cordon.hazards.change_counter import INCREMENT_COUNTER_SQL
from cordon.hazards.choices import EventType, TimerStage
from cordon.hazards.models import Escalation, Event, Hazard
from cordon.notifications.models import NotificationType
from cordon.notifications.services import NotificationDraft, create_notifications
from cordon.notifications.sockets import broadcast_change

# A batch holds its hazards' row locks, and briefly the change counter, until it commits.
BATCH_SIZE = 500
# One thread builds its rows while PostgreSQL writes those of the other.
THREAD_COUNT = 2

NOTIFICATION_TYPE_BY_STAGE = {
    TimerStage.WARNED: NotificationType.SLA_WARNING,
    TimerStage.LEVEL_1: NotificationType.ESCALATED_LEVEL_1,
    TimerStage.LEVEL_2: NotificationType.ESCALATED_LEVEL_2,
}

LOADED_FIELDS = (
    *("ref_number", "status", "risk", "category", "plant", "reporter", "assignee"),
    *("reported_at", "acknowledged_at", "ack_hours", "close_hours", "warn_percent"),
    *("ack_stage", "close_stage", "escalation_level", "zone__name", "first_responder__name"),
)

# Not bulk_update and mark_hazards_changed: the first builds a CASE branch per row and field, and
# a second UPDATE of a row in one transaction repeats its index writes and foreign key checks.
SAVE_TIMERS_SQL = f"""
    WITH counter AS ({INCREMENT_COUNTER_SQL})
    UPDATE hazards_hazard AS hazard
    SET change_sequence = counter.value, ack_stage = new.ack_stage, close_stage = new.close_stage,
        escalation_level = new.escalation_level, next_threshold_at = new.next_threshold_at
    FROM counter,
        unnest(%s::uuid[], %s::smallint[], %s::smallint[], %s::smallint[], %s::timestamptz[])
        AS new (id, ack_stage, close_stage, escalation_level, next_threshold_at)
    WHERE hazard.id = new.id
"""
SAVED_FIELDS = ("id", "ack_stage", "close_stage", "escalation_level", "next_threshold_at")


def run_sla_job() -> int:
    """Notify every threshold that has passed, and return the number of hazards processed.

    Its state is in the hazards' rows, so it catches up after downtime and is safe in parallel.
    """
    process_due_hazards = partial(process_batches, timezone.now())
    hazard_count = sum(run_queries_concurrently([process_due_hazards] * THREAD_COUNT))
    SlaJobStatus.objects.update_or_create(id=1, defaults={"finished_at": timezone.now()})
    return hazard_count


def process_batches(now: datetime) -> int:
    hazard_count = 0
    while batch_count := process_batch(now):
        hazard_count += batch_count
    return hazard_count


@transaction.atomic
def process_batch(now: datetime) -> int:
    hazards = list(
        Hazard.objects.filter(next_threshold_at__lte=now)
        .select_related("zone", "first_responder")
        .only(*LOADED_FIELDS)
        # skip_locked: another worker, or a user's change, holds that row.
        .select_for_update(of=["self"], no_key=True, skip_locked=True)
        .order_by("next_threshold_at")[:BATCH_SIZE]
    )
    if not hazards:
        return 0

    crossings = [crossing for hazard in hazards for crossing in advance_timers(hazard, now)]
    copy_rows(Event, [build_event_row(crossing, now) for crossing in crossings])
    notify_crossings(crossings, RecipientDirectory(hazards))
    save_timers(hazards)
    broadcast_change(
        plant_ids={hazard.plant_id for hazard in hazards},
        user_ids={id_ for hazard in hazards for id_ in (hazard.reporter_id, hazard.assignee_id)},
    )
    return len(hazards)


def save_timers(hazards: Sequence[Hazard]) -> None:
    """It takes the change counter, so it is the transaction's last statement."""
    columns = [[getattr(hazard, name) for hazard in hazards] for name in SAVED_FIELDS]
    with connection.cursor() as cursor:
        cursor.execute(SAVE_TIMERS_SQL, columns)


def build_event_row(crossing: Crossing, now: datetime) -> dict[str, Any]:
    level = LEVEL_BY_STAGE[crossing.stage]
    changes = [{"field": "timer", "oldValue": None, "newValue": crossing.timer.value}]
    if level:
        changes.append(
            {"field": "escalationLevel", "oldValue": str(level - 1), "newValue": str(level)}
        )
    return {
        "id": uuid4(),
        "hazard_id": crossing.hazard.id,
        "type": str(EventType.ESCALATED if level else EventType.SLA_WARNING),
        "at": now,
        "received_at": now,
        "changes": encode_json(changes),
    }


def notify_crossings(crossings: Sequence[Crossing], directory: RecipientDirectory) -> None:
    drafts = []
    grants = set()
    for crossing in crossings:
        hazard, _, stage = crossing
        recipients = directory.find_recipients(hazard, stage)
        params = build_params(crossing)
        drafts += [
            NotificationDraft(
                user_id=user_id,
                hazard_id=hazard.id,
                type=NOTIFICATION_TYPE_BY_STAGE[stage],
                params=params,
                is_urgent=stage != TimerStage.WARNED,
            )
            for user_id in recipients.user_ids
        ]
        grants |= {(hazard.id, hazard.plant_id, user_id) for user_id in recipients.escalated_to_ids}

    create_notifications(drafts)
    grant_access(grants)


def grant_access(grants: set[tuple[UUID, UUID, UUID]]) -> None:
    """Store an Escalation for each (hazard id, plant id, user id) that has none."""
    columns = ("hazard_id", "plant_id", "user_id")
    existing = Escalation.objects.filter(IdIn("hazard_id", {id_ for id_, _, _ in grants}))
    new_grants = grants - set(existing.values_list(*columns))
    copy_rows(Escalation, [dict(zip(columns, grant, strict=True)) for grant in new_grants])
    broadcast_change(user_ids={user_id for _, _, user_id in grants})


def build_params(crossing: Crossing) -> dict[str, str]:
    hazard = crossing.hazard
    params = {
        "refNo": hazard.ref_no,
        "zoneName": hazard.zone.name,
        "risk": hazard.risk,
        "category": hazard.category,
        "timer": crossing.timer.value,
    }
    if hazard.first_responder:
        params["responderName"] = hazard.first_responder.name
    return params
