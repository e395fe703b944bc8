from typing import Any

from rest_framework import serializers

from cordon.accounts.models import Role, User
from cordon.administration.selectors.users import list_assigned_open_hazards
from cordon.administration.serializers.fields import (
    PageQuerySerializer,
    PageSerializer,
    ParsedTextField,
)
from cordon.administration.values import parse_email, parse_name, parse_phone
from cordon.common.serializers import CamelCaseSerializer, QueryBooleanField
from cordon.hazards.choices import Risk, Status

MAX_PLANT_COUNT = 1_000
MAX_ZONE_COUNT = 10_000


class AdminUserQuerySerializer(PageQuerySerializer):
    role = serializers.ChoiceField(Role.values, required=False)
    plant_id = serializers.UUIDField(required=False)
    active = QueryBooleanField(source="is_active", required=False)


class AdminUserInputSerializer(CamelCaseSerializer):
    name = ParsedTextField(parse_name)
    email = ParsedTextField(parse_email)
    phone = ParsedTextField(parse_phone, allow_blank=True, required=False)
    roles = serializers.ListField(
        child=serializers.ChoiceField(Role.values), min_length=1, max_length=len(Role.values)
    )
    plant_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PLANT_COUNT, required=False
    )
    zone_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ZONE_COUNT, required=False
    )
    hod_user_id = serializers.UUIDField(source="hod_id", allow_null=True, required=False)
    active = serializers.BooleanField(source="is_active", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # UserRecord holds its lists as frozen sets.
        return {
            name: frozenset(value) if isinstance(value, list) else value
            for name, value in attrs.items()
        }


class AdminUserSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    roles = serializers.ListField(child=serializers.ChoiceField(Role.values))
    active = serializers.BooleanField(source="is_active")


class AdminUserPageSerializer(PageSerializer):
    items = AdminUserSummarySerializer(many=True)


class AdminUserZoneSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    plant_id = serializers.UUIDField()
    name = serializers.CharField()


class AdminUserSerializer(AdminUserSummarySerializer):
    phone = serializers.CharField()
    plant_ids = serializers.PrimaryKeyRelatedField[Any](
        source="plants", many=True, read_only=True, pk_field=serializers.UUIDField()
    )
    zones = AdminUserZoneSerializer(many=True)
    hod = AdminUserSummarySerializer(allow_null=True)
    open_hazard_count = serializers.SerializerMethodField()

    def get_open_hazard_count(self, user: User) -> int:
        return list_assigned_open_hazards(user.id).count()


class AssignedHazardSerializer(CamelCaseSerializer):
    """It has no report text, because the hazard's plant may be outside the admin's scope."""

    id = serializers.UUIDField()
    ref_no = serializers.CharField()
    status = serializers.ChoiceField(Status.values)
    risk = serializers.ChoiceField(Risk.values)
    plant_id = serializers.UUIDField()
    plant_name = serializers.CharField(source="plant.name")
    zone_name = serializers.CharField(source="zone.name")


class PlantAssignmentSerializer(CamelCaseSerializer):
    plant_id = serializers.UUIDField()
    assignee_id = serializers.UUIDField()


class ReassignmentSerializer(CamelCaseSerializer):
    assignments = serializers.ListField(
        child=PlantAssignmentSerializer(), min_length=1, max_length=MAX_PLANT_COUNT
    )
    deactivate = serializers.BooleanField(help_text="Also deactivate the user, atomically.")
