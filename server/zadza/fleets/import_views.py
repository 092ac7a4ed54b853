from base64 import b64decode
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.idempotency import idempotent
from zadza.common.serializers import ApiSerializer
from zadza.common.spreadsheet_reading import decode_file
from zadza.fleets.imports import RowError, import_recipients, preview_import


class ImportSourceSerializer(ApiSerializer):
    text = serializers.CharField(
        required=False, trim_whitespace=False, help_text="Rows pasted from a spreadsheet."
    )
    file_base64 = serializers.CharField(
        required=False, allow_blank=True, help_text="A CSV file, instead of `text`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Give either text or fileBase64.")
        if "text" in attrs:
            return attrs
        try:
            content = b64decode(attrs["file_base64"], validate=True)
        except ValueError:
            raise serializers.ValidationError("fileBase64 must be Base64.") from None
        return {"text": decode_file(content)}


class ImportRowSerializer(ApiSerializer):
    line_number = serializers.IntegerField()
    name = serializers.CharField(source="values.name", allow_null=True)
    phone = serializers.CharField(source="values.phone")
    plate = serializers.CharField(source="values.plate", allow_null=True)
    fill_limit_litres = serializers.CharField(source="values.fill_limit_litres", allow_null=True)
    daily_limit_litres = serializers.CharField(source="values.daily_limit_litres", allow_null=True)
    recipient_id = serializers.UUIDField(allow_null=True, help_text="Set if the row is an update.")
    error = serializers.ChoiceField(RowError.choices, allow_null=True)


class ImportSerializer(ApiSerializer):
    rows = ImportRowSerializer(many=True)


class ImportPreviewView(UserApiView):
    """What an import would save, with each row's error. It changes nothing."""

    @extend_schema(request=ImportSourceSerializer, responses=ImportSerializer)
    def post(self, request: Request) -> Response:
        rows = preview_import(self.user, **self.validate_body(ImportSourceSerializer))
        return Response(ImportSerializer({"rows": rows}).data)


class ImportView(UserApiView):
    """Save every row, or none if any has an error."""

    @extend_schema(request=ImportSourceSerializer, responses={201: ImportSerializer})
    @idempotent
    def post(self, request: Request) -> Response:
        source = self.validate_body(ImportSourceSerializer)
        rows = import_recipients(owner_id=self.user.id, session_id=self.session.id, **source)
        return Response(ImportSerializer({"rows": rows}).data, status=201)
