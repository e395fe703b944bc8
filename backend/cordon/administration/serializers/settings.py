from rest_framework import serializers

from cordon.administration.selectors.setup_check import FindingType
from cordon.common.serializers import CamelCaseSerializer
from cordon.hazards.choices import Risk

MAX_SLA_HOURS = 365 * 24


class AdminSlaSettingSerializer(CamelCaseSerializer):
    risk = serializers.ChoiceField(Risk.values, read_only=True)
    ack_hours = serializers.IntegerField(min_value=1, max_value=MAX_SLA_HOURS)
    close_hours = serializers.IntegerField(min_value=1, max_value=MAX_SLA_HOURS)
    warn_percent = serializers.IntegerField(min_value=1, max_value=99)


class SetupTargetSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    detail = serializers.CharField()


class SetupFindingSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(FindingType.values)
    count = serializers.IntegerField()
    targets = SetupTargetSerializer(many=True, help_text="The first 100.")


class SetupCheckSerializer(CamelCaseSerializer):
    findings = SetupFindingSerializer(many=True)
    last_sla_run_at = serializers.DateTimeField(allow_null=True)
