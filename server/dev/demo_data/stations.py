"""Fictional stations in real towns."""

from datetime import UTC, datetime, time
from decimal import Decimal

from django.utils.text import slugify

from zadza.common.choices import Grade
from zadza.stations.models import Price, Station

PRICES = {Grade.DIESEL: "1.52", Grade.BLEND: "1.56", Grade.UNLEADED: "1.60"}
PRICES_EFFECTIVE_FROM = datetime(2020, 1, 1, tzinfo=UTC)

BRANDS = ["Mwenje", "Savanna", "Kopje"]
ALL_GRADES = "diesel blend unleaded"
# Name, town, address, latitude, longitude, grades in stock, opening and closing hour.
STATIONS = [
    ("Avondale Service Station", "Harare", "King George Rd", -17.8008, 31.0379, ALL_GRADES, None),
    ("Belgravia Fuels", "Harare", "Second St", -17.8035, 31.0472, "diesel blend", (6, 22)),
    ("Msasa Truck Stop", "Harare", "Mutare Rd", -17.8392, 31.1106, "diesel", None),
    ("Borrowdale Forecourt", "Harare", "Borrowdale Rd", -17.7568, 31.0893, ALL_GRADES, (5, 23)),
    ("Highfield Energy", "Harare", "Willowvale Rd", -17.8846, 30.9941, "diesel blend", (6, 20)),
    ("Makoni Fuel Centre", "Chitungwiza", "Seke Rd", -18.0127, 31.0756, ALL_GRADES, (6, 21)),
    ("Ascot Motors", "Bulawayo", "Gwanda Rd", -20.1627, 28.6081, ALL_GRADES, None),
    ("Belmont Diesel Depot", "Bulawayo", "Plumtree Rd", -20.1791, 28.5663, "diesel", (5, 19)),
    ("Christmas Pass Fuels", "Mutare", "Harare Rd", -18.9421, 32.6374, ALL_GRADES, (6, 22)),
    ("Midlands Service Station", "Gweru", "Main St", -19.4543, 29.8149, ALL_GRADES, None),
    ("Globe Filling Station", "Kwekwe", "Nelson Mandela Way", -18.9281, 29.8152, "blend", (6, 20)),
    ("Mucheke Fuels", "Masvingo", "Beitbridge Rd", -20.0811, 30.8262, "diesel blend", None),
    ("Caves Road Service", "Chinhoyi", "Chirundu Rd", -17.3622, 30.1914, ALL_GRADES, (6, 22)),
    (
        "Spray View Fuels",
        "Victoria Falls",
        "Livingstone Way",
        -17.9291,
        25.8342,
        ALL_GRADES,
        (6, 21),
    ),
    ("Limpopo Truck Park", "Beitbridge", "Border Rd", -22.2109, 29.9981, "diesel unleaded", None),
]


def create_prices() -> None:
    Price.objects.bulk_create(
        Price(grade=grade, price_per_litre=Decimal(price), effective_from=PRICES_EFFECTIVE_FROM)
        for grade, price in PRICES.items()
    )


def create_stations() -> None:
    Station.objects.bulk_create(
        Station(
            name=name,
            brand=BRANDS[index % len(BRANDS)],
            phone=f"+2637700001{index:02d}",
            town=town,
            address=address,
            lat=lat,
            lng=lng,
            grades=grades.split(),
            opens_at=time(hours[0]) if hours else None,
            closes_at=time(hours[1]) if hours else None,
            contact_email=f"{slugify(name)}@stations.example",
        )
        for index, (name, town, address, lat, lng, grades, hours) in enumerate(STATIONS)
    )


def get_demo_station() -> Station:
    return Station.objects.get(name=STATIONS[0][0])
