from tests.back_office.helpers import read_page
from tests.factories import buy_pass
from zadza.audits.comparisons import MAX_DIFFERENCES_PER_COMPARISON
from zadza.audits.services import run_audit
from zadza.back_office.presentation import build_record_url
from zadza.passes.models import FuelPass


def test_an_audit_states_how_many_rows_of_a_comparison_differ(finance, user):
    row_count = MAX_DIFFERENCES_PER_COMPARISON + 3
    for _ in range(row_count):
        buy_pass(user)
    FuelPass.objects.update(remaining_cost=1)

    page = read_page(finance, build_record_url(run_audit()))

    assert f"pass cost: {row_count} rows differ" in page
