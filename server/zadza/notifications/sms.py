from dataclasses import dataclass

from zadza.common.task_queue import enqueue_after_commit
from zadza.notifications.tasks import deliver_sms


@dataclass(frozen=True)
class SmsTemplate:
    """One message in each `Language`. The Shona and Ndebele texts are model-translated.

    Keep to ASCII: one other character cuts an SMS from 160 characters to 70.
    """

    en: str
    sn: str
    nd: str

    def render(self, language: str, **values: object) -> str:
        return getattr(self, language).format(**values)


def queue_sms(*, phone: str | None, text: str) -> None:
    """Send after commit. `phone` is None for a deleted account, which gets nothing."""
    if phone:
        enqueue_after_commit(deliver_sms, phone, text)
