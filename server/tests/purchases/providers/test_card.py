import pytest

from dev.fake_services.http import build_json
from zadza.purchases.providers.card_result_codes import classify_result_code
from zadza.purchases.providers.registry import get_card_provider


@pytest.fixture
def provider(provider_server):
    return get_card_provider()


def build_attempt(result_code, payment_type="DB"):
    return {
        "result": {"code": result_code},
        "paymentType": payment_type,
        "amount": "30.40",
        "currency": "USD",
        "merchantTransactionId": "ZD-4821390712",
    }


@pytest.mark.parametrize(
    ("result_code", "expected_state"),
    [
        ("000.000.000", "paid"),
        ("000.300.000", "paid"),
        ("000.400.020", "paid"),
        ("000.400.100", "paid"),
        ("000.400.030", "failed"),
        ("000.100.110", "failed"),
        ("800.100.151", "failed"),
        ("000.200.000", "pending"),
        ("800.400.500", "pending"),
        ("000.400.110", "unknown"),
        ("200.300.404", "unknown"),
        ("800.120.100", "unknown"),
        ("900.100.300", "unknown"),
        ("800.900.300", "unknown"),
        ("", "unknown"),
    ],
)
def test_live_result_code_is_classified(result_code, expected_state):
    assert classify_result_code(result_code, is_test_mode=False) == expected_state


def test_test_mode_result_code_is_paid_in_test_mode():
    assert classify_result_code("000.100.110", is_test_mode=True) == "paid"


@pytest.mark.parametrize(
    ("attempts", "expected_state"),
    [
        ([build_attempt("800.100.151"), build_attempt("000.000.000")], "paid"),
        ([build_attempt("800.100.151"), build_attempt("000.200.000")], "pending"),
        ([build_attempt("800.100.151")], "failed"),
        ([build_attempt("000.000.000", payment_type="RF")], "not_found"),
    ],
)
def test_query_classifies_each_debit_attempt(
    provider, provider_server, payment, attempts, expected_state
):
    body = {"result": {"code": "000.000.100"}, "payments": attempts}
    provider_server.replace_response("/v1/query", build_json(body))

    assert provider.query_payment(payment).state == expected_state


def test_query_gives_the_reason_of_the_latest_decline(provider, provider_server, payment):
    attempts = [
        build_attempt("800.100.151")
        | {"timestamp": timestamp, "resultDetails": {"ExtendedDescription": reason}}
        for timestamp, reason in [
            ("2027-01-11 08:00:00+0000", "Insufficient funds"),
            ("2027-01-11 08:01:00+0000", "Limit exceeded"),
        ]
    ]
    provider_server.replace_response("/v1/query", build_json({"payments": attempts}))

    assert provider.query_payment(payment).failure_code == "limit_exceeded"


def test_query_reads_a_version_3_report(provider, provider_server, payment):
    provider_server.replace_response(
        "/query", build_json({"records": [build_attempt("000.000.000")]})
    )

    assert provider.query_payment(payment).state == "paid"


def test_checkout_sends_the_amount_with_two_decimals(provider, provider_server, payment):
    provider.start_payment(payment)

    assert provider_server.requests[0].parse_form()["amount"] == "30.40"
