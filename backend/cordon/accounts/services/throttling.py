import hashlib
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled

from cordon.accounts.models import ThrottleWindow


def enforce_rate_limit(*, key: str, request_limit: int, duration: timedelta) -> None:
    """Count one request for key; raise Throttled past request_limit requests within duration."""
    now = timezone.now()
    ThrottleWindow.objects.filter(expires_at__lte=now).delete()
    with transaction.atomic():
        window, _ = ThrottleWindow.objects.select_for_update().get_or_create(
            key=hashlib.sha256(f"{duration}:{key}".encode()).hexdigest(),
            defaults={"expires_at": now + duration},
        )
        if window.request_count >= request_limit:
            raise Throttled(wait=(window.expires_at - now).total_seconds())
        window.request_count += 1
        window.save(update_fields=["request_count"])
