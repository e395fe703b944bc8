import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.notifications.services import create_notifications
from cordon.notifications.tests.factories import DraftFactory
from cordon_dev.deployment.relay_mock import RelayMock
from cordon_dev.deployment.socket_servers import serve_in_thread


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def relay(db, settings):
    with serve_in_thread(RelayMock()) as mock:
        settings.PUSH_RELAY_URL = mock.url
        settings.PUSH_RELAY_TOKEN = mock.bearer_token
        settings.IOS_BUNDLE_ID = "test.cordon.app"
        yield mock


@pytest.fixture
def notify_users(django_capture_on_commit_callbacks):
    """Return a function that creates one notification per user, and commits."""

    def notify(*users, **draft_fields):
        with django_capture_on_commit_callbacks(execute=True):
            create_notifications([DraftFactory(user_id=user.id, **draft_fields) for user in users])

    return notify
