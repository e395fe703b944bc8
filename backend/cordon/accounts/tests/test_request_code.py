from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from cordon.accounts.models import SignInCode
from cordon.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

URL = "/auth/request-code"


def test_address_matches_despite_case_and_spaces(api_client, user, mailoutbox):
    response = api_client.post(URL, {"email": "  ANA@Example.test "})

    assert response.status_code == 204
    assert [message.to for message in mailoutbox] == [[user.email]]


def test_unknown_address_is_not_authorized(api_client):
    response = api_client.post(URL, {"email": "nobody@example.test"})

    assert (response.status_code, response.json()["error"]["code"]) == (403, "not_authorized")


def test_inactive_user_is_not_authorized(api_client):
    response = api_client.post(URL, {"email": UserFactory(is_active=False).email})

    assert (response.status_code, response.json()["error"]["code"]) == (403, "not_authorized")


@pytest.mark.parametrize("email", ["", "not an address", "a\x00@example.test", None, 7])
def test_malformed_address_names_the_field(api_client, email):
    response = api_client.post(URL, {"email": email})

    assert response.status_code == 422
    assert list(response.json()["error"]["fields"]) == ["email"]


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert SignInCode.objects.get().code_hash != code


def test_html_part_shows_the_code(request_code, mailoutbox):
    code = request_code()

    [html_part] = mailoutbox[0].alternatives
    assert f">{code}<" in html_part.content


def test_email_is_in_the_users_language(api_client, mailoutbox):
    api_client.post(URL, {"email": UserFactory(language="es").email})

    [message] = mailoutbox
    assert "Sirve una sola vez" in message.body
    assert "Sirve una sola vez" in message.alternatives[0].content


def test_smtp_failure_answers_503(api_client, user):
    with patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError):
        response = api_client.post(URL, {"email": user.email})

    assert (response.status_code, response.json()["error"]["code"]) == (503, "mail_unavailable")


def test_sixth_request_for_one_address_is_throttled(api_client, user):
    status_codes = [api_client.post(URL, {"email": user.email}).status_code for _ in range(6)]

    assert status_codes == [204, 204, 204, 204, 204, 429]


def test_address_throttle_ends_after_15_minutes(api_client, user, time_machine):
    for _ in range(6):
        api_client.post(URL, {"email": user.email})
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert api_client.post(URL, {"email": user.email}).status_code == 204


def test_daily_limit_applies_to_one_address(api_client, user, settings):
    settings.SIGN_IN_CODES_PER_ADDRESS_PER_DAY = 1
    api_client.post(URL, {"email": user.email})

    assert api_client.post(URL, {"email": user.email}).status_code == 429


def test_many_users_sign_in_from_one_ip_address(api_client):
    users = UserFactory.create_batch(40)

    assert {api_client.post(URL, {"email": user.email}).status_code for user in users} == {204}


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_forged_forwarding_header_does_not_reset_ip_throttle(api_client, settings, proxy_count):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_15_MINUTES = 1
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    body = {"email": "nobody@example.test"}
    api_client.post(URL, body, HTTP_X_FORWARDED_FOR="198.51.100.1, 203.0.113.9")

    response = api_client.post(URL, body, HTTP_X_FORWARDED_FOR="198.51.100.2, 203.0.113.9")

    assert response.status_code == 429
