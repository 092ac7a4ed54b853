from datetime import UTC, datetime

from tests.activity.factories import EntryFactory
from tests.factories import UserFactory


def create_fill(user, *, pump_value, cost, **attributes):
    return EntryFactory(user=user, details={"pumpValue": pump_value, "cost": cost}, **attributes)


def get_savings(client):
    return client.get("/me").json()["savings"]


def test_total_is_the_pump_value_less_the_cost(client, user):
    create_fill(user, pump_value="25.67", cost="22.04")
    create_fill(user, pump_value="16.00", cost="15.00")

    assert get_savings(client) == {
        "fillCount": 2,
        "pumpValue": "41.67",
        "cost": "37.04",
        "saved": "4.63",
    }


def test_fall_in_price_is_a_negative_saving(client, user):
    create_fill(user, pump_value="15.00", cost="16.00")

    assert get_savings(client)["saved"] == "-1.00"


def test_reversed_fill_is_not_counted(client, user):
    entry = create_fill(user, pump_value="16.00", cost="15.00")
    EntryFactory(user=user, type="reversal", ref_id=entry.ref_id)

    assert get_savings(client)["fillCount"] == 0


def test_fill_with_no_recorded_cost_is_not_counted(client, user):
    EntryFactory(user=user)

    assert get_savings(client)["fillCount"] == 0


def test_another_users_fill_is_not_counted(client):
    create_fill(UserFactory(), pump_value="16.00", cost="15.00")

    assert get_savings(client)["saved"] == "0.00"


def test_each_month_has_its_own_saving(client, user):
    create_fill(user, pump_value="16.00", cost="15.00", at=datetime(2026, 11, 5, tzinfo=UTC))
    create_fill(user, pump_value="14.00", cost="16.50", at=datetime(2026, 12, 5, tzinfo=UTC))

    months = client.get("/activity/totals", {"lastMonth": "2027-01"}).json()["results"]

    assert [month["saved"] for month in months[-3:]] == ["1.00", "-2.50", "0.00"]
