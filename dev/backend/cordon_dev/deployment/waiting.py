import time
from collections.abc import Callable
from typing import TypeVar

T = TypeVar("T")

POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_value: Callable[[], T | None], description: str, timeout: float = 90) -> T:
    """Return the first truthy result of get_value."""
    deadline = time.monotonic() + timeout
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"timed out after {timeout} s waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
