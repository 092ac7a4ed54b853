from decimal import Decimal

from dev.demo_data.accounts import MOTORIST_PHONE, create_accounts
from dev.demo_data.price_history import create_price_history
from dev.demo_data.stations import create_stations
from tests.helpers import create_client
from zadza.accounts.models import User
from zadza.stations.models import Price


def test_demo_motorist_has_saved_overall_with_fills_in_earlier_months():
    Price.objects.all().delete()
    create_price_history()
    create_stations()
    create_accounts()
    client = create_client(User.objects.get(phone=MOTORIST_PHONE))

    months = client.get("/activity/totals").json()["results"]

    assert all(month["fillCount"] > 0 for month in months[:-1])
    assert Decimal(client.get("/activity/savings").json()["saved"]) > 10
