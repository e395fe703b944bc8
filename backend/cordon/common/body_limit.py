from collections.abc import Awaitable, Callable
from typing import Any

from cordon.common.renderers import encode_json

# The largest upload is a 25 MB photo; the rest is room for its multipart framing.
MAX_BODY_BYTES = 26 * 1024 * 1024

Receive = Callable[[], Awaitable[Any]]
Send = Callable[[Any], Awaitable[None]]


class BodyLimitMiddleware:
    """Refuses an oversized request, which Django would spool to disk in full before any view."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > MAX_BODY_BYTES:
            await _send_refusal(send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Any:
            # A chunked body declares no length.
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                await _send_refusal(send)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(send: Send) -> None:
    error = {
        "code": "payload_too_large",
        "message": f"A request body must not exceed {MAX_BODY_BYTES} bytes.",
    }
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": encode_json({"error": error})})
