from functools import cache
from string import Formatter

import pytest

from dev.catalogs import (
    SMS_COMMENT,
    TRANSLATED_LANGUAGES,
    extract_template,
    get_catalog_path,
    list_app_directories,
    update_catalog,
)
from zadza.common.localization import LocalizedText, load_translations, read_catalog

every_language = pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)


@cache
def list_source_messages():
    return [
        (app_directory.name, message)
        for app_directory in list_app_directories()
        for message in extract_template(app_directory)
        if message.id
    ]


@cache
def list_translated_messages(language):
    return [
        (app_directory.name, message)
        for app_directory in list_app_directories()
        if (path := get_catalog_path(app_directory, language)).exists()
        for message in read_catalog(path)
        if message.id and message.string
    ]


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name is not None}


@every_language
def test_catalogs_translate_exactly_the_texts_in_the_source(language):
    expected = {(app_name, message.id) for app_name, message in list_source_messages()}

    translated = {
        (app_name, message.id) for app_name, message in list_translated_messages(language)
    }

    assert expected
    assert translated == expected


@every_language
def test_translations_keep_the_placeholders(language):
    mismatches = [
        message.string
        for _, message in list_translated_messages(language)
        if get_placeholders(message.string) != get_placeholders(message.id)
    ]

    assert mismatches == []


@every_language
def test_apps_that_share_a_text_translate_it_alike(language):
    overridden = [
        message.id
        for _, message in list_translated_messages(language)
        if load_translations(language)[message.id] != message.string
    ]

    assert overridden == []


@pytest.mark.parametrize("language", ["en", *TRANSLATED_LANGUAGES])
def test_sms_texts_are_ascii(language):
    texts = [
        load_translations(language).get(message.id, message.id)
        for _, message in list_source_messages()
        if SMS_COMMENT in message.auto_comments
    ]

    assert texts
    assert [text for text in texts if not text.isascii()] == []


def test_text_is_rendered_in_the_given_language():
    text = LocalizedText("{name} sent you fuel")

    assert text.render("sn", name="Rudo") == "Rudo akutumira mafuta"


def test_braces_in_a_value_stay_text():
    assert LocalizedText("{name} sent you fuel").render("en", name="{url}") == "{url} sent you fuel"


def test_update_keeps_translations_adds_new_texts_and_drops_unused_ones(tmp_path):
    (tmp_path / "texts.py").write_text('A = SmsText("Kept")\nB = LocalizedText("New")\n')
    path = tmp_path / "sn.po"
    path.write_text('msgid "Kept"\nmsgstr "Yachengetwa"\n\nmsgid "Unused"\nmsgstr "Yekare"\n')

    update_catalog(path, extract_template(tmp_path))

    translations = {message.id: message.string for message in read_catalog(path) if message.id}
    assert translations == {"Kept": "Yachengetwa", "New": ""}
