"""The address of the fake services."""

import os
from urllib.parse import urlsplit

# A phone loads the card form from this host, so it follows the API's public address.
HOST = urlsplit(os.environ.get("PUBLIC_URL", "")).hostname or "localhost"
PORT = int(os.environ.get("FAKE_SERVICES_PORT", "8001"))
FAKE_SERVICES_URL = f"http://{HOST}:{PORT}"
