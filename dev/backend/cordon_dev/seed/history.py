"""Replays the sample hazards through the server's own services, with the clock set back."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

import time_machine
from django.db.models import Min
from django.utils import timezone

from cordon.escalations.services import run_sla_job
from cordon.hazards.models import Hazard
from cordon.hazards.services.changes import Change, apply_change
from cordon.hazards.services.context import BatchCache
from cordon.hazards.services.photos import upload_photo
from cordon.hazards.visibility import Scope
from cordon.hazards.workflow import ChangeType
from cordon.notifications.models import Notification

from .cases import generate_cases
from .company import Company
from .timelines import Step, Timeline

RANDOM_SEED = 7
UNREAD_PERIOD = timedelta(hours=12)


def apply_step(step: Step) -> None:
    version = Hazard.objects.filter(id=step.hazard_id).values_list("version", flat=True).first()
    change = Change(
        id=uuid4(),
        type=ChangeType(step.change_type),
        hazard_id=step.hazard_id,
        version=version or 0,
        occurred_at=step.at,
        payload=step.payload,
    )
    apply_change(scope=Scope(step.user), change=change, received_at=step.at, cache=BatchCache())
    if step.photo:
        upload_photo(
            user=step.user,
            photo_id=step.photo.id,
            hazard_id=step.hazard_id,
            kind=step.photo.kind,
            content=step.photo.content,
        )


def run_sla_jobs_until(end: datetime) -> None:
    """Run the job at each threshold up to end, so that warnings carry their proper times."""
    due_hazards = Hazard.objects.filter(next_threshold_at__lte=end)
    while threshold_at := due_hazards.aggregate(at=Min("next_threshold_at"))["at"]:
        with time_machine.travel(threshold_at + timedelta(seconds=1)):
            run_sla_job()


def create_history(company: Company) -> None:
    now = timezone.now()
    random = Random(RANDOM_SEED)
    steps = [
        step
        for case in generate_cases(random)
        for step in Timeline(case, company, random, now).build_steps()
    ]
    for step in sorted(steps, key=lambda step: step.at):
        run_sla_jobs_until(step.at)
        with time_machine.travel(step.at):
            apply_step(step)
    run_sla_jobs_until(now)

    # Past alerts count as delivered, or the first start would print months of email.
    Notification.objects.update(push_due_at=None, email_due_at=None)
    Notification.objects.filter(created_at__lt=now - UNREAD_PERIOD).update(is_read=True)
