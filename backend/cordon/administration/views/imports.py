from django.http import Http404, HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from cordon.administration.errors import MAX_FILE_BYTES, ErrorCode, RuleViolationError
from cordon.administration.imports.importer import IMPORT_KINDS, ImportResult, import_file
from cordon.administration.imports.template_files import create_csv_template, create_xlsx_template
from cordon.administration.serializers.imports import ImportResultSerializer, ImportUploadSerializer
from cordon.administration.views.base import AdminView
from cordon.common.serializers import validate_input
from cordon.exports.responses import CSV_CONTENT_TYPE, XLSX_CONTENT_TYPE, create_attachment

TEMPLATE_FORMATS = {
    "csv": (create_csv_template, CSV_CONTENT_TYPE),
    "xlsx": (create_xlsx_template, XLSX_CONTENT_TYPE),
}
KIND_PARAMETER = OpenApiParameter("kind", str, OpenApiParameter.PATH, enum=list(IMPORT_KINDS))


class ImportUploadView(AdminView):
    parser_classes = [MultiPartParser]

    def import_upload(self, kind: str, *, is_preview: bool) -> ImportResult:
        if kind not in IMPORT_KINDS:
            raise Http404
        values = validate_input(ImportUploadSerializer, self.request.data)
        return import_file(
            kind=kind,
            content=values["file"].read(MAX_FILE_BYTES + 1),
            file_name=values.get("file_name", values["file"].name),
            actor=self.actor,
            is_preview=is_preview,
        )


class ImportPreviewView(ImportUploadView):
    @extend_schema(
        operation_id="previewImport",
        parameters=[KIND_PARAMETER],
        request=ImportUploadSerializer,
        responses=ImportResultSerializer,
    )
    def post(self, request: Request, kind: str) -> Response:
        return Response(ImportResultSerializer(self.import_upload(kind, is_preview=True)).data)


class ImportView(ImportUploadView):
    @extend_schema(
        operation_id="applyImport",
        parameters=[KIND_PARAMETER],
        request=ImportUploadSerializer,
        responses=ImportResultSerializer,
    )
    def post(self, request: Request, kind: str) -> Response:
        result = self.import_upload(kind, is_preview=False)
        if result.issues:
            raise RuleViolationError(ErrorCode.IMPORT_HAS_ERRORS, "file")
        return Response(ImportResultSerializer(result).data)


class ImportTemplateView(AdminView):
    @extend_schema(
        operation_id="getImportTemplate",
        parameters=[
            KIND_PARAMETER,
            OpenApiParameter("extension", str, OpenApiParameter.PATH, enum=list(TEMPLATE_FORMATS)),
        ],
        responses={(200, "text/csv", XLSX_CONTENT_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, kind: str, extension: str) -> HttpResponse:
        if kind not in IMPORT_KINDS or extension not in TEMPLATE_FORMATS:
            raise Http404
        create_template, content_type = TEMPLATE_FORMATS[extension]
        return create_attachment(
            create_template(IMPORT_KINDS[kind].columns),
            file_name=f"cordon-{kind}.{extension}",
            content_type=content_type,
        )
