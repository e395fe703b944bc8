from django.db.models import QuerySet

from cordon.accounts.errors import NotAuthorizedError
from cordon.accounts.models import Role, User
from cordon.common.compiled_queries import CompiledQuery, Parameter

ACTIVE_USER_QUERIES = {
    field: CompiledQuery(User.objects.filter(is_active=True, **{field: Parameter(field)}))
    for field in ("id", "auth_id", "email")
}


def get_active_user(**lookup: object) -> User:
    """Find a user by one of id, auth_id and email; raise NotAuthorizedError if not active."""
    [field] = lookup
    users = ACTIVE_USER_QUERIES[field].fetch_instances(**lookup)
    if not users:
        raise NotAuthorizedError
    return users[0]


def filter_active_admins() -> QuerySet[User]:
    return User.objects.filter(is_active=True, roles__contains=[Role.ADMIN])
