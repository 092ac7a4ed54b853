from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from unfold.widgets import UnfoldAdminTextInputWidget

from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.purchases.models import PaymentFee

MAX_FEE_PERCENT = Decimal(20)


class PercentField(forms.DecimalField):
    """Accepts `1.5`, `1,5` and `1.5%`."""

    def to_python(self, value: Any) -> Any:
        text = str(value if value is not None else "")
        return super().to_python(text.strip().removesuffix("%").replace(",", ".").strip())


class PaymentFeeForm(forms.ModelForm):
    percent = PercentField(
        label="Fee (%)",
        help_text="Of the amount that the provider collects. It applies to new orders only.",
        min_value=0,
        max_value=MAX_FEE_PERCENT,
        decimal_places=2,
        widget=UnfoldAdminTextInputWidget({"inputmode": "decimal"}),
    )

    class Meta:
        model = PaymentFee
        fields = ["method", "percent"]


@admin.register(PaymentFee)
class PaymentFeeAdmin(BaseAdmin):
    add_label = "Set a method’s fee"
    empty_title = "No fee is set"
    introduction = "What each provider charges Zadza. Buyers don’t pay it."
    form = PaymentFeeForm
    list_display = [
        build_column("Method", lambda fee: fee.get_method_display()),
        build_column("Fee", lambda fee: f"{fee.percent}%"),
    ]
    ordering = ["method"]

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return ["percent"] if obj else ["method", "percent"]

    def list_facts(self, fee: PaymentFee) -> Facts:
        return {"Method": fee.get_method_display(), "Fee": f"{fee.percent}%"}
