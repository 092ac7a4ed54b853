from datetime import UTC, datetime

from zadza.common.serializers import ApiModelSerializer
from zadza.passes.models import FuelPass


class PassSummarySerializer(ApiModelSerializer):
    class Meta:
        model = FuelPass
        fields = ["remaining_litres", "expires_at"]


def test_model_fields_are_camel_case_with_times_in_utc():
    fuel_pass = FuelPass(remaining_litres=12, expires_at=datetime(2027, 1, 5, 8, tzinfo=UTC))

    assert PassSummarySerializer(fuel_pass).data == {
        "remainingLitres": "12.0",
        "expiresAt": "2027-01-05T08:00:00Z",
    }
