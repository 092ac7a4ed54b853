from datetime import timedelta

from django.utils import timezone

from zadza.stations.models import Price, SalesPause


def get_prices(client):
    return {row["grade"]: row for row in client.get("/prices").json()["results"]}


def test_price_applies_from_its_effective_time(client, clock):
    tomorrow = timezone.now() + timedelta(days=1)
    Price.objects.create(grade="diesel", price_per_litre="1.55", effective_from=tomorrow)

    assert get_prices(client)["diesel"]["pricePerLitre"] == "1.5200"
    clock.move_to(tomorrow)
    assert get_prices(client)["diesel"]["pricePerLitre"] == "1.5500"


def test_paused_grade_is_not_on_sale(client):
    SalesPause.objects.create(grade="blend")

    assert [row["onSale"] for row in get_prices(client).values()] == [True, False, True]


def test_history_has_the_prices_of_six_months_and_no_scheduled_one(client):
    Price.objects.all().delete()
    for days, price in [(-300, "1.10"), (-200, "1.20"), (-30, "1.30"), (1, "1.40")]:
        effective_from = timezone.now() + timedelta(days=days)
        Price.objects.create(grade="diesel", price_per_litre=price, effective_from=effective_from)

    results = client.get("/prices/history").json()["results"]

    assert [row["pricePerLitre"] for row in results] == ["1.2000", "1.3000"]
