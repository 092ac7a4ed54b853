"""Finds records by a name, number, code or reference, typed or pasted in any usual form."""

import re
import unicodedata
from collections.abc import Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db.models import Model, Q
from django.http import HttpResponse
from django.shortcuts import redirect, render

from zadza.activity.models import ActivityEntry
from zadza.back_office.models import Customer
from zadza.back_office.presentation import (
    TABLE_ROW_LIMIT,
    Table,
    build_record_url,
    can_view_record,
    format_phone,
    format_time,
    render_link,
)
from zadza.common.crockford import normalize_code
from zadza.common.phones import parse_phone
from zadza.passes.models import SHORT_CODE_LENGTH, FuelPass
from zadza.passes.short_code_format import PREFIX_LENGTH
from zadza.purchases.models import BankDeposit, Purchase
from zadza.purchases.providers.base import REFERENCE_PREFIX
from zadza.redemptions.models import Redemption
from zadza.stations.models import Station
from zadza.support.models import Payout
from zadza.transfers.models import Transfer

MAX_QUERY_LENGTH = 100
# One more than a page shows, which tells whether any were left out.
MAX_MATCH_COUNT = TABLE_ROW_LIMIT + 1
APOSTROPHE_PATTERN = "['`’\u2018\u02bc]"
RECEIPT_REFERENCE_PATTERN = re.compile("ZD([0-9A-F]{8})")
RECEIPT_NUMBER_PATTERN = re.compile("R([0-9]{8,15})")


def render_search(request: Any, context: dict[str, Any]) -> HttpResponse:
    """The query is posted, which keeps codes and numbers out of a proxy's access log."""
    text = request.POST.get("query", "")[:MAX_QUERY_LENGTH]
    query = "".join(char for char in text if char.isprintable() or char.isspace()).strip()
    records = [record for record in find_records(query) if can_view_record(request.user, record)]
    if len(records) == 1:
        return redirect(build_record_url(records[0]))
    rows = [
        [render_link(record), str(record._meta.verbose_name).capitalize(), _describe_match(record)]
        for record in records[:TABLE_ROW_LIMIT]
    ]
    context = {
        **context,
        "title": "Search",
        "query": query,
        "table": Table("Results", ["Record", "Type", "Details"], rows),
        "is_truncated": len(records) > len(rows),
    }
    return render(request, "back_office/search.html", context)


def find_records(query: str) -> list[Model]:
    if not query:
        return []
    with suppress(ValueError):
        return _find_by_id(UUID(query))
    return [
        *_find_by_phone(query),
        *_find_by_short_code(query),
        *_find_purchases(query),
        *_find_by_receipt_reference(query),
        *_find_by_receipt_number(query),
        *_find_by_name(query),
    ]


def find_record_by_id(record_id: UUID) -> Model | None:
    return next(iter(_list_id_range(record_id, record_id)), None)


def build_text_filter(query: str, field_names: Sequence[str]) -> Q:
    """Match a row in which each word of `query` is part of one of the fields."""
    condition = Q()
    for word in unicodedata.normalize("NFC", query).split():
        pattern = re.sub(APOSTROPHE_PATTERN, APOSTROPHE_PATTERN, re.escape(word))
        condition &= Q(*((f"{name}__iregex", pattern) for name in field_names), _connector=Q.OR)
    return condition


def _find_by_id(record_id: UUID) -> list[Model]:
    return _list_id_range(record_id, record_id) or _find_purchases(str(record_id))


def _find_by_receipt_reference(query: str) -> list[Model]:
    """A receipt's reference is the first 8 hexadecimal digits of its record's id."""
    match = RECEIPT_REFERENCE_PATTERN.fullmatch(normalize_code(query))
    if match is None:
        return []
    return _list_id_range(UUID(match[1].ljust(32, "0")), UUID(match[1].ljust(32, "F")))


def _find_by_receipt_number(query: str) -> list[Model]:
    match = RECEIPT_NUMBER_PATTERN.fullmatch(normalize_code(query))
    entry = match and ActivityEntry.objects.filter(id=int(match[1])).first()
    return _list_id_range(entry.ref_id, entry.ref_id) if entry else []


def _list_id_range(*id_range: UUID) -> list[Model]:
    models: list[Any] = [Customer, FuelPass, Purchase, Redemption, Transfer, Payout, BankDeposit]
    return [record for model in models for record in model.objects.filter(id__range=id_range)]


def _find_by_short_code(query: str) -> list[FuelPass]:
    """Only the first half of an owner's code is constant."""
    code = normalize_code(query)
    if len(code) != SHORT_CODE_LENGTH:
        return []
    return list(FuelPass.objects.filter(short_code__startswith=code[:PREFIX_LENGTH]))


def _find_by_phone(query: str) -> list[Model]:
    """Return the number's account, and the purchases that its wallet paid for other accounts."""
    try:
        phone = parse_phone(query)
    except ValueError:
        return []
    purchases = Purchase.objects.filter(wallet_phone=phone).exclude(user__phone=phone)
    return [
        *Customer.objects.filter(phone=phone),
        *purchases.order_by("-created_at")[:MAX_MATCH_COUNT],
    ]


def _find_by_name(query: str) -> list[Model]:
    if not any(char.isalpha() for char in query):
        return []
    customers = Customer.objects.filter(build_text_filter(query, ["display_name"]))
    stations = Station.objects.filter(build_text_filter(query, ["name"]))
    return [
        *stations.order_by("name")[:MAX_MATCH_COUNT],
        *customers.order_by("display_name")[:MAX_MATCH_COUNT],
    ]


def _describe_match(record: Any) -> str:
    """Return what distinguishes records that have the same name."""
    if isinstance(record, Customer):
        return format_phone(record.phone)
    if isinstance(record, Station):
        return record.town
    return format_time(record.redeemed_at if isinstance(record, Redemption) else record.created_at)


def _find_purchases(query: str) -> list[Model]:
    reference = REFERENCE_PREFIX + re.sub(r"\D", "", query)
    matches = Q(reference=reference) | Q(provider_ref__in=[query, query.upper(), query.lower()])
    return list(Purchase.objects.filter(matches)[:MAX_MATCH_COUNT])
