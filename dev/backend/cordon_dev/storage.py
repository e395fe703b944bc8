from typing import IO, Any, ClassVar

from django.core.files.storage import FileSystemStorage


class FailingStorage(FileSystemStorage):
    """A photo directory whose next writes fail on demand (POST /dev/storage-failures)."""

    remaining_failure_count: ClassVar[int] = 0

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        if FailingStorage.remaining_failure_count > 0:
            FailingStorage.remaining_failure_count -= 1
            raise OSError(f"simulated storage failure for name={name!r}")
        return super().save(name, content, max_length)
