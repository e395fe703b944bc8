import factory
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.hazards.choices import Category, EventType, PhotoKind, Risk, Status
from cordon.hazards.models import Action, Comment, Event, Hazard, Photo
from cordon.hazards.timers import apply_sla_setting, get_default_sla_setting
from cordon.locations.tests.factories import ZoneFactory

UNASSIGNED_STATUSES = (Status.REPORTED, Status.INVALID)
ACKNOWLEDGED_STATUSES = (
    Status.ACKNOWLEDGED,
    Status.PENDING_VALIDATION,
    Status.RETURNED,
    Status.CLOSED,
)


class HazardFactory(factory.django.DjangoModelFactory):
    """A hazard whose assignee and times fit `status`, with the default SLA of `risk`."""

    class Meta:
        model = Hazard

    zone = factory.SubFactory(ZoneFactory)
    area = factory.SelfAttribute("zone.area")
    plant = factory.SelfAttribute("zone.plant")
    reporter = factory.SubFactory(UserFactory)
    status = Status.REPORTED
    category = Category.SAFETY
    risk = Risk.MEDIUM
    reported_risk = factory.SelfAttribute("risk")
    description = "Oil on the floor beside the conveyor"
    reported_at = factory.LazyFunction(timezone.now)
    received_at = factory.SelfAttribute("reported_at")

    @factory.lazy_attribute
    def assignee(self):
        return None if self.status in UNASSIGNED_STATUSES else UserFactory(roles=["assignee"])

    @factory.lazy_attribute
    def acknowledged_at(self):
        return self.reported_at if self.status in ACKNOWLEDGED_STATUSES else None

    @factory.lazy_attribute
    def closed_at(self):
        return self.reported_at if self.status == Status.CLOSED else None

    @factory.lazy_attribute
    def rejected_at(self):
        return self.reported_at if self.status == Status.INVALID else None

    @classmethod
    def _build(cls, model_class, **values):
        hazard = model_class(**values)
        setting = get_default_sla_setting(hazard.risk)
        for name in ("ack_hours", "close_hours", "warn_percent"):
            setattr(setting, name, values.get(name, getattr(setting, name)))
        apply_sla_setting(hazard, setting, timezone.now())
        for name, value in values.items():
            setattr(hazard, name, value)
        return hazard

    @classmethod
    def _create(cls, model_class, **values):
        hazard = cls._build(model_class, **values)
        hazard.save(force_insert=True)
        return hazard


class ActionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Action

    hazard = factory.SubFactory(HazardFactory, status=Status.ACKNOWLEDGED)
    by_user = factory.SelfAttribute("hazard.assignee")
    description = "Replaced the leaking seal"
    completed_on = factory.LazyFunction(timezone.localdate)
    return_count = factory.SelfAttribute("hazard.return_count")


class EventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Event

    hazard = factory.SubFactory(HazardFactory)
    type = EventType.REPORTED
    actor = factory.SelfAttribute("hazard.reporter")


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    hazard = factory.SubFactory(HazardFactory)
    author = factory.SelfAttribute("hazard.reporter")
    text = "It is still there this morning"


class PhotoFactory(factory.django.DjangoModelFactory):
    """A declared photo. `uploaded=True` also stores its files."""

    class Meta:
        model = Photo

    class Params:
        uploaded = factory.Trait(
            file=factory.django.ImageField(width=640, height=480),
            thumbnail=factory.django.ImageField(width=400, height=300),
            uploaded_at=factory.LazyFunction(timezone.now),
        )

    hazard = factory.SubFactory(HazardFactory)
    author = factory.SelfAttribute("hazard.reporter")
    kind = PhotoKind.HAZARD
