from datetime import datetime
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from cordon.accounts.models import Role
from cordon.common.serializers import MIN_YEAR, CamelCaseSerializer, ErrorSerializer, IdField
from cordon.hazards.choices import Category, Risk, Status
from cordon.hazards.serializers.hazard import HazardSerializer
from cordon.hazards.serializers.payloads import PAYLOAD_SERIALIZERS
from cordon.hazards.workflow import ChangeType
from cordon.locations.models import PlantType


def _validate_device_time(value: datetime) -> None:
    if value.year < MIN_YEAR:
        raise serializers.ValidationError(f"Year must not be before {MIN_YEAR}.")


class ChangeSerializer(CamelCaseSerializer):
    id = IdField()
    type = serializers.ChoiceField([change_type.value for change_type in ChangeType])
    hazard_id = IdField()
    version = serializers.IntegerField(
        min_value=0,
        required=False,
        allow_null=True,
        help_text="The hazard version that the change was based on.",
    )
    occurred_at = serializers.DateTimeField(validators=[_validate_device_time])
    payload = serializers.DictField(required=False)


def _build_change_schema(change_type: ChangeType) -> type[CamelCaseSerializer]:
    """Describe one change type for OpenAPI, with its own payload."""
    fields: dict[str, Any] = {"type": serializers.ChoiceField([change_type.value])}
    if change_type in PAYLOAD_SERIALIZERS:
        fields["payload"] = PAYLOAD_SERIALIZERS[change_type]()
    return type(f"{change_type.title().replace('_', '')}Change", (ChangeSerializer,), fields)


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Change",
        serializers={
            change_type.value: _build_change_schema(change_type) for change_type in ChangeType
        },
        resource_type_field_name="type",
    )
)
class IdentifiedChangeField(serializers.Field[Any, Any, Any, Any]):
    """Checks only the id, so that any other fault fails that change alone."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Must be an object.")
        try:
            IdField().run_validation(data.get("id"))
        except serializers.ValidationError as error:
            raise serializers.ValidationError({"id": error.detail}) from error
        return data


class PushSerializer(CamelCaseSerializer):
    changes = serializers.ListField(child=IdentifiedChangeField())


class ChangeResultSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.IntegerField()
    hazard = HazardSerializer(required=False, help_text="Its state after the whole batch.")
    error = ErrorSerializer(required=False)


class PushResponseSerializer(CamelCaseSerializer):
    results = ChangeResultSerializer(many=True)
    server_time = serializers.DateTimeField()


class PullQuerySerializer(CamelCaseSerializer):
    since = serializers.CharField(required=False, allow_blank=True, max_length=200)


class PullResponseSerializer(CamelCaseSerializer):
    hazards = HazardSerializer(many=True)
    removed_hazard_ids = serializers.ListField(child=serializers.UUIDField())
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    remaining_count = serializers.IntegerField()
    reset_required = serializers.BooleanField(
        help_text="The cursor is void, and this is the first page of a full pull."
    )
    server_time = serializers.DateTimeField()


class OpenSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    zone_id = serializers.UUIDField()
    category = serializers.ChoiceField(Category.values)
    risk = serializers.ChoiceField(Risk.values)
    status = serializers.ChoiceField(Status.values)
    excerpt = serializers.CharField()
    confirmed_by_me = serializers.BooleanField()


class OpenSummaryListSerializer(CamelCaseSerializer):
    summaries = OpenSummarySerializer(many=True)


class ReferencePlantSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    type = serializers.ChoiceField(PlantType.values)
    time_zone = serializers.CharField()
    utc_offset_minutes = serializers.IntegerField(help_text="The current offset of timeZone.")
    emergency_phone = serializers.CharField(allow_blank=True)
    active = serializers.BooleanField()


class ReferenceAreaSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    plant_id = serializers.UUIDField()
    name = serializers.CharField()
    active = serializers.BooleanField()


class ReferenceZoneSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    area_id = serializers.UUIDField()
    plant_id = serializers.UUIDField()
    name = serializers.CharField()
    qr_token = serializers.CharField()
    in_charge_user_ids = serializers.ListField(child=serializers.UUIDField())
    active = serializers.BooleanField()


class ReferenceUserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    roles = serializers.ListField(child=serializers.ChoiceField(Role.values))
    plant_ids = serializers.ListField(child=serializers.UUIDField())
    active = serializers.BooleanField()
    phone = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_null=True)


class ReferenceSlaSettingSerializer(CamelCaseSerializer):
    risk = serializers.ChoiceField(Risk.values)
    ack_hours = serializers.IntegerField()
    close_hours = serializers.IntegerField()
    warn_percent = serializers.IntegerField()


class ReferenceSerializer(CamelCaseSerializer):
    plants = ReferencePlantSerializer(many=True)
    areas = ReferenceAreaSerializer(many=True)
    zones = ReferenceZoneSerializer(many=True)
    users = ReferenceUserSerializer(many=True)
    sla_settings = ReferenceSlaSettingSerializer(many=True)


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["ok"])
    last_sla_run_at = serializers.DateTimeField(allow_null=True)
    sla_job_stalled = serializers.BooleanField()
