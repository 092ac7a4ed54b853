from typing import Any

from django.conf import settings
from django.core import checks

INTERNATIONAL_BRANDS = {"VISA", "MASTER"}


def check_card_brands(**kwargs: Any) -> list[checks.CheckMessage]:
    card_options = settings.PAYMENT_PROVIDERS.get("card")
    if card_options is None or INTERNATIONAL_BRANDS & set(card_options["brands"].split()):
        return []
    return [
        checks.Warning(
            "Cards issued outside Zimbabwe cannot pay: CARD_BRANDS has neither VISA nor MASTER.",
            hint="Ask the acquiring bank to enable them, then add them to CARD_BRANDS.",
            id="purchases.W001",
        )
    ]
