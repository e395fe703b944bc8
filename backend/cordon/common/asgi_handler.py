from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext
from channels.db import DatabaseSyncToAsync, aclose_old_connections
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class ThreadPoolASGIHandler(ASGIHandler):
    """Runs the middleware and the view of a request in one call on a fixed pool of threads.

    Django's handler starts a thread per request and switches to it for each middleware hook, which
    costs more than most views do. Bodies are still read and sent on the event loop, so a slow
    phone holds no thread of the pool.
    """

    def __init__(self) -> None:
        super().__init__()
        executor = ThreadPoolExecutor(settings.REQUEST_THREAD_COUNT, thread_name_prefix="request")
        self._get_response_in_pool = DatabaseSyncToAsync(
            self.get_response, thread_sensitive=False, executor=executor
        )

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        await self.handle(scope, receive, send)

    async def run_get_response(self, request: HttpRequest) -> HttpResponseBase:
        response: HttpResponseBase = await self._get_response_in_pool(request)
        return response

    async def send_response(self, response: HttpResponseBase, send: Any) -> None:
        if not response.streaming:
            await super().send_response(response, send)
            return
        # A stream queries while it is sent, for minutes at worst, so it gets a thread of its own.
        async with ThreadSensitiveContext():
            try:
                await super().send_response(response, send)
            finally:
                await aclose_old_connections()
