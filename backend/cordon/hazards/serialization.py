"""The one path from hazard rows to JSON values. `HazardSerializer` documents the result.

It reads `.values()` rows: nested model serializers take five times as long.
"""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from cordon.accounts.models import Role, User
from cordon.common.lookups import IdIn
from cordon.hazards.choices import OPEN_STATUSES, EventType, PhotoKind
from cordon.hazards.earlier_fixes import get_earlier_fixes
from cordon.hazards.models import Action, Comment, Event, Hazard, Photo, format_ref_no
from cordon.hazards.visibility import Scope

Row = dict[str, Any]

# JSON name -> ORM lookup.
HAZARD_COLUMNS = {
    "id": "id",
    "refNo": "ref_number",
    "version": "version",
    "revision": "change_sequence",
    "status": "status",
    "category": "category",
    "risk": "risk",
    "reportedRisk": "reported_risk",
    "description": "description",
    "plantId": "plant_id",
    "areaId": "area_id",
    "zoneId": "zone_id",
    "plantName": "plant__name",
    "areaName": "area__name",
    "zoneName": "zone__name",
    "reporterId": "reporter_id",
    "reporterName": "reporter__name",
    "confidential": "confidential",
    "assigneeId": "assignee_id",
    "assigneeName": "assignee__name",
    "recurring": "recurring",
    "riskNote": "risk_note",
    "likelihood": "likelihood",
    "severity": "severity",
    "reportedAt": "reported_at",
    "receivedAt": "received_at",
    "acknowledgedAt": "acknowledged_at",
    "ackDueAt": "ack_due_at",
    "closeDueAt": "close_due_at",
    "warnPercent": "warn_percent",
    "closedAt": "closed_at",
    "escalationLevel": "escalation_level",
    "returnCount": "return_count",
    "confirmationCount": "confirmation_count",
    "duplicateOfRefNo": "duplicate_of__ref_number",
    "adminMayValidate": "admin_may_validate",
}
ACTION_COLUMNS = {
    "id": "id",
    "byUserId": "by_user_id",
    "byUserName": "by_user__name",
    "description": "description",
    "completedOn": "completed_on",
    "createdAt": "created_at",
    "returnCount": "return_count",
    "controlType": "control_type",
    "rootCause": "root_cause",
}
EVENT_COLUMNS = {
    "id": "id",
    "type": "type",
    "actorId": "actor_id",
    "actorName": "actor__name",
    "note": "note",
    "at": "at",
    "receivedAt": "received_at",
    "changes": "changes",
}
COMMENT_COLUMNS = {
    "id": "id",
    "authorId": "author_id",
    "authorName": "author__name",
    "text": "text",
    "at": "at",
}
PHOTO_COLUMNS = {"id": "id", "kind": "kind", "actionId": "action_id", "uploaded": "uploaded_at"}


def serialize_hazards(hazards: QuerySet[Hazard], viewer: User) -> list[Row]:
    """Return `hazards` with their children as `viewer` may see them. Does not filter by scope."""
    rows = [
        dict(zip(HAZARD_COLUMNS, values, strict=True))
        for values in hazards.values_list(*HAZARD_COLUMNS.values())
    ]
    if not rows:
        return []
    hazard_ids = [row["id"] for row in rows]
    actions = _read_children(Action.objects.all(), ACTION_COLUMNS, hazard_ids)
    events = _read_children(Event.objects.all(), EVENT_COLUMNS, hazard_ids)
    comments = _read_children(Comment.objects.all(), COMMENT_COLUMNS, hazard_ids)
    photos = _read_children(Photo.objects.all(), PHOTO_COLUMNS, hazard_ids)

    scope = Scope(viewer)
    earlier_fixes = get_earlier_fixes([row["id"] for row in rows if _shows_fixes(row, scope)])
    for row in rows:
        hazard_id = row["id"]
        row["refNo"] = format_ref_no(row["refNo"])
        if row["duplicateOfRefNo"] is not None:
            row["duplicateOfRefNo"] = format_ref_no(row["duplicateOfRefNo"])
        # The flag implies that the reporter is the plant's only EHS reviewer.
        row["adminMayValidate"] = row["adminMayValidate"] and viewer.has_role(Role.ADMIN)
        row["actions"] = actions[hazard_id]
        row["events"] = events[hazard_id]
        row["comments"] = comments[hazard_id]
        row["earlierFixes"] = earlier_fixes.get(hazard_id, [])
        _attach_photos(row, photos[hazard_id])
        if not scope.can_see_reporter(
            plant_id=row["plantId"], reporter_id=row["reporterId"], confidential=row["confidential"]
        ):
            _hide_reporter(row)
    return rows


def _read_children(
    children: QuerySet[Any], columns: dict[str, str], hazard_ids: list[UUID]
) -> defaultdict[UUID, list[Row]]:
    rows_by_hazard_id = defaultdict(list)
    values_list = children.filter(IdIn("hazard_id", hazard_ids)).values_list(
        "hazard_id", *columns.values()
    )
    for hazard_id, *values in values_list:
        rows_by_hazard_id[hazard_id].append(dict(zip(columns, values, strict=True)))
    return rows_by_hazard_id


def _shows_fixes(hazard: Row, scope: Scope) -> bool:
    return (
        hazard["recurring"]
        and hazard["status"] in OPEN_STATUSES
        and (hazard["assigneeId"] == scope.user.id or scope.is_ehs_of(hazard["plantId"]))
    )


def _attach_photos(hazard: Row, photos: list[Row]) -> None:
    photo_ids = defaultdict(list)
    for photo in photos:
        photo["uploaded"] = photo["uploaded"] is not None
        photo_ids[photo.pop("actionId"), photo["kind"]].append(photo["id"])
    hazard["photos"] = photos
    hazard["photoIds"] = photo_ids[None, PhotoKind.HAZARD]
    for action in hazard["actions"]:
        action["beforePhotoIds"] = photo_ids[action["id"], PhotoKind.BEFORE]
        action["afterPhotoIds"] = photo_ids[action["id"], PhotoKind.AFTER]


def _hide_reporter(hazard: Row) -> None:
    """Remove the reporter from the report and their comments. Their other work stays named."""
    for event in hazard["events"]:
        if event["type"] == EventType.REPORTED:
            event["actorId"] = event["actorName"] = None
    for comment in hazard["comments"]:
        if comment["authorId"] == hazard["reporterId"]:
            comment["authorId"] = comment["authorName"] = None
    hazard["reporterId"] = hazard["reporterName"] = None
