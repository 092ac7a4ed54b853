import pytest

from zadza.stations.phones import parse_station_phone


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [("(024) 2123456", "+263242123456"), ("077 123 4567", "+263771234567")],
)
def test_landline_and_mobile_numbers_are_accepted(text, expected_phone):
    assert parse_station_phone(text) == expected_phone


@pytest.mark.parametrize("text", ["123", "ask at the shop"])
def test_other_text_is_refused(text):
    with pytest.raises(ValueError, match="area code"):
        parse_station_phone(text)
