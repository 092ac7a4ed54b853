from base64 import b64encode

import pytest

from tests.fleets.helpers import RecipientFactory
from tests.helpers import get_error, reload_instance
from zadza.fleets import imports
from zadza.fleets.models import Recipient

CLEAN_TEXT = "Name,Phone,Plate\nRené Dube,0771234567,AFG 4821\nNomsa O’Neil,0712345678,\n"
EXPECTED_PEOPLE = [
    ("René Dube", "+263771234567", "AFG 4821"),
    ("Nomsa O’Neil", "+263712345678", ""),
]


def build_body(source):
    if isinstance(source, bytes):
        return {"fileBase64": b64encode(source).decode()}
    return {"text": source}


def post_preview(client, source):
    return client.post("/recipients/import/preview", build_body(source))


def post_import(client, source):
    return client.post("/recipients/import", build_body(source))


def list_people(client, source):
    rows = post_preview(client, source).json()["rows"]
    return [(row["name"], row["phone"], row["plate"] or "") for row in rows]


@pytest.mark.parametrize(
    "source",
    [
        CLEAN_TEXT.encode(),
        CLEAN_TEXT.encode("utf-8-sig"),
        CLEAN_TEXT.encode("cp1252"),
        CLEAN_TEXT.replace(",", "\t").encode("utf-16"),
        CLEAN_TEXT.replace("\n", "\r"),
        "sep=;\r\n" + CLEAN_TEXT.replace(",", ";"),
        "Drivers, January\n\n" + CLEAN_TEXT + ",,\n\n",
        CLEAN_TEXT.replace(",07", ",7"),
        CLEAN_TEXT.replace(",07", ",2637"),
        CLEAN_TEXT.replace("0771234567", "771234567.00"),
        CLEAN_TEXT.replace("0771234567", '="0771234567"'),
        CLEAN_TEXT.replace("0771234567", "'+263 77 123 4567"),
        "René Dube\t0771234567\tafg-4821\nNomsa O’Neil\t071 234 5678",
        "0771234567, René Dube, AFG 4821\n0712345678, Nomsa O’Neil",
        "No.,Reg No,First name,Surname,Cell number\n1,AFG 4821,René,Dube,771234567\n"
        "2,,Nomsa,O’Neil,712345678",
        "Name,Next of kin phone,Phone,Plate\nRené Dube,0779999999,0771234567,AFG 4821\n"
        "Nomsa O’Neil,0778888888,0712345678,",
        "Name,Phone,Registration date,Plate\nRené Dube,0771234567,2024-01-03,AFG 4821\n"
        "Nomsa O’Neil,0712345678,2025-06-01,",
        "Full name,Surname,Phone,Plate\nRené Dube,Dube,0771234567,AFG 4821\n"
        "Nomsa O’Neil,O’Neil,0712345678,",
    ],
)
def test_rows_as_people_save_them_give_the_same_people(client, source):
    assert list_people(client, source) == EXPECTED_PEOPLE


@pytest.mark.parametrize(
    ("heading", "expected_field"),
    [
        ("Fill limit (L)", "fillLimitLitres"),
        ("Max fill", "fillLimitLitres"),
        ("Daily fill limit", "dailyLimitLitres"),
        ("Daily cap", "dailyLimitLitres"),
        ("Daily allowance", "dailyLimitLitres"),
        ("Daily quota", "dailyLimitLitres"),
        ("Litres per day", "dailyLimitLitres"),
    ],
)
def test_a_limits_heading_selects_its_period(client, heading, expected_field):
    [row] = post_preview(client, f"Name,Phone,{heading}\nFarai,0771234567,60").json()["rows"]

    assert row[expected_field] == "60.0"


@pytest.mark.parametrize("heading", ["Daily limit ($)", "Max fills per day", "Monthly fill limit"])
def test_limit_in_another_unit_or_period_is_refused(client, heading):
    response = post_preview(client, f"Name,Phone,{heading}\nFarai,0771234567,60")

    assert get_error(response) == (400, "import_limit_unknown")


def test_distance_per_day_is_not_a_limit(client):
    [row] = post_preview(client, "Name,Phone,Km per day\nFarai,0771234567,300").json()["rows"]

    assert row["dailyLimitLitres"] is None


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",0773000001,", "name_invalid"),
        ("Farai,077300,", "phone_invalid"),
        ("Farai,2.63773E+11,", "phone_rounded"),
        ("Farai,+263 77 123 4567,", "phone_repeated"),
        ("Farai,0773000001,1.20E+04", "plate_invalid"),
    ],
)
def test_preview_names_each_rows_error(client, line, expected_error):
    rows = post_preview(client, CLEAN_TEXT + line).json()["rows"]

    assert [(row["lineNumber"], row["error"]) for row in rows] == [
        (2, None),
        (3, None),
        (4, expected_error),
    ]


@pytest.mark.parametrize("limits", ["12,5,60", "12,5,", "40,62,5", "40,1,000"])
def test_limit_split_at_its_comma_is_an_error(client, limits):
    text = f"Name,Phone,Fill limit,Daily limit\nFarai,0771234567,{limits}"

    [row] = post_preview(client, text).json()["rows"]

    assert row["error"] == "limit_split"


@pytest.mark.parametrize("limit", ['"12,5"', "12.5,", "12.5,night shift"])
def test_limit_in_one_cell_is_read(client, limit):
    text = f"Name,Phone,Fill limit\nFarai,0771234567,{limit}"

    [row] = post_preview(client, text).json()["rows"]

    assert (row["fillLimitLitres"], row["error"]) == ("12.5", None)


def test_owners_number_is_an_error(client, user):
    assert post_preview(client, f"Me,{user.phone}").json()["rows"][0]["error"] == "phone_own"


def test_preview_saves_nothing(client):
    post_preview(client, CLEAN_TEXT)

    assert not Recipient.objects.exists()


def test_one_error_saves_nobody(client):
    response = post_import(client, CLEAN_TEXT + "Farai,077300,")

    assert (get_error(response), Recipient.objects.count()) == ((409, "import_has_errors"), 0)


def test_import_saves_drivers_with_their_limits_and_language(client):
    post_import(
        client, "Driver;Mobile;Fill limit;Daily limit;Language\nFarai;0773000001;40;62,5;Shona"
    )

    assert Recipient.objects.values_list(
        "is_driver", "fill_limit_litres", "daily_limit_litres", "language"
    ).get() == (True, 40, 62.5, "sn")


def test_saved_number_is_updated_and_keeps_what_the_row_leaves_empty(client, user):
    recipient = RecipientFactory(owner=user, phone="+263712345678", plate="AEZ 1093")

    post_import(client, CLEAN_TEXT)

    recipient = reload_instance(recipient)
    assert (recipient.name, recipient.plate) == ("Nomsa O’Neil", "AEZ 1093")


@pytest.mark.parametrize(
    ("source", "expected_code"),
    [
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00!\x00\x81\x8d\x90", "import_unreadable"),
        (b"", "import_columns_unknown"),
        ("Farai\nNomsa", "import_columns_unknown"),
        ("Name,Phone,Limit\nFarai,0771234567,60", "import_limit_unknown"),
        ("1,Farai,Sales,0771234567", "import_columns_unknown"),
        ("Name,Phone", "import_empty"),
    ],
)
def test_unusable_source_is_refused_with_its_cause(client, source, expected_code):
    assert get_error(post_preview(client, source)) == (400, expected_code)


def test_preview_counts_saved_people_towards_the_limit(client, user, monkeypatch):
    monkeypatch.setattr(imports, "MAX_RECIPIENT_COUNT", 2)
    RecipientFactory(owner=user)

    assert get_error(post_preview(client, CLEAN_TEXT)) == (409, "recipient_limit")
