import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ["IS_WEB_PROCESS"] = "true"
# Under ASGI each request has its own thread, so a persistent connection would leak.
os.environ["DATABASE_CONNECTION_MAX_AGE"] = "0"

# This sets Django up, so it must precede any import of a model.
http_application = get_asgi_application()

from zadza.activity.consumers import RefusingConsumer, serve_event_socket  # noqa: E402

websocket_routes = [
    path("events", serve_event_socket),  # type: ignore[arg-type]
    re_path("", RefusingConsumer.as_asgi()),
]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
