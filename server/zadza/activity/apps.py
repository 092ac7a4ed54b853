from django.apps import AppConfig
from django.core import checks

from zadza.activity.deployment_checks import check_seller_settings


class ActivityConfig(AppConfig):
    name = "zadza.activity"

    def ready(self) -> None:
        checks.register(check_seller_settings, deploy=True)
