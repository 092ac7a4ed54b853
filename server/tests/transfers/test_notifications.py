from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.factories import UserFactory, buy_pass
from tests.sms import list_sms
from tests.transfers.helpers import create_transfer, post_action
from zadza.activity.models import ActivityEntry
from zadza.transfers import notifications, sms_limits
from zadza.transfers.closing import expire_due_transfers


def test_number_gets_one_sms_that_ends_with_the_link(fuel_pass):
    transfer = create_transfer(fuel_pass, litres=5, to_phone="+263771234567")

    [text] = list_sms("+263771234567")
    assert text.startswith("Zadza: Tariro Moyo sent you 5 L of Unleaded.")
    assert text.endswith(f" {transfer.claim_url}")


@pytest.mark.parametrize(("language", "word"), [("sn", "akutumira"), ("nd", "ukuthumele")])
def test_sms_is_in_the_recipients_language(fuel_pass, language, word):
    recipient = UserFactory(language=language)

    create_transfer(fuel_pass, to_phone=recipient.phone)

    assert word in list_sms(recipient.phone)[0]


@pytest.mark.parametrize(("action", "verb"), [("claim", "claimed"), ("decline", "declined")])
def test_sender_gets_an_sms_with_the_answer(user, recipient, sms_transfer, action, verb):
    post_action(recipient, sms_transfer, action)

    [text] = list_sms(user.phone)
    assert text.startswith(f"Zadza: Rudo Dube {verb}")


def test_job_run_twice_sends_one_sms(user, link_transfer, clock):
    clock.shift(timedelta(days=7))

    expire_due_transfers()
    expire_due_transfers()

    [text] = list_sms(user.phone)
    assert "nobody claimed" in text


def test_cancel_sends_no_sms(user, link_transfer):
    post_action(user, link_transfer, "cancel")

    assert list_sms(user.phone) == []


def test_outcome_sms_are_limited(user, recipient, monkeypatch):
    monkeypatch.setattr(sms_limits, "MAX_OUTCOME_SMS", 2)
    transfers = [create_transfer(buy_pass(user)) for _ in range(3)]

    for transfer in transfers:
        post_action(recipient, transfer, "claim")

    assert len(list_sms(user.phone)) == 2


def test_both_people_get_a_live_event(user, recipient, sms_transfer, monkeypatch):
    publish_event = Mock()
    monkeypatch.setattr(notifications, "publish_event", publish_event)

    post_action(user, sms_transfer, "cancel")

    assert [call.args[0] for call in publish_event.call_args_list] == [user.id, recipient.id]


def list_entries(transfer, *fields):
    return list(
        ActivityEntry.objects.filter(ref_id=transfer.id).order_by("id").values_list(*fields)
    )


def test_pending_send_has_no_counterparty(sms_transfer):
    assert list_entries(sms_transfer, "type", "counterparty") == [("send", None)]


def test_claim_names_each_person_to_the_other(user, recipient, link_transfer):
    post_action(recipient, link_transfer, "claim")

    assert list_entries(link_transfer, "type", "user", "counterparty") == [
        ("send", user.id, recipient.id),
        ("receive", recipient.id, user.id),
    ]


def test_decline_is_recorded_as_a_return(recipient, link_transfer):
    post_action(recipient, link_transfer, "decline")

    assert list_entries(link_transfer, "type", "counterparty", "details") == [
        ("send", None, {}),
        ("return", None, {"reason": "declined"}),
    ]
