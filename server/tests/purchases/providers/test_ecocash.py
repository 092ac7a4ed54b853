from decimal import Decimal

import pytest

from dev.fake_services.http import build_json
from zadza.purchases.providers.base import FailureCode, PaymentState, ProviderError
from zadza.purchases.providers.registry import get_provider


@pytest.fixture
def provider(provider_server):
    return get_provider("ecocash")


def test_charge_sends_dollars_an_msisdn_and_a_numeric_correlator(
    provider, provider_server, payment
):
    provider.start_payment(payment)

    body = provider_server.requests[0].parse_json()
    assert body["paymentAmount"]["charginginformation"]["amount"] == 30.4
    assert body["endUserId"] == "263770000001"
    assert body["clientCorrelator"] == "4821390712"


def test_charged_status_is_not_a_payment(provider, payment):
    assert provider.start_payment(payment).state == PaymentState.PENDING


def test_portal_response_shape_is_parsed(provider, provider_server, payment):
    body = {"status": "SUCCESS", "transactionId": "T1", "amount": 30.4, "currency": "USD"}
    provider_server.replace_response("/ecocash", build_json(body))

    result = provider.query_payment(payment)

    assert (result.state, result.amount, result.provider_ref) == ("paid", Decimal("30.40"), "T1")


def test_unknown_correlator_is_not_found(provider, payment):
    assert provider.query_payment(payment).state == PaymentState.NOT_FOUND


def test_portal_error_code_becomes_a_failure_code(provider, provider_server, payment):
    provider_server.replace_response("/ecocash", build_json({"statusCode": "E013"}, 422))

    assert provider.start_payment(payment).failure_code == FailureCode.LIMIT_EXCEEDED


def test_duplicate_correlator_is_not_a_failure(provider, payment):
    provider.start_payment(payment)

    with pytest.raises(ProviderError):
        provider.start_payment(payment)


def test_response_for_another_correlator_is_rejected(provider, provider_server, payment):
    body = {"clientCorrelator": "1", "status": "SUCCESS", "amount": 30.4, "currency": "USD"}
    provider_server.replace_response("/ecocash", build_json(body))

    with pytest.raises(ProviderError, match="another transaction"):
        provider.query_payment(payment)


@pytest.mark.parametrize("amount", [None, 0, -30.4, 30.401, "NaN", "thirty", 1e30])
def test_success_without_a_valid_amount_has_no_amount(provider, provider_server, payment, amount):
    body = {"status": "SUCCESS", "amount": amount, "currency": "USD"}
    provider_server.replace_response("/ecocash", build_json(body))

    result = provider.query_payment(payment)

    assert (result.state, result.amount) == ("paid", None)


def test_charged_amount_of_zero_falls_back_to_the_echoed_amount(provider, provider_server, payment):
    information = {"amount": 30.4, "currency": "USD"}
    amounts = {"totalAmountCharged": 0.0, "charginginformation": information}
    body = {"transactionOperationStatus": "COMPLETED", "paymentAmount": amounts}
    provider_server.replace_response("/ecocash", build_json(body))

    assert provider.query_payment(payment).amount == Decimal("30.40")
