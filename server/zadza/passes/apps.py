from django.apps import AppConfig


class PassesConfig(AppConfig):
    name = "zadza.passes"

    def ready(self) -> None:
        from zadza.passes import device_keys  # noqa: F401  (connects its signal receiver)
