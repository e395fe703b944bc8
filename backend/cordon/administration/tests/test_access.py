"""Walks the OpenAPI file, so that a new operation is covered without a new test."""

import re
import uuid

import pytest
import yaml
from django.conf import settings

from cordon.accounts.models import Role
from cordon.accounts.tests.factories import UserFactory

PATHS = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
OPERATIONS = [(method.upper(), path) for path, methods in PATHS.items() for method in methods]
ADMIN_OPERATIONS = [operation for operation in OPERATIONS if operation[1].startswith("/admin/")]
PUBLIC_PATHS = {
    "/auth/request-code",
    "/auth/verify-code",
    "/auth/passkeys/assert-options",
    "/auth/passkeys/assert",
    # These two authenticate by the refresh token in their body.
    "/auth/refresh",
    "/auth/sign-out",
    "/health",
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
}

pytestmark = pytest.mark.django_db


def send_request(client, method, path):
    return client.generic(method, re.sub(r"\{\w+\}", str(uuid.uuid4()), path))


def test_openapi_file_has_admin_operations():
    assert ("POST", "/admin/users") in ADMIN_OPERATIONS


@pytest.mark.parametrize(
    ("method", "path"), [operation for operation in OPERATIONS if operation[1] not in PUBLIC_PATHS]
)
def test_operation_refuses_anonymous_caller(api_client, method, path):
    assert send_request(api_client, method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), ADMIN_OPERATIONS)
def test_admin_operation_refuses_every_other_role(create_client, method, path):
    roles = [role for role in Role.values if role != Role.ADMIN]
    clients = {role: create_client(UserFactory.build(roles=[role])) for role in roles}

    statuses = {
        role: send_request(client, method, path).status_code for role, client in clients.items()
    }

    assert statuses == dict.fromkeys(roles, 403)
