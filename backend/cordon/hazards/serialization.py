"""The one path from hazard rows to JSON values. `HazardSerializer` documents the result.

It reads plain rows: nested model serializers take five times as long. Ids and times are
selected as text, because parsing them into objects would take most of the time of a page.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import orjson
from django.db.models import Func, OuterRef, Subquery, TextField, Value
from django.db.models.functions import Cast

from cordon.accounts.models import Role, User
from cordon.common.compiled_queries import CompiledQuery, Parameter
from cordon.common.lookups import IdIn
from cordon.hazards.choices import OPEN_STATUSES, EventType, PhotoKind
from cordon.hazards.earlier_fixes import get_earlier_fixes
from cordon.hazards.models import Action, Comment, Event, Hazard, Photo, format_ref_no
from cordon.hazards.models.children import HazardChild
from cordon.hazards.visibility import Scope

Row = dict[str, Any]
# JSON name -> ORM lookup or expression.
Columns = dict[str, str | Func | Subquery]

# Django sets the time zone of every connection to UTC.
UTC_TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def _select_id(field: str) -> Func:
    return Cast(field, TextField())


def _select_time(field: str) -> Func:
    return Func(field, Value(UTC_TIME_FORMAT), function="to_char", output_field=TextField())


def _select_user_name(id_field: str) -> Subquery:
    # For a join, the planner would hash the whole user table.
    return Subquery(User.objects.filter(id=OuterRef(id_field)).order_by().values("name"))


HAZARD_COLUMNS: Columns = {
    "id": _select_id("id"),
    "refNo": "ref_number",
    "version": "version",
    "revision": "change_sequence",
    "status": "status",
    "category": "category",
    "risk": "risk",
    "reportedRisk": "reported_risk",
    "description": "description",
    "plantId": _select_id("plant_id"),
    "areaId": _select_id("area_id"),
    "zoneId": _select_id("zone_id"),
    "plantName": "plant__name",
    "areaName": "area__name",
    "zoneName": "zone__name",
    "reporterId": _select_id("reporter_id"),
    "reporterName": _select_user_name("reporter_id"),
    "confidential": "confidential",
    "assigneeId": _select_id("assignee_id"),
    "assigneeName": _select_user_name("assignee_id"),
    "recurring": "recurring",
    "riskNote": "risk_note",
    "likelihood": "likelihood",
    "severity": "severity",
    "reportedAt": _select_time("reported_at"),
    "receivedAt": _select_time("received_at"),
    "acknowledgedAt": _select_time("acknowledged_at"),
    "ackDueAt": _select_time("ack_due_at"),
    "closeDueAt": _select_time("close_due_at"),
    "warnPercent": "warn_percent",
    "closedAt": _select_time("closed_at"),
    "escalationLevel": "escalation_level",
    "returnCount": "return_count",
    "confirmationCount": "confirmation_count",
    "duplicateOfRefNo": "duplicate_of__ref_number",
    "adminMayValidate": "admin_may_validate",
}
ACTION_COLUMNS: Columns = {
    "id": _select_id("id"),
    "byUserId": _select_id("by_user_id"),
    "byUserName": _select_user_name("by_user_id"),
    "description": "description",
    "completedOn": "completed_on",
    "createdAt": _select_time("created_at"),
    "returnCount": "return_count",
    "controlType": "control_type",
    "rootCause": "root_cause",
}
EVENT_COLUMNS: Columns = {
    "id": _select_id("id"),
    "type": "type",
    "actorId": _select_id("actor_id"),
    "actorName": _select_user_name("actor_id"),
    "note": "note",
    "at": _select_time("at"),
    "receivedAt": _select_time("received_at"),
    "changes": "changes",
}
COMMENT_COLUMNS: Columns = {
    "id": _select_id("id"),
    "authorId": _select_id("author_id"),
    "authorName": _select_user_name("author_id"),
    "text": "text",
    "at": _select_time("at"),
}
PHOTO_COLUMNS: Columns = {
    "id": _select_id("id"),
    "kind": "kind",
    "actionId": _select_id("action_id"),
    "uploaded": _select_time("uploaded_at"),
}


def _compile_children_query(model: type[HazardChild], columns: Columns) -> CompiledQuery[Any]:
    children = model._default_manager.filter(IdIn("hazard_id", Parameter("hazard_ids")))
    return CompiledQuery(children.values_list(*columns.values(), _select_id("hazard_id")))


HAZARDS_QUERY = CompiledQuery(
    Hazard.objects.filter(IdIn("id", Parameter("hazard_ids"))).values_list(*HAZARD_COLUMNS.values())
)
ACTIONS_QUERY = _compile_children_query(Action, ACTION_COLUMNS)
EVENTS_QUERY = _compile_children_query(Event, EVENT_COLUMNS)
COMMENTS_QUERY = _compile_children_query(Comment, COMMENT_COLUMNS)
PHOTOS_QUERY = _compile_children_query(Photo, PHOTO_COLUMNS)


def serialize_hazards(hazard_ids: Iterable[UUID], scope: Scope) -> list[Row]:
    """Return the hazards, in order, as the scope's user may see them. Does not filter by scope."""
    ids = [str(hazard_id) for hazard_id in hazard_ids]
    if not ids:
        return []
    rows_by_id = {
        values[0]: dict(zip(HAZARD_COLUMNS, values, strict=True))
        for values in HAZARDS_QUERY.fetch_rows(hazard_ids=ids)
    }
    rows = [rows_by_id[hazard_id] for hazard_id in ids]
    actions = _read_children(ACTIONS_QUERY, ACTION_COLUMNS, ids)
    events = _read_children(EVENTS_QUERY, EVENT_COLUMNS, ids)
    comments = _read_children(COMMENTS_QUERY, COMMENT_COLUMNS, ids)
    photos = _read_children(PHOTOS_QUERY, PHOTO_COLUMNS, ids)

    earlier_fixes = get_earlier_fixes([row["id"] for row in rows if _shows_fixes(row, scope)])
    for row in rows:
        hazard_id = row["id"]
        row["refNo"] = format_ref_no(row["refNo"])
        if row["duplicateOfRefNo"] is not None:
            row["duplicateOfRefNo"] = format_ref_no(row["duplicateOfRefNo"])
        # The flag implies that the reporter is the plant's only EHS reviewer.
        row["adminMayValidate"] = row["adminMayValidate"] and scope.user.has_role(Role.ADMIN)
        row["actions"] = actions[hazard_id]
        row["events"] = events[hazard_id]
        for event in row["events"]:
            event["changes"] = orjson.loads(event["changes"])
        row["comments"] = comments[hazard_id]
        row["earlierFixes"] = earlier_fixes.get(hazard_id, [])
        _attach_photos(row, photos[hazard_id])
        if row["confidential"] and not scope.can_see_reporter(
            plant_id=UUID(row["plantId"]), reporter_id=UUID(row["reporterId"]), confidential=True
        ):
            _hide_reporter(row)
    return rows


def _read_children(
    query: CompiledQuery[Any], columns: Columns, hazard_ids: list[str]
) -> defaultdict[str, list[Row]]:
    rows_by_hazard_id = defaultdict(list)
    for values in query.fetch_rows(hazard_ids=hazard_ids):
        # The last value, which has no name in `columns`, is the hazard's id.
        rows_by_hazard_id[values[-1]].append(dict(zip(columns, values, strict=False)))
    return rows_by_hazard_id


def _shows_fixes(hazard: Row, scope: Scope) -> bool:
    return (
        hazard["recurring"]
        and hazard["status"] in OPEN_STATUSES
        and (hazard["assigneeId"] == str(scope.user.id) or scope.is_ehs_of(UUID(hazard["plantId"])))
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
