from math import ceil
from typing import Any

from django import forms
from django.contrib.auth import authenticate
from django.contrib.auth.forms import SetPasswordForm
from django.db import transaction
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django_otp.plugins.otp_totp.models import TOTPDevice
from unfold.forms import AuthenticationForm
from unfold.widgets import UnfoldAdminPasswordWidget, UnfoldAdminTextInputWidget

from zadza.back_office.log import log_sign_in_change


class AuthenticatorCodeField(forms.CharField):
    def __init__(self) -> None:
        attributes = {"autocomplete": "one-time-code", "inputmode": "numeric"}
        super().__init__(
            label="Authenticator code",
            max_length=12,
            widget=UnfoldAdminTextInputWidget(attributes),
        )

    def to_python(self, value: Any) -> str:
        """Authenticator apps show the code as `123 456`."""
        return "".join((value or "").split())


class LoginForm(AuthenticationForm):
    otp_token = AuthenticatorCodeField()

    def clean_username(self) -> str:
        return self.cleaned_data["username"].lower()

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            self.user_cache = authenticate(self.request, **self.cleaned_data)
            if self.user_cache is None:
                raise forms.ValidationError(
                    "The username, password or code is wrong, or you tried again too soon after a "
                    "wrong code. A code works only once."
                )
            self.confirm_login_allowed(self.user_cache)
        return self.cleaned_data


class SetupForm(SetPasswordForm):
    otp_token = AuthenticatorCodeField()

    def __init__(self, device: TOTPDevice, **kwargs: Any) -> None:
        super().__init__(device.user, **kwargs)
        self.device = device
        for name, label, help_text in [
            ("new_password1", "Password", "At least 12 characters."),
            ("new_password2", "Password again", ""),
        ]:
            field = self.fields[name]
            field.label, field.help_text = label, help_text
            field.widget = UnfoldAdminPasswordWidget({"autocomplete": "new-password"})

    def clean(self) -> dict[str, Any]:
        super().clean()
        # Verification consumes the code, so it runs only after the password is valid.
        if not self.errors:
            self._verify_code(self.cleaned_data["otp_token"])
        return self.cleaned_data

    def _verify_code(self, code: str) -> None:
        """django-otp refuses every code during a delay that doubles with each failure."""
        is_allowed, throttling = self.device.verify_is_allowed()
        if not is_allowed:
            seconds = ceil((throttling["locked_until"] - timezone.now()).total_seconds())
            delay = f"{seconds} second{pluralize(seconds)}"
            self.add_error("otp_token", f"An earlier code was wrong. Try again in {delay}.")
        elif not self.device.verify_token(code):
            self.add_error("otp_token", "That code is wrong. Enter the one that the app shows now.")

    @transaction.atomic
    def save(self, commit: bool = True) -> Any:
        self.device.confirmed = True
        self.device.save(update_fields=["confirmed"])
        log_sign_in_change(self.user, "Set up password and authenticator.")
        return super().save(commit)
