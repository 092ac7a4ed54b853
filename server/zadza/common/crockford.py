"""Codes that people read aloud and type, in Crockford's base32."""

import secrets

from zadza.common.typed_text import normalize_typed_text

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

_LOOKALIKES = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore case, spaces and hyphens, and read `O` as `0` and `I` or `L` as `1`."""
    characters = (char for char in normalize_typed_text(text) if char.isalnum())
    return "".join(characters).upper().translate(_LOOKALIKES)


def format_code(code: str) -> str:
    """Format a 10-character code for reading aloud: `7K4M0 Q2XH1`."""
    return f"{code[:5]} {code[5:]}"
