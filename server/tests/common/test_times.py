from datetime import time

import pytest

from zadza.common.times import parse_time_of_day


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("06:00", time(6)),
        ("6am", time(6)),
        ("0600hrs", time(6)),
        ("06:00:00", time(6)),
        ("9.30\u202fP.M.", time(21, 30)),
        ("22", time(22)),
        ("12pm", time(12)),
        ("12am", time(0)),
        ("24:00", time(0)),
    ],
)
def test_a_time_is_read_as_people_write_it(text, expected_time):
    assert parse_time_of_day(text) == expected_time


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [("6", "6am or 6pm"), ("24:30", "such as"), ("13pm", "such as"), ("06:75", "such as")],
)
def test_an_invalid_or_ambiguous_time_gets_a_message(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_time_of_day(text)
