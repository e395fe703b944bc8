"""A plant with one user per role, driven through the HTTP API."""

from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image
from rest_framework.test import APIClient

from cordon.accounts.tests.factories import UserFactory
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import (
    UNASSIGNED_STATUSES,
    ActionFactory,
    HazardFactory,
    PhotoFactory,
)
from cordon.locations.tests.factories import PlantFactory, ZoneFactory
from cordon.notifications.models import Notification


def create_id():
    return str(uuid4())


def create_client(user):
    client = APIClient()
    client.force_authenticate(user)
    return client


def build_jpeg(size=(64, 48), colour="red", **save_options):
    output = BytesIO()
    Image.new("RGB", size, colour).save(output, "JPEG", **save_options)
    return output.getvalue()


def post_changes(user, *changes):
    return create_client(user).post("/sync/push", {"changes": changes})


def push_change(user, change):
    return post_changes(user, change).json()["results"][0]


def get_hazard(user, hazard_id):
    return create_client(user).get(f"/hazards/{hazard_id}")


def post_photo(user, *, photo_id, hazard_id, kind="hazard", content=None):
    file = SimpleUploadedFile("photo.jpg", content or build_jpeg(), "image/jpeg")
    form = {"id": photo_id, "hazardId": hazard_id, "kind": kind, "file": file}
    return create_client(user).post("/photos", form, format="multipart")


def get_notified_users(notification_type):
    return {row.user for row in Notification.objects.filter(type=notification_type)}


class Site:
    def __init__(self, **plant_values):
        self.plant = PlantFactory(**plant_values)
        self.reporter = self.create_user("reporter")
        self.assignee = self.create_user("assignee")
        self.other_assignee = self.create_user("assignee")
        self.ehs = self.create_user("ehs")
        self.zone = ZoneFactory(plant=self.plant, in_charges=[self.assignee])

    def create_user(self, *roles, **values):
        user = UserFactory(roles=list(roles), **values)
        self.plant.members.add(user)
        return user

    def create_hazard(self, status=Status.REPORTED, **values):
        assignee = None if status in UNASSIGNED_STATUSES else self.assignee
        defaults = {"zone": self.zone, "reporter": self.reporter, "assignee": assignee}
        return HazardFactory(status=status, **{**defaults, **values})

    def create_fixed_hazard(self, status=Status.PENDING_VALIDATION, *, uploaded=True, **values):
        """A hazard with one action and its after photo."""
        hazard = self.create_hazard(status, **values)
        action = ActionFactory(hazard=hazard)
        PhotoFactory(
            hazard=hazard, action=action, author=hazard.assignee, kind="after", uploaded=uploaded
        )
        return hazard

    def build_change(self, change_type, hazard=None, *, occurred_at=None, version=None, **payload):
        """A change with a valid payload, which `payload` overrides."""
        return {
            "id": create_id(),
            "type": change_type,
            "hazardId": str(hazard.id) if hazard else create_id(),
            "version": version or (hazard.version if hazard else 0),
            "occurredAt": (occurred_at or timezone.now()).isoformat(),
            "payload": {**self._build_payload(change_type), **payload},
        }

    def build_report(self, **values):
        return self.build_change("create_hazard", **values)

    def push(self, user, change_type, hazard=None, **values):
        return push_change(user, self.build_change(change_type, hazard, **values))

    def report(self, user=None, **values):
        return self.push(user or self.reporter, "create_hazard", **values)

    def _build_payload(self, change_type):
        payloads = {
            "create_hazard": {
                "zoneId": str(self.zone.id),
                "category": "Safety",
                "risk": "Medium",
                "description": "The guard rail on the mezzanine is loose",
                "photoIds": [create_id()],
            },
            "review_hazard": {
                "category": "Safety",
                "risk": "Medium",
                "assigneeId": str(self.assignee.id),
            },
            "reject_hazard": {"note": "Outside the site boundary"},
            "assign_hazard": {"assigneeId": str(self.other_assignee.id)},
            "add_action": {
                "actionId": create_id(),
                "description": "Replaced the bolts",
                "afterPhotoIds": [create_id()],
                "completedOn": "2024-01-01",
            },
            "return_hazard": {"note": "One bolt is still missing"},
            "add_comment": {"text": "Parts are on order"},
            "record_first_response": {"note": "Taped the area off"},
        }
        return payloads.get(change_type, {})
