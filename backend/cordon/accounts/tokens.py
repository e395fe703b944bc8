from typing import TypeVar

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from cordon.accounts.errors import InvalidTokenError

USER_CLAIM = "sub"
SESSION_CLAIM = "sid"

TokenT = TypeVar("TokenT", bound=Token)


def parse_token(token_class: type[TokenT], encoded_token: str) -> TokenT:
    """Verify the signature, expiry and type of encoded_token, or raise InvalidTokenError."""
    try:
        # simplejwt annotates this parameter as Token, but it takes the encoded string.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError from error
