from datetime import date
from uuid import uuid4

import pytest
from django.apps import apps
from django.contrib.postgres.fields import ArrayField
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.db import models
from django.db.models.functions import Cast

from dev.fake_services.identity_credentials import build_sign_in_providers
from tests.accounts.authenticator import create_authenticator, register_passkey
from tests.accounts.social import SUBJECT, link
from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, issue_pass_code, post_redemption, sum_usable_litres
from tests.purchases.drivers import Buyer, run_commit_hooks
from tests.sms import list_sms
from zadza.accounts.sessions import start_session
from zadza.activity.models import Statement
from zadza.notifications.delivery import deliver_due_messages
from zadza.passes.models import FuelPass
from zadza.profiles.scheduled_changes import schedule_number_change
from zadza.transfers.closing import expire_due_transfers
from zadza.transfers.models import Transfer

NAME = "Rufaro Ndlovu-Müller"
NATIONAL_NUMBER = "779876543"
PHONE = f"+263{NATIONAL_NUMBER}"
TEXT_FIELD_TYPES = (models.CharField, models.TextField, models.JSONField, ArrayField)


def find_columns_containing(text):
    """Search every text, JSON and array column of every table."""
    return {
        f"{model._meta.label}.{field.name}"
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if isinstance(field, TEXT_FIELD_TYPES)
        and model._base_manager.alias(scanned_text=Cast(field.name, models.TextField()))
        .filter(scanned_text__icontains=text)
        .exists()
    }


def post_with_key(user, path, body=None, key=None):
    headers = {"Idempotency-Key": key or str(uuid4())}
    response = create_client(user).post(path, body, headers=headers)
    assert response.status_code < 300, response.json()
    return response.json()


def send_pass(sender, to_phone, fuel_pass=None, key=None):
    body = {"passId": (fuel_pass or buy_pass(sender)).id, "litres": "20", "toPhone": to_phone}
    return post_with_key(sender, "/transfers", body, key)


@pytest.fixture
def user(prices):
    return UserFactory(phone=PHONE, display_name=NAME)


@pytest.fixture
def sign_in_history(user, client, provider_server, settings):
    settings.SIGN_IN_PROVIDERS = build_sign_in_providers(provider_server.url)
    client.post("/auth/otp/request", {"phone": PHONE})
    client.patch("/me", dict.fromkeys(["companyName", "companyAddress", "taxNumber"], NAME))
    schedule_number_change(user.id, "+263712345678")
    start_session(user, device_name=f"{NAME}'s phone")
    register_passkey(client, create_authenticator(), label=f"{NAME}'s key")
    link(client, provider_server.services.identity, "apple")


@pytest.fixture
def wallet_history(user, attendant, provider_server, clock):
    """A purchase, transfers in both directions and fills, which leave `user` with no fuel."""
    buyer = Buyer(user, provider_server, clock)
    buyer.approve_charge(buyer.place_order(walletPhone=PHONE, saveMethod=True))
    buyer.run_jobs_after(seconds=30)
    relative = UserFactory()
    for sender, recipient in [(user, relative), (relative, user)]:
        transfer = send_pass(sender, recipient.phone)
        post_with_key(recipient, f"/transfers/{transfer['claimToken']}/claim")
    send_pass(relative, PHONE)
    for fuel_pass in FuelPass.objects.filter(owner=user).filter_usable():
        post_redemption(attendant, issue_pass_code(fuel_pass), 20)


@pytest.mark.usefixtures("sign_in_history", "wallet_history")
def test_no_table_keeps_the_phone_name_or_subject(client):
    assert find_columns_containing(NATIONAL_NUMBER) >= {
        "accounts.SmsCode.phone",
        "profiles.ScheduledChange.old_phone",
        "common.IdempotencyRecord.response_body",
        "purchases.SavedPaymentMethod.wallet_phone",
        "transfers.Transfer.to_phone",
    }

    assert client.delete("/me").status_code == 204
    # An SMS to another user names the sender until it is sent.
    deliver_due_messages("sms")

    for text in [NATIONAL_NUMBER, NAME, SUBJECT]:
        assert find_columns_containing(text) == set()


def test_unsent_sms_to_the_number_is_withdrawn(client):
    client.post("/auth/otp/request", {"phone": PHONE})

    client.delete("/me")

    assert list_sms(PHONE) == []


@pytest.mark.usefixtures("wallet_history")
def test_ledger_audit_passes_after_deletion(client, capsys):
    assert client.delete("/me").status_code == 204

    call_command("audit_ledger")

    assert capsys.readouterr().out == "The ledger balances.\n"


def test_statement_files_are_deleted(user, client):
    file = ContentFile(b"Sent to Farai", name="january.csv")
    statement = Statement.objects.create(user=user, month=date(2027, 1, 1), file=file)
    assert default_storage.exists(statement.file.name)

    with run_commit_hooks():
        assert client.delete("/me").status_code == 204

    assert not default_storage.exists(statement.file.name)


def test_fuel_waiting_for_the_number_returns_to_its_sender(client):
    sender = UserFactory()
    send_pass(sender, PHONE)

    client.delete("/me")
    expire_due_transfers()

    assert sum_usable_litres(sender) == 20


def test_request_of_another_user_still_replays(client):
    sender = UserFactory()
    fuel_pass = buy_pass(sender)
    transfer = send_pass(sender, PHONE, fuel_pass, key="send-1")

    client.delete("/me")

    assert send_pass(sender, PHONE, fuel_pass, key="send-1")["id"] == transfer["id"]
    assert Transfer.objects.count() == 1
