from concurrent.futures import ThreadPoolExecutor

from channels.db import DatabaseSyncToAsync
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class ThreadPoolASGIHandler(ASGIHandler):
    """Runs the middleware and the view of a request in one call on a fixed pool of threads.

    Django's handler switches threads for each middleware hook, and sets up a database wrapper per
    request, which costs more than most views do. Request bodies and streamed responses are handled
    as in Django, so a slow phone holds no thread of the pool.
    """

    def __init__(self) -> None:
        super().__init__()
        executor = ThreadPoolExecutor(settings.REQUEST_THREAD_COUNT, thread_name_prefix="request")
        self._get_response_in_pool = DatabaseSyncToAsync(
            self.get_response, thread_sensitive=False, executor=executor
        )

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def run_get_response(self, request: HttpRequest) -> HttpResponseBase:
        response: HttpResponseBase = await self._get_response_in_pool(request)
        return response
