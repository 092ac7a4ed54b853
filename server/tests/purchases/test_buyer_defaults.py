from zadza.purchases.models import SavedPaymentMethod
from zadza.purchases.saved_methods.erasure import remove_saved_method


def fetch_defaults(buyer):
    return buyer.client.get("/purchases/defaults").json()


def pay_by_card(buyer):
    buyer.pay_by_card(buyer.place_order("card", saveMethod=True))


def add_wallet(buyer):
    wallet = {"method": "omari", "walletPhone": "+263770000001"}
    return buyer.post("/payment-methods", wallet).json()


def test_new_buyer_has_no_last_order(buyer):
    defaults = fetch_defaults(buyer)

    assert (defaults["lastPurchase"], defaults["preferredMethod"]) == (None, None)


def test_last_paid_order_is_remembered(buyer):
    buyer.approve_charge(buyer.place_order(grade="diesel", litres=35))
    buyer.run_jobs_after(seconds=3)
    buyer.place_order("innbucks")

    defaults = fetch_defaults(buyer)

    assert defaults["lastPurchase"] == {"grade": "diesel", "litres": 35}
    assert defaults["preferredMethod"]["walletPhone"] == "+263770000003"


def test_card_that_was_just_saved_is_preferred_to_an_older_default(buyer):
    add_wallet(buyer)

    pay_by_card(buyer)

    card = SavedPaymentMethod.objects.get(method="card")
    assert fetch_defaults(buyer)["preferredMethod"]["savedCardId"] == str(card.id)


def test_default_chosen_after_the_last_payment_is_preferred(buyer):
    pay_by_card(buyer)
    buyer.advance_time(seconds=1)

    buyer.post(f"/payment-methods/{add_wallet(buyer)['id']}/default")

    assert fetch_defaults(buyer)["preferredMethod"]["method"] == "omari"


def test_card_that_is_entered_again_is_saved_once_here_and_at_the_gateway(buyer):
    for _ in range(2):
        pay_by_card(buyer)

    card = SavedPaymentMethod.objects.get()
    assert list(buyer.services.card.registered_cards) == [card.card_token]


def pay_with_saved_wallet(buyer):
    buyer.approve_charge(buyer.place_order(saveMethod=True))
    buyer.run_jobs_after(seconds=3)
    return SavedPaymentMethod.objects.get(method="ecocash")


def test_removed_wallet_is_not_preferred(buyer):
    wallet = pay_with_saved_wallet(buyer)

    remove_saved_method(user_id=wallet.user_id, saved_method_id=wallet.id)

    assert fetch_defaults(buyer)["preferredMethod"] is None


def test_default_is_preferred_once_the_last_paying_wallet_is_removed(buyer):
    add_wallet(buyer)
    wallet = pay_with_saved_wallet(buyer)

    remove_saved_method(user_id=wallet.user_id, saved_method_id=wallet.id)

    assert fetch_defaults(buyer)["preferredMethod"]["method"] == "omari"
