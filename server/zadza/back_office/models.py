"""Two models are named `User`. These proxies give each the name that operators know."""

from django.contrib.auth.models import User as AuthUser

from zadza.accounts.models import User


class Customer(User):
    class Meta:
        proxy = True


class Operator(AuthUser):
    class Meta:
        proxy = True
