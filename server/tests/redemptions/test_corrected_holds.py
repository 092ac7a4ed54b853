from decimal import Decimal

from tests.helpers import issue_pass_code, post_redemption, sync_redemptions
from tests.redemptions.helpers import build_offline_item, load_redemption
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.holds import decide_hold
from zadza.redemptions.models import HoldDecision
from zadza.stations.models import Station


def test_a_hold_decision_ends_when_a_correction_ends_its_conflict(attendant, fuel_pass):
    Station.objects.update(weekly_allowance_litres=0)
    item = build_offline_item(fuel_pass, 20)
    post_redemption(attendant, issue_pass_code(fuel_pass), "10")
    sync_redemptions(attendant, item)
    redemption = decide_hold(load_redemption(item).id, HoldDecision.PAID)
    correct_redemption(redemption.id, Decimal(5))

    redemption = correct_redemption(redemption.id, Decimal(500))

    assert (redemption.payable_litres, redemption.held_litres) == (10, 490)
