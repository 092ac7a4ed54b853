"""Keeps each app's gettext catalogs in step with the texts in its source."""

from pathlib import Path

from babel.messages import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import write_po

from zadza.common.choices import Language
from zadza.common.localization import APPS_DIRECTORY, LocalizedText, SmsText, read_catalog

TRANSLATED_LANGUAGES = [Language.SHONA.value, Language.NDEBELE.value]
HEADER_COMMENT = "# Model-translated. See docs/languages.md for the glossary."
SMS_COMMENT = "SMS: use ASCII only."


def list_app_directories() -> list[Path]:
    return sorted(path.parent for path in APPS_DIRECTORY.glob("*/__init__.py"))


def get_catalog_path(app_directory: Path, language: str) -> Path:
    return app_directory / "locale" / f"{language}.po"


def extract_template(app_directory: Path) -> Catalog:
    template = Catalog()
    for text_class, comments in [(LocalizedText, []), (SmsText, [SMS_COMMENT])]:
        calls = extract_from_dir(app_directory, keywords={text_class.__name__: None})
        for _path, _line_number, english, *_ in calls:
            template.add(english, auto_comments=comments)
    return template


def update_catalog(path: Path, template: Catalog) -> None:
    """Add the template's new texts untranslated, and drop the texts that it no longer has."""
    catalog = read_catalog(path) if path.exists() else _create_catalog(language=path.stem)
    catalog.update(template, no_fuzzy_matching=True, update_creation_date=False)
    path.parent.mkdir(exist_ok=True)
    with path.open("wb") as catalog_file:
        write_po(catalog_file, catalog, width=0, sort_output=True, ignore_obsolete=True)


def _create_catalog(language: str) -> Catalog:
    return Catalog(
        locale=language,
        header_comment=HEADER_COMMENT,
        project="Zadza",
        version="1",
        msgid_bugs_address="none",
        last_translator="none",
        language_team="none",
        fuzzy=False,
    )
