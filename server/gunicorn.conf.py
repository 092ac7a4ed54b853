"""Gunicorn reads this file when it starts in this directory."""

import gc
import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")

# Each thread keeps one database connection.
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Threads keep a process responsive while some requests wait for an outside service.
worker_class = "gthread"
threads = int(os.environ.get("WEB_THREADS", "8"))

# Longer than a load balancer's usual 60 seconds, so that it is the side that closes.
keepalive = 75
control_socket_disable = True
# Bad settings then stop the master at once, and its log also gets the JSON format.
preload_app = True


def when_ready(server: object) -> None:
    """A large sync would trigger many garbage collections, each scanning the preloaded objects."""
    gc.freeze()
    gc.set_threshold(20_000)
