"""A freeze is a suspension that the customer starts. Only support ends it."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import SessionEndReason
from zadza.accounts.sessions import end_sessions, find_ended_session
from zadza.accounts.sign_in import require_active_account
from zadza.common.errors import ForbiddenError
from zadza.common.localization import SmsText
from zadza.notifications.sms import queue_sms
from zadza.passes.codes import replace_all_codes
from zadza.profiles.change_cancellations import cancel_pending_changes

# How long a device that a restricted session signed out can still freeze the account.
DISPUTE_PERIOD = timedelta(days=7)

FROZEN_SMS = SmsText(
    "Zadza: your account is frozen and every phone is signed out. Contact support to open it again."
)


@transaction.atomic
def freeze_account(user_id: UUID) -> None:
    user = lock_existing_user(user_id)
    if user.frozen_at:
        return
    # A freeze must not replace an operator's suspension.
    require_active_account(user)
    user.is_suspended = True
    user.frozen_at = timezone.now()
    user.save(update_fields=["is_suspended", "frozen_at"])
    cancel_pending_changes(user)
    # After support reopens the account, an earlier token must not freeze it again.
    user.ended_sessions.update(reason=SessionEndReason.ACCOUNT_FROZEN)
    end_sessions(user.id, SessionEndReason.ACCOUNT_FROZEN)
    replace_all_codes(user.id)
    queue_sms(phone=user.phone, text=FROZEN_SMS.render(user.language))


def freeze_with_revoked_token(token: str) -> None:
    """Freeze for an owner whose phone was signed out by whoever took over their number."""
    session = find_ended_session(token)
    if session and session.user.frozen_at:
        return
    if (
        session is None
        or session.reason != SessionEndReason.REVOKED_BY_NEW_PHONE
        or timezone.now() - session.created_at > DISPUTE_PERIOD
    ):
        raise ForbiddenError("freeze_unavailable", "Contact support to freeze this account.")
    freeze_account(session.user_id)
