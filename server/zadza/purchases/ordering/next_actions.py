"""What the buyer must do next."""

from dataclasses import dataclass
from enum import StrEnum

from zadza.purchases.card_pages.checkout import build_app_url, build_page_url
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.providers.base import PaymentState


class ActionType(StrEnum):
    SENDING = "sending"
    WAIT = "wait"
    APPROVE_PROMPT = "approve_prompt"
    PAY_CODE = "pay_code"
    ENTER_OTP = "enter_otp"
    OPEN_CARD_FORM = "open_card_form"


@dataclass(frozen=True)
class NextAction:
    type: ActionType
    code: str | None = None
    qr_image: str | None = None
    otp_reference: str | None = None
    url: str | None = None
    return_url: str | None = None


def get_next_action(purchase: Purchase) -> NextAction | None:
    if not purchase.is_pending:
        return None
    session = purchase.provider_session
    if purchase.submitted_at or purchase.needs_review or purchase.is_past_deadline:
        return NextAction(ActionType.WAIT)
    match purchase.method:
        case PaymentMethod.ECOCASH if purchase.provider_state == PaymentState.PENDING:
            return NextAction(ActionType.APPROVE_PROMPT)
        # Without a session too: the code may have been sent although the response was lost.
        case PaymentMethod.OMARI if purchase.provider_state:
            return NextAction(
                ActionType.ENTER_OTP, otp_reference=session.get("otp_reference") or None
            )
        case PaymentMethod.INNBUCKS if session:
            return NextAction(
                ActionType.PAY_CODE,
                code=session["code"],
                qr_image=session["qr_image"] or None,
                url=session["deep_link"],
            )
        case PaymentMethod.CARD if session:
            return NextAction(
                ActionType.OPEN_CARD_FORM,
                url=build_page_url("card-form", purchase),
                return_url=build_app_url(purchase),
            )
    return NextAction(ActionType.SENDING)
