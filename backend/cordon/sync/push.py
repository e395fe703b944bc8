"""Applies a phone's ordered batch of changes, each in its own transaction."""

import logging
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from psycopg.errors import UniqueViolation
from rest_framework import status
from rest_framework.exceptions import APIException

from cordon.accounts.models import User
from cordon.common.errors import ApiError, describe_error
from cordon.common.logs import format_traceback
from cordon.common.serializers import validate_input
from cordon.hazards.serialization import serialize_hazards
from cordon.hazards.services.changes import Change, apply_change
from cordon.hazards.services.context import BatchCache
from cordon.hazards.visibility import Scope
from cordon.hazards.workflow import TRANSITIONS, ChangeType
from cordon.sync.models import AppliedChange
from cordon.sync.serializers import ChangeSerializer

logger = logging.getLogger(__name__)

MAX_CHANGE_COUNT = 200


@dataclass
class Batch:
    """The state that the changes of one push share."""

    scope: Scope
    cache: BatchCache = field(default_factory=BatchCache)
    created_hazard_ids: set[UUID] = field(default_factory=set)
    # These ids are as the phone sent them, because a malformed change fails its hazard too.
    failed_hazard_ids: set[str] = field(default_factory=set)
    uncreated_hazard_ids: set[str] = field(default_factory=set)

    def filter_visible_ids(self, hazard_ids: set[UUID]) -> set[UUID]:
        # Everyone can open their own reports.
        if hazard_ids <= self.created_hazard_ids:
            return hazard_ids
        hazards = self.scope.filter_visible_hazards().filter(id__in=hazard_ids)
        return set(hazards.values_list("id", flat=True))

    def add_failure(self, raw_change: Mapping[str, Any]) -> None:
        hazard_id = _get_raw_hazard_id(raw_change)
        self.failed_hazard_ids.add(hazard_id)
        if raw_change.get("type") == ChangeType.CREATE_HAZARD:
            self.uncreated_hazard_ids.add(hazard_id)

    def check_not_blocked(self, change: Change) -> None:
        # The second of two offline changes could match the server's newer version by accident.
        is_versioned = TRANSITIONS[change.type].is_versioned
        if str(change.hazard_id) in (
            self.failed_hazard_ids if is_versioned else self.uncreated_hazard_ids
        ):
            raise ApiError(
                status_code=status.HTTP_424_FAILED_DEPENDENCY,
                code="blocked_by_earlier_change",
                message="An earlier change of this hazard failed.",
            )


def push_changes(
    *, user: User, changes: Sequence[Mapping[str, Any]], received_at: datetime | None = None
) -> list[dict[str, Any]]:
    """Return one result per change, in order. `changes` are in their JSON form."""
    if len(changes) > MAX_CHANGE_COUNT:
        raise ApiError(
            status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            code="too_many_changes",
            message=f"changes must not exceed {MAX_CHANGE_COUNT} items, got {len(changes)}.",
        )
    batch = Batch(Scope(user))
    results = []
    hazard_ids = set()
    for raw_change in changes:
        result = {"id": raw_change["id"], "status": status.HTTP_200_OK}
        try:
            change = _parse_change(raw_change)
            hazard_ids.add(change.hazard_id)
            _apply_change_once(batch, change, received_at or timezone.now())
        except Exception as error:
            result["status"], result["error"] = describe_error(_convert_to_api_error(error))
            batch.add_failure(raw_change)
        results.append(result)

    visible_ids = batch.filter_visible_ids(hazard_ids)
    hazards = {row["id"]: row for row in serialize_hazards(visible_ids, batch.scope)}
    for raw_change, result in zip(changes, results, strict=True):
        if hazard := hazards.get(_get_raw_hazard_id(raw_change)):
            result["hazard"] = hazard
    return results


def _get_raw_hazard_id(raw_change: Mapping[str, Any]) -> str:
    return str(raw_change.get("hazardId")).lower()


def _parse_change(raw_change: Mapping[str, Any]) -> Change:
    values = validate_input(ChangeSerializer, raw_change)
    return Change(
        id=values["id"],
        type=ChangeType(values["type"]),
        hazard_id=values["hazard_id"],
        version=values.get("version"),
        occurred_at=values["occurred_at"],
        payload=values.get("payload", {}),
    )


def _apply_change_once(batch: Batch, change: Change, received_at: datetime) -> None:
    receipt = {"id": change.id, "user_id": batch.scope.user.id, "hazard_id": change.hazard_id}
    try:
        with transaction.atomic():
            # A concurrent resend waits here until the first one commits, and then violates the key.
            AppliedChange.objects.create(**receipt)
            batch.check_not_blocked(change)
            apply_change(
                scope=batch.scope, change=change, received_at=received_at, cache=batch.cache
            )
        if change.type == ChangeType.CREATE_HAZARD:
            batch.created_hazard_ids.add(change.hazard_id)
    except IntegrityError as error:
        if not isinstance(error.__cause__, UniqueViolation):
            raise
        if not AppliedChange.objects.filter(**receipt).exists():
            raise ApiError(
                code="duplicate_id",
                message="The id of the change, or of its hazard, action or photo, is in use.",
            ) from error


def _convert_to_api_error(error: Exception) -> APIException:
    if isinstance(error, APIException):
        return error
    # One change that hits a server fault must not block the rest of the phone's queue.
    logger.error("Could not apply a change:\n%s", format_traceback(error))
    return ApiError(
        status_code=status.HTTP_500_INTERNAL_SERVER_ERROR,
        code="server_error",
        message="The change could not be applied. Retry later.",
    )
