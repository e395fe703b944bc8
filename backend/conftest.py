import pytest
from hypothesis import HealthCheck, settings
from rest_framework.test import APIClient

from cordon_dev import fake_push_gateway

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
settings.load_profile("seeded")


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that builds an API client signed in as the given user."""

    def create(user):
        client = APIClient()
        client.force_authenticate(user)
        return client

    return create


@pytest.fixture
def sent_pushes(settings):
    """Install the fake PushGateway, and return the list of messages that it records."""
    settings.PUSH_GATEWAY = "cordon_dev.fake_push_gateway.FakePushGateway"
    fake_push_gateway.sent_messages.clear()
    return fake_push_gateway.sent_messages
