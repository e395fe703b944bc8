import pytest
from django.db import IntegrityError
from django.utils import timezone

from cordon.hazards.models import Event, Hazard, SlaSetting
from cordon.hazards.tests.factories import EventFactory, HazardFactory, PhotoFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "values",
    [
        {"category": "Other"},
        {"status": "Assigned", "assignee": None},
        {"status": "Closed", "closed_at": None},
        {"status": "Invalid", "next_threshold_at": timezone.now()},
        {"escalation_level": 3},
    ],
    ids=lambda values: "-".join(values),
)
def test_inconsistent_hazard_is_refused(values):
    with pytest.raises(IntegrityError):
        HazardFactory(**values)


def test_hazard_cannot_be_deleted():
    HazardFactory()

    with pytest.raises(IntegrityError):
        Hazard.objects.all().delete()


def test_event_cannot_be_changed():
    EventFactory()

    with pytest.raises(IntegrityError):
        Event.objects.update(note="Rewritten")


def test_after_photo_needs_an_action():
    with pytest.raises(IntegrityError):
        PhotoFactory(kind="after")


def test_acknowledgement_cannot_be_due_after_closure():
    with pytest.raises(IntegrityError):
        SlaSetting.objects.create(risk="High", ack_hours=5, close_hours=4, warn_percent=75)
