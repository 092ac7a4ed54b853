"""What each person may see of a transfer."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models

from zadza.accounts.models import User
from zadza.common.quantities import ZERO
from zadza.passes.debt_recovery import estimate_recovery
from zadza.passes.debts import has_debt
from zadza.transfers.models import Transfer, TransferStatus


class ViewerRole(models.TextChoices):
    """`RECIPIENT` can claim the transfer, or has claimed or declined it."""

    SENDER = "sender"
    RECIPIENT = "recipient"
    OTHER = "other"
    ANONYMOUS = "anonymous"


@dataclass(frozen=True)
class PresentedTransfer:
    """A transfer as `viewer` sees it. Only its sender learns who it went to."""

    row: Transfer
    viewer: User | None
    viewer_has_debt: bool

    @property
    def viewer_role(self) -> ViewerRole:
        if self.viewer is None:
            return ViewerRole.ANONYMOUS
        if self.viewer.id == self.row.sender_id:
            return ViewerRole.SENDER
        if self.row.recipient_id:
            is_recipient = self.viewer.id == self.row.recipient_id
        else:
            is_recipient = self.row.is_addressed_to(self.viewer)
        return ViewerRole.RECIPIENT if is_recipient else ViewerRole.OTHER

    @property
    def pass_id(self) -> UUID | None:
        return self.row.fuel_pass_id if self._is_sender or self._is_claimant else None

    @property
    def end_reason(self) -> str | None:
        return (self.row.current_end_reason or None) if self._is_sender else None

    @property
    def debt_litres(self) -> Decimal:
        if self.row.current_status != TransferStatus.PENDING:
            is_claimed = self.row.status == TransferStatus.CLAIMED
            got_pass = self._is_claimant if is_claimed else self._is_sender
            return self.row.debt_litres if got_pass else ZERO
        if self.viewer and self.viewer_has_debt and self.viewer_role == ViewerRole.RECIPIENT:
            return estimate_recovery(self.viewer.id, self.row.fuel_pass.grade, self.row.litres)
        return ZERO

    @property
    def to_name(self) -> str | None:
        return (self.row.to_name or None) if self._is_sender else None

    @property
    def to_phone(self) -> str | None:
        return (self.row.to_phone or None) if self._is_sender else None

    @property
    def recipient(self) -> User | None:
        return self.row.disclosed_recipient if self._is_sender else None

    @property
    def recipient_phone(self) -> str | None:
        """Stands in for the name of a recipient who has none."""
        return self.recipient.phone if self.recipient and not self.recipient.display_name else None

    @property
    def _is_sender(self) -> bool:
        return self.viewer_role == ViewerRole.SENDER

    @property
    def _is_claimant(self) -> bool:
        is_claimed = self.row.status == TransferStatus.CLAIMED
        return is_claimed and self.viewer_role == ViewerRole.RECIPIENT


def present_transfers(
    transfers: Iterable[Transfer], viewer: User | None
) -> list[PresentedTransfer]:
    viewer_has_debt = viewer is not None and has_debt(viewer.id)
    return [PresentedTransfer(transfer, viewer, viewer_has_debt) for transfer in transfers]
