"""An SMS holds 160 characters of the GSM 03.38 alphabet, but only 70 if any one is outside it."""

import re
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
# Without a space before its fraction, `2½` would become `21/2`.
_MIXED_NUMBER_PATTERN = re.compile(r"(\d)([¼-¾⅐-⅞])")


def convert_to_gsm(text: str) -> str:
    """Transliterate each character that the alphabet lacks: `’` becomes `'`, and `ô` `o`."""
    spaced_text = _MIXED_NUMBER_PATTERN.sub(r"\1 \2", unicodedata.normalize("NFC", text))
    return "".join(map(_convert_character, spaced_text))


def _convert_character(character: str) -> str:
    if character in GSM_CHARACTERS:
        return character
    if unicodedata.category(character) in _OMITTED_CATEGORIES:
        return ""
    return anyascii(character).replace("`", "'")
