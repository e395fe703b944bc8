"""The payload of each change type."""

from typing import Any

from rest_framework import serializers

from cordon.common.serializers import BoundedDateField, CamelCaseSerializer, IdField, TextField
from cordon.hazards import limits
from cordon.hazards.choices import Category, ControlType, Risk
from cordon.hazards.workflow import ChangeType


def _build_text_field(limit: limits.Limit) -> TextField:
    return TextField(min_length=limit.min, max_length=limit.max)


def _build_optional_text_field() -> TextField:
    return TextField(max_length=limits.NOTE.max, required=False, allow_blank=True, allow_null=True)


def _build_scale_field() -> serializers.IntegerField:
    scale = limits.RISK_SCALE
    return serializers.IntegerField(
        min_value=scale.min, max_value=scale.max, required=False, allow_null=True
    )


def _build_photo_ids_field(limit: limits.Limit) -> serializers.ListField:
    return serializers.ListField(
        child=IdField(), min_length=limit.min, max_length=limit.max, required=limit.min > 0
    )


class CreateHazardPayloadSerializer(CamelCaseSerializer):
    zone_id = IdField()
    category = serializers.ChoiceField(Category.values)
    risk = serializers.ChoiceField(Risk.values)
    description = _build_text_field(limits.DESCRIPTION)
    photo_ids = _build_photo_ids_field(limits.HAZARD_PHOTOS)
    confidential = serializers.BooleanField(required=False)


class ReviewHazardPayloadSerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(Category.values)
    risk = serializers.ChoiceField(Risk.values)
    risk_note = _build_optional_text_field()
    assignee_id = IdField()
    recurring = serializers.BooleanField(required=False, help_text="Only when changed by hand.")
    zone_id = IdField(required=False)
    likelihood = _build_scale_field()
    severity = _build_scale_field()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs.get("likelihood") is None) != (attrs.get("severity") is None):
            missing_name = "severity" if attrs.get("likelihood") else "likelihood"
            raise serializers.ValidationError(
                {missing_name: "likelihood and severity must be given together."}
            )
        return attrs


class RejectHazardPayloadSerializer(CamelCaseSerializer):
    note = _build_optional_text_field()
    duplicate_of_id = IdField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("note") and not attrs.get("duplicate_of_id"):
            raise serializers.ValidationError({"note": "note is required without duplicateOfId."})
        return attrs


class AssignHazardPayloadSerializer(CamelCaseSerializer):
    assignee_id = IdField()
    note = _build_optional_text_field()


class AddActionPayloadSerializer(CamelCaseSerializer):
    action_id = IdField()
    description = _build_text_field(limits.ACTION_DESCRIPTION)
    before_photo_ids = _build_photo_ids_field(limits.BEFORE_PHOTOS)
    after_photo_ids = _build_photo_ids_field(limits.AFTER_PHOTOS)
    completed_on = BoundedDateField()
    control_type = serializers.ChoiceField(ControlType.values, required=False, allow_null=True)
    root_cause = _build_optional_text_field()


class ReturnHazardPayloadSerializer(CamelCaseSerializer):
    note = _build_text_field(limits.RETURN_NOTE)


class CloseHazardPayloadSerializer(CamelCaseSerializer):
    note = _build_optional_text_field()


class AddCommentPayloadSerializer(CamelCaseSerializer):
    text = _build_text_field(limits.COMMENT)


class RecordFirstResponsePayloadSerializer(CamelCaseSerializer):
    note = _build_text_field(limits.NOTE)


# A change type that is absent here has an empty payload.
PAYLOAD_SERIALIZERS: dict[ChangeType, type[CamelCaseSerializer]] = {
    ChangeType.CREATE_HAZARD: CreateHazardPayloadSerializer,
    ChangeType.REVIEW_HAZARD: ReviewHazardPayloadSerializer,
    ChangeType.REJECT_HAZARD: RejectHazardPayloadSerializer,
    ChangeType.ASSIGN_HAZARD: AssignHazardPayloadSerializer,
    ChangeType.ADD_ACTION: AddActionPayloadSerializer,
    ChangeType.RETURN_HAZARD: ReturnHazardPayloadSerializer,
    ChangeType.CLOSE_HAZARD: CloseHazardPayloadSerializer,
    ChangeType.ADD_COMMENT: AddCommentPayloadSerializer,
    ChangeType.RECORD_FIRST_RESPONSE: RecordFirstResponsePayloadSerializer,
}
