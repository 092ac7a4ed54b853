from decimal import Decimal

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from zadza.common.errors import ConflictError
from zadza.fleets.planning import plan_portions

litre_lists = st.lists(st.decimals(1, 30, places=1), min_size=1, max_size=8)
whole_litre_lists = st.lists(st.integers(1, 30).map(Decimal), min_size=1, max_size=8)


def list_portions(balances, amounts):
    portions = plan_portions(list(map(Decimal, balances)), list(map(Decimal, amounts)))
    return [(row.source_index, row.row_index, str(row.litres)) for row in portions]


def plan_or_discard(balances, amounts):
    try:
        return plan_portions(balances, amounts)
    except ConflictError:
        return assume(False)


def sum_portions(portions, index_name, count):
    return [
        sum(row.litres for row in portions if getattr(row, index_name) == index)
        for index in range(count)
    ]


def test_row_spans_two_sources_when_the_first_runs_out():
    assert list_portions(["30", "50"], ["20", "20"]) == [(0, 0, "20"), (0, 1, "10"), (1, 1, "10")]


def test_source_keeps_no_fraction_under_one_litre():
    assert list_portions(["20.5", "50"], ["20"]) == [(0, 0, "19"), (1, 0, "1")]


def test_row_gets_no_fraction_under_one_litre():
    assert list_portions(["19.5", "50"], ["20"]) == [(0, 0, "18.5"), (1, 0, "1.5")]


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("20", "batch_remainder_too_small"), ("20.6", "batch_exceeds_balance")],
)
def test_impossible_plan_names_its_cause(amount, expected_code):
    with pytest.raises(ConflictError) as refusal:
        list_portions(["20.5"], [amount])

    assert refusal.value.code == expected_code


@given(litre_lists, litre_lists)
def test_every_row_gets_exactly_its_amount(balances, amounts):
    portions = plan_or_discard(balances, amounts)

    assert sum_portions(portions, "row_index", len(amounts)) == amounts


@given(litre_lists, litre_lists)
def test_no_portion_or_remainder_is_under_one_litre(balances, amounts):
    portions = plan_or_discard(balances, amounts)

    totals = sum_portions(portions, "source_index", len(balances))
    remainders = [balance - total for balance, total in zip(balances, totals, strict=True)]
    assert min(row.litres for row in portions) >= 1
    assert all(remainder == 0 or remainder >= 1 for remainder in remainders)


@given(whole_litre_lists, whole_litre_lists)
def test_whole_litres_need_no_spare_balance(balances, amounts):
    assume(sum(balances) >= sum(amounts))

    assert sum(row.litres for row in plan_portions(balances, amounts)) == sum(amounts)


@given(litre_lists, litre_lists)
def test_three_spare_litres_a_source_are_always_enough(balances, amounts):
    assume(sum(balances) - sum(amounts) >= 3 * len(balances))

    assert sum(row.litres for row in plan_portions(balances, amounts)) == sum(amounts)
