import csv
from datetime import UTC, datetime
from decimal import Decimal
from io import StringIO

import pytest

from zadza.common.spreadsheets import build_csv


def write_and_read_cell(value):
    text = build_csv(["Value"], [[value]]).decode("utf-8-sig")
    return list(csv.reader(StringIO(text, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+263771234567", "-2+3", "@SUM(A1)", "\t=1", " \uff1d1"])
def test_text_that_starts_like_a_formula_stays_text(text):
    assert write_and_read_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["12E3", "0771234567", "3-4", "MAR 2024", "1DEC", "5%", "TRUE"])
def test_text_that_a_spreadsheet_would_convert_stays_text(text):
    assert write_and_read_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["ABC 1234", "May", "12 Samora Machel Ave", "ZDZ-1042"])
def test_other_text_is_unchanged(text):
    assert write_and_read_cell(text) == text


def test_negative_number_stays_a_number():
    assert write_and_read_cell(Decimal("-8.5")) == "-8.5"


def test_commas_quotes_and_line_breaks_stay_in_one_cell():
    assert write_and_read_cell('O’Mari, "Msasa"\n=1') == 'O’Mari, "Msasa"\n=1'


def test_time_is_written_in_harare():
    assert write_and_read_cell(datetime(2026, 12, 31, 22, tzinfo=UTC)) == "2027-01-01 00:00:00"
