from typing import Any

from django.conf import settings
from django.core import checks


def check_seller_settings(**kwargs: Any) -> list[checks.CheckMessage]:
    missing_names = [f"SELLER_{key.upper()}" for key, value in settings.SELLER.items() if not value]
    if not missing_names:
        return []
    return [
        checks.Warning(
            f"Set {' and '.join(missing_names)}: receipts and monthly statements name the seller.",
            id="activity.W001",
        )
    ]
