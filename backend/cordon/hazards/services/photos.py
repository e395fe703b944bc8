import logging
from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import NotFound, PermissionDenied, ValidationError

from cordon.accounts.models import User
from cordon.common.errors import ApiError
from cordon.hazards.choices import PhotoKind
from cordon.hazards.images import clean_image
from cordon.hazards.models import Action, Hazard, Photo
from cordon.hazards.services.context import ChangeContext
from cordon.hazards.services.locking import lock_hazards
from cordon.hazards.services.publishing import publish_hazards
from cordon.hazards.visibility import filter_visible_hazards

logger = logging.getLogger(__name__)

FIELD_NAMES_BY_KIND = {
    PhotoKind.HAZARD: "photoIds",
    PhotoKind.BEFORE: "beforePhotoIds",
    PhotoKind.AFTER: "afterPhotoIds",
}


def declare_photos(
    context: ChangeContext,
    hazard: Hazard,
    photo_ids_by_kind: Mapping[PhotoKind, Sequence[UUID]],
    *,
    action: Action | None = None,
) -> None:
    """Store the ids that the change's author may upload."""
    photos: dict[UUID, Photo] = {}
    for kind, photo_ids in photo_ids_by_kind.items():
        for photo_id in photo_ids:
            if photo_id in photos:
                raise ValidationError({FIELD_NAMES_BY_KIND[kind]: f"{photo_id} is repeated."})
            photos[photo_id] = Photo(
                id=photo_id, hazard=hazard, action=action, author=context.user, kind=kind
            )
    Photo.objects.bulk_create(photos.values())


def upload_photo(*, user: User, photo_id: UUID, hazard_id: UUID, kind: str, content: bytes) -> None:
    """Store a declared photo once. A repeat succeeds and changes nothing: evidence is final."""
    photo = Photo.objects.filter(id=photo_id, hazard_id=hazard_id).first()
    if photo is None:
        raise NotFound
    if photo.author_id != user.id:
        if not filter_visible_hazards(user).filter(id=hazard_id).exists():
            raise NotFound
        raise PermissionDenied("Only the author of the change may upload its photo.")
    if photo.kind != kind:
        raise ValidationError({"kind": f"The photo was declared with kind {photo.kind}."})
    if photo.uploaded_at is not None:
        return

    image = clean_image(content)
    # A name of its own, so that a concurrent upload of the same id cannot overwrite the winner.
    base_name = f"photos/{timezone.now():%Y/%m/%d}/{uuid4()}"
    file_name = _save_file(f"{base_name}.jpg", image.content)
    thumbnail_name = _save_file(f"{base_name}-thumbnail.jpg", image.thumbnail)
    if not _attach_files(photo, file_name=file_name, thumbnail_name=thumbnail_name):
        default_storage.delete(file_name)
        default_storage.delete(thumbnail_name)


def _save_file(name: str, content: bytes) -> str:
    try:
        return default_storage.save(name, ContentFile(content))
    # Storage backends share no error class: boto3 raises its own.
    except Exception as error:
        logger.error("Could not store %s: %r", name, error)
        raise ApiError(
            status_code=status.HTTP_503_SERVICE_UNAVAILABLE,
            code="storage_unavailable",
            message="The photo could not be stored. Retry later.",
        ) from error


@transaction.atomic
def _attach_files(photo: Photo, *, file_name: str, thumbnail_name: str) -> bool:
    """Return False if another request uploaded the photo first."""
    hazards = lock_hazards(Hazard.objects.filter(id=photo.hazard_id))
    updated_count = Photo.objects.filter(id=photo.id, uploaded_at__isnull=True).update(
        file=file_name, thumbnail=thumbnail_name, uploaded_at=timezone.now()
    )
    if updated_count:
        publish_hazards(hazards)
    return updated_count > 0
