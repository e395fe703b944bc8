from django.urls import path

from cordon.notifications.consumers import UpdatesConsumer

websocket_urlpatterns = [path("updates", UpdatesConsumer.as_asgi())]  # type: ignore[arg-type]
