from zadza.common.task_queue import enqueue_after_commit
from zadza.notifications.tasks import deliver_mail


def queue_mail(*, to: str, subject: str, body: str) -> None:
    """Send plain text after commit."""
    enqueue_after_commit(deliver_mail, to, " ".join(subject.split()), body)
