from datetime import datetime, timedelta

from django.utils import timezone

from cordon.escalations.models import SlaJobStatus

# Three missed runs.
STALLED_AFTER = timedelta(minutes=15)


def get_last_sla_run_time() -> datetime | None:
    return SlaJobStatus.objects.values_list("finished_at", flat=True).first()


def is_sla_job_stalled() -> bool:
    last_run_time = get_last_sla_run_time()
    return last_run_time is None or timezone.now() - last_run_time > STALLED_AFTER
