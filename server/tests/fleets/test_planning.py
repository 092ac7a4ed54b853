from decimal import Decimal

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from zadza.common.errors import ConflictError
from zadza.fleets.planning import plan_portions

litre_lists = st.lists(st.decimals(1, 30, places=1), min_size=1, max_size=8)


def list_portions(balances, amounts):
    portions = plan_portions(list(map(Decimal, balances)), list(map(Decimal, amounts)))
    return [(row.source_index, row.row_index, str(row.litres)) for row in portions]


def sum_portions(portions, index_name, count):
    return [
        sum(row.litres for row in portions if getattr(row, index_name) == index)
        for index in range(count)
    ]


def test_row_spans_two_sources_when_the_first_runs_out():
    assert list_portions(["30", "50"], ["20", "20"]) == [(0, 0, "20"), (0, 1, "10"), (1, 1, "10")]


def test_total_over_the_balance_is_refused():
    with pytest.raises(ConflictError) as refusal:
        list_portions(["20.5"], ["20.6"])

    assert refusal.value.details == {"availableLitres": "20.5"}


@given(litre_lists, litre_lists)
def test_every_row_gets_its_amount_whenever_the_balance_covers_the_total(balances, amounts):
    assume(sum(balances) >= sum(amounts))

    assert sum_portions(plan_portions(balances, amounts), "row_index", len(amounts)) == amounts


@given(litre_lists, litre_lists)
def test_only_the_last_source_keeps_a_remainder(balances, amounts):
    assume(sum(balances) >= sum(amounts))
    portions = plan_portions(balances, amounts)
    last_index = portions[-1].source_index

    assert sum_portions(portions, "source_index", last_index) == balances[:last_index]
