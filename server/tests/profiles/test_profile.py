import pytest

from tests.helpers import create_client, get_error
from zadza.profiles.checks import check_support_settings


def test_changes_are_saved(client):
    changes = {"displayName": "Rudo Ncube", "language": "nd", "smsReceipts": False}

    client.patch("/me", changes)

    assert changes.items() <= client.get("/me").json().items()


def test_phone_cannot_be_changed(user, client):
    assert client.patch("/me", {"phone": "+263771234567"}).json()["phone"] == user.phone


@pytest.mark.parametrize("name", ["", " \n ", "x" * 61])
def test_blank_or_long_name_is_refused(client, name):
    assert get_error(client.patch("/me", {"displayName": name})) == (400, "invalid_input")


def test_company_details_are_saved_on_one_line(client):
    changes = {
        "companyName": "Moyo Haulage",
        "companyAddress": "4 Hood Rd\nHarare",
        "taxNumber": "20",
    }

    profile = client.patch("/me", changes).json()

    assert profile.items() >= {**changes, "companyAddress": "4 Hood Rd Harare"}.items()


def test_support_contacts_need_no_session(db):
    assert create_client().get("/support").json()["termsUrl"] == "https://zadza.example/terms"


def test_deployment_check_asks_for_the_terms_and_privacy_policy(settings):
    settings.SUPPORT_CONTACTS = settings.SUPPORT_CONTACTS | {
        "terms_url": "",
        "privacy_policy_url": "",
    }

    assert [warning.id for warning in check_support_settings()] == [
        "profiles.W001",
        "profiles.W002",
    ]
