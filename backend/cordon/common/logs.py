import logging
import traceback
from typing import Any


def format_traceback(error: BaseException) -> str:
    """Format the stack and the type of `error` for a log. Its message can quote report text."""
    return "".join([*traceback.format_tb(error.__traceback__), type(error).__qualname__])


class RedactingFormatter(logging.Formatter):
    """Leaves out exception messages: a database error quotes the whole failing row."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        error = exc_info[1]
        return format_traceback(error) if error else ""
