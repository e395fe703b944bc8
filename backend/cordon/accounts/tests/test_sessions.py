from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.accounts.services.sessions import revoke_sessions, start_session


@pytest.fixture
def tokens(user):
    return start_session(user=user)


@pytest.fixture
def refresh_session(api_client):
    return lambda token: api_client.post("/auth/refresh", {"refreshToken": token})


@pytest.fixture
def get_profile(api_client):
    return lambda token: api_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {token}")


def test_access_token_expires(tokens, get_profile, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    response = get_profile(tokens.access_token)

    assert (response.status_code, response.json()["error"]["code"]) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(tokens, get_profile):
    assert get_profile(tokens.refresh_token).status_code == 401


def test_refresh_works_after_60_days_offline(tokens, refresh_session, get_profile, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=61))

    access_token = refresh_session(tokens.refresh_token).json()["accessToken"]

    assert get_profile(access_token).status_code == 200


def test_refresh_token_still_works_after_a_lost_response(tokens, refresh_session):
    refresh_session(tokens.refresh_token)

    assert refresh_session(tokens.refresh_token).status_code == 200


def test_sign_out_revokes_earlier_refresh_tokens(api_client, tokens, refresh_session):
    newest_token = refresh_session(tokens.refresh_token).json()["refreshToken"]

    api_client.post("/auth/sign-out", {"refreshToken": newest_token})

    assert refresh_session(tokens.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(api_client, user, tokens, refresh_session):
    api_client.post("/auth/sign-out", {"refreshToken": start_session(user=user).refresh_token})

    assert refresh_session(tokens.refresh_token).status_code == 200


def test_revoked_session_cannot_refresh(user, tokens, refresh_session):
    revoke_sessions(user_ids=[user.id])

    assert refresh_session(tokens.refresh_token).status_code == 401


def test_deactivation_applies_to_the_next_request(user, tokens, get_profile):
    user.is_active = False
    user.save()

    response = get_profile(tokens.access_token)

    assert (response.status_code, response.json()["error"]["code"]) == (403, "not_authorized")


def test_inactive_user_cannot_refresh(user, tokens, refresh_session):
    user.is_active = False
    user.save()

    assert refresh_session(tokens.refresh_token).json()["error"]["code"] == "not_authorized"
