from django.utils import timezone
from drf_spectacular.utils import OpenApiResponse, PolymorphicProxySerializer, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.serializers import ErrorResponseSerializer, validate_input
from cordon.escalations.selectors import get_last_sla_run_time, is_sla_job_stalled
from cordon.sync import serializers
from cordon.sync.pull import pull_changes
from cordon.sync.push import push_changes
from cordon.sync.reference import get_open_summaries, get_reference

NOT_MODIFIED = OpenApiResponse(description="The ETag in If-None-Match is current.")
PUSH_FAILURE = PolymorphicProxySerializer(
    component_name="PushFailure",
    serializers=[serializers.PushResponseSerializer, ErrorResponseSerializer],
    resource_type_field_name=None,
)


class PushView(APIView):
    @extend_schema(
        operation_id="pushChanges",
        description="The HTTP status is 200 if every change succeeded, else that of the first "
        "failure. A fault of the request as a whole has the error envelope and applies nothing.",
        request=serializers.PushSerializer,
        responses={200: serializers.PushResponseSerializer, "4XX": PUSH_FAILURE},
    )
    def post(self, request: Request) -> Response:
        changes = validate_input(serializers.PushSerializer, request.data)["changes"]
        results = push_changes(user=get_request_user(request), changes=changes)
        failed_statuses = (result["status"] for result in results if "error" in result)
        return Response(
            {"results": results, "serverTime": timezone.now()},
            status=next(failed_statuses, status.HTTP_200_OK),
        )


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[serializers.PullQuerySerializer],
        responses=serializers.PullResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        since = validate_input(serializers.PullQuerySerializer, request.query_params).get("since")
        return Response(pull_changes(user=get_request_user(request), since=since))


class OpenSummariesView(APIView):
    @extend_schema(
        operation_id="listOpenSummaries",
        responses={200: serializers.OpenSummaryListSerializer, 304: NOT_MODIFIED},
    )
    def get(self, request: Request) -> Response:
        return Response({"summaries": get_open_summaries(get_request_user(request))})


class ReferenceView(APIView):
    @extend_schema(
        operation_id="getReference",
        responses={200: serializers.ReferenceSerializer, 304: NOT_MODIFIED},
    )
    def get(self, request: Request) -> Response:
        return Response(get_reference(get_request_user(request)))


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getHealth",
        description="200 whenever the process can query the database. A stalled SLA job does not "
        "fail it, because a load balancer would then stop sending reports to the server.",
        responses=serializers.HealthSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(
            {
                "status": "ok",
                "lastSlaRunAt": get_last_sla_run_time(),
                "slaJobStalled": is_sla_job_stalled(),
            }
        )
