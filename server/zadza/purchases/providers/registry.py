"""Builds the providers that the PAYMENT_PROVIDERS setting configures."""

from typing import Any

from django.conf import settings

from zadza.purchases.providers.base import PaymentProvider, RequestNotProcessedError
from zadza.purchases.providers.card import CardProvider
from zadza.purchases.providers.ecocash import EcoCashProvider
from zadza.purchases.providers.innbucks import InnBucksProvider
from zadza.purchases.providers.omari import OmariProvider

PROVIDER_CLASSES: dict[str, type[PaymentProvider]] = {
    "ecocash": EcoCashProvider,
    "innbucks": InnBucksProvider,
    "omari": OmariProvider,
    "card": CardProvider,
}


def list_configured_methods() -> list[str]:
    return [method for method in PROVIDER_CLASSES if method in settings.PAYMENT_PROVIDERS]


def get_provider(method: str) -> PaymentProvider:
    return PROVIDER_CLASSES[method](**_get_options(method))


def get_card_provider() -> CardProvider:
    return CardProvider(**_get_options("card"))


def get_omari_provider() -> OmariProvider:
    return OmariProvider(**_get_options("omari"))


def _get_options(method: str) -> dict[str, Any]:
    if method not in settings.PAYMENT_PROVIDERS:
        raise RequestNotProcessedError(f"PAYMENT_PROVIDERS has no entry for {method!r}")
    return dict(settings.PAYMENT_PROVIDERS[method])
