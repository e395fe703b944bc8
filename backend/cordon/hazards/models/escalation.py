from django.conf import settings
from django.db import models

from cordon.hazards.models.hazard import Hazard
from cordon.locations.models import Plant


class Escalation(models.Model):
    """Lets a user open a hazard that was escalated to them, whatever their plants."""

    hazard = models.ForeignKey(Hazard, models.PROTECT, related_name="escalations", db_index=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    # The hazard's plant, which never changes. Every request of a manager skips their own plants'
    # rows, and a join for that would read thousands of hazards.
    plant = models.ForeignKey(Plant, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        indexes = [
            models.Index(fields=["user", "plant"], include=["hazard"], name="escalation_user_plant")
        ]
        constraints = [models.UniqueConstraint("hazard", "user", name="escalation_unique")]
