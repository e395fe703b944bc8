"""Everything that the PDF record of one hazard shows."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone
from PIL import Image
from rest_framework.exceptions import NotFound

from cordon.accounts.models import User
from cordon.exports.sla_results import build_sla_results
from cordon.hazards.models import Photo
from cordon.hazards.serialization import serialize_hazards
from cordon.hazards.visibility import Scope

# About 300 dots per inch at the printed size, and small enough to send by email.
PHOTO_MAX_SIZE = (1000, 1000)
PHOTO_QUALITY = 80


@dataclass(frozen=True)
class HazardRecord:
    # As `serialize_hazards` returns it, so a confidential reporter is already removed.
    hazard: dict[str, Any]
    ack_result: str
    close_result: str
    time_zone: ZoneInfo
    # JPEG bytes. A photo that is not uploaded, or whose file is lost, is absent.
    photos: dict[str, bytes]
    exported_by: str
    exported_at: datetime


def get_hazard_record(*, viewer: User, hazard_id: UUID) -> HazardRecord:
    now = timezone.now()
    scope = Scope(viewer)
    hazards = scope.filter_visible_hazards().filter(id=hazard_id)
    results: Mapping[str, Any] | None = hazards.values(
        "plant__time_zone", **build_sla_results(now)
    ).first()
    if results is None:
        raise NotFound
    [hazard] = serialize_hazards([hazard_id], scope)
    photos = Photo.objects.filter(hazard_id=hazard_id, uploaded_at__isnull=False)
    return HazardRecord(
        hazard=hazard,
        ack_result=results["ack_result"],
        close_result=results["close_result"],
        time_zone=ZoneInfo(results["plant__time_zone"]),
        photos={
            str(photo.id): content for photo in photos if (content := _read_reduced_photo(photo))
        },
        exported_by=viewer.name,
        exported_at=now,
    )


def _read_reduced_photo(photo: Photo) -> bytes | None:
    output = BytesIO()
    try:
        with photo.file.open("rb") as file, Image.open(file) as image:
            image.thumbnail(PHOTO_MAX_SIZE)
            image.convert("RGB").save(output, "JPEG", quality=PHOTO_QUALITY)
    except FileNotFoundError:
        return None
    return output.getvalue()
