import re
import time

import pytest
from django.db import connection, transaction
from websockets.sync.client import connect

from dev import urls as development_urls
from dev.demo_data.operators import DEMO_PASSWORD
from tests.helpers import get_error, transactional
from tests.production.processes import run_management_command, run_server
from zadza.accounts.models import User
from zadza.accounts.sessions import start_session
from zadza.activity.consumers import SUBPROTOCOL

pytestmark = transactional

SERVER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND application_name = %s"
)


@pytest.fixture(scope="module")
def servers(environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    environment = {**environment, "STATIC_ROOT": str(directory / "static")}
    run_management_command(environment, "collectstatic", "--no-input").check_returncode()
    with (
        run_server("gunicorn", environment, directory / "gunicorn.log") as gunicorn,
        run_server("uvicorn", environment, directory / "uvicorn.log") as uvicorn,
    ):
        yield {"gunicorn": gunicorn, "uvicorn": uvicorn}


@pytest.fixture(params=["gunicorn", "uvicorn"])
def server(request, servers):
    return servers[request.param]


def query_connections(expression, server):
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT {expression} {SERVER_CONNECTIONS}", [server.name])
        return cursor.fetchall()


def wait_for_no_connections(server):
    """Return the connections that remain: PostgreSQL drops a closed one asynchronously."""
    for _ in range(100):
        if not query_connections("pid", server):
            break
        time.sleep(0.05)
    return query_connections("pid", server)


def test_the_server_is_ready(server):
    assert server.client.get("/ready").json() == {"database": True, "redis": True}


def test_a_signed_in_customer_gets_their_passes(server, fuel_pass):
    headers = {"Authorization": f"Bearer {start_session(fuel_pass.owner)}"}

    [result] = server.client.get("/passes", headers=headers).json()["results"]

    assert result["id"] == str(fuel_pass.id)


def test_no_development_route_exists(server):
    routes = [f"/{pattern.pattern}" for pattern in development_urls.urlpatterns]
    statuses = {server.client.post(path).status_code for path in routes if path.startswith("/dev/")}

    assert statuses == {404}


def test_the_demo_operator_cannot_sign_in(server):
    csrf_token = server.client.get("/admin/login/").cookies["csrftoken"]

    response = server.client.post(
        "/admin/login/",
        data={"username": "operator", "password": DEMO_PASSWORD, "otp_token": "000000"},
        headers={
            "Cookie": f"csrftoken={csrf_token}",
            "X-CSRFToken": csrf_token,
            "Origin": str(server.client.base_url.copy_with(scheme="https")),
        },
    )

    assert "The username, password or code is wrong" in response.text


def test_the_back_office_serves_all_of_its_own_files(server):
    urls = re.findall(r'(?:src|href)="([^"]+)"', server.client.get("/admin/login/").text)

    assert all(url.startswith(("/static/", "/admin/")) for url in urls)
    assert {server.client.get(url).status_code for url in urls if "/static/" in url} == {200}


@pytest.mark.parametrize(("path", "expected"), [("/prices", 301), ("/health", 200)])
def test_only_probes_are_served_without_tls(server, path, expected):
    assert server.client.get(path, headers={"X-Forwarded-Proto": "http"}).status_code == expected


def test_a_request_is_logged_with_its_id_and_the_address_that_the_proxy_saw(server):
    headers = {"X-Forwarded-For": "198.51.100.1, 192.0.2.7"}
    request_id = server.client.get("/health", headers=headers).headers["X-Request-ID"]

    [entry] = [entry for entry in server.read_log() if entry.get("request_id") == request_id]

    assert (entry["route"], entry["status"], entry["client"]) == ("/health", 200, "192.0.2.7")


def test_the_log_holds_no_token_from_a_url(server):
    for path in ["/claim/{}", "/transfers/{}", "/unknown/{}", "/prices?token={}"]:
        server.client.get(path.format("secretclaimtoken123456"))

    assert "secretclaimtoken" not in server.log_path.read_text()


def test_gunicorn_replaces_connections_that_postgresql_closed(servers):
    server = servers["gunicorn"]
    server.client.get("/ready")
    assert query_connections("pg_terminate_backend(pid, 5000)", server)

    assert {server.client.get("/ready").status_code for _ in range(8)} == {200}


def test_a_request_for_a_locked_row_gets_a_503(server, fuel_pass):
    headers = {"Authorization": f"Bearer {start_session(fuel_pass.owner)}"}
    body = {"portions": ["10", "10"]}

    with transaction.atomic():
        User.objects.select_for_update().get(id=fuel_pass.owner_id)
        response = server.client.post(f"/passes/{fuel_pass.id}/split", json=body, headers=headers)

    assert get_error(response) == (503, "unavailable")


def test_a_refresh_of_a_locked_customer_is_answered_and_keeps_its_cursor(server, fuel_pass):
    headers = {"Authorization": f"Bearer {start_session(fuel_pass.owner)}"}
    cursor = server.client.get("/passes/changes", headers=headers).json()["cursor"]

    with transaction.atomic():
        User.objects.select_for_update().get(id=fuel_pass.owner_id)
        response = server.client.get("/passes/changes", params={"cursor": cursor}, headers=headers)

    assert response.json()["cursor"] == cursor


def test_uvicorn_keeps_no_connection_after_requests(servers):
    server = servers["uvicorn"]
    for _ in range(8):
        server.client.get("/ready")

    assert wait_for_no_connections(server) == []


def test_an_open_websocket_holds_no_connection(servers, user):
    server = servers["uvicorn"]
    url = str(server.client.base_url.copy_with(scheme="ws", path="/events"))

    with connect(url, subprotocols=[SUBPROTOCOL, start_session(user)], proxy=None):
        assert wait_for_no_connections(server) == []
