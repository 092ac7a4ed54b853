"""Repeats each user action of openapi.yaml under its key, as an app does after a lost response."""

from decimal import Decimal
from uuid import uuid4

import pytest

from tests.accounts.authenticator import (
    create_assertion,
    create_authenticator,
    create_registration,
    register_passkey,
)
from tests.api.owned_objects import create_path_parameters
from tests.api.test_permissions import PATHS
from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, issue_pass_code
from zadza.accounts.identities import issue_identity_ticket
from zadza.accounts.social_providers import VerifiedIdentity
from zadza.activity.models import ActivityEntry
from zadza.credits.services import change_credit
from zadza.fleets.models import Assignment
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.models import OutboxMessage
from zadza.passes.models import FuelPass

ACTIONS = [
    f"{method.upper()} {path}"
    for path, operations in PATHS.items()
    for method, operation in operations.items()
    if any(parameter["name"] == "Idempotency-Key" for parameter in operation.get("parameters", []))
]
OWN_TEST_ACTIONS = {
    # Its repeat gets the 401 that names the freeze: tests/profiles/test_freezing.py.
    "POST /me/freeze",
    # It needs a closed week: tests/managers/test_statements.py.
    "POST /managed-stations/{station_id}/statement-lines/{line_id}/cases",
}
PERSON = {"name": "Rudo", "phone": "+263771234567"}
STOCK = {"grade": "diesel", "inStock": False}
ORDER = {"grade": "diesel", "litres": 10, "useCredit": True}


class Scenario:
    """An owner with one object of each kind. Each `prepare_` method returns a request's body."""

    def __init__(self, owner, attendant):
        self.owner = owner
        self.client = create_client(owner)
        self.attendant_client = create_client(attendant)
        self.ids = create_path_parameters(owner, attendant)
        self.ids["pass_id"] = buy_pass(owner).id
        change_credit(
            user_id=owner.id,
            amount=Decimal(2000),
            kind=EntryKind.BANK_DEPOSIT,
            reference_id=uuid4(),
        )

    def prepare_attendant(self, body=None):
        self.client = self.attendant_client
        return body

    def prepare_recipient(self):
        self.client = create_client(UserFactory(phone="+263779999999"))

    def prepare_driver_pass(self):
        self.ids["pass_id"] = Assignment.objects.get().fuel_pass_id

    def prepare_batch(self):
        rows = [{"recipientId": self.ids["recipient_id"], "litres": "5"}]
        return {"kind": "gift", "grade": "unleaded", "rows": rows}

    def prepare_offer(self):
        return {"passCode": issue_pass_code(FuelPass.objects.get(id=self.ids["pass_id"]))}

    def prepare_payout(self):
        self.owner.payouts.all().delete()
        return {"amount": "5.00", "method": "ecocash"}

    def prepare_passkey_approval(self):
        authenticator = create_authenticator()
        register_passkey(self.client, authenticator)
        return {"credential": create_assertion(authenticator)}


PREPARATIONS = {
    "PATCH /me": lambda _: {"displayName": "Rudo"},
    "PATCH /me/passkeys/{passkey_id}": lambda _: {"label": "Work"},
    "PATCH /passes/{pass_id}": lambda _: {"label": "Bakkie"},
    "POST /attendant/leave": Scenario.prepare_attendant,
    "POST /batches": Scenario.prepare_batch,
    "POST /cases": lambda scenario: {
        "activityId": scenario.ids["entry_id"],
        "topic": "other",
        "description": "This is wrong.",
    },
    "POST /driver-passes/{pass_id}/resend-code": Scenario.prepare_driver_pass,
    "POST /driver-passes/{pass_id}/revoke": Scenario.prepare_driver_pass,
    "POST /me/identity-tickets": lambda _: {
        "identityTicket": issue_identity_ticket(VerifiedIdentity("google", "subject"))
    },
    "POST /me/lost-phone": lambda scenario: {"sessionIds": [scenario.ids["session_id"]]},
    "POST /me/passkey-approval": Scenario.prepare_passkey_approval,
    "POST /me/passkeys": lambda scenario: create_registration(
        scenario.client, create_authenticator()
    ),
    "POST /passes/merge": lambda scenario: {
        "passIds": [scenario.ids["pass_id"], buy_pass(scenario.owner).id]
    },
    "POST /passes/{pass_id}/split": lambda _: {"portions": ["10", "10"]},
    "POST /payment-methods": lambda _: {"method": "ecocash", "walletPhone": PERSON["phone"]},
    "POST /payouts": Scenario.prepare_payout,
    "POST /pump-codes/{pump_code_id}/offer": Scenario.prepare_offer,
    "POST /purchases": lambda _: ORDER,
    "POST /purchases/bulk": lambda _: ORDER | {"litres": 1010},
    "POST /recipients": lambda _: PERSON,
    "POST /recipients/import": lambda _: {"text": "Name,Phone\nRudo,0771234567"},
    "POST /redemptions/{redemption_id}/correct": lambda scenario: scenario.prepare_attendant(
        {"litres": "2"}
    ),
    "POST /redemptions/{redemption_id}/reverse": Scenario.prepare_attendant,
    "POST /transfers": lambda scenario: {"passId": scenario.ids["pass_id"], "litres": "5"},
    "POST /transfers/{token}/claim": Scenario.prepare_recipient,
    "POST /transfers/{token}/decline": Scenario.prepare_recipient,
    "PUT /attendant/stock": lambda scenario: scenario.prepare_attendant(STOCK),
    "PUT /managed-stations/{station_id}/hours": lambda _: {"opensAt": None, "closesAt": None},
    "PUT /managed-stations/{station_id}/stock": lambda _: STOCK,
    "PUT /recipients/{recipient_id}": lambda _: PERSON | {"phone": "+263778888888"},
}


def count_effects():
    return [model.objects.count() for model in (ActivityEntry, LedgerEntry, OutboxMessage)]


@pytest.mark.parametrize("action", sorted(set(ACTIONS) - OWN_TEST_ACTIONS))
def test_repeat_gets_the_first_result_and_has_no_effect(action, user, attendant):
    scenario = Scenario(user, attendant)
    body = PREPARATIONS.get(action, lambda _: None)(scenario)
    method, path = action.format(**scenario.ids).split()
    send_request = getattr(scenario.client, method.lower())
    headers = {"Idempotency-Key": "lost-response"}
    first = send_request(path, body, headers=headers)
    assert first.status_code < 300, first.json()
    effect_counts = count_effects()

    repeat = send_request(path, body, headers=headers)

    assert repeat.status_code == first.status_code
    assert not first.content or repeat.json() == first.json()
    assert count_effects() == effect_counts
