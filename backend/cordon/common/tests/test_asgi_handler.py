import threading

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from django.db import connection, connections
from django.http import HttpResponse, StreamingHttpResponse
from django.urls import path

from cordon.common.asgi_handler import ThreadPoolASGIHandler

pytestmark = [pytest.mark.urls(__name__), pytest.mark.django_db(transaction=True)]

used_connections = []


def get_thread_name_after_query():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
    used_connections.append(connections["default"])
    return threading.current_thread().name


async def generate_thread_name():
    yield await sync_to_async(get_thread_name_after_query)()


urlpatterns = [
    path("plain", lambda request: HttpResponse(get_thread_name_after_query())),
    path("stream", lambda request: StreamingHttpResponse(generate_thread_name())),
    path("fault", lambda request: 1 / 0),
]


@pytest.fixture
def handler(settings):
    settings.REQUEST_THREAD_COUNT = 1
    return ThreadPoolASGIHandler()


def start_request(handler, method, path):
    scope = {"type": "http", "method": method, "path": path, "headers": [(b"host", b"testserver")]}
    return ApplicationCommunicator(handler, scope)


async def fetch_response(handler, path):
    request = start_request(handler, "GET", path)
    await request.send_input({"type": "http.request"})
    response = await request.receive_output(timeout=30)
    response["body"] = (await request.receive_output(timeout=30))["body"]
    await request.wait(timeout=30)
    return response


async def test_requests_share_the_threads_of_the_pool(handler):
    bodies = [(await fetch_response(handler, "/plain"))["body"] for _ in range(2)]

    assert bodies == [b"request_0", b"request_0"]


async def test_middleware_runs(handler):
    response = await fetch_response(handler, "/plain")

    assert (b"X-Content-Type-Options", b"nosniff") in response["headers"]


async def test_fault_answers_500(handler):
    assert (await fetch_response(handler, "/fault"))["status"] == 500


async def test_unfinished_upload_holds_no_thread(handler):
    upload = start_request(handler, "POST", "/plain")
    await upload.send_input({"type": "http.request", "body": b"x", "more_body": True})

    assert (await fetch_response(handler, "/plain"))["status"] == 200
    await upload.send_input({"type": "http.disconnect"})
    await upload.wait(timeout=30)


async def test_stream_runs_outside_the_pool(handler):
    assert not (await fetch_response(handler, "/stream"))["body"].startswith(b"request")


@pytest.mark.parametrize("path", ["/plain", "/stream"])
async def test_database_connection_is_released(handler, path):
    await fetch_response(handler, path)

    assert used_connections.pop().connection is None
