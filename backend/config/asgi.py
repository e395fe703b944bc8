import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The imports below need the app registry, which this call populates.
django.setup(set_prefix=False)

from cordon.common.asgi_handler import ThreadPoolASGIHandler
from cordon.common.body_limit import BodyLimitMiddleware
from cordon.notifications.routing import websocket_urlpatterns

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ThreadPoolASGIHandler()),
        "websocket": URLRouter(websocket_urlpatterns),  # type: ignore[arg-type]
    }
)

# Load the views now, and keep every module out of later garbage collections.
import_module(settings.ROOT_URLCONF)
gc.freeze()
