from importlib import import_module

from django.apps import AppConfig
from django.contrib.admin.apps import SimpleAdminConfig


class BackOfficeConfig(AppConfig):
    name = "zadza.back_office"
    verbose_name = "Back office"
    default = True

    def ready(self) -> None:
        import_module("zadza.back_office.admin")
        # It connects the alert on held fills.
        import_module("zadza.back_office.reports.unrecovered_litres")


class BackOfficeAdminConfig(SimpleAdminConfig):
    """Without autodiscovery, no library adds pages, such as one that shows TOTP secrets."""

    default_site = "zadza.back_office.site.BackOfficeSite"
    default = False
