from django.contrib.auth.models import User as AuthUser
from django.db import models
from django.utils import timezone

from zadza.accounts.models import User
from zadza.stations.models import Station


# Two models are named `User`. The proxies give each the name that operators know.
class Customer(User):
    class Meta:
        proxy = True


class Operator(AuthUser):
    class Meta:
        proxy = True


class StationTerms(Station):
    """The fields of a station that only Finance edits."""

    class Meta:
        proxy = True
        verbose_name = verbose_name_plural = "station terms"


class SalesAlert(models.Model):
    """A day whose unusual sales Finance has been told about."""

    day = models.DateField(primary_key=True)

    def __str__(self) -> str:
        return f"Sales alert of {self.day}"


class FormSubmission(models.Model):
    """A form that was applied, and the page that it led to."""

    request_hash = models.CharField(max_length=64, primary_key=True)
    redirect_url = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.request_hash
