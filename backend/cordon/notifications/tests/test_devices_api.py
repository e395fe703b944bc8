import pytest

from cordon.notifications.models import Device
from cordon.notifications.tests.factories import DeviceFactory

pytestmark = pytest.mark.django_db


def test_register_stores_token_and_platform(user, create_client):
    create_client(user).post("/devices", {"token": "abc:DEF-1_2", "platform": "ios"})

    assert list(user.devices.values_list("token", "platform")) == [("abc:DEF-1_2", "ios")]


def test_shared_phone_belongs_to_last_user(user, create_client):
    device = DeviceFactory()

    create_client(user).post("/devices", {"token": device.token, "platform": "android"})

    assert Device.objects.get().user == user


def test_unregister_removes_token(create_client):
    device = DeviceFactory()

    create_client(device.user).post("/devices/unregister", {"token": device.token})

    assert not Device.objects.exists()


def test_unregister_ignores_token_of_another_user(user, create_client):
    device = DeviceFactory()

    create_client(user).post("/devices/unregister", {"token": device.token})

    assert Device.objects.get() == device


@pytest.mark.parametrize("token", ["", "a/b", "a\x00", "a" * 1025])
def test_invalid_token_is_refused(user, create_client, token):
    response = create_client(user).post("/devices", {"token": token, "platform": "ios"})

    assert (response.status_code, list(response.json()["error"]["fields"])) == (422, ["token"])
