import pytest

from tests.factories import UserFactory
from tests.helpers import create_client, get_error, reload_instance
from tests.purchases.drivers import build_order, run_commit_hooks
from zadza.purchases.saved_methods.erasure import erase_payment_details


def add_wallet(buyer, phone="0771234567"):
    return buyer.post("/payment-methods", {"method": "ecocash", "walletPhone": phone})


def list_methods(buyer):
    return buyer.client.get("/payment-methods").json()["results"]


def list_default_ids(buyer):
    return [method["id"] for method in list_methods(buyer) if method["isDefault"]]


@pytest.fixture
def wallet_ids(buyer):
    return [add_wallet(buyer, phone).json()["id"] for phone in ["0771234567", "0771234568"]]


@pytest.fixture
def card(buyer):
    buyer.pay_by_card(buyer.place_order("card", saveMethod=True))
    return list_methods(buyer)[0]


def test_first_method_is_the_default(buyer, wallet_ids):
    assert list_default_ids(buyer) == wallet_ids[:1]


def test_new_default_replaces_the_old_one(buyer, wallet_ids):
    buyer.post(f"/payment-methods/{wallet_ids[1]}/default")

    assert list_default_ids(buyer) == wallet_ids[1:]


def test_removing_the_default_promotes_another(buyer, wallet_ids):
    buyer.client.delete(f"/payment-methods/{wallet_ids[0]}")

    assert list_default_ids(buyer) == wallet_ids[1:]


def test_same_wallet_is_saved_once(buyer):
    add_wallet(buyer, "0771234567")
    add_wallet(buyer, "+263 77 123 4567")

    assert len(list_methods(buyer)) == 1


def test_eleventh_method_is_refused(buyer):
    responses = [add_wallet(buyer, f"07712345{index:02}") for index in range(11)]

    assert get_error(responses[-1]) == (409, "saved_method_limit")


def test_another_user_cannot_remove_a_method(buyer, wallet_ids):
    response = create_client(UserFactory()).delete(f"/payment-methods/{wallet_ids[0]}")

    assert response.status_code == 404


@pytest.mark.parametrize(("save_method", "expected_count"), [(True, 1), (False, 0)])
def test_wallet_that_paid_is_saved_on_request(buyer, save_method, expected_count):
    buyer.approve_charge(buyer.place_order(saveMethod=save_method))

    buyer.run_jobs_after(seconds=30)

    assert len(list_methods(buyer)) == expected_count


def test_saved_card_shows_its_last_digits_but_not_its_token(buyer, card):
    [token] = buyer.services.card.registered_cards

    assert (card["cardBrand"], card["cardLastDigits"]) == ("VISA", "1111")
    assert token not in str(card)


def test_checkout_offers_the_saved_card(buyer, card):
    buyer.place_order("card", savedCardId=card["id"])

    fields = buyer.provider_server.requests[-1].parse_form()
    assert fields["registrations[0].id"] in buyer.services.card.registered_cards


def test_another_user_cannot_pay_with_a_saved_card(card):
    order = build_order(method="card", savedCardId=card["id"])

    assert create_client(UserFactory()).post("/purchases", order).status_code == 404


def test_removed_card_is_deleted_at_the_gateway(buyer, card):
    with run_commit_hooks():
        buyer.client.delete(f"/payment-methods/{card['id']}")

    assert buyer.services.card.registered_cards == {}


def test_erasure_leaves_no_wallet_number_or_card(buyer, card, wallet_ids):
    purchase = buyer.place_order()

    with run_commit_hooks():
        erase_payment_details(buyer.user.id)

    assert (list_methods(buyer), reload_instance(purchase).wallet_phone) == ([], "")
    assert buyer.services.card.registered_cards == {}


def test_late_payment_for_a_deleted_account_goes_to_an_operator(buyer):
    purchase = buyer.place_order("innbucks")
    buyer.run_jobs_after(minutes=10)
    buyer.user.phone = None
    buyer.user.save()
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(minutes=5)

    assert reload_instance(purchase).needs_review


@pytest.mark.parametrize(("is_declined", "expected_review"), [(False, True), (True, False)])
def test_erasure_sends_an_unsettled_ecocash_payment_to_an_operator(
    buyer, is_declined, expected_review
):
    purchase = buyer.place_order()
    if is_declined:
        buyer.decline_charge(purchase)
    buyer.run_jobs_after(minutes=10)

    erase_payment_details(buyer.user.id)

    assert reload_instance(purchase).needs_review == expected_review


def test_repeated_removal_gives_the_first_result(buyer):
    wallet = {"method": "omari", "walletPhone": "+263770000001"}
    path = f"/payment-methods/{buyer.post('/payment-methods', wallet).json()['id']}"

    responses = [buyer.client.delete(path, headers={"Idempotency-Key": "key"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
