import re
from importlib import import_module
from pathlib import Path
from string import Formatter

import pytest

import zadza
from zadza.common.choices import Language
from zadza.notifications.sms import SmsTemplate

PACKAGE_DIRECTORY = Path(zadza.__file__).parent


def find_templates():
    """Yield each module-level template, including the values of a module-level dictionary."""
    for path in sorted(PACKAGE_DIRECTORY.rglob("*.py")):
        if "SmsTemplate(" not in path.read_text(encoding="utf-8"):
            continue
        module_path = path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("")
        for name, value in vars(import_module(".".join(module_path.parts))).items():
            for candidate in value.values() if isinstance(value, dict) else [value]:
                if isinstance(candidate, SmsTemplate):
                    yield pytest.param(candidate, id=f"{path.stem}.{name}")


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


TEMPLATES = list(find_templates())


def test_every_template_in_the_source_is_checked():
    sources = (path.read_text(encoding="utf-8") for path in PACKAGE_DIRECTORY.rglob("*.py"))
    calls = [call for source in sources for call in re.findall(r"(?<!class )SmsTemplate\(", source)]

    assert len(TEMPLATES) == len(calls) > 0


@pytest.mark.parametrize("language", [Language.SHONA, Language.NDEBELE])
@pytest.mark.parametrize("template", TEMPLATES)
def test_translation_has_the_english_placeholders(template, language):
    assert get_placeholders(getattr(template, language)) == get_placeholders(template.en)


@pytest.mark.parametrize("template", TEMPLATES)
def test_template_is_ascii(template):
    assert all(getattr(template, language).isascii() for language in Language)
