"""Runs the server's real processes with the production settings, on loopback."""

import json
import os
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from django.conf import settings

from benchmarks.processes import find_free_port, wait_for_port

# What a TLS proxy adds to each request.
PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.7"}


@dataclass(frozen=True)
class Server:
    name: str
    client: httpx.Client
    log_path: Path

    def read_log(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


def build_database_url(name):
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}"


def build_environment(database_name, **overrides):
    """Return only the required variables. Kannel, SMTP and S3 have no address by default."""
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(("PG", "PATH", "HOME"))
    }
    return {
        **inherited,
        "PUBLIC_URL": "https://127.0.0.1",
        "DATABASE_URL": build_database_url(database_name),
        "REDIS_URL": settings.REDIS_URL,
        "TRUSTED_PROXY_COUNT": "1",
        "SECRET_KEY": settings.SECRET_KEY,
        "OFFLINE_SIGNING_SECRET": settings.OFFLINE_SIGNING_SECRET,
        "SELLER_ADDRESS": "1 Samora Machel Avenue, Harare",
        "SELLER_TAX_NUMBER": "2000000001",
        "SUPPORT_EMAIL": "help@zadza.example",
        "PRIVACY_POLICY_URL": "https://zadza.example/privacy",
        "TERMS_URL": "https://zadza.example/terms",
        "DEFAULT_FROM_EMAIL": "statements@zadza.example",
        **dict.fromkeys(["KANNEL_URL", "KANNEL_USERNAME", "KANNEL_PASSWORD", "SMTP_HOST"], ""),
        **dict.fromkeys(["S3_ENDPOINT_URL", "S3_BUCKET"], ""),
        **dict.fromkeys(["S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"], "test"),
        **overrides,
    }


def run_management_command(environment, *arguments):
    command = [sys.executable, "manage.py", *arguments]
    return subprocess.run(
        command, env=environment, cwd=settings.BASE_DIR, capture_output=True, text=True
    )


@contextmanager
def run_server(name, environment, log_path):
    """Start `name` as the deployment guide does. Its database connections carry that name."""
    port = find_free_port()
    arguments = {
        "gunicorn": ["--bind", f"127.0.0.1:{port}", "--workers", "1"],
        "uvicorn": ["config.asgi:application", "--port", str(port), "--ws-max-size", "1024"],
    }[name]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", name, *arguments],
            env={**environment, "PGAPPNAME": name},
            cwd=settings.BASE_DIR,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            wait_for_port(port)
            base_url = f"http://127.0.0.1:{port}"
            with httpx.Client(
                base_url=base_url, headers=PROXY_HEADERS, timeout=60, trust_env=False
            ) as client:
                yield Server(name, client, log_path)
        finally:
            process.terminate()
