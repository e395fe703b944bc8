"""Generated requests to every operation get no 5XX and no response outside openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from django.utils import timezone
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cordon.accounts.services.sessions import start_session
from cordon.hazards.choices import Status
from cordon.hazards.tests.factories import CommentFactory, EventFactory

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The coverage phase alone makes thousands of requests; fuzzing covers valid and invalid input.
config = schemathesis.Config.from_dict(
    {"generation": {"mode": "all"}, "phases": {"coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """As Django's test client does, so that requests share the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def headers(site):
    user = site.create_user("reporter", "assignee", "ehs", "admin")
    access_token = start_session(user=user).access_token
    # The WSGI transport does not decompress.
    return {"Authorization": f"Bearer {access_token}", "Accept-Encoding": "identity"}


@pytest.fixture
def known_values(site):
    """Values that take a request past the lookups, where a random id would stop it."""
    site.create_fixed_hazard(Status.CLOSED)
    hazard = site.create_hazard(recurring=True)
    EventFactory(hazard=hazard, changes=[{"field": "risk", "oldValue": None, "newValue": "Low"}])
    CommentFactory(hazard=hazard)
    ids = {
        "hazards": hazard.id,
        "plants": site.plant.id,
        "areas": site.zone.area_id,
        "zones": site.zone.id,
        "users": site.assignee.id,
        "hazardId": hazard.id,
        "plantId": site.plant.id,
        "areaId": site.zone.area_id,
        "zoneId": site.zone.id,
        "assigneeId": site.assignee.id,
    }
    values = {name: str(id_) for name, id_ in ids.items()}
    return {**values, "version": 1, "occurredAt": timezone.now().isoformat()}


def substitute_values(value, known_values):
    if isinstance(value, list):
        return [substitute_values(item, known_values) for item in value]
    if isinstance(value, dict):
        return {
            name: known_values.get(name) or substitute_values(item, known_values)
            for name, item in value.items()
        }
    return value


@schema.parametrize()
@settings(
    max_examples=10,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, headers, known_values):
    case.body = substitute_values(case.body, known_values)
    for segment in case.path.split("/"):
        if segment in known_values:
            case.path_parameters = dict.fromkeys(case.path_parameters or {}, known_values[segment])

    case.call_and_validate(headers=headers, checks=CHECKS)
