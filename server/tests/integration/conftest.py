import ssl
import sys
from contextlib import ExitStack
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path

import httpx
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from django.db import connection

from benchmarks.processes import find_free_port
from tests.integration.stack import (
    KANNEL_LOGIN,
    create_certificate,
    run_kannel,
    run_nginx,
    run_program,
)
from tests.production.processes import build_environment, run_server

SMTP_LOGIN = {"SMTP_USERNAME": "zadza", "SMTP_PASSWORD": "smtp-password"}
WORKER_COMMAND = "-m celery -A config worker --pool threads --loglevel INFO --queues messages"


@dataclass(frozen=True)
class Deployment:
    client: httpx.Client
    tls_context: ssl.SSLContext
    environment: dict
    # Holds every program's log.
    directory: Path
    mails: list

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


class MailHandler:
    def __init__(self):
        self.mails = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def authenticate_smtp_client(server, session, envelope, mechanism, login):
    is_correct = [login.login.decode(), login.password.decode()] == list(SMTP_LOGIN.values())
    return AuthResult(success=is_correct)


def create_smtp_server(directory):
    """Like a mail gateway, it requires STARTTLS and a password."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(directory / "certificate.pem", directory / "key.pem")
    return Controller(
        MailHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_smtp_client,
    )


@pytest.fixture(scope="session")
def deployment(django_db_setup, tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    create_certificate(directory)
    with ExitStack() as stack:
        smtp_server = create_smtp_server(directory)
        smtp_server.start()
        stack.callback(smtp_server.stop)

        redis_port = find_free_port()
        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
        stack.enter_context(run_program(redis_command, directory / "redis.txt", port=redis_port))

        environment = build_environment(
            connection.settings_dict["NAME"],
            REDIS_URL=f"redis://127.0.0.1:{redis_port}/0",
            KANNEL_URL=stack.enter_context(run_kannel(directory)),
            SMTP_HOST="127.0.0.1",
            SMTP_PORT=str(smtp_server.port),
            SSL_CERT_FILE=str(directory / "certificate.pem"),
            **KANNEL_LOGIN,
            **SMTP_LOGIN,
        )
        worker_command = [sys.executable, *WORKER_COMMAND.split()]
        stack.enter_context(
            run_program(worker_command, directory / "worker.log", environment=environment)
        )
        gunicorn, uvicorn = (
            stack.enter_context(run_server(name, environment, directory / f"{name}.log"))
            for name in ("gunicorn", "uvicorn")
        )
        tls_port = stack.enter_context(
            run_nginx(
                directory,
                certificate_directory=directory,
                http_port=gunicorn.client.base_url.port,
                socket_port=uvicorn.client.base_url.port,
            )
        )

        tls_context = ssl.create_default_context(cafile=directory / "certificate.pem")
        client = httpx.Client(
            base_url=f"https://127.0.0.1:{tls_port}",
            verify=tls_context,
            timeout=30,
            trust_env=False,
        )
        with client:
            yield Deployment(client, tls_context, environment, directory, smtp_server.handler.mails)
