from collections.abc import Iterable, Mapping
from typing import Any

import orjson
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.utils.encoders import JSONEncoder


def encode_json(data: Any) -> bytes:
    return orjson.dumps(data, default=JSONEncoder().default, option=orjson.OPT_UTC_Z)


class FastJSONRenderer(BaseRenderer):
    """Encodes UUIDs and datetimes natively, so database rows need no per-field conversion."""

    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class SingleRendererNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`: image loaders send `image/*`, and must not get 406 from a file view."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
