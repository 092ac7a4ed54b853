import phonenumbers
from phonenumbers import PhoneNumberType

from zadza.common.typed_text import normalize_typed_text

DEFAULT_REGION = "ZW"
# How many final digits identify a number to someone who must not learn it.
PHONE_ENDING_LENGTH = 3

_MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}


def parse_phone(text: str) -> str:
    """Return a mobile number in E.164. Raise ValueError with a message for the user."""
    message = "Enter a valid mobile number, such as 077 123 4567."
    try:
        number = phonenumbers.parse(normalize_typed_text(text), DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise ValueError(message) from None
    if phonenumbers.number_type(number) not in _MOBILE_TYPES:
        raise ValueError(message)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
