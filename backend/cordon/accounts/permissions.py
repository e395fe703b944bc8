from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from cordon.accounts.models import Role, User


class IsAdmin(BasePermission):
    message = "This operation requires the admin role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.has_role(Role.ADMIN)
