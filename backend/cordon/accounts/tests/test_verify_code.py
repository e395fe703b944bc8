from datetime import timedelta

import pytest
from django.utils import timezone

from cordon.accounts.tests.factories import UserFactory


@pytest.fixture
def verify_code(api_client, user):
    return lambda code: api_client.post("/auth/verify-code", {"email": user.email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_correct_code_returns_a_working_access_token(api_client, user, request_code, verify_code):
    access_token = verify_code(request_code()).json()["accessToken"]

    response = api_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["id"] == str(user.id)


def test_wrong_code_answers_401(request_code, verify_code):
    response = verify_code(build_wrong_code(request_code()))

    assert (response.status_code, response.json()["error"]["code"]) == (401, "invalid_code")


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 401)])
def test_code_is_valid_for_ten_minutes(
    request_code, verify_code, time_machine, age_minutes, expected_status
):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_code_does_not_sign_in_another_user(api_client, request_code):
    body = {"email": UserFactory().email, "code": request_code()}

    assert api_client.post("/auth/verify-code", body).status_code == 401


def test_user_deactivated_after_the_request_is_not_authorized(user, request_code, verify_code):
    code = request_code()
    user.is_active = False
    user.save()

    assert verify_code(code).status_code == 403


def test_code_sent_to_a_replaced_address_is_refused(api_client, user, request_code):
    code = request_code()
    user.email = "corrected@example.test"
    user.save()

    response = api_client.post("/auth/verify-code", {"email": user.email, "code": code})

    assert response.status_code == 401
