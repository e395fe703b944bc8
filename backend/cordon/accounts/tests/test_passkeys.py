import secrets
from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory
from cordon.accounts.tests.software_authenticator import SoftwareAuthenticator

REGISTER_URL = "/auth/passkeys/register"
ASSERT_URL = "/auth/passkeys/assert"


@pytest.fixture
def authenticator(settings):
    return SoftwareAuthenticator(origin=settings.PUBLIC_URL)


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def passkey(user_client, authenticator):
    return user_client.post(REGISTER_URL, build_registration(user_client, authenticator)).json()


def build_registration(client, authenticator):
    ceremony = client.post("/auth/passkeys/register-options").json()
    credential = authenticator.create_credential(ceremony["options"])
    return {"challengeId": ceremony["challengeId"], "name": "Work phone", "credential": credential}


def build_assertion(client, authenticator):
    ceremony = client.post("/auth/passkeys/assert-options").json()
    credential = authenticator.get_assertion(ceremony["options"])
    return {"challengeId": ceremony["challengeId"], "credential": credential}


def get_error_code(response):
    return response.json()["error"]["code"]


def test_registered_passkey_is_listed(user_client, passkey):
    assert [item["name"] for item in user_client.get("/auth/passkeys").json()] == ["Work phone"]


def test_registration_requires_user_verification(user_client, authenticator):
    authenticator.verifies_user = False

    response = user_client.post(REGISTER_URL, build_registration(user_client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_registration_refuses_another_users_challenge(user_client, create_client, authenticator):
    registration = build_registration(user_client, authenticator)

    response = create_client(UserFactory()).post(REGISTER_URL, registration)

    assert get_error_code(response) == "invalid_passkey"


def test_oversized_credential_id_is_refused(user_client, authenticator):
    authenticator.credential_id = secrets.token_bytes(4096)

    response = user_client.post(REGISTER_URL, build_registration(user_client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_credential_cannot_be_registered_twice(create_client, authenticator, passkey):
    client = create_client(UserFactory())

    response = client.post(REGISTER_URL, build_registration(client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


@pytest.mark.parametrize("attestation", ["", "AA", "oA", "é", "_____w"])
def test_malformed_attestation_is_refused(user_client, authenticator, attestation):
    registration = build_registration(user_client, authenticator)
    registration["credential"]["response"]["attestationObject"] = attestation

    assert get_error_code(user_client.post(REGISTER_URL, registration)) == "invalid_passkey"


def test_passkey_signs_its_user_in(api_client, user, authenticator, passkey):
    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert response.json()["user"]["id"] == str(user.id)


def test_android_origin_is_accepted(api_client, authenticator, passkey, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [":".join(["FF"] * 32)]
    authenticator.origin = "android:apk-key-hash:" + "_" * 42 + "8"

    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert response.status_code == 200


def test_replayed_challenge_is_refused(api_client, authenticator, passkey):
    assertion = build_assertion(api_client, authenticator)
    api_client.post(ASSERT_URL, assertion)

    assert get_error_code(api_client.post(ASSERT_URL, assertion)) == "invalid_passkey"


def test_expired_challenge_is_refused(api_client, authenticator, passkey, time_machine):
    assertion = build_assertion(api_client, authenticator)
    time_machine.move_to(timezone.now() + timedelta(minutes=6))

    assert get_error_code(api_client.post(ASSERT_URL, assertion)) == "invalid_passkey"


def test_wrong_origin_is_refused(api_client, authenticator, passkey):
    authenticator.origin = "https://other.example.test"

    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_sign_in_requires_user_verification(api_client, authenticator, passkey):
    authenticator.verifies_user = False

    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_signature_of_another_key_is_refused(api_client, authenticator, passkey):
    other_authenticator = SoftwareAuthenticator(origin=authenticator.origin)
    other_authenticator.credential_id = authenticator.credential_id

    response = api_client.post(ASSERT_URL, build_assertion(api_client, other_authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_inactive_user_is_not_authorized(api_client, user, authenticator, passkey):
    user.is_active = False
    user.save()

    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert get_error_code(response) == "not_authorized"


def test_removed_passkey_cannot_sign_in(api_client, user_client, authenticator, passkey):
    user_client.delete(f"/auth/passkeys/{passkey['id']}")

    response = api_client.post(ASSERT_URL, build_assertion(api_client, authenticator))

    assert get_error_code(response) == "invalid_passkey"


def test_another_users_passkey_cannot_be_removed(create_client, passkey):
    response = create_client(UserFactory()).delete(f"/auth/passkeys/{passkey['id']}")

    assert response.status_code == 404
