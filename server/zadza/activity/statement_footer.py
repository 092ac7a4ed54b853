from datetime import date

from django.conf import settings

from zadza.accounts.models import User


def build_footer(user: User, month: date, *, series: str) -> list[tuple[str, ...]]:
    """Return the number and parties, which follow a table so that its header stays in row 1.

    `series` starts the number, which is the same for every copy of one account's month.
    """
    values = {
        "Statement number": f"{series}-{month:%Y%m}-{user.id.hex[:8].upper()}",
        "Seller": settings.SELLER["name"],
        "Seller's address": settings.SELLER["address"],
        "Seller's tax number": settings.SELLER["tax_number"],
        "Customer": user.company_name or user.display_name or user.phone,
        "Customer's address": user.company_address,
        "Customer's tax number": user.tax_number,
    }
    rows = [(label, value) for label, value in values.items() if value]
    return [(), *rows, ("This statement is not a fiscal tax invoice.",)]
