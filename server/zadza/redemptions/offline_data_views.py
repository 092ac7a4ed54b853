"""What an attendant's device downloads so that it can verify codes offline."""

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.common.choices import Grade
from zadza.common.serializers import ApiSerializer, LitresField, PriceField, TimestampField
from zadza.passes.models import SigningKey
from zadza.passes.revocation_list import load_revocation_page
from zadza.passes.signing_keys import list_trusted_keys, load_private_key
from zadza.passes.token_format import hash_owner
from zadza.redemptions.views import AttendantDeviceApiView
from zadza.stations.prices import list_current_prices


class PublicKeySerializer(ApiSerializer):
    id = serializers.IntegerField()
    public_key = serializers.SerializerMethodField(help_text="An Ed25519 key in hexadecimal.")

    def get_public_key(self, key: SigningKey) -> str:
        return bytes(key.public_key).hex()


class PumpPriceSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    price_per_litre = PriceField()


class OfflineSettingsSerializer(ApiSerializer):
    public_keys = PublicKeySerializer(many=True)
    max_unsynced_litres = LitresField()
    attendant_hash = serializers.CharField(help_text="The `ownerHash` of the attendant's passes.")
    prices = PumpPriceSerializer(many=True)


class RevocationQuerySerializer(ApiSerializer):
    cursor = serializers.IntegerField(default=0, min_value=0)


class RevocationHourSerializer(ApiSerializer):
    starts_at = TimestampField()
    fingerprints = serializers.CharField(help_text="6 characters for each code or device key.")


class OwnerRevocationSerializer(ApiSerializer):
    owner_hash = serializers.CharField()
    revoked_at = TimestampField(help_text="The owner's tokens issued until then are refused.")


class RevocationPageSerializer(ApiSerializer):
    hours = RevocationHourSerializer(many=True)
    owners = OwnerRevocationSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    resume_cursor = serializers.CharField(help_text="The cursor from which to ask for changes.")


class OfflineSettingsView(AttendantDeviceApiView):
    @extend_schema(responses=OfflineSettingsSerializer)
    def get(self, request: Request) -> Response:
        # On a new deployment this creates the first key, before any pass needs it.
        load_private_key()
        offline_settings = {
            "public_keys": list_trusted_keys(),
            "max_unsynced_litres": self.station.max_unsynced_litres,
            "attendant_hash": hash_owner(self.user.id),
            "prices": list_current_prices(),
        }
        return Response(OfflineSettingsSerializer(offline_settings).data)


class RevocationListView(AttendantDeviceApiView):
    @extend_schema(parameters=[RevocationQuerySerializer], responses=RevocationPageSerializer)
    def get(self, request: Request) -> Response:
        page = load_revocation_page(**self.validate_query(RevocationQuerySerializer))
        return Response(RevocationPageSerializer(page).data)
