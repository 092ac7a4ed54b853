from django.apps import AppConfig
from django.core import checks

from zadza.purchases.deployment_checks import check_card_brands


class PurchasesConfig(AppConfig):
    name = "zadza.purchases"

    def ready(self) -> None:
        checks.register(check_card_brands, deploy=True)
