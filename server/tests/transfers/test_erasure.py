from tests.factories import UserFactory
from tests.helpers import get_error, reload_instance, sum_usable_litres
from tests.transfers.helpers import post_action
from zadza.transfers.closing import expire_due_transfers
from zadza.transfers.erasure import erase_transfer_data


def test_recipients_number_is_erased(recipient, sms_transfer):
    post_action(recipient, sms_transfer, "decline")

    erase_transfer_data(recipient)

    assert reload_instance(sms_transfer).to_phone == ""


def test_numbers_that_the_user_sent_to_are_erased(user, sms_transfer):
    post_action(user, sms_transfer, "cancel")

    erase_transfer_data(user)

    assert reload_instance(sms_transfer).to_phone == ""


def test_another_users_transfer_is_unchanged(recipient, sms_transfer):
    erase_transfer_data(UserFactory())

    assert reload_instance(sms_transfer).to_phone == recipient.phone


def test_transfer_to_an_erased_number_cannot_be_claimed(recipient, sms_transfer):
    erase_transfer_data(recipient)

    assert get_error(post_action(UserFactory(), sms_transfer, "claim")) == (409, "transfer_expired")


def test_transfer_to_an_erased_number_returns_to_its_sender(user, recipient, sms_transfer):
    erase_transfer_data(recipient)

    expire_due_transfers()

    assert sum_usable_litres(user) == 20
