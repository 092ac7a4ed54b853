from datetime import timedelta
from decimal import Decimal

from tests.factories import buy_pass
from tests.helpers import assert_ledger_balances, reload_instance, run_concurrently, transactional
from tests.sms import list_sms
from zadza.activity.models import ActivityEntry
from zadza.common import batches
from zadza.passes.split_merge import split_pass
from zadza.passes.tasks import expire_passes, send_expiry_reminders


def test_pass_expires_after_twelve_months(fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at)

    expire_passes()

    assert (reload_instance(fuel_pass).status, reload_instance(fuel_pass).remaining_litres) == (
        "expired",
        0,
    )
    assert_ledger_balances()


def test_pass_does_not_expire_early(fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=1))

    expire_passes()

    assert reload_instance(fuel_pass).status == "active"


@transactional
def test_concurrent_runs_expire_each_pass_once_in_batches(user, clock, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 2)
    for _ in range(7):
        buy_pass(user)
    clock.shift(timedelta(days=367))

    run_concurrently(expire_passes, expire_passes)

    assert ActivityEntry.objects.filter(type="expiry").count() == 7
    assert_ledger_balances()


@transactional
def test_owner_is_reminded_once_at_30_days_and_once_at_7(user, fuel_pass, clock):
    sms_counts = []
    for days_left in [31, 30, 29, 7, 6]:
        clock.move_to(fuel_pass.expires_at - timedelta(days=days_left))
        send_expiry_reminders()
        sms_counts.append(len(list_sms(user.phone)))

    assert sms_counts == [0, 1, 1, 2, 2]


@transactional
def test_pass_first_seen_near_expiry_gets_one_reminder(user, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(days=3))

    send_expiry_reminders()

    assert len(list_sms(user.phone)) == 1


@transactional
def test_passes_that_expire_together_share_one_reminder(user, client, fuel_pass, clock):
    client.post(f"/passes/{fuel_pass.id}/split", {"portions": [5, 5, 10]})
    clock.move_to(fuel_pass.expires_at - timedelta(days=30))

    send_expiry_reminders()

    [text] = list_sms(user.phone)
    assert text.startswith("Zadza: 20 L of your Unleaded expires on")


@transactional
def test_split_does_not_repeat_a_reminder(user, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(days=30))
    send_expiry_reminders()
    split_pass(owner_id=user.id, pass_id=fuel_pass.id, portions=[Decimal(5), Decimal(15)])

    send_expiry_reminders()

    assert len(list_sms(user.phone)) == 1
