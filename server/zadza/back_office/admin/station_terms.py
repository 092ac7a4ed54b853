from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from zadza.back_office.admin.base import BaseAdmin, build_column
from zadza.back_office.admin.fields import DollarsField, LitresField
from zadza.back_office.admin.form_values import format_labelled_values
from zadza.back_office.log import describe_changes
from zadza.back_office.models import StationTerms
from zadza.back_office.presentation import format_price, format_volume
from zadza.notifications.mail import queue_mail
from zadza.settlements.models import FormerCommission

# A larger rate is cents typed as dollars.
MAX_COMMISSION_PER_LITRE = Decimal("0.50")
BANK_FIELDS = ["bank_name", "bank_account_name", "bank_account_number"]


class StationTermsForm(forms.ModelForm):
    commission_per_litre = DollarsField(
        label="Commission per litre (USD)",
        max_value=MAX_COMMISSION_PER_LITRE,
        decimal_places=4,
        error_messages={"max_value": "Enter dollars, up to 0.50. Three cents is 0.03."},
        help_text="Zadza keeps this. It applies to fills dispensed from now on.",
    )
    weekly_allowance_litres = LitresField(
        label="Weekly allowance (litres)",
        help_text="Offline litres that are paid before Zadza has recovered them, up to the "
        "station’s offline limit. More are held.",
    )

    def clean(self) -> dict[str, Any]:
        super().clean()
        values = self.cleaned_data
        if any(values.get(name) for name in BANK_FIELDS):
            for name in BANK_FIELDS:
                if values.get(name) == "":
                    self.add_error(name, "Give all three payout details, or none.")
        return values


@admin.register(StationTerms)
class StationTermsAdmin(BaseAdmin):
    introduction = "A station is told of each change by mail. Existing statements stay as they are."
    form = StationTermsForm
    fieldsets = [
        ("Terms", {"fields": ["commission_per_litre", "payment_days", "weekly_allowance_litres"]}),
        ("Payout details", {"fields": BANK_FIELDS}),
    ]
    list_display = [
        build_column("Station", lambda terms: terms.name),
        build_column("Commission", lambda terms: format_price(terms.commission_per_litre)),
        build_column("Days to pay", lambda terms: terms.payment_days),
        build_column("Allowance", lambda terms: format_volume(terms.weekly_allowance_litres)),
        build_column("Pay to", lambda terms: terms.payout_details or "Not given"),
    ]
    ordering = ["name"]
    search_fields = ["name", "town"]
    search_help_text = "Name or town"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: Any, terms: StationTerms, form: Any, change: bool) -> None:
        super().save_model(request, terms, form, change)
        former_rate = form.stored_values["commission_per_litre"]
        if terms.commission_per_litre != former_rate:
            FormerCommission.objects.create(station=terms, commission_per_litre=former_rate)
        changes = describe_changes(
            format_labelled_values(form, form.stored_values),
            format_labelled_values(form, form.cleaned_data),
        )
        if changes:
            queue_mail(
                to=terms.contact_email,
                subject=f"Zadza: the terms of {terms.name} changed",
                body=f"Hello {terms.name},\n\n{changes}\n\n"
                "If you did not agree to this, contact us at once.\n\nZadza",
            )
