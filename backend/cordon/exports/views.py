from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from django.utils import translation
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from cordon.accounts.authentication import get_request_user
from cordon.common.errors import ApiError
from cordon.exports import responses
from cordon.exports.csv_writer import generate_csv
from cordon.exports.record import get_hazard_record
from cordon.exports.table import HazardTable
from cordon.hazards.filters import HazardFilterSerializer, filter_hazards

# A workbook is complete before its first byte is sent, and a proxy waits only so long for that.
MAX_WORKBOOK_ROW_COUNT = 100_000


class HazardCsvView(APIView):
    @extend_schema(
        operation_id="exportHazardsCsv",
        parameters=[HazardFilterSerializer],
        responses={(200, "text/csv"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        user = get_request_user(request)
        with translation.override(user.language):
            table = HazardTable(filter_hazards(user, request.query_params), user)
        return responses.create_streaming_attachment(
            generate_csv(table), file_name="hazards.csv", content_type=responses.CSV_CONTENT_TYPE
        )


class HazardXlsxView(APIView):
    @extend_schema(
        operation_id="exportHazardsXlsx",
        parameters=[HazardFilterSerializer],
        responses={(200, responses.XLSX_CONTENT_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        # Imported on first use, to keep it out of the memory of processes that never export.
        from cordon.exports.xlsx_writer import generate_xlsx

        user = get_request_user(request)
        hazards = filter_hazards(user, request.query_params)
        if hazards.order_by()[MAX_WORKBOOK_ROW_COUNT:].exists():
            raise ApiError(
                code="export_too_large",
                message=f"A workbook holds at most {MAX_WORKBOOK_ROW_COUNT} hazards; use CSV.",
            )
        with translation.override(user.language):
            chunks = generate_xlsx(
                HazardTable(hazards, user), sheet_name=translation.gettext("Hazards")
            )
        return responses.create_streaming_attachment(
            chunks, file_name="hazards.xlsx", content_type=responses.XLSX_CONTENT_TYPE
        )


class HazardPdfView(APIView):
    @extend_schema(
        operation_id="exportHazardPdf",
        responses={(200, responses.PDF_CONTENT_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> HttpResponse:
        # Imported on first use, to keep it out of the memory of processes that never export.
        from cordon.exports.pdf.document import render_record

        user = get_request_user(request)
        record = get_hazard_record(viewer=user, hazard_id=id)
        with translation.override(user.language):
            content = render_record(record)
        return responses.create_attachment(
            content,
            file_name=f"{record.hazard['refNo']}.pdf",
            content_type=responses.PDF_CONTENT_TYPE,
        )
