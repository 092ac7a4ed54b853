from zadza.accounts.models import User


def erase_support_data(user: User) -> None:
    user.cases.update(description="", answer="")
    user.payouts.update(wallet_phone="")
