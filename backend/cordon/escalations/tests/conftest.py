from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import pytest

from cordon.accounts.tests.factories import UserFactory
from cordon.escalations.services import run_sla_job
from cordon.hazards.choices import Risk, Status
from cordon.hazards.tests.factories import HazardFactory
from cordon.locations.tests.factories import ZoneFactory

REPORTED_AT = datetime(2026, 3, 2, 8, tzinfo=UTC)


@pytest.fixture
def site(db):
    hod = UserFactory(roles=["hod"])
    users = {
        "hod": hod,
        "assignee": UserFactory(roles=["assignee"], hod=hod),
        "ehs": UserFactory(roles=["ehs"]),
        "management": UserFactory(roles=["management"]),
    }
    zone = ZoneFactory(in_charges=[users["assignee"]])
    zone.plant.members.set(users.values())
    return SimpleNamespace(zone=zone, plant=zone.plant, **users)


@pytest.fixture
def create_hazard(site):
    """Return a function that stores a High hazard: 2 h to acknowledge and 24 h to close."""

    def create(**fields):
        defaults = {"status": Status.ASSIGNED, "assignee": site.assignee, "risk": Risk.HIGH}
        return HazardFactory(zone=site.zone, reported_at=REPORTED_AT, **defaults | fields)

    return create


@pytest.fixture
def run_job_after(time_machine):
    """Return a function that runs the job at the given offset from REPORTED_AT."""

    def run(**offset):
        time_machine.move_to(REPORTED_AT + timedelta(**offset), tick=False)
        return run_sla_job()

    return run
