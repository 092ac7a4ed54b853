"""Seeded valid and invalid requests to every operation of openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.fixtures import assign_station
from tests.api.owned_objects import create_path_parameters
from tests.factories import StationFactory
from zadza.accounts.sessions import start_session

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "8"))

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def _keep_test_connection_open(path_parameters):
    """This follows `path_parameters`, whose use of Django's test client reconnects the signals."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture(autouse=True)
def _lift_rate_limit(settings):
    """Each assignment nests another override, so one per example would slow every setting."""
    settings.USER_REQUESTS_PER_MINUTE = 10**9


@pytest.fixture
def path_parameters(user, attendant):
    return create_path_parameters(user, attendant)


@pytest.fixture
def session_token(user):
    """One account that is both a motorist and an attendant."""
    return start_session(assign_station(user, StationFactory()))


@schema.parametrize()
@hypothesis_settings(max_examples=EXAMPLE_COUNT)
def test_response_matches_the_schema_and_is_no_server_error(case, session_token, path_parameters):
    if case.path_parameters and case.meta.generation.mode.is_positive:
        # A generated id would only ever find nothing.
        case.path_parameters = {name: str(path_parameters[name]) for name in case.path_parameters}
    # An atomic block here would make every durable rate limit raise.
    savepoint_id = transaction.savepoint()
    try:
        case.call_and_validate(
            headers={"Authorization": f"Bearer {session_token}", "Accept-Encoding": "identity"},
            checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
        )
    finally:
        transaction.savepoint_rollback(savepoint_id)
