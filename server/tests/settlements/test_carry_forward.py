"""A negative total is deducted from the station's next statement."""

from contextlib import suppress

import pytest

from dev.demo_data.operators import create_operator
from tests.back_office.helpers import create_operator_client, read_page
from tests.factories import create_attendant
from tests.helpers import reload_instance, run_concurrently, transactional
from tests.settlements.mail import deliver_due_statements
from zadza.back_office.access.roles import ADMINISTRATOR, FINANCE
from zadza.back_office.presentation import build_list_url, build_record_url
from zadza.common.errors import ConflictError
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.settlements.files import load_statement_csv
from zadza.settlements.models import StationStatement
from zadza.settlements.payments import mark_statement_paid


@pytest.fixture
def mark_paid(db):
    operator = create_operator("finance", FINANCE)

    def mark(statement, reference="RTGS-1"):
        mark_statement_paid(statement.id, reference=reference, operator_id=operator.pk)

    return mark


@pytest.fixture
def negative_statement(record_redemption, close_week, mark_paid):
    """-16.00 in the week of 8 March, which reverses a paid fill of the week before."""
    redemption = record_redemption("10")
    close_week()
    mark_paid(get_latest_statement())
    reverse_redemption(redemption.id)
    close_week()
    return get_latest_statement()


@pytest.fixture
def close_week_with_fill(record_redemption, close_week):
    """Return a function that dispenses `litres`, closes the week and returns its statement."""

    def close(litres, **options):
        record_redemption(litres, **options)
        close_week()
        return get_latest_statement()

    return close


def get_latest_statement():
    return StationStatement.objects.latest("week_start")


def read_csv_rows(statement):
    return load_statement_csv(statement).decode("utf-8-sig").splitlines()


def test_the_next_statement_deducts_a_negative_total(negative_statement, close_week_with_fill):
    assert close_week_with_fill("25").amount_due == 40 - 16


def test_a_negative_total_is_deducted_once(negative_statement, close_week_with_fill):
    close_week_with_fill("25")

    assert close_week_with_fill("25").amount_due == 40


def test_what_one_week_cannot_cover_is_carried_again(negative_statement, close_week_with_fill):
    amounts_due = [close_week_with_fill(litres).amount_due for litres in ["5", "25"]]

    assert amounts_due == [8 - 16, 40 - 8]


def test_a_negative_total_waits_through_weeks_without_fills(
    negative_statement, close_week, close_week_with_fill
):
    close_week()

    assert close_week_with_fill("25").amount_due == 40 - 16


def test_another_station_deducts_nothing(negative_statement, close_week_with_fill):
    assert close_week_with_fill("25", by=create_attendant()).amount_due == 40


def test_a_total_that_the_station_repaid_is_not_deducted(
    negative_statement, mark_paid, close_week_with_fill
):
    mark_paid(negative_statement)

    assert close_week_with_fill("25").amount_due == 40


def test_a_carried_statement_cannot_be_marked_paid(
    negative_statement, mark_paid, close_week_with_fill
):
    close_week_with_fill("25")

    with pytest.raises(ConflictError, match="carried forward"):
        mark_paid(negative_statement)


def test_a_payment_settles_every_statement_that_it_deducts(
    negative_statement, mark_paid, close_week_with_fill
):
    close_week_with_fill("5")

    mark_paid(close_week_with_fill("25"), "RTGS-2")

    references = StationStatement.objects.order_by("week_start").values_list(
        "payment_reference", flat=True
    )
    assert list(references) == ["RTGS-1", "RTGS-2", "RTGS-2", "RTGS-2"]


@transactional
def test_a_repayment_and_a_concurrent_close_exclude_each_other(
    negative_statement, mark_paid, record_redemption, time_machine
):
    record_redemption("25")
    time_machine.shift(WEEK)

    def record_repayment():
        with suppress(ConflictError):
            mark_paid(negative_statement)

    run_concurrently(record_repayment, close_finished_weeks, close_finished_weeks)

    expected_amount = 40 if reload_instance(negative_statement).paid_at else 40 - 16
    assert get_latest_statement().amount_due == expected_amount


def test_the_file_lists_the_deduction_before_the_total(negative_statement, close_week_with_fill):
    assert read_csv_rows(close_week_with_fill("25"))[-2:] == [
        ",,Brought forward from the week of 2027-03-08,,,,-16.00,,",
        ",,Total,,25.0,,24.00,0.00,",
    ]


def test_the_mail_shows_the_deduction(negative_statement, close_week_with_fill, mailoutbox):
    close_week_with_fill("25")

    deliver_due_statements()

    assert (
        "Brought forward from the week of 8 March 2027: USD -16.00\nAmount due to you: USD 24.00"
        in mailoutbox[-1].body
    )


def test_the_mail_states_that_a_negative_total_is_carried(negative_statement, mailoutbox):
    deliver_due_statements()

    assert "You owe Zadza USD 16.00. We will deduct it from your next" in mailoutbox[-1].body


def test_the_back_office_shows_the_deduction(negative_statement, close_week_with_fill):
    url = build_record_url(close_week_with_fill("25"))

    page = read_page(create_operator_client(ADMINISTRATOR), url)

    assert "Brought forward from 8 Mar to 14 Mar 2027" in page
    assert "$24.00" in page


def test_the_back_office_links_a_carried_statement_to_the_next(
    negative_statement, close_week_with_fill
):
    next_url = build_record_url(close_week_with_fill("25"))

    page = read_page(create_operator_client(ADMINISTRATOR), build_record_url(negative_statement))

    assert "Carried forward" in page
    assert next_url in page


def test_the_unpaid_filter_omits_a_carried_statement(negative_statement, close_week_with_fill):
    next_statement = close_week_with_fill("25")

    response = create_operator_client(ADMINISTRATOR).get(
        build_list_url(StationStatement, state="unpaid")
    )

    assert list(response.context["cl"].result_list) == [next_statement]


def test_the_dashboard_counts_a_carried_total_once(negative_statement, close_week_with_fill):
    close_week_with_fill("25")

    indicators = create_operator_client(ADMINISTRATOR).get("/admin/").context["indicators"]

    [unpaid] = [indicator for indicator in indicators if indicator.title == "Unpaid statements"]
    assert (unpaid.value, unpaid.detail) == (1, "$24.00 to pay")


def test_the_dashboard_shows_a_negative_total_apart(negative_statement):
    page = read_page(create_operator_client(ADMINISTRATOR), "/admin/")

    assert "$0.00 to pay, $16.00 owed to Zadza" in page


def test_the_mail_of_a_repaid_total_asks_for_nothing(negative_statement, mark_paid, mailoutbox):
    mark_paid(negative_statement, "RTGS-2")

    deliver_due_statements()

    assert "You repaid USD 16.00 to Zadza, with reference RTGS-2." in mailoutbox[-1].body
    assert "You owe" not in mailoutbox[-1].body


def test_the_mail_of_a_carried_total_names_the_statement_that_deducts_it(
    negative_statement, close_week_with_fill, mailoutbox
):
    close_week_with_fill("25")

    deliver_due_statements()

    expected_text = "We deducted USD 16.00 from your statement for the week of 15 March 2027."
    assert expected_text in mailoutbox[-2].body
    assert "You owe" not in mailoutbox[-2].body


def test_the_mail_of_a_paid_statement_shows_the_payment(
    close_week_with_fill, mark_paid, mailoutbox
):
    mark_paid(close_week_with_fill("25"))

    deliver_due_statements()

    assert "We paid you USD 40.00, with reference RTGS-1." in mailoutbox[-1].body


def test_the_dashboard_shows_a_negative_total_as_owed_to_zadza(negative_statement):
    assert "$16.00 owed to Zadza" in read_page(create_operator_client(ADMINISTRATOR), "/admin/")
