class SmsError(Exception):
    """The gateway did not accept a message. The error names neither the number nor the text."""


class TemporarySmsError(SmsError):
    """Sending the same message again may succeed."""


class PermanentSmsError(SmsError):
    """Sending the same message again will fail."""
