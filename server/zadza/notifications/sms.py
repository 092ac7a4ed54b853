from zadza.common.task_queue import enqueue_after_commit
from zadza.common.translations import TranslatedText
from zadza.notifications.tasks import deliver_sms


class SmsTemplate(TranslatedText):
    """Keep to ASCII: one other character cuts an SMS from 160 characters to 70."""


def queue_sms(*, phone: str | None, text: str) -> None:
    """Send after commit. `phone` is None for a deleted account, which gets nothing."""
    if phone:
        enqueue_after_commit(deliver_sms, phone, text)
