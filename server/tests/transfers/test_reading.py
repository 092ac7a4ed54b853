from datetime import timedelta

import pytest

from tests.factories import UserFactory
from tests.helpers import create_client, get_error, sum_usable_litres
from tests.transfers.helpers import create_transfer, fetch_transfer, list_transfer_ids, post_action


def test_offer_is_readable_without_a_session(link_transfer):
    body = fetch_transfer(None, link_transfer)

    assert (body["senderName"], body["grade"], body["litres"]) == (
        "Tariro Moyo",
        "unleaded",
        "20.0",
    )


def test_viewer_role_follows_the_session(user, recipient, sms_transfer):
    viewers = [user, recipient, UserFactory(), None]

    roles = [fetch_transfer(viewer, sms_transfer)["viewerRole"] for viewer in viewers]

    assert roles == ["sender", "recipient", "other", "anonymous"]


def test_claimed_link_has_one_recipient(recipient, link_transfer):
    post_action(recipient, link_transfer, "claim")

    assert fetch_transfer(UserFactory(), link_transfer)["viewerRole"] == "other"


def test_only_the_sender_learns_who_claimed(user, recipient, sms_transfer):
    post_action(recipient, sms_transfer, "claim")

    public_body = fetch_transfer(None, sms_transfer)

    assert fetch_transfer(user, sms_transfer)["recipientName"] == "Rudo Dube"
    assert [public_body[name] for name in ("recipientName", "toPhone", "passId")] == [None] * 3


def test_claimant_with_no_name_is_identified_by_number(user, link_transfer):
    claimant = UserFactory(display_name="")
    post_action(claimant, link_transfer, "claim")

    assert fetch_transfer(user, link_transfer)["recipientPhone"] == claimant.phone


def test_pending_transfer_does_not_reveal_an_account(user, sms_transfer):
    assert fetch_transfer(user, sms_transfer)["recipientName"] is None


def test_overdue_transfer_reads_as_expired(link_transfer, clock):
    clock.shift(timedelta(days=7))

    assert fetch_transfer(None, link_transfer)["status"] == "expired"


@pytest.mark.parametrize(
    "path", ["/transfers/{0.claim_token}", "/passes/{0.fuel_pass_id}/transfer"]
)
def test_sender_who_reads_an_overdue_transfer_has_the_fuel_back(user, link_transfer, clock, path):
    clock.shift(timedelta(days=7))

    status = create_client(user).get(path.format(link_transfer)).json()["status"]

    assert (status, sum_usable_litres(user)) == ("expired", 20)


def test_token_is_read_as_people_paste_it(client, link_transfer):
    assert client.get(f"/transfers/{link_transfer.claim_token.lower()}.").status_code == 200


@pytest.mark.parametrize("token", ["UNKNOWN", "%00", "-"])
def test_unknown_token_is_not_found(client, token):
    assert get_error(client.get(f"/transfers/{token}")) == (404, "transfer_not_found")


def test_number_that_signs_up_later_sees_its_transfer(fuel_pass):
    transfer = create_transfer(fuel_pass, to_phone="+263771234567")

    assert list_transfer_ids(UserFactory(phone="+263771234567"), "incoming") == [str(transfer.id)]


def test_link_is_in_nobodys_incoming_list(recipient, link_transfer):
    assert list_transfer_ids(recipient, "incoming") == []


def test_own_transfer_is_not_incoming_after_a_number_change(user, fuel_pass):
    user.phone = create_transfer(fuel_pass, to_phone="+263771234567").to_phone
    user.save()

    assert list_transfer_ids(user, "incoming") == []


def test_overdue_transfer_leaves_the_incoming_list(recipient, sms_transfer, clock):
    clock.shift(timedelta(days=7))

    assert list_transfer_ids(recipient, "incoming") == []


def test_claim_moves_a_transfer_from_outgoing_to_outcomes(user, recipient, link_transfer):
    assert list_transfer_ids(user, "outgoing") == [str(link_transfer.id)]

    post_action(recipient, link_transfer, "claim")

    assert list_transfer_ids(user, "outgoing") == []
    assert list_transfer_ids(user, "outcomes") == [str(link_transfer.id)]


def test_pass_leads_to_its_newest_transfer(client, user, fuel_pass, link_transfer):
    post_action(user, link_transfer, "cancel")
    newest_transfer = create_transfer(fuel_pass)

    assert client.get(f"/passes/{fuel_pass.id}/transfer").json()["id"] == str(newest_transfer.id)


def test_pass_does_not_reveal_another_senders_transfer(recipient, fuel_pass, link_transfer):
    assert create_client(recipient).get(f"/passes/{fuel_pass.id}/transfer").status_code == 404
