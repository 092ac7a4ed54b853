"""The credentials that the fake providers accept, and the settings that point at them."""

from typing import Any

USERNAME = "zadza"
PASSWORD = "fake-provider-password"
API_KEY = "fake-provider-api-key"
MERCHANT_PIN = "fake-merchant-pin"
CARD_WEBHOOK_KEY = "5a" * 32


def build_payment_providers(services_url: str) -> dict[str, dict[str, Any]]:
    """Return a PAYMENT_PROVIDERS value for the fake services at `services_url`."""
    return {
        "ecocash": {
            "base_url": f"{services_url}/ecocash",
            "username": USERNAME,
            "password": PASSWORD,
            "merchant_code": "00001",
            "merchant_pin": MERCHANT_PIN,
            "merchant_number": "263770000000",
            "merchant_name": "Zadza",
            "super_merchant_name": "Zadza",
            "terminal_id": "ZADZA01",
            "location": "Harare",
            "charge_path": "/transactions/amount",
        },
        "innbucks": {
            "base_url": f"{services_url}/innbucks",
            "api_key": API_KEY,
            "username": USERNAME,
            "password": PASSWORD,
            "app_scheme": "zw.co.innbucksnova.test",
        },
        "omari": {"base_url": f"{services_url}/omari", "merchant_key": API_KEY},
        "card": {
            "base_url": f"{services_url}/card",
            "entity_id": USERNAME,
            "access_token": API_KEY,
            "brands": "PRIVATE_LABEL VISA MASTER",
            "webhook_key": CARD_WEBHOOK_KEY,
            "can_save_cards": True,
            "is_test_mode": True,
        },
    }
