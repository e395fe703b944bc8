from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import validate_input
from cordon.dashboard.selectors import get_dashboard
from cordon.dashboard.serializers import DashboardQuerySerializer, DashboardSerializer


class DashboardView(APIView):
    @extend_schema(
        operation_id="getDashboard",
        parameters=[DashboardQuerySerializer],
        responses=DashboardSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(DashboardQuerySerializer, request.query_params)
        return Response(
            get_dashboard(
                user=get_request_user(request),
                first_date=query.get("from_"),
                last_date=query.get("to"),
                day_count=query["days"],
                plant_id=query.get("plant"),
                category=query.get("category"),
            )
        )
