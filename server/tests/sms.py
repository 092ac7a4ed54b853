from zadza.notifications.delivery import deliver_due_messages

outbox = []


class RecordingSmsSender:
    def send(self, *, phone, text, validity_minutes):
        outbox.append((phone, text))


def list_sms(phone):
    """Deliver the due SMS, and return the texts sent to `phone` during this test, oldest first."""
    deliver_due_messages("sms")
    return [text for recipient, text in outbox if recipient == phone]
