from rest_framework import serializers

from cordon.administration.links import build_zone_url
from cordon.administration.serializers.fields import ParsedTextField
from cordon.administration.values import parse_name, parse_phone, parse_time_zone
from cordon.common.serializers import CamelCaseSerializer
from cordon.locations.models import PlantType, Zone

MAX_IN_CHARGE_COUNT = 100


class AdminLocationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    name = ParsedTextField(parse_name)
    active = serializers.BooleanField(source="is_active")


class AdminPlantSerializer(AdminLocationSerializer):
    type = serializers.ChoiceField(PlantType.values)
    time_zone = ParsedTextField(parse_time_zone)
    emergency_phone = ParsedTextField(parse_phone, allow_blank=True)
    zone_count = serializers.IntegerField(read_only=True, help_text="Active zones.")


class AdminInChargeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    active = serializers.BooleanField(source="is_active")


class AdminZoneSerializer(AdminLocationSerializer):
    plant_id = serializers.UUIDField()
    plant_name = serializers.CharField(source="plant.name")
    area_id = serializers.UUIDField()
    area_name = serializers.CharField(source="area.name")
    qr_url = serializers.SerializerMethodField()
    in_charges = AdminInChargeSerializer(many=True)

    def get_qr_url(self, zone: Zone) -> str:
        return build_zone_url(zone.qr_token)


class AdminAreaSerializer(AdminLocationSerializer):
    zones = AdminZoneSerializer(many=True, read_only=True)


class AdminPlantDetailSerializer(AdminPlantSerializer):
    areas = AdminAreaSerializer(many=True, read_only=True)


class AdminNewAreaSerializer(AdminLocationSerializer):
    plant_id = serializers.UUIDField()


class AdminZoneInputSerializer(AdminLocationSerializer):
    in_charge_user_ids = serializers.ListField(
        source="in_charge_ids",
        child=serializers.UUIDField(),
        max_length=MAX_IN_CHARGE_COUNT,
        required=False,
    )


class AdminNewZoneSerializer(AdminZoneInputSerializer):
    area_id = serializers.UUIDField()


class TimeZoneSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    utc_offset_minutes = serializers.IntegerField()


class LabelQuerySerializer(CamelCaseSerializer):
    paper = serializers.ChoiceField(["a4", "letter"], default="a4")
