"""Locks and loads what a sync batch needs, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from zadza.accounts.locks import lock_users
from zadza.passes.models import CodeRevocation, FuelPass
from zadza.redemptions.models import IS_DISPENSED, Redemption, RedemptionMode
from zadza.redemptions.sync_codes import ResolvedCode


@dataclass
class SyncState:
    passes_by_id: dict[UUID, FuelPass]
    revocations_by_pass: dict[UUID, list[CodeRevocation]]
    # This attendant's offline redemptions that count against the caps of the batch's tokens.
    counted_by_owner: dict[UUID | None, list[Redemption]]
    deleted_user_ids: set[UUID]

    def find_pass(self, code: ResolvedCode | None) -> FuelPass | None:
        return self.passes_by_id.get(code.pass_id) if code else None

    def get_code_owner_id(self, fuel_pass: FuelPass, code: ResolvedCode) -> UUID:
        """A pass changes its code before it changes its owner, so a code has one owner."""
        for revocation in self.revocations_by_pass[fuel_pass.id]:
            if revocation.code_version == code.code_version:
                return revocation.owner_id
        return fuel_pass.owner_id


def lock_sync_state(attendant_id: UUID, codes: Sequence[ResolvedCode | None]) -> SyncState:
    """Lock the attendant, which serializes their syncs, then the owners, then the passes."""
    all_claims = [code.claims for code in codes if code and code.claims]
    matching_passes = FuelPass.objects.filter(id__in=[code.pass_id for code in codes if code])
    owner_ids = {
        owner_id
        for row in matching_passes.values_list("owner_id", "revocations__owner_id")
        for owner_id in row
        if owner_id
    }
    users = lock_users(attendant_id, *owner_ids)
    passes = matching_passes.lock_rows()

    revocations_by_pass = defaultdict(list)
    for revocation in CodeRevocation.objects.filter(fuel_pass__in=passes):
        revocations_by_pass[revocation.fuel_pass_id].append(revocation)

    counted_by_owner = defaultdict(list)
    if all_claims:
        for redemption in Redemption.objects.filter(
            IS_DISPENSED,
            attendant_id=attendant_id,
            owner_id__in=owner_ids,
            mode=RedemptionMode.OFFLINE,
            synced_at__gte=min(claims.issued_at for claims in all_claims),
        ):
            counted_by_owner[redemption.owner_id].append(redemption)

    return SyncState(
        passes_by_id={fuel_pass.id: fuel_pass for fuel_pass in passes},
        revocations_by_pass=revocations_by_pass,
        counted_by_owner=counted_by_owner,
        deleted_user_ids={user.id for user in users.values() if user.is_deleted},
    )
