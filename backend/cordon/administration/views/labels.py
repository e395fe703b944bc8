from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import translation
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from cordon.administration.errors import ErrorCode, RuleViolationError
from cordon.administration.selectors.locations import filter_active_zones
from cordon.administration.serializers.locations import LabelQuerySerializer
from cordon.administration.views.base import AdminView
from cordon.common.serializers import validate_input
from cordon.exports.responses import PDF_CONTENT_TYPE, create_attachment
from cordon.locations.models import Plant, Zone

PDF_RESPONSES = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}


class LabelView(AdminView):
    def respond_with_labels(self, zones: list[Zone], *, is_poster: bool) -> HttpResponse:
        # Imported lazily: it loads reportlab and the fonts.
        from cordon.administration.labels import render_labels

        paper = validate_input(LabelQuerySerializer, self.request.query_params)["paper"]
        with translation.override(self.actor.language):
            content = render_labels(zones, paper=paper, is_poster=is_poster)
        return create_attachment(
            content, file_name="cordon-labels.pdf", content_type=PDF_CONTENT_TYPE
        )


class ZoneLabelView(LabelView):
    @extend_schema(
        operation_id="getZoneLabel", parameters=[LabelQuerySerializer], responses=PDF_RESPONSES
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        return self.respond_with_labels([get_object_or_404(Zone, id=id)], is_poster=True)


class PlantLabelsView(LabelView):
    @extend_schema(
        operation_id="getPlantLabels", parameters=[LabelQuerySerializer], responses=PDF_RESPONSES
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        plant = get_object_or_404(Plant, id=id)
        zones = list(filter_active_zones().filter(plant=plant).select_related("plant", "area"))
        if not zones:
            raise RuleViolationError(ErrorCode.NO_ACTIVE_ZONES)
        return self.respond_with_labels(zones, is_poster=False)
