from datetime import timedelta

from django.utils import timezone

from tests.factories import UserFactory
from tests.helpers import create_client
from tests.sms import list_sms
from tests.transfers.helpers import create_transfer, fetch_transfer, post_action, post_transfer
from zadza.accounts.models import User
from zadza.passes.models import FuelPass
from zadza.transfers.closing import expire_due_transfers
from zadza.transfers.erasure import erase_transfer_data


def test_declining_a_link_reveals_nobody(user, client, link_transfer):
    decliner = UserFactory(display_name="")

    post_action(decliner, link_transfer, "decline")

    seen_by_sender = [fetch_transfer(user, link_transfer), client.get("/activity").json()]
    assert decliner.phone not in str([seen_by_sender, list_sms(user.phone)])
    assert fetch_transfer(user, link_transfer)["recipientName"] is None


def test_sender_is_told_that_the_recipient_closed_their_account(user, recipient, sms_transfer):
    erase_transfer_data(recipient)
    expire_due_transfers()

    assert fetch_transfer(user, sms_transfer)["endReason"] == "recipient_deleted"
    assert "has closed their account" in list_sms(user.phone)[-1]


def test_pass_that_expires_in_transfer_is_not_said_to_be_back(user, fuel_pass, clock):
    FuelPass.objects.update(expires_at=timezone.now() + timedelta(days=2))
    transfer = create_transfer(fuel_pass)
    clock.shift(timedelta(days=2))

    expire_due_transfers()

    assert fetch_transfer(user, transfer)["endReason"] == "pass_expired"
    assert list_sms(user.phone)[-1].endswith("the pass has now expired.")


def test_invitation_gives_the_deadline_with_its_time(recipient, sms_transfer):
    deadline = timezone.localtime(sms_transfer.expires_at)

    assert f"by {deadline:%d/%m %H:%M}" in list_sms(recipient.phone)[0]


def test_activity_names_the_person_before_the_claim(user, client, fuel_pass):
    post_transfer(client, fuel_pass, "5", toPhone="0773000001", toName="Gogo")

    assert user.activity.get(type="send").details == {"personName": "Gogo"}


def test_recipient_does_not_see_the_senders_name_for_them(client, recipient, fuel_pass):
    post_transfer(client, fuel_pass, "5", toPhone=recipient.phone, toName="Gogo")

    [transfer] = create_client(recipient).get("/transfers/incoming").json()["results"]

    assert transfer["toName"] is None


def test_deletion_erases_the_number_from_the_senders_activity(user, recipient, sms_transfer):
    erase_transfer_data(recipient)

    assert user.activity.get(type="send").details == {}


def test_receipts_keep_the_names_of_the_claim(user, recipient, link_transfer):
    post_action(recipient, link_transfer, "claim")

    User.objects.update(display_name="Renamed")

    entries = [
        create_client(row).get("/activity").json()["results"][0] for row in (user, recipient)
    ]
    assert [entry["counterpartyName"] for entry in entries] == ["Rudo Dube", "Tariro Moyo"]


def test_deletion_erases_the_senders_name_from_the_receipt(user, recipient, link_transfer):
    post_action(recipient, link_transfer, "claim")

    erase_transfer_data(user)

    assert recipient.activity.get(type="receive").details == {}
