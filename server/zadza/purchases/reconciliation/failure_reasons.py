"""Why a purchase ended without a pass."""

from zadza.common.translations import TranslatedText
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.providers.base import FailureCode

FAILURE_REASONS: dict[str, TranslatedText] = {
    FailureCode.DECLINED: TranslatedText(
        en="The payment was declined.",
        sn="Kubhadhara kwarambwa.",
        nd="Imbadalo yaliwe.",
    ),
    FailureCode.INSUFFICIENT_FUNDS: TranslatedText(
        en="There isn’t enough money in the account.",
        sn="Muakaundi hamuna mari yakakwana.",
        nd="Kakulamali eyeneleyo ku-akhawunti.",
    ),
    FailureCode.INCORRECT_PIN: TranslatedText(
        en="The PIN was wrong.",
        sn="PIN yanga isiriyo.",
        nd="I-PIN ibingayisiyo.",
    ),
    FailureCode.INCORRECT_OTP: TranslatedText(
        en="The code was wrong too many times.",
        sn="Kodhi yakanganiswa kakawanda.",
        nd="Ikhodi iphambaniswe kanengi.",
    ),
    FailureCode.LIMIT_EXCEEDED: TranslatedText(
        en="The amount is outside the account’s limit.",
        sn="Mari iyi iri kunze kwemuganhu weakaundi.",
        nd="Imali le ingaphandle komkhawulo we-akhawunti.",
    ),
    FailureCode.INVALID_ACCOUNT: TranslatedText(
        en="This account isn’t registered or can’t make payments.",
        sn="Akaundi iyi haina kunyoreswa kana kuti haigoni kubhadhara.",
        nd="I-akhawunti le kayibhaliswanga kumbe kayenelisi ukubhadala.",
    ),
    FailureCode.TIMED_OUT: TranslatedText(
        en="The payment wasn’t approved in time.",
        sn="Kubhadhara hakuna kubvumwa nenguva.",
        nd="Imbadalo kayivunywanga ngesikhathi.",
    ),
    FailureCode.CANCELLED: TranslatedText(
        en="The payment was cancelled.",
        sn="Kubhadhara kwakanzurwa.",
        nd="Imbadalo ikhanseliwe.",
    ),
    FailureCode.PROVIDER_UNAVAILABLE: TranslatedText(
        en="The payment service isn’t available right now.",
        sn="Nzira yekubhadhara iyi haisi kushanda izvozvi.",
        nd="Indlela yokubhadala le kayisebenzi khathesi.",
    ),
    FailureCode.AMOUNT_MISMATCH: TranslatedText(
        en="The amount paid didn’t match the order.",
        sn="Mari yabhadharwa haina kuenderana neodha.",
        nd="Imali ebhadelweyo kayihambelananga le-oda.",
    ),
    FailureCode.CURRENCY_MISMATCH: TranslatedText(
        en="The payment wasn’t in US dollars.",
        sn="Mari yanga isiri madhora ekuAmerica.",
        nd="Imbadalo ibingayisiwo madola eMelika.",
    ),
}


def find_failure_reason(purchase: Purchase) -> TranslatedText | None:
    if purchase.status == PurchaseStatus.EXPIRED:
        return FAILURE_REASONS[FailureCode.TIMED_OUT]
    return FAILURE_REASONS.get(purchase.failure_code)
