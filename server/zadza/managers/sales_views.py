from datetime import date
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.choices import Grade
from zadza.common.serializers import ApiSerializer, LitresField, MoneyField, TimestampField
from zadza.managers.base_views import ManagerApiView
from zadza.managers.fields import PhoneEndingField
from zadza.managers.sales import calculate_day_sales

DAY_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class SalesQuerySerializer(ApiSerializer):
    day = serializers.DateField(validators=DAY_VALIDATORS, help_text="A day in Harare.")


class SalesTotalSerializer(ApiSerializer):
    fill_count = serializers.IntegerField()
    unpriced_fill_count = serializers.IntegerField(help_text="Fills whose code was unreadable.")
    litres = LitresField(source="total_litres")
    amount = MoneyField(help_text="At the pump price, without the unpriced fills.")


class GradeSalesSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    total = SalesTotalSerializer()


class AttendantSalesSerializer(ApiSerializer):
    attendant_id = serializers.UUIDField(source="attendant.id")
    attendant_name = serializers.CharField(source="attendant.display_name", allow_blank=True)
    attendant_phone_ending = PhoneEndingField(source="attendant.phone")
    total = SalesTotalSerializer()


class ShiftSalesSerializer(ApiSerializer):
    id = serializers.UUIDField(source="shift.id")
    attendant_name = serializers.CharField(source="shift.attendant.display_name", allow_blank=True)
    attendant_phone_ending = PhoneEndingField(source="shift.attendant.phone")
    opened_at = TimestampField(source="shift.opened_at")
    ends_at = TimestampField()
    is_open = serializers.BooleanField()
    total = SalesTotalSerializer()


class DaySalesSerializer(ApiSerializer):
    day = serializers.DateField()
    total = SalesTotalSerializer()
    grades = GradeSalesSerializer(many=True)
    attendants = AttendantSalesSerializer(many=True)
    shifts = ShiftSalesSerializer(many=True)


class SalesView(ManagerApiView):
    @extend_schema(parameters=[SalesQuerySerializer], responses=DaySalesSerializer)
    def get(self, request: Request, station_id: UUID) -> Response:
        day = self.validate_query(SalesQuerySerializer)["day"]
        return Response(DaySalesSerializer(calculate_day_sales(self.station, day)).data)
