from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

from zadza.common.choices import Grade
from zadza.common.serializers import (
    ApiSerializer,
    ChoiceListField,
    LitresField,
    MoneyField,
    TimestampField,
)
from zadza.passes.models import FuelPass, PassStatus
from zadza.passes.offline_tokens import OfflineToken, issue_offline_tokens


@dataclass(frozen=True)
class PresentedPass:
    """A pass as its owner sees it. Only a usable pass shows its codes."""

    row: FuelPass
    token: OfflineToken | None

    @property
    def short_code(self) -> str | None:
        return self.row.short_code if self.token else None

    @property
    def refundable_until(self) -> datetime | None:
        return self.row.refundable_until if self.row.is_refundable else None


def present_passes(owner_id: UUID, passes: Sequence[FuelPass]) -> list[PresentedPass]:
    tokens = issue_offline_tokens(owner_id, passes)
    return [PresentedPass(fuel_pass, tokens.get(fuel_pass.id)) for fuel_pass in passes]


def serialize_pass(fuel_pass: FuelPass) -> dict[str, Any]:
    return PassSerializer(present_passes(fuel_pass.owner_id, [fuel_pass])[0]).data


class PassSerializer(ApiSerializer):
    id = serializers.UUIDField(source="row.id")
    grade = serializers.ChoiceField(Grade.choices, source="row.grade")
    status = serializers.ChoiceField(PassStatus.choices, source="row.current_status")
    original_litres = LitresField(source="row.original_litres")
    remaining_litres = LitresField(source="row.remaining_litres")
    remaining_cost = MoneyField(source="row.remaining_cost")
    parent_ids = serializers.ListField(child=serializers.UUIDField(), source="row.parent_ids")
    short_code = serializers.CharField(allow_null=True)
    offline_token = serializers.CharField(source="token.text", allow_null=True)
    offline_cap_litres = LitresField(source="token.cap_litres", allow_null=True)
    offline_valid_until = TimestampField(source="token.valid_until", allow_null=True)
    refundable_until = TimestampField(allow_null=True)
    expires_at = TimestampField(source="row.expires_at")
    created_at = TimestampField(source="row.created_at")


class PassQuerySerializer(ApiSerializer):
    status = ChoiceListField(PassStatus.values, required=False)


class SplitSerializer(ApiSerializer):
    portions = serializers.ListField(child=LitresField())


class SplitResultSerializer(ApiSerializer):
    passes = PassSerializer(many=True)


class MergeSerializer(ApiSerializer):
    pass_ids = serializers.ListField(child=serializers.UUIDField())
