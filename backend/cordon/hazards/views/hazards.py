from uuid import UUID

from django.db.models import Q
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import CamelCaseSerializer, validate_input
from cordon.hazards.filters import HazardFilterSerializer, filter_hazards
from cordon.hazards.models import Hazard
from cordon.hazards.serialization import serialize_hazards
from cordon.hazards.serializers.hazard import HazardSerializer
from cordon.hazards.visibility import filter_visible_hazards

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class PageQuerySerializer(CamelCaseSerializer):
    cursor = serializers.UUIDField(required=False, help_text="nextCursor of the previous page.")
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)


class HazardPageSerializer(CamelCaseSerializer):
    hazards = HazardSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
    total_count = serializers.IntegerField()


class HazardListView(APIView):
    @extend_schema(
        operation_id="listHazards",
        parameters=[HazardFilterSerializer, PageQuerySerializer],
        responses=HazardPageSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        page_query = validate_input(PageQuerySerializer, request.query_params)
        limit = page_query.get("limit", DEFAULT_PAGE_SIZE)
        hazards = filter_hazards(user, request.query_params)

        remaining_hazards = hazards
        if "cursor" in page_query:
            remaining_hazards = hazards.filter(_build_older_condition(page_query["cursor"]))
        rows = serialize_hazards(remaining_hazards[: limit + 1], user)
        has_more = len(rows) > limit
        is_only_page = not has_more and "cursor" not in page_query
        return Response(
            {
                "hazards": rows[:limit],
                "nextCursor": rows[limit - 1]["id"] if has_more else None,
                "totalCount": len(rows) if is_only_page else hazards.count(),
            }
        )


def _build_older_condition(last_hazard_id: UUID) -> Q:
    """The cursor is the last hazard of the previous page, whose sort key never changes."""
    sort_key = Hazard.objects.filter(id=last_hazard_id).values_list("reported_at", "ref_number")
    if not sort_key:
        raise ValidationError({"cursor": "Not a nextCursor of this server."})
    reported_at, ref_number = sort_key[0]
    return Q(reported_at__lte=reported_at) & ~Q(reported_at=reported_at, ref_number__gte=ref_number)


class HazardDetailView(APIView):
    @extend_schema(operation_id="getHazard", responses=HazardSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        user = get_request_user(request)
        rows = serialize_hazards(filter_visible_hazards(user).filter(id=id), user)
        if not rows:
            raise NotFound
        return Response(rows[0])
