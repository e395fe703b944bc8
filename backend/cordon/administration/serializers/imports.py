from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cordon.administration.errors import ErrorCode
from cordon.administration.imports.importer import ImportResult
from cordon.administration.models import AuditAction
from cordon.administration.serializers.audit import RecordChangeSerializer
from cordon.common.serializers import CamelCaseSerializer, TextField

MAX_LISTED_COUNT = 200


class ImportUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField(allow_empty_file=True)
    file_name = TextField(
        required=False, max_length=255, help_text="For the log. Default: the upload's name."
    )


class ImportIssueSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(ErrorCode.values)
    message = serializers.CharField()
    value = serializers.CharField()
    row = serializers.IntegerField(allow_null=True)
    column = serializers.CharField(allow_null=True)


class ImportResultSerializer(CamelCaseSerializer):
    """`issues` and `changes` hold the first 200 of each."""

    row_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    issue_count = serializers.SerializerMethodField()
    issues = serializers.SerializerMethodField()
    changes = serializers.SerializerMethodField()
    ignored_columns = serializers.ListField(child=serializers.CharField())

    def get_issue_count(self, result: ImportResult) -> int:
        return len(result.issues)

    @extend_schema_field(ImportIssueSerializer(many=True))
    def get_issues(self, result: ImportResult) -> Any:
        return ImportIssueSerializer(result.issues[:MAX_LISTED_COUNT], many=True).data

    @extend_schema_field(RecordChangeSerializer(many=True))
    def get_changes(self, result: ImportResult) -> Any:
        # Updates come first: they overwrite data, so they matter most in a truncated list.
        changes = sorted(result.changes, key=lambda change: change.action != AuditAction.UPDATED)
        return RecordChangeSerializer(changes[:MAX_LISTED_COUNT], many=True).data
