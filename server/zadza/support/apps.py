from django.apps import AppConfig


class SupportConfig(AppConfig):
    name = "zadza.support"

    def ready(self) -> None:
        from zadza.support import debt_collection  # noqa: F401  (connects its signal receiver)
