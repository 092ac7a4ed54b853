"""Walks every operation of openapi.yaml as someone who must not be let in."""

import re
from uuid import uuid4

import pytest
import yaml
from django.conf import settings

from tests.api.owned_objects import create_path_parameters
from tests.factories import StationFactory, UserFactory, create_attendant
from tests.helpers import create_client
from zadza.stations.attendants import remove_attendant
from zadza.stations.managers import add_manager

PATHS = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
OPERATIONS = [f"{method.upper()} {path}" for path in PATHS for method in PATHS[path]]

PUBLIC_OPERATIONS = {
    "GET /auth/otp/deliveries/{code_id}",
    "GET /auth/social/providers",
    "GET /prices",
    "GET /stations",
    "GET /stations/changes",
    "GET /support",
    "GET /transfers/{token}",
    "POST /auth/freeze",
    "POST /auth/otp/request",
    "POST /auth/otp/verify",
    "POST /auth/passkeys/options",
    "POST /auth/passkeys/verify",
    "POST /auth/social/nonce",
    "POST /auth/social/verify",
}
ATTENDANT_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.split()[1].startswith(("/attendant/", "/redemptions"))
    and operation not in {"POST /attendant/link", "POST /attendant/leave"}
]
OWNER_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if re.search(r"_id}|{token}", operation) and operation not in PUBLIC_OPERATIONS
]

# One body that passes the validation of every operation, so that a refusal is about permission.
BODY = {
    "code": "123456",
    "grade": "diesel",
    "id": str(uuid4()),
    "inStock": True,
    "label": "Phone",
    "litres": "5",
    "name": "Farai",
    "passCode": "AAAAAAAAAA",
    "phone": "+263771234567",
    "portions": ["10", "10"],
    "redemptions": [],
}


@pytest.fixture
def path_parameters(user, attendant):
    return create_path_parameters(user, attendant)


def send_requests(user, operations, path_parameters):
    """Return each operation's response to `user`."""
    client = create_client(user)
    responses = {}
    for operation in operations:
        method, path = operation.format(**path_parameters).split()
        send = getattr(client, method.lower())
        responses[operation] = send(path) if method == "GET" else send(path, BODY)
    return responses


def test_anonymous_user_reaches_only_the_public_operations(path_parameters):
    responses = send_requests(None, OPERATIONS, path_parameters)

    admitted = {name for name, response in responses.items() if response.status_code != 401}

    assert admitted == PUBLIC_OPERATIONS


def test_another_user_finds_none_of_the_owners_objects(path_parameters):
    responses = send_requests(create_attendant(), OWNER_OPERATIONS, path_parameters)

    found = {name: row.status_code for name, row in responses.items() if row.status_code != 404}

    assert found == {
        # It releases only the caller's own reservation, and says nothing about any other.
        "DELETE /reservations/{redemption_id}": 204,
        # Any customer can scan an attendant's code.
        "GET /pump-codes/{pump_code_id}": 200,
        "POST /pump-codes/{pump_code_id}/offer": 400,
        "POST /transfers/{token}/claim": 403,
        "POST /transfers/{token}/decline": 403,
    }


def test_motorist_reaches_no_attendant_operation(path_parameters):
    responses = send_requests(UserFactory(), ATTENDANT_OPERATIONS, path_parameters)

    assert {name for name, response in responses.items() if response.status_code != 403} == set()


@pytest.mark.parametrize("role", ["attendant", "other_manager"])
def test_only_its_manager_reaches_a_station(role, attendant, path_parameters):
    other_manager = UserFactory()
    add_manager(station_id=StationFactory().id, user_id=other_manager.id)
    user = {"attendant": attendant, "other_manager": other_manager}[role]
    operations = [operation for operation in OPERATIONS if "/managed-stations/" in operation]

    responses = send_requests(user, operations, path_parameters)

    assert {response.status_code for response in responses.values()} == {404}


def test_removed_attendant_can_only_sync(attendant, path_parameters):
    remove_attendant(attendant.id)

    responses = send_requests(attendant, ATTENDANT_OPERATIONS, path_parameters)

    admitted = {name for name, response in responses.items() if response.status_code != 403}
    assert admitted == {"POST /redemptions/sync"}
