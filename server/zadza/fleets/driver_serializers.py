from rest_framework import serializers

from zadza.activity.serializers import MonthField
from zadza.common.choices import Grade
from zadza.common.serializers import ApiSerializer, LitresField, MoneyField, TimestampField
from zadza.fleets.consumption import Anomaly
from zadza.fleets.models import Assignment, AssignmentStatus
from zadza.fleets.recipient_serializers import RecipientSerializer


class DriverGradeSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    assigned_litres = LitresField()
    used_litres = LitresField()
    left_litres = LitresField()


class DriverSerializer(RecipientSerializer):
    grades = DriverGradeSerializer(many=True)
    assigned_litres = LitresField()
    used_litres = LitresField()
    left_litres = LitresField()

    class Meta(RecipientSerializer.Meta):
        fields = [
            *RecipientSerializer.Meta.fields,
            "grades",
            "assigned_litres",
            "used_litres",
            "left_litres",
        ]


class DriverPassSerializer(ApiSerializer):
    id = serializers.UUIDField(source="fuel_pass.id")
    grade = serializers.ChoiceField(Grade.choices, source="fuel_pass.grade")
    original_litres = LitresField(source="litres")
    remaining_litres = LitresField(source="fuel_pass.remaining_litres")
    short_code = serializers.SerializerMethodField()
    expires_at = TimestampField(source="fuel_pass.expires_at")

    def get_short_code(self, assignment: Assignment) -> str | None:
        """Null for a restricted session."""
        return None if self.context["is_restricted"] else assignment.fuel_pass.short_code


class DriverDetailSerializer(ApiSerializer):
    driver = DriverSerializer()
    passes = DriverPassSerializer(many=True)
    usual_litres_per_100_km = LitresField(allow_null=True, help_text="The median of their fills.")


class DriverRedemptionSerializer(ApiSerializer):
    id = serializers.UUIDField(source="fill.redemption_id")
    station_name = serializers.CharField(source="fill.station_name")
    grade = serializers.ChoiceField(Grade.choices, source="fill.redemption.grade")
    litres = LitresField(source="fill.redemption.litres")
    cost = MoneyField(source="fill.cost", help_text="What the owner paid for these litres.")
    plate = serializers.CharField(source="fill.plate", allow_blank=True)
    odometer_km = serializers.IntegerField(source="fill.odometer_km", allow_null=True)
    litres_per_100_km = LitresField(source="consumption.litres_per_100_km", allow_null=True)
    anomaly = serializers.ChoiceField(
        Anomaly.choices, source="consumption.anomaly", allow_null=True
    )
    redeemed_at = TimestampField(source="fill.redeemed_at")


class DriverStatementQuerySerializer(ApiSerializer):
    month = MonthField()


class TakeBackSerializer(ApiSerializer):
    status = serializers.ChoiceField(AssignmentStatus.choices)
    returned_litres = LitresField(help_text="0 if the pass was used up or had expired.")


class DriverTermsSerializer(ApiSerializer):
    fill_limit_litres = LitresField(allow_null=True)
    daily_limit_litres = LitresField(allow_null=True)
    remaining_daily_litres = LitresField(allow_null=True)
    max_litres = LitresField(allow_null=True)
    requires_odometer = serializers.BooleanField()
