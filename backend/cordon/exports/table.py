"""Reads hazards as the rows of a list export, one batch at a time."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import Any

from django.db.models import Case, QuerySet, When
from django.utils import timezone

from cordon.accounts.models import User
from cordon.exports.columns import COLUMNS, REPORTER_COLUMN, CellType
from cordon.exports.labels import ANONYMOUS_LABEL
from cordon.exports.sla_results import build_sla_results
from cordon.hazards.conditions import NEWEST_FIRST
from cordon.hazards.models import Hazard, format_ref_no
from cordon.hazards.paging import build_older_condition
from cordon.hazards.visibility import Scope

BATCH_SIZE = 5000

# The values of each column. Converting a whole column at once is much faster than cell by cell.
Batch = list[Sequence[Any]]

COLUMN_SOURCES = [column.source for column in COLUMNS]
REPORTER_INDEX = COLUMNS.index(REPORTER_COLUMN)
# NULL unless the report is confidential: parsing a UUID for every row is slow.
CONFIDENTIAL_ID_SOURCES = [
    Case(When(confidential=True, then=field)) for field in ("reporter_id", "plant_id")
]


def get_column_indexes(*cell_types: CellType) -> list[int]:
    return [index for index, column in enumerate(COLUMNS) if column.cell_type in cell_types]


def _find_last_key_of_batch(hazards: QuerySet[Hazard]) -> tuple[datetime, int] | None:
    """Return None if `hazards` has fewer than BATCH_SIZE rows."""
    return hazards.values_list("reported_at", "ref_number")[BATCH_SIZE - 1 :].first()


class HazardTable:
    """Translates its words when it is created: a stream is read after the view has returned."""

    def __init__(self, hazards: QuerySet[Hazard], viewer: User) -> None:
        self.titles = [str(column.title) for column in COLUMNS]
        self._hazards = hazards
        self._sla_results = build_sla_results(timezone.now())
        self._scope = Scope(viewer)
        self._anonymous_label = str(ANONYMOUS_LABEL)
        self._labels_by_index = [
            (index, {value: str(label) for value, label in column.value_labels.items()})
            for index, column in enumerate(COLUMNS)
            if column.value_labels
        ]

    def read_batches(self) -> Iterator[Batch]:
        """Yield hazards, newest first. Keyset pages hold no cursor open for a slow download."""
        hazards = remaining_hazards = self._hazards.order_by(*NEWEST_FIRST)
        # Finding a batch's end first keeps PostgreSQL from joining rows that a LIMIT would drop.
        while last_key := _find_last_key_of_batch(remaining_hazards):
            is_older = build_older_condition(*last_key)
            batch_hazards = remaining_hazards.filter(~is_older, reported_at__gte=last_key[0])
            yield from self._read_batch(batch_hazards)
            remaining_hazards = hazards.filter(is_older)
        yield from self._read_batch(remaining_hazards)

    def _read_batch(self, hazards: QuerySet[Hazard]) -> Iterator[Batch]:
        records = hazards.annotate(**self._sla_results).values_list(
            *COLUMN_SOURCES, *CONFIDENTIAL_ID_SOURCES
        )
        if records:
            yield self._format_records(records)

    def _format_records(self, records: Iterable[tuple[Any, ...]]) -> Batch:
        *columns, reporter_ids, plant_ids = zip(*records, strict=True)
        batch: Batch = [*columns]
        batch[REPORTER_INDEX] = [
            name
            if reporter_id is None
            or self._scope.can_see_reporter(
                plant_id=plant_id, reporter_id=reporter_id, confidential=True
            )
            else self._anonymous_label
            for name, reporter_id, plant_id in zip(
                batch[REPORTER_INDEX], reporter_ids, plant_ids, strict=True
            )
        ]
        for index, value_labels in self._labels_by_index:
            batch[index] = list(map(value_labels.get, batch[index]))
        for index in get_column_indexes(CellType.REF_NO):
            batch[index] = [number and format_ref_no(number) for number in batch[index]]
        return batch
