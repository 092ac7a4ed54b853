from django.apps import AppConfig
from django.db.models.signals import post_delete

from zadza.notifications.events import close_session_sockets


class NotificationsConfig(AppConfig):
    name = "zadza.notifications"

    def ready(self) -> None:
        post_delete.connect(close_session_sockets, sender="accounts.Session")
