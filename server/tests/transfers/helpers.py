from decimal import Decimal

from tests.helpers import create_client
from zadza.transfers.sending import send_fuel


def create_transfer(fuel_pass, *, litres=None, to_phone=None):
    return send_fuel(
        sender_id=fuel_pass.owner_id,
        pass_id=fuel_pass.id,
        litres=Decimal(litres or fuel_pass.remaining_litres),
        to_phone=to_phone,
    )


def post_transfer(client, fuel_pass, litres, **fields):
    return client.post("/transfers", {"passId": str(fuel_pass.id), "litres": litres, **fields})


def post_action(user, transfer, action):
    """`action` is `claim`, `decline` or `cancel`."""
    return create_client(user).post(f"/transfers/{transfer.claim_token}/{action}")


def fetch_transfer(user, transfer):
    return create_client(user).get(f"/transfers/{transfer.claim_token}").json()


def list_transfer_ids(user, list_name):
    return [
        row["id"] for row in create_client(user).get(f"/transfers/{list_name}").json()["results"]
    ]
