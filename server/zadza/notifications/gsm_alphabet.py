"""An SMS holds 160 characters of the GSM 03.38 alphabet, but only 70 if any one is outside it."""

import unicodedata

from anyascii import anyascii

# The basic table, then the extension table. Kannel converts both from UTF-8.
GSM_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
    "^{}\\[~]|€"
)
# Emoji, their skin tones and control characters have no transliteration worth its length.
_OMITTED_CATEGORIES = {"So", "Sk", "Cc"}


def convert_to_gsm(text: str) -> str:
    """Transliterate each character that the alphabet lacks: `’` becomes `'`, and `ô` `o`."""
    return "".join(map(_convert_character, unicodedata.normalize("NFC", text)))


def _convert_character(character: str) -> str:
    if character in GSM_CHARACTERS:
        return character
    if unicodedata.category(character) in _OMITTED_CATEGORIES:
        return ""
    return anyascii(character).replace("`", "'")
