"""Text that users read, translated by each app's gettext catalogs.

The `.po` files are read directly, so no compiled file can go stale. The language is an
argument because one request often writes to people with different languages.
"""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from babel.messages import Catalog
from babel.messages.pofile import read_po

APPS_DIRECTORY = Path(__file__).parent.parent


@dataclass(frozen=True)
class LocalizedText:
    """`english` must be a string literal, so that `update_catalogs` can extract it."""

    english: str

    def render(self, language: str, **values: object) -> str:
        return load_translations(language).get(self.english, self.english).format(**values)


class SmsText(LocalizedText):
    """Must be ASCII in every language: one other character cuts an SMS from 160 to 70."""


@cache
def load_translations(language: str) -> dict[str, str]:
    """Map English text to its translation in `language`, over the catalogs of all apps."""
    return {
        str(message.id): str(message.string)
        for path in sorted(APPS_DIRECTORY.glob(f"*/locale/{language}.po"))
        for message in read_catalog(path)
        if message.id and message.string
    }


def read_catalog(path: Path) -> Catalog:
    with path.open("rb") as catalog_file:
        return read_po(catalog_file, abort_invalid=True)
