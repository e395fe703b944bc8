"""The query of `GET /dashboard`, and the OpenAPI description of what `get_dashboard` returns."""

from rest_framework import serializers

from cordon.common.serializers import BoundedDateField, CamelCaseSerializer
from cordon.dashboard.selectors import DEFAULT_DAY_COUNT, MAX_DAY_COUNT
from cordon.hazards.choices import Category, ControlType, Risk
from cordon.hazards.filters import HazardFilterSerializer


class DashboardQuerySerializer(CamelCaseSerializer):
    from_ = BoundedDateField(required=False)
    to = BoundedDateField(required=False, help_text="Default: today in plant time.")
    days = serializers.IntegerField(
        default=DEFAULT_DAY_COUNT,
        min_value=1,
        max_value=MAX_DAY_COUNT,
        help_text="The length of the range when `from` is absent.",
    )
    plant = serializers.UUIDField(required=False)
    category = serializers.ChoiceField(Category.values, required=False)


class PeriodSerializer(CamelCaseSerializer):
    from_ = serializers.DateField()
    to = serializers.DateField()


class BarSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()
    filter = HazardFilterSerializer()


class PlantBarSerializer(BarSerializer):
    plant_id = serializers.UUIDField()
    name = serializers.CharField()


class ZoneBarSerializer(BarSerializer):
    zone_id = serializers.UUIDField()
    name = serializers.CharField()
    area_name = serializers.CharField()
    plant_name = serializers.CharField()


class RecurringZoneBarSerializer(ZoneBarSerializer):
    category = serializers.ChoiceField(Category.values)


class CategoryBarSerializer(BarSerializer):
    category = serializers.ChoiceField(Category.values)


class RiskBarSerializer(BarSerializer):
    risk = serializers.ChoiceField(Risk.values)


class ControlTypeBarSerializer(BarSerializer):
    control_type = serializers.ChoiceField(ControlType.values)


class DashboardWeekSerializer(PeriodSerializer):
    identified_count = serializers.IntegerField()
    identified_filter = HazardFilterSerializer()
    high_risk_count = serializers.IntegerField()
    high_risk_filter = HazardFilterSerializer()
    closed_count = serializers.IntegerField()
    closed_filter = HazardFilterSerializer()


class ComplianceSerializer(CamelCaseSerializer):
    compliance_percent = serializers.FloatField(allow_null=True)
    due_count = serializers.IntegerField()
    due_filter = HazardFilterSerializer()
    on_time_count = serializers.IntegerField()
    on_time_filter = HazardFilterSerializer()
    late_count = serializers.IntegerField()
    late_filter = HazardFilterSerializer()


class PreviousPeriodSerializer(PeriodSerializer):
    identified_count = serializers.IntegerField()
    closure_count = serializers.IntegerField()
    median_close_minutes = serializers.IntegerField(allow_null=True)
    sla_compliance_percent = serializers.FloatField(allow_null=True)
    ack_compliance_percent = serializers.FloatField(allow_null=True)


class DashboardSerializer(PeriodSerializer):
    identified_count = serializers.IntegerField()
    identified_filter = HazardFilterSerializer()
    open_count = serializers.IntegerField()
    open_filter = HazardFilterSerializer()
    closed_count = serializers.IntegerField(help_text="Reported in the range and closed now.")
    closed_filter = HazardFilterSerializer()
    older_open_count = serializers.IntegerField()
    older_open_filter = HazardFilterSerializer()
    overdue_count = serializers.IntegerField()
    overdue_filter = HazardFilterSerializer()
    closure_count = serializers.IntegerField(help_text="Closed in the range, whenever reported.")
    closure_filter = HazardFilterSerializer()
    median_close_minutes = serializers.IntegerField(allow_null=True)
    sla_compliance = ComplianceSerializer()
    ack_compliance = ComplianceSerializer()
    previous = PreviousPeriodSerializer()
    weeks = DashboardWeekSerializer(many=True)
    open_by_risk = RiskBarSerializer(many=True)
    by_plant = PlantBarSerializer(many=True)
    by_zone = ZoneBarSerializer(many=True)
    by_category = CategoryBarSerializer(many=True)
    by_control_type = ControlTypeBarSerializer(many=True)
    recurring_zones = RecurringZoneBarSerializer(many=True)
