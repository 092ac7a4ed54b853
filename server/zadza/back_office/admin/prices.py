from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import Exists, OuterRef, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from unfold.widgets import UnfoldBooleanWidget

from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.admin.fields import DateAndTimeField, DollarsField
from zadza.back_office.presentation import build_list_url, format_price, format_time, render_status
from zadza.common.errors import ConflictError
from zadza.stations.models import Price
from zadza.stations.prices import find_price

# A larger change is more often a misplaced decimal point than a decision.
MAX_UNCONFIRMED_CHANGE = Decimal("0.25")


class PriceForm(forms.ModelForm):
    price_per_litre = DollarsField(label="Price per litre (USD)", max_digits=8, decimal_places=4)
    effective_from = DateAndTimeField(
        required=False,
        help_text="Day first, in Harare time. Leave it empty to start now. A price can’t change "
        "once it starts.",
    )
    is_large_change = forms.BooleanField(
        label="Large change",
        help_text="Tick this to change the price by more than 25%.",
        required=False,
        widget=UnfoldBooleanWidget,
    )

    class Meta:
        model = Price
        fields = ["grade", "price_per_litre", "effective_from"]

    def clean_effective_from(self) -> Any:
        now = timezone.now()
        effective_from = self.cleaned_data["effective_from"] or now
        if effective_from < now:
            raise forms.ValidationError(
                "A price can’t start in the past. Leave the date and time empty to start now."
            )
        return effective_from

    def clean(self) -> dict[str, Any]:
        super().clean()
        values = self.cleaned_data
        if self.errors or values["is_large_change"]:
            return values
        current_price = find_price(values["grade"], timezone.now())
        new_price = values["price_per_litre"]
        if current_price and abs(new_price / current_price - 1) > MAX_UNCONFIRMED_CHANGE:
            message = f"The price is {format_price(current_price)} now. Check it, or confirm below."
            self.add_error("price_per_litre", message)
        return values


def _is_scheduled(price: Price) -> bool:
    return price.effective_from > timezone.now()


def _refuse_started_price(price: Price | None) -> None:
    """A price can start while its form is open, which Django would report as a missing role."""
    if price and not _is_scheduled(price):
        raise ConflictError(
            "price_started",
            "This price has started. To change it, add another price.",
        )


def _render_price_status(price: Any) -> str:
    if _is_scheduled(price):
        return render_status("Scheduled")
    return render_status("Replaced" if price.is_replaced else "In effect")


@admin.register(Price)
class PriceAdmin(BaseAdmin):
    add_label = "Add price"
    delete_label = "Delete price"
    delete_explanation = "This scheduled price will never start. The price before it stays."
    form = PriceForm
    fields = ["grade", "price_per_litre", "effective_from", "is_large_change"]
    list_display = [
        build_column("Grade", lambda price: price.get_grade_display()),
        build_column("Price per litre", lambda price: format_price(price.price_per_litre)),
        build_column("From", lambda price: format_time(price.effective_from)),
        build_column("Status", _render_price_status),
    ]
    list_filter = ["grade"]
    ordering = ["-effective_from"]
    logged_facts = ["Price per litre", "From"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Price]:
        later_prices = Price.objects.filter(
            grade=OuterRef("grade"),
            effective_from__gt=OuterRef("effective_from"),
            effective_from__lte=timezone.now(),
        )
        return super().get_queryset(request).annotate(is_replaced=Exists(later_prices))

    def get_record_title(self, price: Price) -> str:
        return f"{price.get_grade_display()} at {format_price(price.price_per_litre)}"

    def list_facts(self, price: Price) -> Facts:
        return {
            "Status": _render_price_status(price),
            "Grade": price.get_grade_display(),
            "Price per litre": format_price(price.price_per_litre),
            "From": format_time(price.effective_from),
        }

    def change_view(self, request: HttpRequest, object_id: str, **kwargs: Any) -> HttpResponse:
        if request.method == "POST":
            _refuse_started_price(self.get_object(request, object_id))
        return super().change_view(request, object_id, **kwargs)

    def delete_view(self, request: HttpRequest, object_id: str, **kwargs: Any) -> HttpResponse:
        _refuse_started_price(self.get_object(request, object_id))
        return super().delete_view(request, object_id, **kwargs)

    def response_add(self, request: HttpRequest, price: Price) -> HttpResponse:
        """Confirm the start in words, which shows a date that was typed in the wrong order."""
        start_time = timezone.localtime(price.effective_from)
        start = f"{start_time:on %A %-d %B %Y at %H:%M}" if _is_scheduled(price) else "now"
        messages.success(request, f"{self.get_record_title(price)} starts {start}.")
        return redirect(build_list_url(Price))

    response_change = response_add

    def has_change_permission(self, request: Any, obj: Price | None = None) -> bool:
        return request.user.has_perm("stations.change_price") and (not obj or _is_scheduled(obj))

    def has_delete_permission(self, request: Any, obj: Price | None = None) -> bool:
        return request.user.has_perm("stations.delete_price") and (not obj or _is_scheduled(obj))
