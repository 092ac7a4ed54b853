"""Locks and loads all that the rules need to know about codes, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Max, prefetch_related_objects

from zadza.accounts.locks import lock_users
from zadza.accounts.models import Restriction, User
from zadza.common.errors import NotFoundError
from zadza.fleets.driver_fills import find_driver_terms
from zadza.passes.models import CodeRevocation, DeviceKey, FuelPass, Reservation, RevocationReason
from zadza.redemptions.limits import FillLimits, load_fill_limits
from zadza.redemptions.models import Redemption, RedemptionMode, RedemptionStatus
from zadza.redemptions.pass_codes import PassCode


@dataclass(frozen=True)
class CodeFacts:
    code: PassCode
    fuel_pass: FuelPass
    # Whose code it is. After a transfer, that is not the pass's owner.
    owner: User
    # The replacements of this code and of the owner's later ones, oldest first.
    revocations: list[CodeRevocation]
    # The session whose phone showed the code, and when that phone was signed out.
    session_id: UUID | None
    signed_out_at: datetime | None
    is_spent: bool
    # The time of the pass's newest accepted online fill before this transaction.
    last_online_fill_at: datetime | None
    # The attendant's look-up that accepted this code.
    reservation: Reservation | None
    limits: FillLimits

    def is_reserved_at(self, time: datetime) -> bool:
        return self.reservation is not None and time <= self.reservation.expires_at

    @property
    def is_driver_code(self) -> bool:
        was_taken_back = any(
            row.reason == RevocationReason.DRIVER_CHANGE for row in self.revocations
        )
        return self.fuel_pass.is_assigned or was_taken_back


class LockedCodes:
    """Locks the attendants and the owners, and then the passes. Create it in a transaction."""

    def __init__(self, codes: Sequence[PassCode], attendant_ids: Collection[UUID]) -> None:
        passes = FuelPass.objects.filter(id__in=[code.pass_id for code in codes])
        owner_rows = passes.values_list("owner_id", "revocations__owner_id")
        owner_ids = {owner_id for row in owner_rows for owner_id in row if owner_id}
        self.users_by_id = lock_users(*attendant_ids, *owner_ids)
        self.passes_by_id = {fuel_pass.id: fuel_pass for fuel_pass in passes.lock_rows()}
        prefetch_related_objects(list(self.passes_by_id.values()), "reservation__station")

        self._revocations_by_pass = defaultdict(list)
        replaced_pass_ids = [code.pass_id for code in codes if self._is_replaced(code)]
        revocations = CodeRevocation.objects.filter(fuel_pass_id__in=replaced_pass_ids)
        for revocation in revocations.order_by("id"):
            self._revocations_by_pass[revocation.fuel_pass_id].append(revocation)

        public_keys = [code.claims.device_key for code in codes if code.claims]
        device_keys = DeviceKey.objects.filter(public_key__in=filter(None, public_keys))
        self._device_keys = {bytes(key.public_key): key for key in device_keys}
        restrictions = Restriction.objects.filter(user_id__in=owner_ids)
        self._restrictions_by_session = {row.session_id: row for row in restrictions}

        keys = [code.key for code in codes]
        spending_redemptions = Redemption.objects.filter(code_key__in=keys, is_code_spent=True)
        self._spent_keys = set(spending_redemptions.values_list("code_key", flat=True))
        self._last_online_fill_times = _load_last_online_fill_times(self.passes_by_id)
        reservations = Reservation.objects.filter(attendant_id__in=attendant_ids, code_key__in=keys)
        self._reservations = {(row.attendant_id, row.code_key): row for row in reservations}

    def is_known(self, code: PassCode) -> bool:
        """A genuine code is unknown if its key was pruned, or a restored backup predates it."""
        public_key = code.claims and code.claims.device_key
        has_key = not public_key or public_key in self._device_keys
        return has_key and code.pass_id in self.passes_by_id

    def find_reservation(self, code: PassCode, attendant_id: UUID) -> Reservation | None:
        return self._reservations.get((attendant_id, code.key))

    def load_facts(
        self, code: PassCode, attendant_id: UUID, *, at: datetime, is_dispensed: bool = False
    ) -> CodeFacts:
        """A fill that `is_dispensed` within its reservation has the limits of its look-up."""
        fuel_pass = self.passes_by_id[code.pass_id]
        later_revocations = [
            revocation
            for revocation in self._revocations_by_pass[fuel_pass.id]
            if revocation.code_version >= code.code_version
        ]
        # A pass changes its code before it changes its owner, so a code has one owner.
        owner_id = later_revocations[0].owner_id if later_revocations else fuel_pass.owner_id
        public_key = code.claims and code.claims.device_key
        device_key = self._device_keys[public_key] if public_key else None
        session_id = device_key.session_id if device_key else code.session_id
        reservation = self.find_reservation(code, attendant_id)
        is_authorized = is_dispensed and reservation is not None and at <= reservation.expires_at
        return CodeFacts(
            code=code,
            fuel_pass=fuel_pass,
            owner=self.users_by_id[owner_id],
            revocations=[row for row in later_revocations if row.owner_id == owner_id],
            session_id=session_id,
            signed_out_at=device_key.revoked_at if device_key else None,
            is_spent=code.key in self._spent_keys,
            last_online_fill_at=self._last_online_fill_times.get(fuel_pass.id),
            reservation=reservation,
            limits=load_fill_limits(
                owner_cap=code.limit_litres,
                driver_terms=find_driver_terms(
                    fuel_pass, at=at, reservation=reservation if is_authorized else None
                ),
                restriction=self._restrictions_by_session.get(session_id) if session_id else None,
                at=at,
            ),
        )

    def mark_recorded(self, redemption: Redemption) -> None:
        """Make the facts of later codes reflect `redemption`."""
        self._reservations.pop((redemption.attendant_id, redemption.code_key), None)
        if redemption.is_code_spent:
            self._spent_keys.add(redemption.code_key)

    def _is_replaced(self, code: PassCode) -> bool:
        fuel_pass = self.passes_by_id.get(code.pass_id)
        return fuel_pass is not None and code.code_version < fuel_pass.code_version


def lock_code_facts(code: PassCode, attendant_id: UUID, *, at: datetime) -> CodeFacts:
    locked_codes = LockedCodes([code], [attendant_id])
    if not locked_codes.is_known(code):
        raise NotFoundError("pass_code_unknown", "No pass has that code.")
    return locked_codes.load_facts(code, attendant_id, at=at)


def _load_last_online_fill_times(pass_ids: Collection[UUID]) -> dict[UUID | None, datetime]:
    fills = Redemption.objects.filter(
        fuel_pass_id__in=pass_ids, mode=RedemptionMode.ONLINE, status=RedemptionStatus.ACCEPTED
    )
    return dict(fills.values_list("fuel_pass_id").annotate(Max("redeemed_at")))
