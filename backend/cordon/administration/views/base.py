from typing import Any

from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.accounts.models import User
from cordon.accounts.permissions import IsAdmin
from cordon.administration.serializers.fields import PAGE_SIZE
from cordon.common.serializers import CamelCaseSerializer


class AdminView(APIView):
    permission_classes = [IsAdmin]

    @property
    def actor(self) -> User:
        return get_request_user(self.request)


def validate_patch(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.data, partial=True)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def select_page(rows: QuerySet[Any], offset: int) -> dict[str, Any]:
    total_count = rows.count()
    end_offset = offset + PAGE_SIZE
    return {
        "items": rows[offset:end_offset],
        "total_count": total_count,
        "next_offset": end_offset if end_offset < total_count else None,
    }
