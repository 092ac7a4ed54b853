import pytest

from tests.factories import UserFactory
from tests.fleets.helpers import RecipientFactory, count_queries, list_own_balances, revoke_pass
from tests.helpers import create_client, get_error, post_redemption, reload_instance
from zadza.fleets import recipients
from zadza.fleets.models import Recipient


def save_recipient(client, **overrides):
    return client.post("/recipients", {"name": "Nomsa", "phone": "0771234567", **overrides})


def edit_recipient(client, recipient, **overrides):
    body = {"name": recipient.name, "phone": recipient.phone, "plate": recipient.plate}
    return client.put(f"/recipients/{recipient.id}", body | overrides)


def test_typed_values_are_normalized(client):
    save_recipient(client, name=" Nomsa\n Dube ", phone="077 123-4567", plate=" afg-4821")

    [saved] = client.get("/recipients").json()["results"]
    assert saved["name"] == "Nomsa Dube"
    assert (saved["phone"], saved["plate"]) == ("+263771234567", "AFG 4821")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", " "), ("name", "x" * 61), ("phone", "123"), ("plate", "<b>"), ("plate", "A" * 13)],
)
def test_invalid_value_names_its_field(client, field_name, value):
    assert list(save_recipient(client, **{field_name: value}).json()["fields"]) == [field_name]


def test_number_is_saved_once(client, recipient):
    response = save_recipient(client, phone=recipient.phone)

    assert response.json()["fields"] == {"phone": "That number is already saved as Farai Chikore."}


def test_own_number_is_refused(client, user):
    assert get_error(save_recipient(client, phone=user.phone)) == (400, "recipient_is_owner")


@pytest.mark.usefixtures("recipient")
def test_list_has_a_maximum_length(client, monkeypatch):
    monkeypatch.setattr(recipients, "MAX_RECIPIENT_COUNT", 1)

    assert get_error(save_recipient(client)) == (409, "recipient_limit")


def test_another_owners_recipient_is_not_found(recipient):
    stranger = create_client(UserFactory())

    assert edit_recipient(stranger, recipient).status_code == 404
    assert stranger.delete(f"/recipients/{recipient.id}").status_code == 404
    assert stranger.get("/recipients").json()["results"] == []


def test_new_plate_reaches_the_attendant(client, recipient, driver_pass, attendant):
    edit_recipient(client, recipient, plate="AEZ 1093")

    body = {"passCode": driver_pass.short_code}
    look_up = create_client(attendant).post("/redemptions/lookup", body)
    assert look_up.json()["driverPlate"] == "AEZ 1093"


@pytest.mark.usefixtures("driver_pass")
def test_number_cannot_change_while_it_has_a_code(client, recipient):
    response = edit_recipient(client, recipient, phone="0771234567")

    assert get_error(response) == (409, "recipient_has_passes")


def test_number_can_change_after_revocation(client, recipient, driver_pass):
    revoke_pass(client, driver_pass)

    edit_recipient(client, recipient, phone="0771234567")

    assert reload_instance(recipient).phone == "+263771234567"


def test_removal_deletes_a_recipient_without_history(client, recipient):
    client.delete(f"/recipients/{recipient.id}")

    assert not Recipient.objects.exists()


def test_removal_takes_back_the_drivers_passes(client, recipient, driver_pass, attendant):
    client.delete(f"/recipients/{recipient.id}")

    assert list_own_balances(client) == ["20.0", "30.0"]
    assert get_error(post_redemption(attendant, driver_pass.short_code, 5)) == (
        409,
        "pass_code_replaced",
    )


@pytest.mark.usefixtures("driver_pass")
def test_saving_a_removed_number_restores_its_history(client, recipient):
    client.delete(f"/recipients/{recipient.id}")

    assert save_recipient(client, phone=recipient.phone).json()["id"] == str(recipient.id)


@pytest.mark.usefixtures("recipient")
def test_500_recipients_cost_no_more_queries_than_one(client, user):
    expected_count = count_queries(client, "/recipients")

    Recipient.objects.bulk_create(RecipientFactory.build_batch(499, owner=user))

    assert count_queries(client, "/recipients") == expected_count


def test_partial_edit_keeps_the_other_fields(client, recipient):
    saved = edit_recipient(client, recipient, dailyLimitLitres="30").json()

    response = client.patch(f"/recipients/{recipient.id}", {"name": "Farai"})

    assert response.json() == saved | {"name": "Farai"}
