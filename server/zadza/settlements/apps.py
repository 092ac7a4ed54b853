from importlib import import_module

from django.apps import AppConfig


class SettlementsConfig(AppConfig):
    name = "zadza.settlements"

    def ready(self) -> None:
        # Connects the module's signal receiver.
        import_module("zadza.settlements.delivery")
