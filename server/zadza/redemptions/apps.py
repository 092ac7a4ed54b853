from django.apps import AppConfig


class RedemptionsConfig(AppConfig):
    name = "zadza.redemptions"

    def ready(self) -> None:
        from zadza.redemptions import holds  # noqa: F401  (connects its signal receivers)
