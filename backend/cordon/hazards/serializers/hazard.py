"""The OpenAPI description of what `serialize_hazards` returns."""

from rest_framework import serializers

from cordon.common.serializers import CamelCaseSerializer
from cordon.hazards.choices import Category, ControlType, EventType, PhotoKind, Risk, Status


class HazardActionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    by_user_id = serializers.UUIDField()
    by_user_name = serializers.CharField()
    description = serializers.CharField()
    before_photo_ids = serializers.ListField(child=serializers.UUIDField())
    after_photo_ids = serializers.ListField(child=serializers.UUIDField())
    completed_on = serializers.DateField()
    created_at = serializers.DateTimeField()
    return_count = serializers.IntegerField(help_text="The hazard's when the action was added.")
    control_type = serializers.ChoiceField(ControlType.values, allow_null=True)
    root_cause = serializers.CharField(allow_null=True)


class FieldChangeSerializer(CamelCaseSerializer):
    field = serializers.CharField()
    old_value = serializers.CharField(allow_null=True)
    new_value = serializers.CharField(allow_null=True)


class HazardEventSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(EventType.values)
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField(allow_null=True)
    note = serializers.CharField(allow_null=True)
    at = serializers.DateTimeField()
    received_at = serializers.DateTimeField()
    changes = FieldChangeSerializer(many=True)


class HazardCommentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The id of the add_comment change.")
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(allow_null=True)
    text = serializers.CharField()
    at = serializers.DateTimeField()


class HazardPhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PhotoKind.values)
    uploaded = serializers.BooleanField()


class EarlierFixSerializer(CamelCaseSerializer):
    ref_no = serializers.CharField()
    closed_at = serializers.DateTimeField()
    description = serializers.CharField()
    control_type = serializers.ChoiceField(ControlType.values, allow_null=True)


class HazardSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    ref_no = serializers.CharField()
    version = serializers.IntegerField()
    revision = serializers.IntegerField(help_text="Rises with every change, versioned or not.")
    status = serializers.ChoiceField(Status.values)
    category = serializers.ChoiceField(Category.values)
    risk = serializers.ChoiceField(Risk.values)
    reported_risk = serializers.ChoiceField(Risk.values)
    description = serializers.CharField()
    photo_ids = serializers.ListField(child=serializers.UUIDField())
    plant_id = serializers.UUIDField()
    area_id = serializers.UUIDField()
    zone_id = serializers.UUIDField()
    plant_name = serializers.CharField()
    area_name = serializers.CharField()
    zone_name = serializers.CharField()
    reporter_id = serializers.UUIDField(allow_null=True)
    reporter_name = serializers.CharField(allow_null=True)
    confidential = serializers.BooleanField()
    assignee_id = serializers.UUIDField(allow_null=True)
    assignee_name = serializers.CharField(allow_null=True)
    recurring = serializers.BooleanField()
    risk_note = serializers.CharField(allow_null=True)
    likelihood = serializers.IntegerField(allow_null=True)
    severity = serializers.IntegerField(allow_null=True)
    reported_at = serializers.DateTimeField()
    received_at = serializers.DateTimeField()
    acknowledged_at = serializers.DateTimeField(allow_null=True)
    ack_due_at = serializers.DateTimeField()
    close_due_at = serializers.DateTimeField()
    warn_percent = serializers.IntegerField()
    closed_at = serializers.DateTimeField(allow_null=True)
    escalation_level = serializers.IntegerField()
    return_count = serializers.IntegerField()
    confirmation_count = serializers.IntegerField()
    duplicate_of_ref_no = serializers.CharField(allow_null=True)
    admin_may_validate = serializers.BooleanField()
    actions = HazardActionSerializer(many=True)
    events = HazardEventSerializer(many=True)
    comments = HazardCommentSerializer(many=True)
    photos = HazardPhotoSerializer(many=True)
    earlier_fixes = EarlierFixSerializer(many=True)
