from django.apps import AppConfig


class FleetsConfig(AppConfig):
    name = "zadza.fleets"

    def ready(self) -> None:
        from zadza.fleets import driver_sms  # noqa: F401  (connects its signal receiver)
