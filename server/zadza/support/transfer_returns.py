from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.balances import consume_if_spent, create_pass
from zadza.passes.debt_recovery import recover_debts
from zadza.support.models import TransferReturn
from zadza.support.tracing import Holding, Origin, lock_holdings, remove_holding
from zadza.transfers.models import Transfer, TransferStatus

SENDER_SMS = SmsText(
    "Zadza: we returned {litres} of {grade} that was sent from your account without your "
    "permission."
)
HOLDER_SMS = SmsText(
    "Zadza: we took back {litres} of {grade} that was sent without its owner's permission."
)


def can_return_transfer(transfer: Transfer) -> bool:
    is_returned = TransferReturn.objects.filter(transfer=transfer).exists()
    return transfer.status == TransferStatus.CLAIMED and not is_returned


def get_transfer_origin(transfer: Transfer) -> Origin:
    return Origin(transfer.fuel_pass_id, transfer.litres, transfer.created_at)


@transaction.atomic
def return_stolen_transfer(transfer_id: UUID) -> TransferReturn:
    """Give the sender whatever is unused of a claimed transfer, whoever holds it now."""
    transfer = Transfer.objects.get(id=transfer_id)
    holdings = lock_holdings(get_transfer_origin(transfer), transfer.sender_id)
    if not can_return_transfer(transfer):
        raise ConflictError("transfer_not_returnable", "Only a claimed transfer is returned, once.")
    if transfer.sender.is_deleted:
        raise ConflictError("account_deleted", "A deleted account can’t receive fuel.")

    litres_by_holder: dict[User, Decimal] = defaultdict(Decimal)
    for holding in holdings:
        if holding.fuel_pass.owner != transfer.sender and holding.fuel_pass.is_usable:
            _move_to_sender(holding, transfer)
            litres_by_holder[holding.fuel_pass.owner] += holding.litres
    if not litres_by_holder:
        raise ConflictError("transfer_used", "Nobody else holds any of this transfer’s litres.")

    returned_litres = sum(litres_by_holder.values(), ZERO)
    for holder, litres in litres_by_holder.items():
        _notify_user(holder, transfer, litres, ActivityType.RECALL, HOLDER_SMS)
    _notify_user(transfer.sender, transfer, returned_litres, ActivityType.RETURN, SENDER_SMS)
    recover_debts(transfer.sender_id)
    return TransferReturn.objects.create(transfer=transfer, litres=returned_litres)


def _move_to_sender(holding: Holding, transfer: Transfer) -> None:
    kind = EntryKind.TRANSFER_RETURN
    cost = remove_holding(holding, kind=kind, reference_id=transfer.id)
    new_pass = create_pass(
        owner_id=transfer.sender_id,
        grade=holding.fuel_pass.grade,
        litres=holding.litres,
        cost=cost,
        # A merge can only have shortened the expiry of the pass that was sent.
        expires_at=transfer.fuel_pass.expires_at,
        parent_ids=[holding.fuel_pass.id],
        kind=kind,
        reference_id=transfer.id,
    )
    consume_if_spent(new_pass)


def _notify_user(
    user: User, transfer: Transfer, litres: Decimal, activity_type: ActivityType, sms_text: SmsText
) -> None:
    ActivityEntry.objects.create(
        user=user,
        type=activity_type,
        ref_id=transfer.id,
        grade=transfer.fuel_pass.grade,
        litres=litres,
        details={"reason": "stolen"},
    )
    grade = transfer.fuel_pass.get_grade_display()
    text = sms_text.render(user.language, litres=format_litres(litres), grade=grade)
    queue_sms(phone=user.phone, text=text)
    publish_event(user.id, EventType.PASSES)
