from dev.fixtures import record_fill
from tests.factories import buy_pass, create_attendant
from tests.helpers import build_sync_item, issue_pass_code, sync_redemptions
from zadza.passes.models import Debt


def prepare_double_spend(owner, litres, grade="diesel"):
    """Return a function that syncs an offline fill of litres which the owner has since spent."""
    fuel_pass = buy_pass(owner, litres, grade)
    item = build_sync_item(issue_pass_code(fuel_pass), litres)
    record_fill(create_attendant(), fuel_pass, litres)

    def sync_fill():
        sync_redemptions(create_attendant(), item)
        return Debt.objects.get(reference_id=item["id"])

    return sync_fill
