from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.fields import empty

MIN_YEAR = 2000
MAX_YEAR = 2999


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Fields are declared, read and validated in snake_case, and named in camelCase in JSON.
    # Not a docstring, which every subclass would inherit as its OpenAPI description.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name and field.source is None:
                field.source = name
            elif field.source == json_name:
                field.source = None
            fields[json_name] = field
        return fields


class TextField(serializers.CharField):
    """User text: trimmed, measured in code points, and refused with NUL or a lone surrogate."""

    def to_internal_value(self, data: Any) -> str:
        # CharField would turn a number into text.
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class IdField(serializers.UUIDField):
    """A UUID given as a string; UUIDField would also read a number or a boolean as one."""

    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str | UUID):
            self.fail("invalid")
        return super().to_internal_value(data)


class BoundedDateField(serializers.DateField):
    """A date far enough from the ends of the calendar that arithmetic cannot overflow."""

    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_YEAR <= parsed_date.year <= MAX_YEAR:
            raise serializers.ValidationError(f"Year must be between {MIN_YEAR} and {MAX_YEAR}.")
        return parsed_date


class QueryBooleanField(serializers.BooleanField):
    """A query parameter whose absence means "not given"; BooleanField would read it as false."""

    default_empty_html = empty


def validate_input(serializer_class: type[CamelCaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated snake_case values of `data`, or raise `ValidationError`."""
    return dict(_get_validator(serializer_class).run_validation(data))


@cache
def _get_validator(serializer_class: type[CamelCaseSerializer]) -> CamelCaseSerializer:
    # run_validation keeps no state, and building the fields costs more than validating them.
    return serializer_class()


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


class ErrorResponseSerializer(CamelCaseSerializer):
    error = ErrorSerializer()
