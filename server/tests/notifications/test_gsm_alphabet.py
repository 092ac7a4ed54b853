import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.sms import list_sms
from zadza.notifications.gsm_alphabet import GSM_CHARACTERS, convert_to_gsm
from zadza.notifications.sms import queue_sms


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Mary’s “Depot” – Harare…", 'Mary\'s "Depot" - Harare...'),
        ("René, Rene\u0301", "René, René"),
        ("Jérôme", "Jérome"),
        ("12\u202fL", "12 L"),
        ("2½ L", "2 1/2 L"),
        ("Gogo👵🏾❤\ufe0f", "Gogo"),
        ("李", "Li"),
    ],
)
def test_text_is_transliterated(text, expected_text):
    assert convert_to_gsm(text) == expected_text


@given(st.text())
def test_any_text_ends_within_the_alphabet(text):
    assert set(convert_to_gsm(text)) <= GSM_CHARACTERS


def test_queued_sms_is_transliterated(db):
    queue_sms(phone="+263771234567", text="From Mary’s")

    assert list_sms("+263771234567") == ["From Mary's"]
