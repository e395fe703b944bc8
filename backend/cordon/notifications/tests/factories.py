import uuid

import factory

from cordon.accounts.tests.factories import UserFactory
from cordon.notifications.models import Device, DevicePlatform, Notification, NotificationType
from cordon.notifications.services import NotificationDraft

DEFAULT_PARAMS = {
    "refNo": "H-000123",
    "zoneName": "Boiler room",
    "risk": "High",
    "category": "Safety",
}


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    user = factory.SubFactory(UserFactory)
    hazard_id = factory.LazyFunction(uuid.uuid4)
    type = NotificationType.REPORTED
    params = factory.Dict(DEFAULT_PARAMS)


class DraftFactory(factory.Factory):
    class Meta:
        model = NotificationDraft

    hazard_id = factory.LazyFunction(uuid.uuid4)
    type = NotificationType.HIGH_RISK
    params = factory.Dict(DEFAULT_PARAMS)


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    token = factory.Sequence(lambda index: f"device-token-{index}")
    platform = DevicePlatform.ANDROID
