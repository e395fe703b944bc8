from collections.abc import Callable
from typing import Any

from rest_framework import serializers

from cordon.administration.errors import InvalidValueError
from cordon.administration.text import remove_invisible_characters
from cordon.common.serializers import CamelCaseSerializer, TextField

PAGE_SIZE = 50
MAX_OFFSET = 1_000_000
MAX_SEARCH_LENGTH = 120


class ParsedTextField(TextField):
    """Text that passes through one of the parsers that the importer also uses."""

    def __init__(self, parse: Callable[[str], str], **options: Any) -> None:
        self.parse = parse
        super().__init__(**options)

    def to_internal_value(self, data: Any) -> str:
        try:
            return self.parse(remove_invisible_characters(super().to_internal_value(data)))
        except InvalidValueError as error:
            raise serializers.ValidationError(str(error)) from error


class PageQuerySerializer(CamelCaseSerializer):
    search = TextField(required=False, allow_blank=True, max_length=MAX_SEARCH_LENGTH)
    offset = serializers.IntegerField(default=0, min_value=0, max_value=MAX_OFFSET)


class PageSerializer(CamelCaseSerializer):
    total_count = serializers.IntegerField()
    next_offset = serializers.IntegerField(allow_null=True)
