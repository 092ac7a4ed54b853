import re
import unicodedata

_DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
_FINAL_FULL_STOP_PATTERN = re.compile(" ?[.\u3002]$")
_FORMAT_CATEGORY = "Cf"


def normalize_typed_text(text: str) -> str:
    """Return a typed or pasted number or code in its plain form.

    Full-width characters, dashes and spaces become ASCII. Invisible characters and a sentence's
    full stop are dropped. The app's `normalizeTypedText` has the same rules.
    """
    characters = unicodedata.normalize("NFKC", text)
    visible_text = "".join(c for c in characters if unicodedata.category(c) != _FORMAT_CATEGORY)
    line = " ".join(_DASH_PATTERN.sub("-", visible_text).split())
    return _FINAL_FULL_STOP_PATTERN.sub("", line)


def normalize_digit_code(text: str) -> str:
    """Return a code such as `482 913` or `482-913.` without its separators."""
    return re.sub("[ -]", "", normalize_typed_text(text))
