"""The business that receipts and monthly statements name as the seller."""

from config.settings.environment import env

SELLER = {
    "name": env.str("SELLER_NAME", default="Zadza"),
    "address": env.str("SELLER_ADDRESS", default=""),
    "tax_number": env.str("SELLER_TAX_NUMBER", default=""),
}
