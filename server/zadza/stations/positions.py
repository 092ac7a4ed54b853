"""Reads a station's position as a maps app copies it."""

import re
from itertools import pairwise
from typing import NamedTuple
from urllib.parse import unquote

from zadza.common.typed_text import normalize_typed_text

# A closed polygon of (latitude, longitude) that lies up to 60 km outside Zimbabwe's border.
_BORDER = [
    (-17.65, 25.1),
    (-17.7, 26.9),
    (-16.4, 27.9),
    (-15.8, 28.7),
    (-15.45, 29.7),
    (-15.45, 30.55),
    (-15.85, 31.4),
    (-16.5, 33.15),
    (-20.0, 33.2),
    (-21.4, 32.65),
    (-22.6, 31.35),
    (-22.35, 29.3),
    (-21.65, 27.85),
    (-21.1, 27.58),
    (-20.55, 27.15),
    (-19.6, 25.9),
    (-17.65, 25.1),
]

_NUMBER = r"\d{1,3}(?:[.,]\d+)?"
# The groups are the leading sign or hemisphere, degrees, minutes, seconds and hemisphere.
_COORDINATE = (
    rf"([-+NSEW]?)\s*({_NUMBER})\s*(?:°\s*(?:({_NUMBER})\s*'\s*(?:({_NUMBER})\s*(?:\"|''))?)?)?"
    r"\s*([NSEW]?)"
)
_POSITION_PATTERN = re.compile(rf"\(?{_COORDINATE}\s*[,;\s]\s*{_COORDINATE}\)?", re.IGNORECASE)
# A link's marker comes before the centre of its map.
_LINK_PATTERNS = [
    re.compile(r"!3d(-?[\d.]+)!4d(-?[\d.]+)"),
    re.compile(r"[@=/:](-?\d+\.\d+),[ +]?(-?\d+\.\d+)"),
]
_ASCII_PUNCTUATION = str.maketrans("−–\u2032’\u2033”º", "--''\"\"°")


class Position(NamedTuple):
    lat: float
    lng: float

    def __str__(self) -> str:
        return f"{self.lat}, {self.lng}"


def parse_position(text: str) -> Position:
    """Parse `-17.8292, 31.0522`, `17°49'45"S 31°03'08"E` or a link to a map.

    Raise ValueError with a message for the user.
    """
    match = _POSITION_PATTERN.fullmatch(_extract_coordinates(text))
    if match is None:
        raise ValueError("Paste the position from a maps app, such as -17.8292, 31.0522.")
    lat, lng = _read_degrees(*match.groups()[:5]), _read_degrees(*match.groups()[5:])
    if _is_in_zimbabwe(lat, lng):
        return Position(lat, lng)
    if _is_in_zimbabwe(-lat, lng):
        raise ValueError(f"That is north of the equator. In Zimbabwe it would be {-lat}, {lng}.")
    if _is_in_zimbabwe(lng, lat):
        raise ValueError(f"The latitude comes first. In Zimbabwe it would be {lng}, {lat}.")
    raise ValueError("That position is outside Zimbabwe.")


def _extract_coordinates(text: str) -> str:
    visible_text = "".join(char for char in text if char.isprintable() or char.isspace())
    for pattern in _LINK_PATTERNS:
        if match := pattern.search(unquote(visible_text)):
            return f"{match[1]}, {match[2]}"
    return normalize_typed_text(visible_text.translate(_ASCII_PUNCTUATION))


def _read_degrees(prefix: str, degrees: str, minutes: str, seconds: str, suffix: str) -> float:
    magnitude = sum(
        float((part or "0").replace(",", ".")) / 60**index
        for index, part in enumerate([degrees, minutes, seconds])
    )
    is_negative = {prefix.upper(), suffix.upper()} & {"-", "S", "W"}
    return round(-magnitude if is_negative else magnitude, 6)


def _is_in_zimbabwe(lat: float, lng: float) -> bool:
    """A ray from a point inside a polygon crosses an odd number of its edges."""
    crossing_count = sum(
        lng < start_lng + (lat - start_lat) * (end_lng - start_lng) / (end_lat - start_lat)
        for (start_lat, start_lng), (end_lat, end_lng) in pairwise(_BORDER)
        if (start_lat > lat) != (end_lat > lat)
    )
    return crossing_count % 2 == 1
