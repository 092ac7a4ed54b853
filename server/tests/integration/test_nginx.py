import json

import httpx
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode
from websockets.sync.client import connect

from benchmarks.processes import find_free_port
from tests.helpers import transactional
from tests.integration.stack import TIMEOUT_SECONDS, run_nginx, wait_until
from zadza.accounts.sessions import start_session
from zadza.activity.consumers import SUBPROTOCOL

pytestmark = transactional

CLAIM_TOKEN = "SECRETCLAIMTOKEN1234"


def open_socket(deployment, token):
    url = str(deployment.client.base_url.copy_with(scheme="wss", path="/events"))
    return connect(url, subprotocols=[SUBPROTOCOL, token], ssl=deployment.tls_context, proxy=None)


def test_a_client_cannot_choose_its_logged_address(deployment):
    response = deployment.client.get("/health", headers={"X-Forwarded-For": "198.51.100.1"})

    lines = (deployment.directory / "gunicorn.log").read_text().splitlines()
    [line] = [line for line in lines if response.headers["X-Request-ID"] in line]
    assert json.loads(line)["client"] == "127.0.0.1"


def test_a_large_body_gets_the_servers_own_refusal(deployment):
    response = deployment.client.post("/auth/otp/request", json={"phone": "7" * 300_000})

    assert response.json()["code"] == "body_too_large"


def test_a_live_event_reaches_a_socket(deployment, fuel_pass):
    token = start_session(fuel_pass.owner)
    with open_socket(deployment, token) as socket:
        deployment.client.post(
            f"/passes/{fuel_pass.id}/split",
            json={"portions": ["10", "10"]},
            headers={"Authorization": f"Bearer {token}"},
        ).raise_for_status()

        assert json.loads(socket.recv(TIMEOUT_SECONDS))["type"] == "passes"


def test_a_large_frame_closes_the_socket(deployment, user):
    with open_socket(deployment, start_session(user)) as socket:
        socket.send("x" * 2000)

        with pytest.raises(ConnectionClosedError) as closure:
            socket.recv(TIMEOUT_SECONDS)

    assert closure.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG


def test_no_log_holds_a_claim_token(deployment):
    response = deployment.client.get(f"/transfers/{CLAIM_TOKEN}")

    access_log = deployment.directory / "zadza-access.log"
    wait_until(lambda: response.headers["X-Request-ID"] in access_log.read_text())
    assert CLAIM_TOKEN not in deployment.read_logs()


def test_no_log_holds_a_claim_token_while_the_server_is_down(deployment, tmp_path):
    closed_ports = {"http_port": find_free_port(), "socket_port": find_free_port()}
    with run_nginx(tmp_path, certificate_directory=deployment.directory, **closed_ports) as port:
        url = f"https://127.0.0.1:{port}/claim/{CLAIM_TOKEN}"
        httpx.get(url, verify=deployment.tls_context, trust_env=False)
        wait_until(lambda: " 502 " in (tmp_path / "zadza-access.log").read_text())

    assert not any(CLAIM_TOKEN in path.read_text() for path in tmp_path.glob("*.log"))
