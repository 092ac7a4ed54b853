import phonenumbers

from zadza.common.phones import DEFAULT_REGION


def parse_station_phone(text: str) -> str:
    """Return a mobile or landline number in E.164. Raise ValueError with a message for the user."""
    message = "Enter a phone number with its area code, such as 024 2123456 or 077 123 4567."
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        raise ValueError(message) from None
    if not phonenumbers.is_valid_number(number):
        raise ValueError(message)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
