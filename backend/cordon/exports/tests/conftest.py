import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.locations.tests.factories import PlantFactory, ZoneFactory


@pytest.fixture
def zone(db):
    return ZoneFactory(plant=PlantFactory(time_zone="Asia/Kolkata"))


@pytest.fixture
def create_member_client(create_client, zone):
    """Return a function that builds a client for a user of the zone's plant."""

    def create(role, **values):
        user = UserFactory(roles=[role], **values)
        user.plants.add(zone.plant)
        return create_client(user)

    return create


@pytest.fixture
def client(create_member_client):
    return create_member_client("ehs")
