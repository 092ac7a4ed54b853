import pytest

from zadza.stations.positions import parse_position


@pytest.mark.parametrize(
    "text",
    [
        "-17.8292, 31.0522",
        "−17.8292, 31.0522",
        "-17.8292 31.0522",
        "(-17.8292,31.0522)",
        "-17,8292, 31,0522",
        "17.8292 S, 31.0522 E",
        "17.8292° S, 31.0522° E",
        "S17.8292 E31.0522",
        "S 17.8292 E 31.0522",
        "17°49'45.1\"S 31°03'07.9\"E",
        "\u200e-17.8292,\u00a031.0522",
        "https://www.google.com/maps/@-17.8292,31.0522,17z",
        "https://www.google.com/maps/place/Fuel/@-17.8,31.1,17z/data=!3d-17.8292!4d31.0522",
        "https://maps.apple.com/?ll=-17.8292%2C31.0522",
    ],
)
def test_spellings_of_a_position_are_equal(text):
    assert parse_position(text) == pytest.approx((-17.8292, 31.0522), abs=0.00001)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("17.8292, 31.0522", "north of the equator"),
        ("31.0522, -17.8292", "latitude comes first"),
        ("-21.17, 27.51", "outside Zimbabwe"),
        ("-26.2, 28.04", "outside Zimbabwe"),
        ("-17.8292", "Paste the position"),
        ("https://maps.app.goo.gl/abc", "Paste the position"),
    ],
)
def test_an_invalid_position_gets_a_message(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_position(text)


BORDER_TOWNS = {
    "Beitbridge": (-22.217, 30.0),
    "Binga": (-17.62, 27.34),
    "Chirundu": (-16.03, 28.85),
    "Kanyemba": (-15.64, 30.42),
    "Kariba": (-16.52, 28.8),
    "Kazungula": (-17.8, 25.27),
    "Mount Selinda": (-20.43, 32.71),
    "Mutare": (-18.97, 32.67),
    "Nyamapanda": (-16.97, 32.86),
    "Pandamatenga": (-18.53, 25.66),
    "Plumtree": (-20.48, 27.8),
    "Sango": (-22.07, 31.68),
    "Victoria Falls": (-17.93, 25.83),
}


@pytest.mark.parametrize("position", BORDER_TOWNS.values(), ids=BORDER_TOWNS)
def test_a_border_town_is_in_zimbabwe(position):
    assert parse_position(f"{position[0]}, {position[1]}") == position
