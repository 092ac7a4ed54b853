"""Syncs a device's queue: store each raw item, classify it, apply it. Each gets a final result."""

from collections.abc import Sequence
from uuid import UUID

from zadza.accounts.models import Session
from zadza.common.errors import DomainError, ForbiddenError
from zadza.redemptions.attendant_changes import (
    Upload,
    correct_own_redemption,
    reverse_own_redemption,
)
from zadza.redemptions.contacts import (
    TimeBounds,
    calculate_earliest_change_time,
    record_contact,
    record_synced_time,
)
from zadza.redemptions.models import Redemption
from zadza.redemptions.selectors import list_used_ids
from zadza.redemptions.station_attendants import StationAttendant, list_station_attendants
from zadza.redemptions.sync_batch import QueuedFill, record_new_fills
from zadza.redemptions.sync_items import (
    ReceivedItem,
    SyncItem,
    SyncResult,
    build_invalid_result,
    build_result,
)
from zadza.redemptions.sync_records import flag_for_review, store_payloads

MAX_BATCH_SIZE = 200
NOT_OWN_ITEM_ERROR = "The id, attendant or station is not one for which this account can sync."


def sync_redemptions(
    session: Session, received_items: Sequence[ReceivedItem], *, is_in_queue_order: bool = True
) -> list[SyncResult]:
    """`is_in_queue_order` is false if older items can still be waiting on the device."""
    items = [received.item for received in received_items if received.item]
    attendants = list_station_attendants(
        {session.user_id, *(item.attendant_id for item in items if item.attendant_id)}
    )
    assignments = [attendant for attendant in attendants if attendant.user_id == session.user_id]
    # A final result would take a colleague's fill off the device's queue, so the batch is refused.
    if not assignments or any(_is_former_colleagues_item(item, assignments) for item in items):
        raise ForbiddenError("not_attendant", "This account isn’t linked to a station.")
    uploader = assignments[0]
    digests = store_payloads(assignments, [received.payload for received in received_items])

    # If an id is repeated, its last item is the device's newest state.
    fills_by_id = {
        item.id: QueuedFill(item, attendant)
        for item in items
        if (attendant := _find_attendant(item, uploader, attendants))
    }
    redemptions, refusals = _apply_fills(session, list(fills_by_id.values()))
    if is_in_queue_order and redemptions:
        # The queue is ordered by the device's times, and `Redemption.redeemed_at` can be later.
        newest_time = max(
            min(fills_by_id[row.id].item.redeemed_at, row.synced_at) for row in redemptions.values()
        )
        record_synced_time(session.id, newest_time)

    results, errors_by_digest = [], {}
    for received, digest in zip(received_items, digests, strict=True):
        if redemption := redemptions.get(received.item.id) if received.item else None:
            results.append(build_result(redemption, refusals.get(redemption.id, "")))
        else:
            results.append(build_invalid_result(received.payload))
            errors_by_digest[digest] = received.error or NOT_OWN_ITEM_ERROR
    flag_for_review(errors_by_digest)
    return results


def _is_former_colleagues_item(item: SyncItem, assignments: Sequence[StationAttendant]) -> bool:
    """True for another attendant's `item` at a station that the uploader has left."""
    uploader = assignments[0]
    if item.attendant_id in (None, uploader.user_id):
        return False
    station_id = item.station_id or uploader.station.id
    matches = [assignment for assignment in assignments if assignment.station.id == station_id]
    return bool(matches) and all(assignment.ended_at for assignment in matches)


def _find_attendant(
    item: SyncItem, uploader: StationAttendant, attendants: Sequence[StationAttendant]
) -> StationAttendant | None:
    """An attendant syncs for any station where they worked, and a colleague's for their own."""
    attendant_id = item.attendant_id or uploader.user_id
    station_id = item.station_id or uploader.station.id
    is_current_station = uploader.ended_at is None and uploader.station.id == station_id
    if attendant_id != uploader.user_id and not is_current_station:
        return None
    matches = (
        attendant
        for attendant in attendants
        if (attendant.user_id, attendant.station.id) == (attendant_id, station_id)
    )
    return next(matches, None)


def _apply_fills(
    session: Session, fills: Sequence[QueuedFill]
) -> tuple[dict[UUID, Redemption], dict[UUID, str]]:
    """Return the redemptions that belong to the fills' attendants, and the refusals, by id."""
    bounds = record_contact(session.id)
    used_ids = list_used_ids([fill.item.id for fill in fills])
    stored_fills = [fill for fill in fills if fill.item.id in used_ids]
    new_fills = [fill for fill in fills if fill.item.id not in used_ids]

    # Changes go first, because a new fill can need the litres that they return.
    refusals = _apply_changes(stored_fills, session.user_id, bounds)
    if new_fills:
        record_new_fills(
            new_fills, uploader_id=session.user_id, earliest_fill_time=bounds.earliest_fill_time
        )
    # An earlier request that was still running can have recorded a fill without its change.
    refusals |= _apply_changes(new_fills, session.user_id, bounds)

    attendant_ids = {fill.item.id: fill.attendant.user_id for fill in fills}
    redemptions = Redemption.objects.filter(id__in=attendant_ids)
    own_redemptions = (row for row in redemptions if row.attendant_id == attendant_ids[row.id])
    return {row.id: row for row in own_redemptions}, refusals


def _apply_changes(
    fills: Sequence[QueuedFill], uploader_id: UUID, bounds: TimeBounds
) -> dict[UUID, str]:
    refusals = {}
    for fill in fills:
        if not (fill.item.reversed_at or fill.item.corrected_at):
            continue
        earliest_time = calculate_earliest_change_time(bounds, fill.attendant.user_id)
        try:
            _apply_change(fill.item, fill.attendant, Upload(uploader_id, earliest_time))
        except DomainError as error:
            refusals[fill.item.id] = error.code
    return refusals


def _apply_change(item: SyncItem, attendant: StationAttendant, upload: Upload) -> None:
    if item.reversed_at:
        reverse_own_redemption(attendant, item.id, at=item.reversed_at, upload=upload)
    elif item.corrected_at:
        correct_own_redemption(attendant, item.id, item.litres, at=item.corrected_at, upload=upload)
