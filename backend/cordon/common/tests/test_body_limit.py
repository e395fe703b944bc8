from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from cordon.common.body_limit import MAX_BODY_BYTES


def start_upload(headers):
    scope = {"type": "http", "method": "POST", "path": "/photos", "headers": headers}
    return ApplicationCommunicator(application, scope)


async def test_declared_length_over_the_limit_is_refused_before_the_body():
    request = start_upload([(b"content-length", b"%d" % (MAX_BODY_BYTES + 1))])

    assert (await request.receive_output(timeout=30))["status"] == 413


async def test_chunked_body_is_refused_when_it_passes_the_limit():
    request = start_upload([])

    chunk = {"type": "http.request", "body": bytes(MAX_BODY_BYTES + 1), "more_body": True}
    await request.send_input(chunk)

    assert (await request.receive_output(timeout=30))["status"] == 413
