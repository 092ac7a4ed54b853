"""Runs the real S3 and Anymail backends against a stand-in for a bucket and for Postal."""

import json
from base64 import b64decode
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
from django.utils import timezone

from tests.helpers import issue_pass_code, post_redemption, transactional
from tests.production.processes import run_management_command
from zadza.settlements.closing import WEEK
from zadza.settlements.models import StationStatement


class StandInHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def do_PUT(self):
        # As some S3-compatible stores do.
        assert not any("checksum" in name.lower() for name in self.headers)
        self.server.objects[self.path] = self.read_body()
        self.send_body(b"")

    def do_POST(self):
        message = json.loads(self.read_body())
        self.server.messages.append(message)
        data = {"message_id": "1", "messages": {to: {"id": 1} for to in message["to"]}}
        self.send_body(json.dumps({"status": "success", "data": data}).encode())

    def read_body(self):
        return self.rfile.read(int(self.headers["Content-Length"]))

    def send_body(self, body):
        self.send_response(200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def stand_in():
    with ThreadingHTTPServer(("127.0.0.1", 0), StandInHandler) as server:
        server.objects, server.messages = {}, []
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


@transactional
def test_the_station_is_mailed_the_file_that_the_bucket_stores(
    environment, stand_in, attendant, fuel_pass
):
    post_redemption(attendant, issue_pass_code(fuel_pass), "8")
    attendant.station.redemptions.update(changed_at=timezone.now() - WEEK)
    url = f"http://127.0.0.1:{stand_in.server_port}/"
    services = {
        "S3_ENDPOINT_URL": url,
        "S3_BUCKET": "zadza",
        "MAIL_PROVIDER": "postal",
        "ANYMAIL_POSTAL_API_URL": url,
        "ANYMAIL_POSTAL_API_KEY": "test",
    }

    result = run_management_command({**environment, **services}, "close_weeks")

    statement = StationStatement.objects.get()
    assert statement.mailed_at, result.stdout
    mailed_file = b64decode(stand_in.messages[0]["attachments"][0]["data"])
    assert stand_in.objects == {f"/zadza/settlements/{statement.id}.csv": mailed_file}
