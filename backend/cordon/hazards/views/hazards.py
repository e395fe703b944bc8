from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import CamelCaseSerializer, validate_input
from cordon.hazards.filters import HazardFilterSerializer, filter_hazards
from cordon.hazards.paging import get_page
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
        page = get_page(
            filter_hazards(user, request.query_params),
            cursor=page_query.get("cursor"),
            limit=page_query.get("limit", DEFAULT_PAGE_SIZE),
            is_search=bool(request.query_params.get("search")),
        )
        return Response(
            {
                "hazards": serialize_hazards(page.hazards, user),
                "nextCursor": page.next_cursor,
                "totalCount": page.total_count,
            }
        )


class HazardDetailView(APIView):
    @extend_schema(operation_id="getHazard", responses=HazardSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        user = get_request_user(request)
        rows = serialize_hazards(filter_visible_hazards(user).filter(id=id), user)
        if not rows:
            raise NotFound
        return Response(rows[0])
