import secrets
import uuid

from django.conf import settings
from django.db import models
from django.db.models.functions import Length, Lower
from django.db.models.lookups import GreaterThanOrEqual

MAX_NAME_LENGTH = 120
MIN_QR_TOKEN_LENGTH = 16


def generate_qr_token() -> str:
    return secrets.token_urlsafe(16)


class PlantType(models.TextChoices):
    PLANT = "plant"
    FARM = "farm"
    PROCESSING = "processing"
    OFFICE = "office"


class Plant(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=16, choices=PlantType, default=PlantType.PLANT)
    time_zone = models.CharField(max_length=64, default="UTC")
    emergency_phone = models.CharField(max_length=32, blank=True, default="")
    is_active = models.BooleanField(default=True)
    members = models.ManyToManyField(settings.AUTH_USER_MODEL, related_name="plants", blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(Lower("name"), name="plant_name_unique"),
            models.CheckConstraint(
                condition=models.Q(type__in=PlantType.values), name="plant_type_valid"
            ),
        ]


class Area(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    plant = models.ForeignKey(Plant, on_delete=models.PROTECT, related_name="areas")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    is_active = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint("plant", Lower("name"), name="area_name_unique")]


class Zone(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    area = models.ForeignKey(Area, on_delete=models.PROTECT, related_name="zones")
    plant = models.ForeignKey(Plant, on_delete=models.PROTECT, related_name="zones")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    qr_token = models.CharField(max_length=64, unique=True, default=generate_qr_token)
    is_active = models.BooleanField(default=True)
    in_charges = models.ManyToManyField(settings.AUTH_USER_MODEL, related_name="zones", blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("area", Lower("name"), name="zone_name_unique"),
            models.CheckConstraint(
                condition=GreaterThanOrEqual(Length("qr_token"), MIN_QR_TOKEN_LENGTH),
                name="zone_qr_token_min_length",
            ),
        ]
