import factory
from django.db import connection
from django.test.utils import CaptureQueriesContext

from zadza.fleets.models import Recipient


class RecipientFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Recipient

    name = factory.Sequence(lambda index: f"Driver {index}")
    phone = factory.Sequence(lambda index: f"+263773{index:06d}")


def build_batch_body(litres_by_recipient, kind="driver_pass"):
    rows = [
        {"recipientId": str(recipient.id), "litres": str(litres)}
        for recipient, litres in litres_by_recipient.items()
    ]
    return {"kind": kind, "grade": "unleaded", "rows": rows}


def send_batch(client, litres_by_recipient, kind="driver_pass", key=""):
    body = build_batch_body(litres_by_recipient, kind)
    return client.post("/batches", body, headers={"Idempotency-Key": key})


def revoke_pass(client, fuel_pass):
    return client.post(f"/driver-passes/{fuel_pass.id}/revoke")


def resend_code(client, fuel_pass):
    return client.post(f"/driver-passes/{fuel_pass.id}/resend-code")


def list_own_balances(client):
    passes = client.get("/passes?status=active").json()["results"]
    return sorted(fuel_pass["remainingLitres"] for fuel_pass in passes)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)
