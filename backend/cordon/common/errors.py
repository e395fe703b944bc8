"""The error envelope: `{"error": {"code", "message", "fields"?}}`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response

MAX_MESSAGE_LENGTH = 300

CODES_BY_DRF_CODE = {"parse_error": "malformed_request", "permission_denied": "forbidden"}


class ApiError(exceptions.APIException):
    """A refusal with a stable `code`, which the app maps to its users' words."""

    def __init__(
        self,
        *,
        code: str,
        message: str,
        status_code: int = status.HTTP_422_UNPROCESSABLE_ENTITY,
        fields: dict[str, list[str]] | None = None,
    ) -> None:
        super().__init__(detail=message, code=code)
        self.code = code
        self.status_code = status_code
        self.fields = fields


def describe_error(error: exceptions.APIException) -> tuple[int, dict[str, Any]]:
    """Return the HTTP status of `error` and the content of its envelope."""
    if isinstance(error, exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for path, message in _flatten_messages(error.detail, path=""):
            fields.setdefault(path or "nonFieldErrors", []).append(message)
        error = ApiError(
            code="invalid_input", message=f"Invalid value for {', '.join(fields)}.", fields=fields
        )

    detail = error.detail if isinstance(error.detail, str) else error.default_detail
    code = getattr(detail, "code", error.default_code)
    body: dict[str, Any] = {
        "code": CODES_BY_DRF_CODE.get(code, code),
        "message": _sanitize_message(detail),
    }
    if isinstance(error, ApiError) and error.fields:
        body["fields"] = error.fields
    return error.status_code, body


def _flatten_messages(detail: Any, *, path: str) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, message) for each leaf of a nested validation error."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            names = [path, "" if key == "non_field_errors" else _sanitize_message(key)]
            yield from _flatten_messages(child, path=".".join(filter(None, names)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else f"{path}.{index}".lstrip(".")
            yield from _flatten_messages(child, path=child_path)
    else:
        yield path, _sanitize_message(detail)


def _sanitize_message(message: object) -> str:
    # Messages can quote the input, which may be huge or hold surrogates that UTF-8 cannot encode.
    return str(message)[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views loads the authentication classes, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, PermissionDenied):
        error = exceptions.PermissionDenied()

    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.status_code, body = describe_error(error)
        response.data = {"error": body}
    return response


def build_error_response(*, status_code: int, code: str, message: str) -> JsonResponse:
    return JsonResponse({"error": {"code": code, "message": message}}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=400, code="malformed_request", message="Bad request.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=404, code="not_found", message="Not found.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(status_code=500, code="server_error", message="Server error.")
