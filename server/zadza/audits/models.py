from django.contrib.postgres.fields import ArrayField
from django.db import models

from zadza.common.models import BaseModel


class LedgerAudit(BaseModel):
    differences = ArrayField(models.TextField(), default=list)

    def __str__(self) -> str:
        return f"Audit of {self.created_at:%Y-%m-%d}"
