"""The contacts and legal links that the app shows. One that is empty is not shown."""

from config.settings.environment import env

SUPPORT_CONTACTS = {
    "phone": env.str("SUPPORT_PHONE", default=""),
    "email": env.str("SUPPORT_EMAIL", default=""),
    "privacy_policy_url": env.str("PRIVACY_POLICY_URL", default=""),
    "terms_url": env.str("TERMS_URL", default=""),
}
