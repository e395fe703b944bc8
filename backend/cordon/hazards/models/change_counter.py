import uuid

from django.db import models


class ChangeCounter(models.Model):
    """The single row that orders hazard changes by commit."""

    id = models.SmallIntegerField(primary_key=True, default=1)
    value = models.BigIntegerField(default=0)
    # Replaced after a restore, because a restored counter reuses values that phones have seen.
    epoch = models.UUIDField(default=uuid.uuid4)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(id=1), name="change_counter_single_row")
        ]
