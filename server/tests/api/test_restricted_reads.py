"""A code or link that works from any phone would bypass a restricted session's allowance."""

from decimal import Decimal

import pytest

from tests.accounts.helpers import create_restricted_client
from tests.api.owned_objects import create_path_parameters
from tests.api.test_permissions import OPERATIONS
from tests.factories import buy_pass
from tests.helpers import create_client
from zadza.transfers.models import Transfer
from zadza.transfers.sending import send_fuel

READ_PATHS = [
    operation.removeprefix("GET ")
    for operation in OPERATIONS
    if operation.startswith("GET ") and "{token}" not in operation
]


@pytest.fixture
def path_parameters(user, attendant):
    """Also sends a link, which any account can claim."""
    parameters = create_path_parameters(user, attendant)
    send_fuel(sender_id=user.id, pass_id=buy_pass(user).id, litres=Decimal(20))
    return parameters


def find_readable_secrets(client, user, path_parameters):
    """Request every GET route for each of the user's passes and activity entries."""
    secrets = {
        "claim token": Transfer.objects.get(to_phone="").claim_token,
        "driver code": user.passes.exclude(driver_phone="").get().short_code,
    }
    variants = [
        *({"pass_id": fuel_pass.id} for fuel_pass in user.passes.all()),
        *({"entry_id": entry.id} for entry in user.activity.all()),
    ]
    paths = {
        path.format(**path_parameters | variant) for path in READ_PATHS for variant in variants
    }
    bodies = [client.get(path).getvalue().decode() for path in paths]
    return {name for name, secret in secrets.items() if any(secret in body for body in bodies)}


def test_ordinary_session_reads_both_secrets(user, path_parameters):
    secret_names = find_readable_secrets(create_client(user), user, path_parameters)

    assert secret_names == {"claim token", "driver code"}


def test_restricted_session_reads_no_earlier_secret(user, path_parameters):
    assert find_readable_secrets(create_restricted_client(user), user, path_parameters) == set()
