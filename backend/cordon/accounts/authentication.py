from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from cordon.accounts.models import User
from cordon.accounts.selectors import get_active_user
from cordon.accounts.tokens import USER_CLAIM, parse_token


def get_user_for_access_token(access_token: str) -> User:
    """Load the user on every call, so that a deactivation applies to the next request."""
    return get_active_user(auth_id=parse_token(AccessToken, access_token)[USER_CLAIM])


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


class AccessTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, None] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        return get_user_for_access_token(access_token), None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
