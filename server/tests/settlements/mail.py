from zadza.notifications.delivery import deliver_due_messages
from zadza.settlements.delivery import queue_statement_mails


def deliver_due_statements():
    queue_statement_mails()
    deliver_due_messages("mail")
