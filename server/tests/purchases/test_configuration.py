import runpy

import pytest
from django.core.checks import run_checks
from django.core.exceptions import ImproperlyConfigured

from config.settings import payments
from zadza.purchases.deployment_checks import check_card_brands
from zadza.purchases.providers.registry import get_provider

URL_VARIABLES = {
    "ecocash": "ECOCASH_URL",
    "innbucks": "INNBUCKS_URL",
    "omari": "OMARI_URL",
    "card": "CARD_GATEWAY_URL",
}
CREDENTIAL_VARIABLES = [
    "ECOCASH_USERNAME",
    "ECOCASH_PASSWORD",
    "ECOCASH_MERCHANT_CODE",
    "ECOCASH_MERCHANT_PIN",
    "ECOCASH_MERCHANT_NUMBER",
    "ECOCASH_MERCHANT_NAME",
    "ECOCASH_SUPER_MERCHANT_NAME",
    "ECOCASH_TERMINAL_ID",
    "INNBUCKS_API_KEY",
    "INNBUCKS_USERNAME",
    "INNBUCKS_PASSWORD",
    "OMARI_MERCHANT_KEY",
    "CARD_ENTITY_ID",
    "CARD_ACCESS_TOKEN",
]


def load_providers():
    return runpy.run_path(payments.__file__)["PAYMENT_PROVIDERS"]


def test_no_provider_has_a_default_address():
    assert load_providers() == {}


@pytest.mark.parametrize(("method", "url_variable"), URL_VARIABLES.items())
def test_environment_variables_alone_configure_a_provider(
    monkeypatch, settings, method, url_variable
):
    monkeypatch.setenv(url_variable, "https://provider.example/")
    for name in CREDENTIAL_VARIABLES:
        monkeypatch.setenv(name, "value")

    settings.PAYMENT_PROVIDERS = load_providers()

    assert get_provider(method).build_url("/path") == "https://provider.example/path"


def test_missing_credential_is_named_at_startup(monkeypatch):
    monkeypatch.setenv("OMARI_URL", "https://provider.example")

    with pytest.raises(ImproperlyConfigured, match="OMARI_MERCHANT_KEY"):
        load_providers()


@pytest.fixture
def card_environment(monkeypatch):
    for name in ["CARD_GATEWAY_URL", "CARD_ENTITY_ID", "CARD_ACCESS_TOKEN"]:
        monkeypatch.setenv(name, "value")


def test_default_card_brands_take_foreign_cards(card_environment, settings):
    settings.PAYMENT_PROVIDERS = load_providers()

    assert check_card_brands() == []


def test_deploy_check_says_why_foreign_cards_cannot_pay(card_environment, monkeypatch, settings):
    monkeypatch.setenv("CARD_BRANDS", "PRIVATE_LABEL")
    settings.PAYMENT_PROVIDERS = load_providers()

    messages = run_checks(include_deployment_checks=True)

    assert "purchases.W001" in [message.id for message in messages]
