import re
import secrets

import pytest
from django.conf import settings

from tests.production.processes import run_management_command


def test_the_deployment_check_is_clean(environment):
    environment = {**environment, "SECRET_KEY": secrets.token_urlsafe(50)}

    result = run_management_command(environment, "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_the_deployment_check_asks_for_the_seller(environment):
    result = run_management_command({**environment, "SELLER_TAX_NUMBER": ""}, "check", "--deploy")

    assert "Set SELLER_TAX_NUMBER" in result.stderr


def test_the_broker_verifies_the_certificate_of_redis(environment):
    script = "from config.celery import app; print(app.connection().ssl['ssl_cert_reqs'].name)"
    environment = {**environment, "REDIS_URL": "rediss://127.0.0.1:6379/0"}

    result = run_management_command(environment, "shell", "--no-imports", "--command", script)

    assert result.stdout.strip() == "CERT_REQUIRED", result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "OFFLINE_SIGNING_SECRET"])
def test_the_server_does_not_start_without_a_secret(environment, name):
    environment = {key: value for key, value in environment.items() if key != name}

    assert f"Set the {name} environment" in run_management_command(environment, "check").stderr


def test_the_example_file_lists_every_variable():
    sources = "".join(path.read_text() for path in (settings.BASE_DIR / "config").rglob("*.py"))
    example = (settings.BASE_DIR / ".env.example").read_text()

    read_names = set(re.findall(r'\benv\.\w+\(\s*"(\w+)"', sources))

    assert read_names - set(re.findall(r"(\w+)=", example)) == set()
