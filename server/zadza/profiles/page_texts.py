"""The texts of the public pages that delete an account and stop a scheduled change."""

from zadza.common.localization import LocalizedText

PAGE_TEXTS = {
    "deletion_title": LocalizedText("Delete your Zadza account"),
    "in_app": LocalizedText(
        "In the app, open Profile and tap Delete account. Without the app, confirm your "
        "number here, and we delete the account after 48 hours."
    ),
    "phone_label": LocalizedText("Mobile number"),
    "send_code": LocalizedText("Send code"),
    "code_label": LocalizedText("6-digit code from our SMS"),
    "delete": LocalizedText("Delete my account"),
    "start_again": LocalizedText("Ask for a new code"),
    "data_heading": LocalizedText("What happens to your data"),
    "erased": LocalizedText(
        "We erase your name, number, company details, sign-in methods and saved payment methods."
    ),
    "kept": LocalizedText(
        "We keep the records of purchases and fills for our accounts, without your name or number."
    ),
    "waiting": LocalizedText(
        "Fuel that is waiting for you to claim it goes back to its sender. A payment that "
        "arrives later is returned by support."
    ),
    "objection_title": LocalizedText("Did you ask for this?"),
    "objection_hint": LocalizedText("If you did, do nothing. If you did not, stop it now."),
    "stop": LocalizedText("Stop it"),
    "support": LocalizedText("Need help? Contact support."),
    "languages": LocalizedText("Language"),
}
PENDING_TEXTS = {
    "number": LocalizedText(
        "On {time}, Harare time, your account moves to the number ending in {ending}."
    ),
    "deletion": LocalizedText("On {time}, Harare time, your account will be deleted."),
}
SCHEDULED_TITLE = LocalizedText("We have your request")
SCHEDULED_HINT = LocalizedText("To keep it, open the link that we are sending you by SMS.")
STOPPED_TITLE = LocalizedText("That change is stopped")
STOPPED_MESSAGE = LocalizedText(
    "We will not make it. If we texted you about another change, use the link in that SMS."
)
TOO_LATE_TITLE = LocalizedText("That change can no longer be stopped here")
TOO_LATE_MESSAGE = LocalizedText("If you did not ask for it, contact support now.")
LIMIT_TEXT = LocalizedText("We can’t send another code yet. Try again in {minutes} min.")

# By the refusal's code.
ERROR_TEXTS = {
    "invalid_phone": LocalizedText("Enter a valid mobile number, such as 077 123 4567."),
    "country_not_supported": LocalizedText("We can’t send codes to that country."),
    "otp_incorrect": LocalizedText("That code isn’t right."),
    "otp_replaced": LocalizedText("A new request replaced that code. Only the newest code works."),
    "otp_expired": LocalizedText("That code has expired. Ask for a new one."),
    "otp_attempts_exceeded": LocalizedText("Too many wrong codes. Ask for a new one."),
    "no_account": LocalizedText("That number has no Zadza account."),
    "deletion_blocked": LocalizedText(
        "This account still has fuel, credit, a payment or a debt. Sign in to the app to "
        "settle it, so that nothing is lost."
    ),
    "account_frozen": LocalizedText("This account is frozen. Contact support."),
    "account_suspended": LocalizedText("This account is suspended. Contact support."),
}
