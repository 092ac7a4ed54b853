"""Saves many drivers at once: all of them, or none."""

import re
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from django.db import models, transaction

from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import User
from zadza.common.choices import Language
from zadza.common.errors import ConflictError, DomainError
from zadza.common.serializers import convert_to_camel_case
from zadza.fleets.import_parsing import ParsedRow, parse_rows
from zadza.fleets.models import DeliveryMethod
from zadza.fleets.recipient_serializers import RecipientSerializer
from zadza.fleets.recipients import (
    MAX_RECIPIENT_COUNT,
    build_limit_error,
    create_recipient,
    update_recipient,
)
from zadza.fleets.selectors import list_recipients

_LANGUAGES_BY_NAME = {
    **{language.label.lower(): language.value for language in Language},
    "chishona": Language.SHONA.value,
    "isindebele": Language.NDEBELE.value,
}


class RowError(models.TextChoices):
    NAME_INVALID = "name_invalid"
    PHONE_INVALID = "phone_invalid"
    PHONE_ROUNDED = "phone_rounded", "A spreadsheet rounded the number, as in 2.64E+11"
    PHONE_REPEATED = "phone_repeated"
    PHONE_OWN = "phone_own"
    PLATE_INVALID = "plate_invalid"
    LIMIT_INVALID = "limit_invalid"
    LIMIT_SPLIT = "limit_split", "The row has more cells than headings, as after an unquoted 12,5"
    LANGUAGE_INVALID = "language_invalid"


_ERRORS_BY_FIELD = {
    "name": RowError.NAME_INVALID,
    "phone": RowError.PHONE_INVALID,
    "plate": RowError.PLATE_INVALID,
    "fillLimitLitres": RowError.LIMIT_INVALID,
    "dailyLimitLitres": RowError.LIMIT_INVALID,
    "language": RowError.LANGUAGE_INVALID,
}


@dataclass(frozen=True)
class ImportRow:
    """`values` are validated, or as they were typed if the row has an `error`."""

    line_number: int
    values: dict[str, Any]
    error: RowError | None = None
    # The saved recipient with this number, whom the row updates.
    recipient_id: UUID | None = None


def preview_import(owner: User, text: str) -> list[ImportRow]:
    parsed_rows = parse_rows(text)
    if not parsed_rows:
        raise DomainError("import_empty", "There are no people under the headings.")
    if len(parsed_rows) > MAX_RECIPIENT_COUNT:
        raise build_limit_error()
    saved_ids = dict(list_recipients(owner.id).values_list("phone", "id"))
    rows: list[ImportRow] = []
    seen_phones = set()
    for row in map(_validate_row, parsed_rows):
        phone = row.values["phone"]
        if row.error:
            rows.append(row)
        elif phone == owner.phone:
            rows.append(replace(row, error=RowError.PHONE_OWN))
        elif phone in seen_phones:
            rows.append(replace(row, error=RowError.PHONE_REPEATED))
        else:
            rows.append(replace(row, recipient_id=saved_ids.get(phone)))
            seen_phones.add(phone)
    if len(seen_phones | saved_ids.keys()) > MAX_RECIPIENT_COUNT:
        raise build_limit_error()
    return rows


@transaction.atomic
def import_recipients(*, owner_id: UUID, session_id: UUID, text: str) -> list[ImportRow]:
    """Save each row as a driver. A saved number takes the cells that are not empty."""
    rows = preview_import(lock_existing_user(owner_id), text)
    if any(row.error for row in rows):
        raise ConflictError("import_has_errors", "Some rows have errors, so nobody was added.")
    for row in rows:
        if row.recipient_id:
            update_recipient(
                owner_id=owner_id,
                recipient_id=row.recipient_id,
                session_id=session_id,
                is_driver=True,
                **row.values,
            )
        else:
            create_recipient(
                owner_id=owner_id, is_driver=True, delivery_method=DeliveryMethod.CODE, **row.values
            )
    return rows


def _validate_row(row: ParsedRow) -> ImportRow:
    cells = {name: text for name, text in row.cells.items() if text}
    if language := cells.get("language", "").lower():
        cells["language"] = _LANGUAGES_BY_NAME.get(language, language)
    if re.fullmatch(r"[\d.,]+e\+?\d+", row.cells["phone"], re.IGNORECASE):
        return ImportRow(row.line_number, row.cells, RowError.PHONE_ROUNDED)
    if row.has_split_limit:
        return ImportRow(row.line_number, row.cells, RowError.LIMIT_SPLIT)
    serializer = RecipientSerializer(
        data={convert_to_camel_case(name): text for name, text in cells.items()}
    )
    if not serializer.is_valid():
        return ImportRow(
            row.line_number, row.cells, _ERRORS_BY_FIELD[next(iter(serializer.errors))]
        )
    values = {name: serializer.validated_data[name] for name in cells}
    return ImportRow(row.line_number, values)
