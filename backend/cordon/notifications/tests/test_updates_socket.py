import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from cordon.accounts.services.sessions import start_session
from cordon.accounts.tests.factories import UserFactory
from cordon.locations.tests.factories import PlantFactory
from cordon.notifications import consumers
from cordon.notifications.services import create_notifications
from cordon.notifications.sockets import broadcast_change, close_user_sockets
from cordon.notifications.tests.factories import DraftFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def plant():
    return PlantFactory()


@pytest.fixture
def reviewer(plant):
    user = UserFactory(roles=["ehs"])
    plant.members.add(user)
    return user


@pytest.fixture
def reporter(plant):
    user = UserFactory()
    plant.members.add(user)
    return user


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/updates")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(socket, user):
    tokens = await sync_to_async(start_session)(user=user)
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"type": "authenticate", "accessToken": tokens.access_token})
    return await socket.receive_output(TIMEOUT_SECONDS)


async def receive_message(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_plant_change_reaches_reviewer_without_data(socket, plant, reviewer):
    await authenticate_socket(socket, reviewer)

    await sync_to_async(broadcast_change)(plant_ids=[plant.id])

    assert await receive_message(socket) == {"type": "hazards_changed"}


async def test_plant_change_does_not_reach_reporter(socket, plant, reporter):
    await authenticate_socket(socket, reporter)

    await sync_to_async(broadcast_change)(plant_ids=[plant.id])

    assert await socket.receive_nothing()


async def test_change_in_other_plant_does_not_reach_reviewer(socket, reviewer):
    other_plant = await sync_to_async(PlantFactory)()
    await authenticate_socket(socket, reviewer)

    await sync_to_async(broadcast_change)(plant_ids=[other_plant.id])

    assert await socket.receive_nothing()


async def test_new_notification_reaches_its_user(socket, reporter):
    await authenticate_socket(socket, reporter)

    await sync_to_async(create_notifications)([DraftFactory(user_id=reporter.id)])

    assert await receive_message(socket) == {"type": "notifications_changed"}


async def test_ping_is_answered(socket, reporter):
    await authenticate_socket(socket, reporter)

    await socket.send_json_to({"type": "ping"})

    assert await receive_message(socket) == {"type": "pong"}


async def test_close_user_sockets(socket, reporter):
    await authenticate_socket(socket, reporter)

    await sync_to_async(close_user_sockets)(reporter.id)

    assert await receive_close_code(socket) == consumers.CLOSE_CODE_RECONNECT


async def test_inactive_user_is_refused(socket):
    user = await sync_to_async(UserFactory)(is_active=False)

    response = await authenticate_socket(socket, user)

    assert response["code"] == consumers.CLOSE_CODE_UNAUTHORIZED


@pytest.mark.parametrize(
    "text", ["not json", "[]", '{"type": "ping"}', '{"type": "authenticate", "accessToken": "x"}']
)
async def test_first_message_must_hold_valid_token(socket, text):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(text)

    assert await receive_close_code(socket) == consumers.CLOSE_CODE_UNAUTHORIZED


async def test_socket_without_token_times_out(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == consumers.CLOSE_CODE_UNAUTHORIZED


async def test_socket_is_closed_at_maximum_age(socket, reporter, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_SOCKET_AGE_SECONDS", 0.01)

    await authenticate_socket(socket, reporter)

    assert await receive_close_code(socket) == consumers.CLOSE_CODE_RECONNECT
