from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    create_client,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sum_usable_litres,
    transactional,
)
from tests.transfers.helpers import create_transfer, post_action, post_transfer
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.transfers import closing
from zadza.transfers.models import Transfer

pytestmark = transactional


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def count_closing_entries():
    return ActivityEntry.objects.filter(
        type__in=[ActivityType.RECEIVE, ActivityType.RETURN]
    ).count()


def test_one_of_several_claims_succeeds(link_transfer):
    claimants = UserFactory.create_batch(4)

    responses = run_concurrently(
        *(partial(post_action, claimant, link_transfer, "claim") for claimant in claimants)
    )

    assert list_status_codes(responses) == [200, 409, 409, 409]
    assert sorted(sum_usable_litres(claimant) for claimant in claimants) == [0, 0, 0, 20]
    assert_ledger_balances()


def test_claim_and_cancel_exclude_each_other(user, recipient, link_transfer):
    claim, cancel = run_concurrently(
        partial(post_action, recipient, link_transfer, "claim"),
        partial(post_action, user, link_transfer, "cancel"),
    )

    assert list_status_codes([claim, cancel]) == [200, 409]
    assert sum_usable_litres(recipient if claim.status_code == 200 else user) == 20
    assert_ledger_balances()


def test_job_skips_a_transfer_claimed_after_the_job_listed_it(
    recipient, link_transfer, clock, monkeypatch
):
    """The claim passes its checks just before the deadline, and commits just after it."""
    lock_users = closing.lock_users

    def claim_then_lock(*user_ids):
        monkeypatch.setattr(closing, "lock_users", lock_users)
        clock.shift(-timedelta(minutes=1))
        run_concurrently(partial(post_action, recipient, link_transfer, "claim"))
        clock.shift(timedelta(minutes=1))
        return lock_users(*user_ids)

    clock.move_to(link_transfer.expires_at)
    monkeypatch.setattr(closing, "lock_users", claim_then_lock)

    closing.expire_due_transfers()

    assert (reload_instance(link_transfer).status, sum_usable_litres(recipient)) == ("claimed", 20)
    assert count_closing_entries() == 1


def test_overdue_claim_loses_to_the_job(user, recipient, link_transfer):
    Transfer.objects.update(expires_at=timezone.now())

    claim, _ = run_concurrently(
        partial(post_action, recipient, link_transfer, "claim"), closing.expire_due_transfers
    )

    assert (claim.status_code, sum_usable_litres(user)) == (409, 20)
    assert count_closing_entries() == 1


def test_concurrent_jobs_return_each_transfer_once(user):
    for _ in range(5):
        create_transfer(buy_pass(user))
    Transfer.objects.update(expires_at=timezone.now())

    run_concurrently(closing.expire_due_transfers, closing.expire_due_transfers)

    assert (count_closing_entries(), sum_usable_litres(user)) == (5, 100)


def test_two_users_can_claim_from_each_other_at_once(user, recipient, link_transfer):
    other_transfer = create_transfer(buy_pass(recipient))

    responses = run_concurrently(
        partial(post_action, recipient, link_transfer, "claim"),
        partial(post_action, user, other_transfer, "claim"),
    )

    assert list_status_codes(responses) == [200, 200]


@pytest.mark.parametrize("rival", ["send", "redeem"])
def test_litres_are_spent_once(user, attendant, fuel_pass, rival):
    rivals = {
        "send": partial(post_transfer, create_client(user), fuel_pass, "15"),
        "redeem": partial(post_redemption, attendant, issue_pass_code(fuel_pass), 15),
    }

    responses = run_concurrently(
        partial(post_transfer, create_client(user), fuel_pass, "15"), rivals[rival]
    )

    assert [response.status_code for response in responses].count(201) == 1
    assert sum_usable_litres(user) == 5
    assert_ledger_balances()
