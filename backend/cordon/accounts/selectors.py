from django.db.models import QuerySet

from cordon.accounts.errors import NotAuthorizedError
from cordon.accounts.models import Role, User


def get_active_user(**lookup: object) -> User:
    """Return the user matching lookup; raise NotAuthorizedError if unknown or inactive."""
    try:
        return User.objects.get(is_active=True, **lookup)
    except User.DoesNotExist as error:
        raise NotAuthorizedError from error


def filter_active_admins() -> QuerySet[User]:
    return User.objects.filter(is_active=True, roles__contains=[Role.ADMIN])
