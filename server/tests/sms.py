outbox = []


class RecordingSmsSender:
    def send(self, *, phone, text, validity_minutes=None):
        outbox.append((phone, text))


def list_sms(phone):
    """Return the texts sent to `phone` during this test, oldest first."""
    return [text for recipient, text in outbox if recipient == phone]
