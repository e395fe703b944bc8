import re

import pytest

from cordon.accounts.tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory(email="ana@example.test")


@pytest.fixture
def request_code(api_client, user, mailoutbox):
    """Return a function that requests a code for `user` and reads it from the email."""

    def request():
        api_client.post("/auth/request-code", {"email": user.email})
        return re.search(r"\d{6}", mailoutbox[-1].body).group()

    return request
