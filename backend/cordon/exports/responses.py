from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.http import HttpResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PDF_CONTENT_TYPE = "application/pdf"


def create_attachment(content: bytes, *, file_name: str, content_type: str) -> HttpResponse:
    return HttpResponse(content, content_type=content_type, headers=_build_headers(file_name))


def create_streaming_attachment(
    chunks: Iterator[bytes], *, file_name: str, content_type: str
) -> StreamingHttpResponse:
    return StreamingHttpResponse(
        _iterate_in_thread(chunks), content_type=content_type, headers=_build_headers(file_name)
    )


def _build_headers(file_name: str) -> dict[str, str | None]:
    return {
        "Content-Disposition": content_disposition_header(True, file_name),
        "Cache-Control": "private, no-store",
    }


async def _iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator into a list before it sends anything.
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk
