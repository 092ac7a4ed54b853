import json
from typing import Any

from django import forms

from zadza.back_office.admin.form_values import format_value, get_initial_values

OPENED_VALUE_PREFIX = "opened-"


class ConcurrentEditForm(forms.ModelForm):
    """Keeps what someone else saved while the form was open.

    The page carries each field's value from when it was opened. A field that the operator left
    alone keeps its stored value, and one that both changed must be submitted a second time.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.stored_values = get_initial_values(self)
        # Keyed by the name of the hidden input.
        self.opened_values = {
            OPENED_VALUE_PREFIX + name: self.data.get(
                OPENED_VALUE_PREFIX + name, self._encode_value(name, value)
            )
            for name, value in self.stored_values.items()
        }

    def clean(self) -> dict[str, Any] | None:
        if not self.instance._state.adding:
            for name in list(self.cleaned_data):
                self._merge_field(name)
        return super().clean()

    def _merge_field(self, name: str) -> None:
        opened_text = self.opened_values[OPENED_VALUE_PREFIX + name]
        stored_text = self._encode_value(name, self.stored_values[name])
        submitted_text = self._encode_value(name, self.cleaned_data[name])
        if stored_text in (opened_text, submitted_text):
            return
        if submitted_text == opened_text:
            self.cleaned_data[name] = self.stored_values[name]
            return
        self.opened_values[OPENED_VALUE_PREFIX + name] = stored_text
        self.add_error(
            name,
            f"Someone changed this to “{json.loads(stored_text)}” while you had the form open. "
            "Save again to replace it.",
        )

    def _encode_value(self, name: str, value: Any) -> str:
        """JSON escapes line breaks, which a browser would rewrite in a hidden input."""
        return json.dumps(format_value(self.fields[name], value))
