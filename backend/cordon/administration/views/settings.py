from django.http import Http404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.administration.selectors.setup_check import run_setup_check
from cordon.administration.serializers.settings import (
    AdminSlaSettingSerializer,
    SetupCheckSerializer,
)
from cordon.administration.services.sla_settings import update_sla_setting
from cordon.administration.views.base import AdminView
from cordon.common.serializers import validate_input
from cordon.escalations.selectors import get_last_sla_run_time
from cordon.hazards.choices import Risk
from cordon.hazards.timers import get_sla_settings


class SlaSettingListView(AdminView):
    @extend_schema(operation_id="listSlaSettings", responses=AdminSlaSettingSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(AdminSlaSettingSerializer(get_sla_settings().values(), many=True).data)


class SlaSettingView(AdminView):
    @extend_schema(
        operation_id="updateSlaSetting",
        parameters=[OpenApiParameter("risk", str, OpenApiParameter.PATH, enum=Risk.values)],
        request=AdminSlaSettingSerializer,
        responses=AdminSlaSettingSerializer,
    )
    def put(self, request: Request, risk: str) -> Response:
        if risk not in Risk.values:
            raise Http404
        values = validate_input(AdminSlaSettingSerializer, request.data)
        setting = update_sla_setting(actor=self.actor, risk=risk, **values)
        return Response(AdminSlaSettingSerializer(setting).data)


class SetupCheckView(AdminView):
    @extend_schema(operation_id="getSetupCheck", responses=SetupCheckSerializer)
    def get(self, request: Request) -> Response:
        result = {"findings": run_setup_check(), "last_sla_run_at": get_last_sla_run_time()}
        return Response(SetupCheckSerializer(result).data)
