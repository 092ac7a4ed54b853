from django.contrib.auth.models import User as AuthUser
from django.db import models
from django.utils import timezone

from zadza.accounts.models import User


# Two models are named `User`. The proxies give each the name that operators know.
class Customer(User):
    class Meta:
        proxy = True


class Operator(AuthUser):
    class Meta:
        proxy = True


class FormSubmission(models.Model):
    """A form that was applied, and the page that it led to."""

    request_hash = models.CharField(max_length=64, primary_key=True)
    redirect_url = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.request_hash
