from typing import get_args

from rest_framework import serializers

from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.serializers.fields import PageQuerySerializer, PageSerializer
from cordon.administration.services.audit import AuditField
from cordon.common.serializers import CamelCaseSerializer


class AdminFieldChangeSerializer(CamelCaseSerializer):
    field = serializers.ChoiceField(get_args(AuditField))
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class RecordChangeSerializer(CamelCaseSerializer):
    action = serializers.ChoiceField(AuditAction.values)
    target_type = serializers.ChoiceField(AuditTargetType.values)
    target_name = serializers.CharField()
    changes = AdminFieldChangeSerializer(many=True)


class AuditEntrySerializer(RecordChangeSerializer):
    id = serializers.IntegerField()
    at = serializers.DateTimeField()
    actor_name = serializers.CharField(source="actor.name", allow_null=True)


class AuditQuerySerializer(PageQuerySerializer):
    import_id = serializers.IntegerField(required=False, min_value=1)


class AuditPageSerializer(PageSerializer):
    items = AuditEntrySerializer(many=True)
