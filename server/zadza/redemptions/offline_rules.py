"""Finds the faults that send an offline redemption to an operator, with no owner charged."""

from collections.abc import Sequence
from datetime import timedelta

from zadza.passes.models import CodeRevocation, RevocationReason
from zadza.passes.token_format import TokenClaims
from zadza.redemptions.models import ConflictReason, Redemption
from zadza.stations.models import AttendantAssignment

# How far a device's corrected clock may differ from the server's.
CLOCK_TOLERANCE = timedelta(minutes=5)
# These replace a code that someone else may hold, so its later use is not the owner's.
FAULTS_BY_REVOCATION_REASON: dict[str, ConflictReason] = {
    RevocationReason.OWNER_REQUEST: ConflictReason.CODE_REPLACED,
    RevocationReason.SUSPENSION: ConflictReason.OWNER_SUSPENDED,
}


def find_offline_fault(
    redemption: Redemption,
    claims: TokenClaims,
    *,
    assignment: AttendantAssignment,
    revocations: Sequence[CodeRevocation],
    counted_redemptions: Sequence[Redemption],
) -> ConflictReason | None:
    if not _is_within_validity(redemption, claims):
        return ConflictReason.OUTSIDE_VALIDITY
    if assignment.ended_at and redemption.redeemed_at > assignment.ended_at:
        return ConflictReason.ATTENDANT_REMOVED
    if revocation := _find_protective_revocation(redemption, claims, revocations):
        return FAULTS_BY_REVOCATION_REASON[revocation.reason]
    if redemption.owner_id == redemption.attendant_id:
        return ConflictReason.OWN_PASS
    if _exceeds_caps(redemption, claims, counted_redemptions):
        return ConflictReason.OVER_OFFLINE_CAP
    return None


def _is_within_validity(redemption: Redemption, claims: TokenClaims) -> bool:
    earliest_time = claims.issued_at - CLOCK_TOLERANCE
    latest_time = min(claims.expires_at, redemption.synced_at + CLOCK_TOLERANCE)
    return earliest_time <= redemption.redeemed_at <= latest_time


def _find_protective_revocation(
    redemption: Redemption, claims: TokenClaims, revocations: Sequence[CodeRevocation]
) -> CodeRevocation | None:
    """Return the first one that ended the code's use before the redemption."""
    matches = (
        revocation
        for revocation in revocations
        if revocation.reason in FAULTS_BY_REVOCATION_REASON
        and revocation.owner_id == redemption.owner_id
        and revocation.code_version >= claims.code_version
        and revocation.revoked_at < redemption.redeemed_at
    )
    return min(matches, key=lambda revocation: revocation.code_version, default=None)


def _exceeds_caps(
    redemption: Redemption, claims: TokenClaims, counted_redemptions: Sequence[Redemption]
) -> bool:
    owner_total = pass_total = redemption.litres
    for earlier in counted_redemptions:
        if earlier.grade == claims.grade and earlier.synced_at >= claims.issued_at:
            owner_total += earlier.litres
            if earlier.fuel_pass_id == claims.pass_id:
                pass_total += earlier.litres
    return pass_total > claims.pass_cap or owner_total > claims.owner_cap
