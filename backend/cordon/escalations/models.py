from django.db import models


class SlaJobStatus(models.Model):
    """A single row, written each time the SLA job runs to its end."""

    id = models.SmallIntegerField(primary_key=True)
    finished_at = models.DateTimeField()
