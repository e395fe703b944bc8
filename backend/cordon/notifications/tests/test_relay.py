import json
import socket
from datetime import timedelta
from http import HTTPStatus

import pytest
from django.utils import timezone

from cordon.notifications.models import Device
from cordon.notifications.push import relay as relay_module
from cordon.notifications.tasks import deliver_pushes
from cordon.notifications.tests.factories import DeviceFactory


@pytest.fixture
def device(relay):
    return DeviceFactory()


def build_tap_data(device):
    notification = device.user.notifications.get()
    return {"notificationId": str(notification.id), "hazardId": str(notification.hazard_id)}


def test_android_tap_data_is_a_json_string(relay, device, notify_users):
    notify_users(device.user)

    assert json.loads(relay.pushes[0].entry["data"]["body"]) == build_tap_data(device)


def test_ios_entry_has_topic_and_tap_data_object(relay, notify_users):
    device = DeviceFactory(platform="ios")

    notify_users(device.user)

    entry = relay.pushes[0].entry
    assert (entry["platform"], entry["topic"]) == (1, "test.cordon.app")
    assert entry["data"]["body"] == build_tap_data(device)


@pytest.mark.parametrize(
    ("risk", "is_urgent", "expected_channel"),
    [("High", True, "high-risk"), ("High", False, "default"), ("Low", True, "default")],
)
def test_android_channel(relay, device, notify_users, risk, is_urgent, expected_channel):
    notify_users(device.user, params__risk=risk, is_urgent=is_urgent)

    assert relay.pushes[0].entry["android"]["notification"]["channel_id"] == expected_channel


def test_entry_with_longest_names_fits_payload_limit(relay, device, notify_users):
    name = "\U0001f525" * 120

    notify_users(device.user, type="assigned", params__zoneName=name, params__actorName=name)

    assert len(json.dumps(relay.pushes[0].entry, ensure_ascii=False).encode()) < 4096


def test_more_devices_than_one_request_takes(relay, user, notify_users):
    DeviceFactory.create_batch(101, user=user)

    notify_users(user)

    assert len(relay.pushes) == 101


@pytest.mark.parametrize(
    "error", ["Unregistered", "BadDeviceToken", "Requested entity was not found."]
)
def test_dead_token_is_removed(relay, device, notify_users, error):
    dead_device = DeviceFactory(user=device.user)
    relay.errors_by_token[dead_device.token] = error

    notify_users(device.user)

    assert list(Device.objects.all()) == [device]


def test_only_failed_push_is_retried(relay, device, notify_users, time_machine):
    other_device = DeviceFactory()
    relay.errors_by_token[device.token] = "ServiceUnavailable"
    notify_users(device.user, other_device.user)
    relay.errors_by_token.clear()
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    deliver_pushes()

    tokens = [push.entry["tokens"] for push in relay.pushes]
    assert tokens == [[other_device.token], [device.token]]


def test_push_is_retried_after_relay_outage(relay, device, notify_users, time_machine):
    relay.failure_status = HTTPStatus.BAD_GATEWAY
    notify_users(device.user)
    relay.failure_status = None
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    deliver_pushes()

    assert len(relay.pushes) == 1


def test_unresponsive_relay_times_out(device, notify_users, settings, monkeypatch, caplog):
    monkeypatch.setattr(relay_module, "REQUEST_TIMEOUT", 0.1)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{listener.getsockname()[1]}"

        notify_users(device.user)

    assert "Timeout" in caplog.text
    assert device.user.notifications.get().push_due_at is not None


def test_log_omits_device_token(relay, device, notify_users, caplog):
    relay.errors_by_token[device.token] = f"Post /3/device/{device.token}: revoked certificate"

    notify_users(device.user)

    assert "/3/device/<token>: revoked certificate" in caplog.text
