from zadza.accounts.locks import lock_users
from zadza.purchases.models import Purchase


def lock_purchase(purchase: Purchase) -> Purchase:
    """Lock the buyer and then the purchase, and return its current row."""
    buyer = lock_users(purchase.user_id)[purchase.user_id]
    locked_purchase = Purchase.objects.select_for_update(no_key=True).get(id=purchase.id)
    locked_purchase.user = buyer
    return locked_purchase
