from tests.factories import buy_pass
from tests.helpers import get_error, reload_instance
from tests.redemptions.helpers import send_pass


def set_label(client, fuel_pass, label):
    return client.patch(f"/passes/{fuel_pass.id}", {"label": label})


def test_label_is_one_trimmed_line(client, fuel_pass):
    assert set_label(client, fuel_pass, " Mai’s\n Hilux ").json()["label"] == "Mai’s Hilux"


def test_label_over_30_characters_is_refused(client, fuel_pass):
    assert get_error(set_label(client, fuel_pass, "x" * 31)) == (400, "invalid_input")


def test_portions_inherit_the_label(client, fuel_pass):
    set_label(client, fuel_pass, "Hilux")

    body = client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["10", "10"]}).json()

    assert [row["label"] for row in body["passes"]] == ["Hilux", "Hilux"]


def test_merge_keeps_the_first_label(user, client):
    passes = [buy_pass(user) for _ in range(3)]
    set_label(client, passes[1], "Hilux")
    set_label(client, passes[2], "Corolla")

    body = client.post("/passes/merge", {"passIds": [row.id for row in passes]}).json()

    assert body["label"] == "Hilux"


def test_recipient_does_not_see_the_senders_label(client, fuel_pass):
    set_label(client, fuel_pass, "Hilux")

    send_pass(fuel_pass)

    assert reload_instance(fuel_pass).label == ""
