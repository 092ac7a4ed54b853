"""What an attendant's device downloads so that it can verify codes offline."""

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.serializers import ApiSerializer, LitresField, TimestampField
from zadza.passes.models import SigningKey
from zadza.passes.signing_keys import list_trusted_keys, load_private_key
from zadza.passes.token_format import hash_owner
from zadza.redemptions.revocation_list import load_revocation_page
from zadza.stations.attendants import get_attendant_station


class PublicKeySerializer(ApiSerializer):
    id = serializers.IntegerField()
    public_key = serializers.SerializerMethodField(help_text="An Ed25519 key in hexadecimal.")

    def get_public_key(self, key: SigningKey) -> str:
        return bytes(key.public_key).hex()


class OfflineSettingsSerializer(ApiSerializer):
    public_keys = PublicKeySerializer(many=True)
    max_unsynced_litres = LitresField()
    attendant_hash = serializers.CharField(help_text="The `ownerHash` of the attendant's passes.")


class RevocationQuerySerializer(ApiSerializer):
    cursor = serializers.IntegerField(default=0, min_value=0)


class RevocationSerializer(ApiSerializer):
    pass_id = serializers.UUIDField(source="fuel_pass_id")
    code_version = serializers.IntegerField()
    revoked_at = TimestampField()


class RevocationPageSerializer(ApiSerializer):
    results = RevocationSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    resume_cursor = serializers.CharField(help_text="The cursor from which to ask for changes.")


class OfflineSettingsView(UserApiView):
    @extend_schema(responses=OfflineSettingsSerializer)
    def get(self, request: Request) -> Response:
        station = get_attendant_station(self.user)
        # On a new deployment this creates the first key, before any pass needs it.
        load_private_key()
        offline_settings = {
            "public_keys": list_trusted_keys(),
            "max_unsynced_litres": station.max_unsynced_litres,
            "attendant_hash": hash_owner(self.user.id),
        }
        return Response(OfflineSettingsSerializer(offline_settings).data)


class RevocationListView(UserApiView):
    @extend_schema(parameters=[RevocationQuerySerializer], responses=RevocationPageSerializer)
    def get(self, request: Request) -> Response:
        get_attendant_station(self.user)
        page = load_revocation_page(**self.validate_query(RevocationQuerySerializer))
        return Response(RevocationPageSerializer(page).data)
