"""The pages that a browser shows when a link does not open the app directly.

They are public, so they read nothing from the database.
"""

from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe

HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Robots-Tag": "noindex",
}


@require_safe
def render_zone_page(request: HttpRequest, qr_token: str) -> HttpResponse:
    return _render_link_page(request, app_path=f"z/{qr_token}", is_zone=True)


@require_safe
def render_hazard_page(request: HttpRequest, hazard_id: UUID) -> HttpResponse:
    return _render_link_page(request, app_path=f"h/{hazard_id}", is_zone=False)


def _render_link_page(request: HttpRequest, *, app_path: str, is_zone: bool) -> HttpResponse:
    language = translation.get_language_from_request(request)
    context = {"app_path": app_path, "is_zone": is_zone, "language": language}
    with translation.override(language):
        response = render(request, "administration/open_app.html", context)
    for name, value in HEADERS.items():
        response[name] = value
    return response
