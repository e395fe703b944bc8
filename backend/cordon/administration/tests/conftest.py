import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.locations.tests.factories import PlantFactory, ZoneFactory


@pytest.fixture
def admin(db):
    return UserFactory(name="Ada Admin", email="ada@example.test", roles=["ehs", "admin"])


@pytest.fixture
def client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def plant(db):
    return PlantFactory(name="Riverside")


@pytest.fixture
def zone(plant):
    return ZoneFactory(plant=plant, area__name="Warehouse", name="Dock")


@pytest.fixture
def create_member(plant):
    def create(*roles, **values):
        user = UserFactory(roles=list(roles), **values)
        user.plants.add(plant)
        return user

    return create
