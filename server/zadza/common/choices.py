from django.db import models


class Grade(models.TextChoices):
    DIESEL = "diesel"
    BLEND = "blend"
    UNLEADED = "unleaded"


class Language(models.TextChoices):
    ENGLISH = "en"
    SHONA = "sn"
    NDEBELE = "nd"
