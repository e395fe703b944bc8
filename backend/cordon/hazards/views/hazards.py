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
from cordon.hazards.visibility import Scope

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class PageQuerySerializer(CamelCaseSerializer):
    cursor = serializers.UUIDField(required=False, help_text="nextCursor of the previous page.")
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)


class HazardPageSerializer(CamelCaseSerializer):
    hazards = HazardSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class HazardCountSerializer(CamelCaseSerializer):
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
        )
        return Response(
            {
                "hazards": serialize_hazards(page.hazard_ids, Scope(user)),
                "nextCursor": page.next_cursor,
            }
        )


class HazardCountView(APIView):
    """The total of a list. It reads every match, so a page does not wait for it."""

    @extend_schema(
        operation_id="countHazards",
        parameters=[HazardFilterSerializer],
        responses=HazardCountSerializer,
    )
    def get(self, request: Request) -> Response:
        hazards = filter_hazards(get_request_user(request), request.query_params)
        return Response({"totalCount": hazards.count()})


class HazardDetailView(APIView):
    @extend_schema(operation_id="getHazard", responses=HazardSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        scope = Scope(get_request_user(request))
        if not scope.filter_visible_hazards().filter(id=id).exists():
            raise NotFound
        return Response(serialize_hazards([id], scope)[0])
