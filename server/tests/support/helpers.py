from decimal import Decimal

from tests.factories import UserFactory
from zadza.passes.split_merge import merge_passes
from zadza.transfers.closing import claim_transfer
from zadza.transfers.sending import send_fuel


def start_transfer(fuel_pass, litres):
    return send_fuel(sender_id=fuel_pass.owner_id, pass_id=fuel_pass.id, litres=Decimal(litres))


def transfer_to_new_user(fuel_pass, litres):
    """Return the claimed transfer."""
    token = start_transfer(fuel_pass, litres).claim_token
    return claim_transfer(user_id=UserFactory().id, claim_token=token)


def merge_all_passes(owner):
    pass_ids = list(owner.passes.filter_usable().values_list("id", flat=True))
    return merge_passes(owner_id=owner.id, pass_ids=pass_ids)
