from importlib import import_module

from django.apps import AppConfig


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        import_module("dev.demo_logins")
