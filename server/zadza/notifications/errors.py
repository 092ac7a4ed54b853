class DeliveryError(Exception):
    """A gateway did not accept a message. The error names neither the recipient nor the text."""


class TemporaryDeliveryError(DeliveryError):
    """Nothing was sent, and another attempt may succeed."""


class MessageRefusedError(TemporaryDeliveryError):
    """The gateway works but refused this message, so other messages can still be sent."""


class PermanentDeliveryError(DeliveryError):
    """Nothing was sent, and another attempt will fail."""


class UnconfirmedDeliveryError(DeliveryError):
    """The request was sent but not answered, so another attempt may deliver a duplicate."""
