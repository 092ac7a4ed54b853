import pytest

from dev.fake_services.http import build_json
from zadza.purchases.providers.base import PaymentState, ProviderError
from zadza.purchases.providers.registry import get_omari_provider


@pytest.fixture
def provider(provider_server):
    return get_omari_provider()


def test_successful_auth_is_not_a_payment(provider, payment):
    assert provider.start_payment(payment).state == PaymentState.PENDING


@pytest.mark.parametrize("response_code", ["010", "026", "091", "096"])
def test_inconclusive_response_code_is_not_a_failure(
    provider, provider_server, payment, response_code
):
    body = {"error": True, "responseCode": response_code}
    provider_server.replace_response("/omari", build_json(body))

    with pytest.raises(ProviderError):
        provider.submit_otp(payment, "123456")


def test_success_without_a_payment_reference_has_no_amount(provider, provider_server, payment):
    body = {"error": False, "responseCode": "000", "status": "Success", "amount": 30.4}
    provider_server.replace_response("/omari", build_json(body | {"currency": "USD"}))

    assert provider.query_payment(payment).amount is None
