from typing import Any

from drf_spectacular.openapi import AutoSchema

from cordon.common.serializers import ErrorResponseSerializer


class ErrorAwareSchema(AutoSchema):
    """Documents the error envelope as the 4XX response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ErrorResponseSerializer(), "response")
            operation["responses"].setdefault(
                "4XX",
                {
                    "description": "Refused",
                    "content": {"application/json": {"schema": component.ref}},
                },
            )
        return operation
