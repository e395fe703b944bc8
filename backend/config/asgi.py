import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The imports below need the app registry, which this call populates.
http_application = get_asgi_application()

from cordon.common.body_limit import BodyLimitMiddleware
from cordon.notifications.routing import websocket_urlpatterns

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": URLRouter(websocket_urlpatterns),  # type: ignore[arg-type]
    }
)
