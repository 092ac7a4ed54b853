from django.apps import AppConfig
from django.core import checks

from zadza.profiles.checks import check_support_settings


class ProfilesConfig(AppConfig):
    name = "zadza.profiles"

    def ready(self) -> None:
        checks.register(check_support_settings, deploy=True)
