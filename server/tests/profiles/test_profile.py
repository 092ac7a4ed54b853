import pytest

from tests.helpers import create_client, get_error


def test_changes_are_saved(client):
    changes = {"displayName": "Rudo Ncube", "language": "nd", "smsReceipts": False}

    client.patch("/me", changes)

    assert changes.items() <= client.get("/me").json().items()


def test_phone_cannot_be_changed(user, client):
    assert client.patch("/me", {"phone": "+263771234567"}).json()["phone"] == user.phone


@pytest.mark.parametrize("name", ["", " \n ", "x" * 61])
def test_blank_or_long_name_is_refused(client, name):
    assert get_error(client.patch("/me", {"displayName": name})) == (400, "invalid_input")


def test_support_contacts_need_no_session(settings):
    settings.SUPPORT_CONTACTS = {"phone": "+263242000000", "email": "", "privacy_policy_url": ""}

    contacts = create_client().get("/support").json()

    assert contacts == {"phone": "+263242000000", "email": "", "privacyPolicyUrl": ""}
