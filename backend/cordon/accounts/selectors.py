from cordon.accounts.errors import NotAuthorizedError
from cordon.accounts.models import User


def get_active_user(**lookup: object) -> User:
    """Return the user matching lookup; raise NotAuthorizedError if unknown or inactive."""
    try:
        return User.objects.get(is_active=True, **lookup)
    except User.DoesNotExist as error:
        raise NotAuthorizedError from error
