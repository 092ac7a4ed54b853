from importlib import import_module

from django.apps import AppConfig


class SupportConfig(AppConfig):
    name = "zadza.support"

    def ready(self) -> None:
        # Connects the module's signal receiver.
        import_module("zadza.support.debt_collection")
