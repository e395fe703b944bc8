"""Reads hazards as the rows of a list export, one batch at a time."""

from collections.abc import Iterator, Sequence
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from cordon.accounts.models import User
from cordon.exports.columns import COLUMNS, REPORTER_COLUMN, CellType
from cordon.exports.labels import ANONYMOUS_LABEL
from cordon.exports.sla_results import build_sla_results
from cordon.hazards.models import Hazard, format_ref_no
from cordon.hazards.visibility import Scope

BATCH_SIZE = 5000

# The values of each column. Converting a whole column at once is much faster than cell by cell.
Batch = list[Sequence[Any]]

COLUMN_SOURCES = [column.source for column in COLUMNS]
REPORTER_INDEX = COLUMNS.index(REPORTER_COLUMN)
CONFIDENTIAL_INDEX = COLUMN_SOURCES.index("confidential")
REF_NUMBER_INDEX = COLUMN_SOURCES.index("ref_number")


def get_column_indexes(*cell_types: CellType) -> list[int]:
    return [index for index, column in enumerate(COLUMNS) if column.cell_type in cell_types]


class HazardTable:
    """Translates its words when it is created: a stream is read after the view has returned."""

    def __init__(self, hazards: QuerySet[Hazard], viewer: User) -> None:
        self.titles = [str(column.title) for column in COLUMNS]
        self._hazards = hazards.annotate(**build_sla_results(timezone.now()))
        self._scope = Scope(viewer)
        self._anonymous_label = str(ANONYMOUS_LABEL)
        self._labels_by_index = [
            (index, {value: str(label) for value, label in column.value_labels.items()})
            for index, column in enumerate(COLUMNS)
            if column.value_labels
        ]

    def read_batches(self) -> Iterator[Batch]:
        """Yield hazards, newest first. Keyset pages hold no cursor open for a slow download."""
        records = self._hazards.order_by("-reported_at", "-ref_number").values_list(
            *COLUMN_SOURCES, "reporter_id", "plant_id"
        )
        remaining_records = records
        while page := list(remaining_records[:BATCH_SIZE]):
            yield self._format_records(page)
            if len(page) < BATCH_SIZE:
                return
            ref_number = page[-1][REF_NUMBER_INDEX]
            # Not a column of the batch: Django parses aware datetimes in Python, which is slow.
            reported_at = Hazard.objects.only("reported_at").get(ref_number=ref_number).reported_at
            remaining_records = records.filter(reported_at__lte=reported_at).exclude(
                reported_at=reported_at, ref_number__gte=ref_number
            )

    def _format_records(self, records: list[tuple[Any, ...]]) -> Batch:
        *columns, reporter_ids, plant_ids = zip(*records, strict=True)
        batch: Batch = [*columns]
        reporters = zip(
            batch[REPORTER_INDEX], reporter_ids, plant_ids, batch[CONFIDENTIAL_INDEX], strict=True
        )
        batch[REPORTER_INDEX] = [
            name
            if self._scope.can_see_reporter(
                plant_id=plant_id, reporter_id=reporter_id, confidential=confidential
            )
            else self._anonymous_label
            for name, reporter_id, plant_id, confidential in reporters
        ]
        for index, value_labels in self._labels_by_index:
            batch[index] = list(map(value_labels.get, batch[index]))
        for index in get_column_indexes(CellType.REF_NO):
            batch[index] = [number and format_ref_no(number) for number in batch[index]]
        return batch
