from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.fixtures import grant_credit, record_fill
from tests.factories import UserFactory, buy_pass, create_attendant, set_unleaded_price
from tests.helpers import (
    assert_ledger_balances,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.redemptions.helpers import (
    build_correction,
    build_offline_item,
    build_reversal,
    send_pass,
    sync_outcomes,
)
from tests.sms import list_sms
from zadza.common.choices import Grade
from zadza.common.errors import ConflictError
from zadza.credits.services import change_credit, get_credit_balance
from zadza.passes.debts import has_debt, write_off_debt
from zadza.passes.models import Debt
from zadza.purchases.models import Purchase
from zadza.purchases.selectors import sum_repaid_litres
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.models import Redemption, Resolution
from zadza.redemptions.reversals import reverse_redemption
from zadza.transfers.debt_collection import collect_all_debts


def record_offline_fill(attendant, fuel_pass, litres):
    item = build_offline_item(fuel_pass, litres)
    sync_redemptions(attendant, item)
    return item


def post_correction(device, redemption, litres):
    return device.post(f"/redemptions/{redemption.id}/correct", {"litres": str(litres)})


def get_balance(fuel_pass):
    current_pass = reload_instance(fuel_pass)
    return current_pass.status, current_pass.remaining_litres, current_pass.remaining_cost


@pytest.mark.parametrize(
    ("typed_litres", "actual_litres"), [(20, 8), (8, 20), ("19.5", 8), (8, "19.5")]
)
def test_pass_and_credit_end_as_if_the_right_figure_was_typed(
    user, attendant, device, fuel_pass, typed_litres, actual_litres
):
    control_pass = buy_pass(UserFactory())
    record_fill(attendant, control_pass, actual_litres)

    post_correction(device, record_fill(attendant, fuel_pass, typed_litres), actual_litres)

    assert get_balance(fuel_pass) == get_balance(control_pass)
    assert get_credit_balance(user.id) == get_credit_balance(control_pass.owner_id)
    assert_ledger_balances()


def test_activity_has_the_corrected_fill_and_no_refund(user, attendant, device, fuel_pass):
    post_correction(device, record_fill(attendant, fuel_pass, "19.5"), 8)

    [entry] = user.activity.exclude(type="purchase")

    assert (entry.type, entry.litres, entry.details["correctedFrom"]) == ("redeem", 8, "19.5")


def test_fraction_whose_credit_is_spent_stays_returned(client, attendant, device, fuel_pass):
    redemption = record_fill(attendant, fuel_pass, "19.5")
    change_credit(
        user_id=fuel_pass.owner_id, amount=Decimal("-0.80"), kind="payout", reference_id=uuid4()
    )

    post_correction(device, redemption, 8)

    assert reload_instance(fuel_pass).remaining_litres == Decimal("11.5")


def test_fill_can_be_corrected_twice_and_then_reversed(attendant, device, fuel_pass):
    redemption = record_fill(attendant, fuel_pass, 18)
    post_correction(device, redemption, 5)
    post_correction(device, redemption, 8)

    reverse_redemption(redemption.id)

    assert get_balance(fuel_pass) == ("active", 20, 32)
    assert_ledger_balances()


def test_litres_of_a_sent_pass_return_to_the_sender(user, attendant, device, fuel_pass):
    redemption = record_fill(attendant, fuel_pass, 18)
    recipient = send_pass(fuel_pass)

    post_correction(device, redemption, 8)

    assert (sum_usable_litres(user), sum_usable_litres(recipient)) == (10, 2)
    assert_ledger_balances()


def test_station_is_paid_for_the_corrected_litres(attendant, device, fuel_pass):
    response = post_correction(device, record_fill(attendant, fuel_pass, 18), 8)

    assert response.json()["payableLitres"] == "8.0"


def test_owner_gets_a_correcting_sms(user, attendant, device, fuel_pass):
    post_correction(device, record_fill(attendant, fuel_pass, 18), 8)

    assert list_sms(user.phone)[-1] == (
        "Zadza: the Unleaded fill at Avondale Service Station was corrected from 18 L to 8 L."
    )


def test_online_correction_cannot_exceed_the_balance(attendant, device, fuel_pass):
    response = post_correction(device, record_fill(attendant, fuel_pass, 8), 21)

    assert get_error(response) == (409, "insufficient_litres")
    assert reload_instance(fuel_pass).remaining_litres == 12


def test_correction_cannot_exceed_the_owners_cap(attendant, device, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass, limit=10), 8)

    response = post_correction(device, Redemption.objects.get(), 11)

    assert get_error(response) == (409, "over_owner_cap")


def test_correction_cannot_take_litres_that_another_station_reserved(attendant, device, fuel_pass):
    redemption = record_fill(attendant, fuel_pass, 8)
    post_lookup(create_attendant(), issue_pass_code(fuel_pass))

    assert get_error(post_correction(device, redemption, 9)) == (409, "pass_in_use")


def test_offline_correction_names_the_reservation_that_made_it_a_debt(attendant, fuel_pass):
    item = record_offline_fill(attendant, fuel_pass, 8)
    post_lookup(create_attendant(), issue_pass_code(fuel_pass))

    assert sync_outcomes(attendant, build_correction(item, 9)) == ["pass_in_use"]


def test_attendant_cannot_correct_a_fill_that_an_operator_decided(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 25, mode="online")
    sync_redemptions(attendant, item)
    resolve_conflict(item["id"], Resolution.DECLINED)

    [result] = sync_redemptions(attendant, build_correction(item, 5))

    assert result["changeRefusal"] == "fill_decided"


def test_attendant_cannot_correct_after_15_minutes(attendant, device, fuel_pass, clock):
    redemption = record_fill(attendant, fuel_pass, 8)
    clock.shift(timedelta(minutes=16))

    assert get_error(post_correction(device, redemption, 5)) == (409, "change_period_over")


def test_queued_correction_applies_once(user, attendant, fuel_pass):
    correction = build_correction(record_offline_fill(attendant, fuel_pass, 18), 8)

    sync_redemptions(attendant, correction)
    [result] = sync_redemptions(attendant, correction)

    assert (result["litres"], result["remainingLitres"]) == ("8.0", "12.0")
    assert len(list_sms(user.phone)) == 2


def test_delayed_request_does_not_undo_a_later_correction(attendant, fuel_pass):
    item = record_offline_fill(attendant, fuel_pass, 18)
    first_correction = build_correction(item, 5)
    sync_redemptions(attendant, build_correction(item, 8))

    results = sync_redemptions(attendant, item) + sync_redemptions(attendant, first_correction)

    assert [result["litres"] for result in results] == ["8.0", "8.0"]


def test_queued_correction_cannot_exceed_the_offline_cap(user, attendant):
    item = record_offline_fill(attendant, buy_pass(user, 200), 8)

    [result] = sync_redemptions(attendant, build_correction(item, 61))

    assert (result["changeRefusal"], result["litres"]) == ("over_offline_cap", "8.0")


def test_offline_correction_beyond_the_balance_becomes_a_debt(attendant, fuel_pass):
    item = record_offline_fill(attendant, fuel_pass, 5)
    record_fill(create_attendant(), fuel_pass, 15)

    sync_redemptions(attendant, build_correction(item, 12))

    assert Debt.objects.get().outstanding_litres == 7
    assert_ledger_balances()


def test_correction_removes_the_debt_of_a_mistyped_fill(user, attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 18)
    record_fill(create_attendant(), fuel_pass, 10)
    sync_redemptions(attendant, item)

    outcomes = sync_outcomes(attendant, build_correction(item, 8))

    assert (outcomes, has_debt(user.id)) == (["accepted"], False)
    assert get_balance(fuel_pass) == ("active", 2, Decimal("3.20"))
    assert_ledger_balances()


def test_lookup_applies_queued_changes_first(attendant, fuel_pass):
    next_code = issue_pass_code(fuel_pass)
    item = record_offline_fill(attendant, fuel_pass, 20)

    response = post_lookup(attendant, next_code, queuedRedemptions=[build_reversal(item)])

    assert response.json()["availableLitres"] == "20.0"


def test_lookup_does_not_count_a_recorded_fill_twice(attendant, fuel_pass):
    item = record_offline_fill(attendant, fuel_pass, 12)

    response = post_lookup(attendant, issue_pass_code(fuel_pass), queuedRedemptions=[item])

    assert response.json()["availableLitres"] == "8.0"


def test_operator_can_correct_days_later_and_beyond_the_balance(attendant, fuel_pass, clock):
    redemption = record_fill(attendant, fuel_pass, 8)
    clock.shift(timedelta(days=9))

    correct_redemption(redemption.id, Decimal(25))

    assert Debt.objects.get().outstanding_litres == 5
    assert_ledger_balances()


@pytest.mark.parametrize(
    ("resolution", "expected_balance", "expected_payable"),
    [(Resolution.CHARGED, 12, 8), (Resolution.WRITTEN_OFF, 20, 8), (Resolution.DECLINED, 20, 0)],
)
def test_operators_correction_keeps_a_conflicts_resolution(
    attendant, fuel_pass, resolution, expected_balance, expected_payable
):
    item = record_offline_fill(attendant, fuel_pass, 80)
    resolve_conflict(item["id"], resolution)

    redemption = correct_redemption(item["id"], Decimal(8))

    assert (sum_usable_litres(fuel_pass.owner), redemption.payable_litres) == (
        expected_balance,
        expected_payable,
    )
    assert_ledger_balances()


def test_correction_cannot_revive_a_written_off_debt(attendant, fuel_pass):
    redemption = correct_redemption(record_fill(attendant, fuel_pass, 8).id, Decimal(25))
    write_off_debt(Debt.objects.get().id)

    with pytest.raises(ConflictError, match="written off"):
        correct_redemption(redemption.id, Decimal(24))


@pytest.mark.parametrize("new_price", ["1.2000", "2.0000"])
def test_corrected_debt_takes_credit_at_the_price_that_it_first_paid(
    user, attendant, fuel_pass, clock, new_price
):
    item = build_offline_item(fuel_pass, 15)
    post_redemption(attendant, issue_pass_code(fuel_pass), 10)
    grant_credit(user, Decimal("8.00"))
    sync_redemptions(create_attendant(), item)
    clock.shift(timedelta(days=1))
    set_unleaded_price(Decimal(new_price))

    correct_redemption(item["id"], Decimal("14.5"))

    assert (has_debt(user.id), get_credit_balance(user.id)) == (False, Decimal("0.80"))
    assert_ledger_balances()


def sync_debt_of_ten_litres(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 10)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    sync_redemptions(create_attendant(), item)
    return item["id"]


def pay_five_litres_by_credit(user, price):
    set_unleaded_price(price)
    grant_credit(user, 5 * price)
    collect_all_debts()


@pytest.mark.parametrize("corrected_litres", [["9.5"], ["9.8", "9.5"], ["4", "9.5"]])
@pytest.mark.parametrize(("new_price", "expected_credit"), [("1.20", "0.60"), ("2.00", "1.00")])
def test_corrected_debt_keeps_the_price_of_each_instalment(
    user, attendant, fuel_pass, clock, new_price, expected_credit, corrected_litres
):
    grant_credit(user, Decimal("8.00"))
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    clock.shift(timedelta(days=1))
    pay_five_litres_by_credit(user, Decimal(new_price))

    for litres in corrected_litres:
        correct_redemption(redemption_id, Decimal(litres))

    assert (has_debt(user.id), get_credit_balance(user.id)) == (False, Decimal(expected_credit))
    assert_ledger_balances()


@pytest.mark.parametrize(("new_price", "expected_credit"), [("1.20", "0.60"), ("2.00", "1.00")])
def test_corrected_debt_keeps_the_price_of_an_instalment_that_replaced_spent_credit(
    user, attendant, fuel_pass, clock, new_price, expected_credit
):
    grant_credit(user, Decimal("16.00"))
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    correct_redemption(redemption_id, Decimal(5))
    change_credit(user_id=user.id, amount=Decimal("-8.00"), kind="payout", reference_id=uuid4())
    correct_redemption(redemption_id, Decimal(10))
    clock.shift(timedelta(days=1))
    pay_five_litres_by_credit(user, Decimal(new_price))

    correct_redemption(redemption_id, Decimal("9.5"))

    assert (has_debt(user.id), get_credit_balance(user.id)) == (False, Decimal(expected_credit))
    assert_ledger_balances()


def test_corrected_debt_keeps_the_source_of_each_instalment(user, attendant, fuel_pass, clock):
    buy_pass(user, 6, Grade.DIESEL)
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    clock.shift(timedelta(days=1))
    pay_five_litres_by_credit(user, Decimal("1.20"))
    previous_credit = get_credit_balance(user.id)

    correct_redemption(redemption_id, Decimal("9.5"))

    assert get_credit_balance(user.id) - previous_credit == Decimal("0.60")
    assert_ledger_balances()


def test_corrected_debt_leaves_a_pass_bought_after_credit_paid_it(user, attendant, fuel_pass):
    grant_credit(user, Decimal("16.00"))
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    buy_pass(user, 20)

    correct_redemption(redemption_id, Decimal("9.5"))

    assert (sum_usable_litres(user), get_credit_balance(user.id)) == (20, Decimal("0.80"))
    assert_ledger_balances()


@pytest.mark.parametrize("corrected_litres", [["9.5"], ["3", "9.5"]])
def test_corrected_debt_takes_no_more_from_a_pass_that_paid_part_of_it(
    user, attendant, fuel_pass, corrected_litres
):
    grant_credit(user, Decimal("8.00"))
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    buy_pass(user, 20)

    for litres in corrected_litres:
        correct_redemption(redemption_id, Decimal(litres))

    assert (sum_usable_litres(user), get_credit_balance(user.id)) == (15, Decimal("0.80"))
    assert_ledger_balances()


def test_corrected_debt_leaves_a_pass_bought_after_credit_replaced_spent_litres(
    user, attendant, fuel_pass
):
    paying_pass = buy_pass(user, 10)
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    correct_redemption(redemption_id, Decimal(2))
    record_fill(attendant, reload_instance(paying_pass), 8)
    grant_credit(user, Decimal("12.80"))
    correct_redemption(redemption_id, Decimal(10))
    buy_pass(user, 20)

    correct_redemption(redemption_id, Decimal("9.5"))

    assert (sum_usable_litres(user), get_credit_balance(user.id)) == (20, Decimal("0.80"))
    assert_ledger_balances()


def test_corrected_debt_takes_another_grade_from_the_pass_that_paid_it(user, attendant, fuel_pass):
    buy_pass(user, 20, Grade.DIESEL)
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    new_pass = buy_pass(user, 20, Grade.DIESEL)
    new_pass.expires_at -= timedelta(days=10)
    new_pass.save(update_fields=["expires_at"])

    correct_redemption(redemption_id, Decimal("9.5"))

    assert reload_instance(new_pass).remaining_litres == 20


def test_corrected_debt_repeats_another_grade_instalment_in_that_grade(user, attendant, fuel_pass):
    buy_pass(user, 5, Grade.DIESEL)
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    unleaded_pass = buy_pass(user, 20)
    expected = get_balance(unleaded_pass)

    correct_redemption(redemption_id, Decimal("9.5"))

    assert get_balance(unleaded_pass) == expected
    assert_ledger_balances()


def test_restoring_the_first_figure_restores_the_payment_in_another_grade(
    user, attendant, fuel_pass
):
    diesel_pass = buy_pass(user, 20, Grade.DIESEL)
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    expected = (get_balance(diesel_pass), get_credit_balance(user.id))

    for litres in (2, 10):
        correct_redemption(redemption_id, Decimal(litres))

    assert (get_balance(diesel_pass), get_credit_balance(user.id)) == expected


def test_litres_that_a_correction_adds_take_credit_at_the_current_price(
    user, attendant, fuel_pass, clock
):
    grant_credit(user, Decimal("20.00"))
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    clock.shift(timedelta(days=1))
    set_unleaded_price(Decimal("1.20"))

    correct_redemption(redemption_id, Decimal(11))

    assert get_credit_balance(user.id) == Decimal("2.80")


def test_purchase_counts_the_litres_that_repaid_a_corrected_debt_once(user, attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 10)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    sync_redemptions(create_attendant(), item)
    purchase = Purchase.objects.get(fuel_pass=buy_pass(user))

    correct_redemption(item["id"], Decimal(8))

    assert sum_repaid_litres(purchase) == 8


def reserve_pass_that_paid_a_debt(attendant, fuel_pass, grade):
    """Return the id of a 10 L fill, and the reserved 30 L pass of `grade` that paid its debt."""
    redemption_id = sync_debt_of_ten_litres(attendant, fuel_pass)
    paying_pass = buy_pass(fuel_pass.owner, 30, grade)
    collect_all_debts()
    post_lookup(attendant, issue_pass_code(paying_pass))
    return redemption_id, paying_pass


@pytest.mark.parametrize(
    ("grade", "expected_litres"), [(Grade.UNLEADED, "22"), (Grade.DIESEL, "21.5")]
)
def test_reserved_pass_repeats_its_payment_of_a_decreased_debt(
    attendant, fuel_pass, grade, expected_litres
):
    redemption_id, paying_pass = reserve_pass_that_paid_a_debt(attendant, fuel_pass, grade)

    correct_redemption(redemption_id, Decimal(8))

    assert reload_instance(paying_pass).remaining_litres == Decimal(expected_litres)
    assert_ledger_balances()


@pytest.mark.parametrize(
    ("grade", "expected_litres"), [(Grade.UNLEADED, "20"), (Grade.DIESEL, "19.4")]
)
def test_increased_debt_leaves_the_reserved_litres_of_a_pass_that_paid_it(
    attendant, fuel_pass, grade, expected_litres
):
    redemption_id, paying_pass = reserve_pass_that_paid_a_debt(attendant, fuel_pass, grade)

    correct_redemption(redemption_id, Decimal(15))

    assert reload_instance(paying_pass).remaining_litres == Decimal(expected_litres)
    assert_ledger_balances()
