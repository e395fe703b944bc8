from django.conf import settings
from django.db import models


class AppliedChange(models.Model):
    """The receipt of an accepted change. Its primary key makes a resend take no second effect."""

    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    hazard_id = models.UUIDField()
