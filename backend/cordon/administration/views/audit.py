from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.administration.selectors.audit import search_audit_entries
from cordon.administration.serializers.audit import AuditPageSerializer, AuditQuerySerializer
from cordon.administration.views.base import AdminView, select_page
from cordon.common.serializers import validate_input


class AuditLogView(AdminView):
    @extend_schema(
        operation_id="listAuditEntries",
        parameters=[AuditQuerySerializer],
        responses=AuditPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(AuditQuerySerializer, request.query_params)
        offset = query.pop("offset")
        return Response(
            AuditPageSerializer(select_page(search_audit_entries(**query), offset)).data
        )
