from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from rest_framework_simplejwt.tokens import RefreshToken

from cordon.accounts.errors import InvalidTokenError
from cordon.accounts.models import Session, User
from cordon.accounts.selectors import get_active_user
from cordon.accounts.tokens import SESSION_CLAIM, USER_CLAIM, parse_token


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def start_session(*, user: User) -> TokenPair:
    return issue_tokens(user=user, session_id=str(Session.objects.create(user=user).id))


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Issue a new pair. refresh_token stays valid, because the response can be lost."""
    token = parse_token(RefreshToken, refresh_token)
    user = get_active_user(auth_id=token[USER_CLAIM])
    if not user.sessions.filter(id=token[SESSION_CLAIM]).exists():
        raise InvalidTokenError
    return issue_tokens(user=user, session_id=token[SESSION_CLAIM])


def end_session(*, refresh_token: str) -> None:
    Session.objects.filter(id=parse_token(RefreshToken, refresh_token)[SESSION_CLAIM]).delete()


def revoke_sessions(*, user_ids: Iterable[UUID]) -> None:
    """Sign user_ids out on every device, so that reactivation does not revive a lost phone."""
    Session.objects.filter(user_id__in=user_ids).delete()


def issue_tokens(*, user: User, session_id: str) -> TokenPair:
    token = RefreshToken()
    token[USER_CLAIM] = str(user.auth_id)
    token[SESSION_CLAIM] = session_id
    return TokenPair(access_token=str(token.access_token), refresh_token=str(token))
