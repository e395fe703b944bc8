from django.db import models
from django.db.models import F, Q

from cordon.hazards.choices import Risk


class SlaSetting(models.Model):
    """An admin's override of the default hours of one risk. Read it through `get_sla_settings`."""

    risk = models.CharField(primary_key=True, max_length=8, choices=Risk)
    ack_hours = models.PositiveIntegerField()
    close_hours = models.PositiveIntegerField()
    warn_percent = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(risk__in=Risk.values), name="sla_risk_valid"),
            models.CheckConstraint(
                condition=Q(ack_hours__gte=1, ack_hours__lte=F("close_hours")),
                name="sla_ack_within_close",
            ),
            models.CheckConstraint(
                condition=Q(warn_percent__range=(1, 99)), name="sla_warn_percent_range"
            ),
        ]
