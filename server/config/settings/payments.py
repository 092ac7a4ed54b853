"""Payment provider credentials. A method is offered only if its URL variable is set."""

from typing import Any

from config.settings.environment import env

PAYMENT_PROVIDERS: dict[str, dict[str, Any]] = {}
QUERIES_PER_MINUTE = 400

if env.str("ECOCASH_URL", default=""):
    PAYMENT_PROVIDERS["ecocash"] = {
        "base_url": env.str("ECOCASH_URL"),
        "username": env.str("ECOCASH_USERNAME"),
        "password": env.str("ECOCASH_PASSWORD"),
        "merchant_code": env.str("ECOCASH_MERCHANT_CODE"),
        "merchant_pin": env.str("ECOCASH_MERCHANT_PIN"),
        "merchant_number": env.str("ECOCASH_MERCHANT_NUMBER"),
        "merchant_name": env.str("ECOCASH_MERCHANT_NAME"),
        "super_merchant_name": env.str("ECOCASH_SUPER_MERCHANT_NAME"),
        "terminal_id": env.str("ECOCASH_TERMINAL_ID"),
        "location": env.str("ECOCASH_LOCATION", default="Harare"),
        "charge_path": env.str("ECOCASH_CHARGE_PATH", default="/transactions/amount"),
        "max_queries_per_minute": env.int("ECOCASH_QUERIES_PER_MINUTE", default=QUERIES_PER_MINUTE),
    }

if env.str("INNBUCKS_URL", default=""):
    PAYMENT_PROVIDERS["innbucks"] = {
        "base_url": env.str("INNBUCKS_URL"),
        "api_key": env.str("INNBUCKS_API_KEY"),
        "username": env.str("INNBUCKS_USERNAME"),
        "password": env.str("INNBUCKS_PASSWORD"),
        "app_scheme": env.str("INNBUCKS_APP_SCHEME", default="com.innbucks.customer"),
        "query_path": env.str("INNBUCKS_QUERY_PATH", default="/api/code/inquiry"),
        "max_queries_per_minute": env.int(
            "INNBUCKS_QUERIES_PER_MINUTE", default=QUERIES_PER_MINUTE
        ),
    }

if env.str("OMARI_URL", default=""):
    PAYMENT_PROVIDERS["omari"] = {
        "base_url": env.str("OMARI_URL"),
        "merchant_key": env.str("OMARI_MERCHANT_KEY"),
        "max_queries_per_minute": env.int("OMARI_QUERIES_PER_MINUTE", default=QUERIES_PER_MINUTE),
    }

if env.str("CARD_GATEWAY_URL", default=""):
    PAYMENT_PROVIDERS["card"] = {
        "base_url": env.str("CARD_GATEWAY_URL"),
        "entity_id": env.str("CARD_ENTITY_ID"),
        "access_token": env.str("CARD_ACCESS_TOKEN"),
        "brands": env.str("CARD_BRANDS", default="PRIVATE_LABEL VISA MASTER"),
        "query_path": env.str("CARD_QUERY_PATH", default="/v1/query"),
        "max_queries_per_minute": env.int("CARD_QUERIES_PER_MINUTE", default=QUERIES_PER_MINUTE),
        "webhook_key": env.str("CARD_WEBHOOK_KEY", default=""),
        "can_save_cards": env.bool("CARD_CAN_SAVE_CARDS", default=False),
        "is_test_mode": env.bool("CARD_TEST_MODE", default=False),
    }

# The account that customers pay into by bank transfer.
DEPOSIT_ACCOUNT: dict[str, str] | None = None

if env.str("BANK_ACCOUNT_NUMBER", default=""):
    DEPOSIT_ACCOUNT = {
        "bank_name": env.str("BANK_NAME"),
        "account_name": env.str("BANK_ACCOUNT_NAME"),
        "account_number": env.str("BANK_ACCOUNT_NUMBER"),
        "branch": env.str("BANK_BRANCH", default=""),
        "swift_code": env.str("BANK_SWIFT_CODE", default=""),
    }
