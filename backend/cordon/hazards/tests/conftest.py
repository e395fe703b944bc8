import pytest

from cordon.hazards.tests.site import Site


@pytest.fixture
def site(db):
    return Site()
