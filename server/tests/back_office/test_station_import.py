from datetime import datetime, time, timedelta
from io import BytesIO

import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

from tests.back_office.helpers import get_form_errors
from zadza.stations.models import Station

URL = "/admin/stations/station/import/"
HEADINGS = "Name,Town,Address,Phone,Latitude,Longitude,Opens,Closes,Grades,Contact email,Active"
MSASA = "Mary’s Msasa,Harare,1 Mutare Rd,024 2486000,-17.84,31.11,6am,22:00,Diesel,m@fuel.example,Y"
GWERU = "Midlands,Gweru,5 Main St,,-19.45,29.82,,,,g@stations.example,No"


def upload_file(client, content, name="stations.csv"):
    return client.post(URL, {"file": SimpleUploadedFile(name, content)})


def preview_rows(client, *rows):
    return upload_file(client, "\n".join(rows).encode())


def preview_sheets(client, *sheets):
    workbook, file = Workbook(), BytesIO()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    workbook.save(file)
    return upload_file(client, file.getvalue(), "stations.xlsx")


def preview_workbook(client, cells):
    return preview_sheets(client, [HEADINGS.split(","), cells])


def confirm_preview(client, preview):
    return client.post(URL, {"previewed_rows": preview.context["previewed_rows"]})


def list_results(preview):
    return [row[3] for row in preview.context["table"].rows]


def assert_msasa_is_stored():
    station = Station.objects.get(town="Harare")
    assert (station.name, station.phone) == ("Mary’s Msasa", "+263242486000")
    assert (station.lat, station.lng, station.grades) == (-17.84, 31.11, ["diesel"])
    assert (station.opens_at, station.closes_at) == (time(6), time(22))


@pytest.fixture
def msasa(support):
    confirm_preview(support, preview_rows(support, HEADINGS, MSASA))
    return Station.objects.get()


def test_a_preview_saves_nothing(support):
    preview = preview_rows(support, HEADINGS, MSASA, GWERU)

    assert "2&nbsp;new" in preview.text
    assert not Station.objects.exists()


def test_a_confirmed_row_becomes_a_station(msasa):
    assert_msasa_is_stored()


def test_an_accent_that_macos_saved_separately_is_stored_composed(support):
    confirm_preview(support, preview_rows(support, HEADINGS, f"Cafe\u0301 {GWERU}"))

    assert Station.objects.get().name == "Caf\u00e9 Midlands"


def test_empty_cells_of_a_new_station_get_the_defaults(support):
    confirm_preview(support, preview_rows(support, HEADINGS, GWERU))

    station = Station.objects.get()
    assert (len(station.grades), station.opens_at, station.max_unsynced_litres) == (3, None, 1000)


def test_a_new_station_is_active_unless_its_row_says_no(support):
    confirm_preview(support, preview_rows(support, HEADINGS, GWERU.removesuffix("No")))

    assert Station.objects.get().active


def test_no_in_the_active_column_deactivates(support):
    confirm_preview(support, preview_rows(support, HEADINGS, GWERU))

    assert not Station.objects.get().active


@pytest.mark.parametrize(
    "content",
    [
        f"Partner list\r\n\r\n{HEADINGS}\r\n{MSASA}\r\n,,,\r\n".encode("utf-8-sig"),
        f"{HEADINGS}\n{MSASA}".encode("cp1252"),
        f"{HEADINGS}\n{MSASA}".replace(",", "\t").encode("utf-16"),
        f"{HEADINGS}\n{MSASA}".replace(",", ";").replace(".84;31.", ",84;31,").encode(),
        f"{HEADINGS}\n{MSASA}".replace("31.11", "\uff13\uff11.11").encode(),
    ],
    ids=["title and empty rows", "Windows", "Unicode text", "decimal commas", "full width"],
)
def test_csv_as_spreadsheets_save_it_gives_the_same_station(support, content):
    confirm_preview(support, upload_file(support, content))

    assert_msasa_is_stored()


def test_a_workbook_with_typed_cells_gives_the_same_station(support):
    cells = MSASA.split(",")
    cells[3:8] = [242486000, -17.84, 31.11, time(6), time(22)]

    confirm_preview(support, preview_workbook(support, cells))

    assert_msasa_is_stored()


def test_a_workbook_with_several_sheets_of_stations_is_refused(support):
    sheets = [[HEADINGS.split(","), row.split(",")] for row in (MSASA, GWERU)]

    assert "Several sheets" in get_form_errors(preview_sheets(support, *sheets))["file"]


def test_a_sheet_without_headings_is_skipped(support):
    preview = preview_sheets(support, [["Notes"]], [HEADINGS.split(","), MSASA.split(",")])

    confirm_preview(support, preview)

    assert_msasa_is_stored()


# Excel stores a typed 24:00 as a duration, which the format `h:mm` makes its first date.
@pytest.mark.parametrize(
    "closing_cell", [timedelta(hours=24), datetime.fromisoformat("1900-01-01")]
)
def test_a_workbook_cell_of_24_00_is_midnight(support, closing_cell):
    cells = MSASA.split(",")
    cells[7] = closing_cell

    confirm_preview(support, preview_workbook(support, cells))

    assert Station.objects.get().closes_at == time(0)


def test_a_time_cell_that_lost_its_format_is_refused(support):
    cells = MSASA.split(",")
    cells[6] = 0.25

    assert "Enter a time such as" in list_results(preview_workbook(support, cells))[0]


def test_a_row_changes_only_its_filled_cells_of_an_existing_station(support, msasa):
    preview = preview_rows(support, "Name,Town,Brand,Phone", "MARY'S MSASA,harare,Puma,")

    confirm_preview(support, preview)

    assert list_results(preview) == ["Brand: empty → Puma."]
    assert Station.objects.get().brand == "Puma"
    assert_msasa_is_stored()


def test_the_same_file_again_has_nothing_to_import(support, msasa):
    assert "Nothing to import" in preview_rows(support, HEADINGS, MSASA).text


def test_each_saved_row_is_logged_with_its_values(msasa):
    assert "Position: -17.84, 31.11." in LogEntry.objects.get(object_id=msasa.id).change_message


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        (GWERU.replace("-19", "19"), "Position: That is north of the equator."),
        (GWERU.replace(",No", ",Maybe"), "Active: Enter Yes or No."),
        (GWERU.replace(",,,,g@", ",,,Petrol,g@"), "“petrol” is not Diesel"),
        (GWERU.replace(",,,,g@", ",6am,,,g@"), "Give both the opening and closing time"),
        (GWERU.replace("g@stations.example", ""), "Contact email: This field is required."),
        (MSASA, "Row 2 has the same name and town."),
    ],
)
def test_a_bad_row_is_explained_and_stops_the_import(support, row, expected_error):
    preview = preview_rows(support, HEADINGS, MSASA, row)

    confirm_preview(support, preview)

    assert expected_error in list_results(preview)[0]
    assert not Station.objects.exists()


def test_a_station_that_changed_after_the_preview_is_previewed_again(support, msasa):
    preview = preview_rows(support, "Name,Town,Brand", "Mary’s Msasa,Harare,Puma")
    Station.objects.update(brand="Zuva")

    response = confirm_preview(support, preview)

    assert list_results(response) == ["Brand: Zuva → Puma."]
    assert Station.objects.get().brand == "Zuva"


def test_an_unknown_column_is_named(support):
    preview = preview_rows(support, f"{HEADINGS},Owner", f"{MSASA},Mary")

    assert "These columns are left out: Owner." in preview.text


@pytest.mark.parametrize(
    ("name", "content", "expected_error"),
    [
        ("a.csv", MSASA, "no row of headings"),
        ("a.csv", HEADINGS, "no station under"),
        ("a.csv", f"{HEADINGS},City\n{MSASA}", "“Town” and “City” are one column"),
        ("a.csv", f"{HEADINGS}\n{MSASA},extra", "Row 2 has more cells"),
        ("a.csv", HEADINGS + f"\n{MSASA}" * 501, "Import 500 at a time"),
        ("a.csv", "x" * (1024 * 1024 + 1), "over 1 MB"),
        ("a.xlsx", HEADINGS, "can’t read that file"),
    ],
    ids=["no headings", "no rows", "two towns", "extra cell", "501 rows", "large", "no workbook"],
)
def test_an_unusable_file_gets_its_cause(support, name, content, expected_error):
    assert expected_error in get_form_errors(upload_file(support, content.encode(), name))["file"]


def test_the_templates_headings_are_all_read(support):
    template = support.get(URL, {"template": ""}).content

    assert upload_file(support, template + b"Msasa,Harare").context["ignored_headings"] == []


def test_finance_cannot_import(finance):
    assert preview_rows(finance, HEADINGS, MSASA).status_code == 403
