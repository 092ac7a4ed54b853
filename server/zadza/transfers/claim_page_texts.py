"""The texts of the web page behind a claim link."""

from dataclasses import dataclass

from zadza.common.choices import Language
from zadza.common.localization import LocalizedText
from zadza.transfers.models import TransferStatus

LANGUAGE_NAMES = {
    Language.ENGLISH: "English",
    Language.SHONA: "chiShona",
    Language.NDEBELE: "isiNdebele",
}
UNNAMED_SENDER = LocalizedText("Someone")
PAGE_TEXTS = {
    "title": LocalizedText("Zadza fuel pass"),
    "open_app": LocalizedText("Open in Zadza"),
    "get_android_app": LocalizedText("Get Zadza for Android"),
    "get_ios_app": LocalizedText("Get Zadza for iPhone"),
    "languages": LocalizedText("Language"),
}
OFFER_TEXTS = {
    "heading": LocalizedText("{name} sent you fuel"),
    "preview_title": LocalizedText("{name} sent you {litres} of {grade}"),
    "preview_description": LocalizedText("Claim it in Zadza and fill up at any partner station."),
    "deadline": LocalizedText("Claim by {deadline}, Harare time"),
    "steps_heading": LocalizedText("New to Zadza?"),
}
_INSTALL_STEP = LocalizedText("Get the free app.")
LINK_STEPS = [
    _INSTALL_STEP,
    LocalizedText("Come back and tap this link again."),
    LocalizedText("Accept the fuel, and fill up at any partner station."),
]
ADDRESSED_STEPS = [
    _INSTALL_STEP,
    LocalizedText("Sign in with your number ending in {phone_ending}."),
    LocalizedText("Accept the fuel in Passes, and fill up at any partner station."),
]


@dataclass(frozen=True)
class Notice:
    icon: str
    title: LocalizedText
    message: LocalizedText


UNKNOWN_LINK_NOTICE = Notice(
    "alert",
    LocalizedText("This link doesn’t work"),
    LocalizedText("Part of it may be missing. Ask the sender to share it again."),
)
NOTICES_BY_STATUS: dict[str, Notice] = {
    TransferStatus.CLAIMED: Notice(
        "check",
        LocalizedText("This fuel has been claimed"),
        LocalizedText("A link works only once. If you claimed it, it is in your Zadza app."),
    ),
    TransferStatus.DECLINED: Notice(
        "alert",
        LocalizedText("This fuel was declined"),
        LocalizedText("It went back to the sender. Ask them to send it again."),
    ),
    TransferStatus.CANCELLED: Notice(
        "alert",
        LocalizedText("This transfer was cancelled"),
        LocalizedText("The fuel is no longer on offer. Ask the sender for a new link."),
    ),
    TransferStatus.EXPIRED: Notice(
        "clock",
        LocalizedText("This link has expired"),
        LocalizedText("The fuel wasn’t claimed. Ask the sender for a new link."),
    ),
}
