"""Turns a sample case into the changes that its people would have sent from their phones."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from cordon.accounts.models import Role, User
from cordon.hazards.choices import ControlType, PhotoKind, Risk, Status
from cordon.hazards.timers import get_sla_settings

from .cases import Case
from .company import Company
from .illustrations import render_scene

# These logins have no part in any sample hazard.
UNINVOLVED_LOGINS = ("new-reporter", "inactive", "admin")
LIKELIHOOD_AND_SEVERITY_BY_RISK = {Risk.LOW: (2, 2), Risk.MEDIUM: (3, 3), Risk.HIGH: (4, 4)}


@dataclass(frozen=True)
class SamplePhoto:
    id: UUID
    kind: PhotoKind
    content: bytes


@dataclass(frozen=True)
class Step:
    hazard_id: UUID
    at: datetime
    user: User
    change_type: str
    payload: dict[str, Any] = field(default_factory=dict)
    photo: SamplePhoto | None = None


class Timeline:
    """Collects one case's steps. Times are fractions of an SLA window, counted from the report."""

    def __init__(self, case: Case, company: Company, random: Random, now: datetime) -> None:
        self.case = case
        self.scenario = case.scenario
        self.random = random
        self.zone = company.zones_by_name[case.zone_name]
        self.hazard_id = self.generate_id()
        self.reported_at = now - case.age
        self.steps: list[Step] = []

        member_ids = set(self.zone.plant.members.values_list("id", flat=True))
        members = [
            user
            for login, user in company.users_by_login.items()
            if user.id in member_ids and login not in UNINVOLVED_LOGINS
        ]
        self.workers = [user for user in members if user.roles == [Role.REPORTER]]
        self.reviewer = next(user for user in members if user.has_role(Role.EHS))
        in_charges = list(self.zone.in_charges.order_by("name"))
        # Open hazards go to the first in-charge by name, which is the "assignee" login.
        self.assignee = random.choice(in_charges) if case.status == Status.CLOSED else in_charges[0]
        self.reporter = (
            company.users_by_login[case.reporter_login]
            if case.reporter_login
            else random.choice(self.workers)
        )

        sla_setting = get_sla_settings()[self.scenario.risk]
        duration_factor = random.uniform(1.1, 1.7) if case.is_late else random.uniform(0.2, 0.9)
        close_window = timedelta(hours=sla_setting.close_hours)
        self.work_duration = min(close_window * duration_factor, case.age * 0.95)
        ack_window = timedelta(hours=sla_setting.ack_hours)
        self.ack_duration = min(ack_window * duration_factor * 0.8, self.work_duration * 0.2)

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def create_photo(self, kind: PhotoKind, *, is_fixed: bool) -> SamplePhoto:
        content = render_scene(self.scenario.scene, is_fixed=is_fixed)
        return SamplePhoto(self.generate_id(), kind, content)

    def add_step(
        self,
        delay: timedelta,
        user: User,
        change_type: str,
        photo: SamplePhoto | None = None,
        **payload: Any,
    ) -> None:
        at = self.reported_at + delay
        self.steps.append(Step(self.hazard_id, at, user, change_type, payload, photo))

    def build_steps(self) -> list[Step]:
        status = self.case.status
        self.add_report()
        if status == Status.INVALID:
            note = "Thank you. This had already been put right when we checked."
            self.add_step(self.ack_duration, self.reviewer, "reject_hazard", note=note)
        elif status != Status.REPORTED:
            self.add_review()
            if status != Status.ASSIGNED:
                self.add_work()
        return self.steps

    def add_report(self) -> None:
        photo = self.create_photo(PhotoKind.HAZARD, is_fixed=False)
        self.add_step(
            timedelta(),
            self.reporter,
            "create_hazard",
            photo,
            zoneId=str(self.zone.id),
            category=self.scenario.category.value,
            risk=self.scenario.risk.value,
            description=self.scenario.descriptions[self.case.description_index],
            photoIds=[str(photo.id)],
            confidential=self.case.is_confidential,
        )
        if self.case.has_first_response:
            note = "Coned off the area and warned the people working there."
            self.add_step(self.ack_duration, self.assignee, "record_first_response", note=note)
        coworkers = [user for user in reversed(self.workers) if user != self.reporter]
        for coworker in coworkers[: self.case.confirmation_count]:
            self.add_step(self.work_duration * 0.5, coworker, "confirm_hazard")

    def add_review(self) -> None:
        likelihood, severity = LIKELIHOOD_AND_SEVERITY_BY_RISK[self.scenario.risk]
        self.add_step(
            self.ack_duration * 0.5,
            self.reviewer,
            "review_hazard",
            category=self.scenario.category.value,
            risk=self.scenario.risk.value,
            likelihood=likelihood,
            severity=severity,
            assigneeId=str(self.assignee.id),
        )

    def add_work(self) -> None:
        status, duration = self.case.status, self.work_duration
        self.add_step(self.ack_duration, self.assignee, "acknowledge_hazard")
        if self.case.has_discussion:
            question = "It was the same on the last shift. Is there a date for the fix?"
            answer = "What we need is on order. Please keep clear of it until then."
            self.add_step(duration * 0.25, self.reporter, "add_comment", text=question)
            self.add_step(duration * 0.3, self.assignee, "add_comment", text=answer)
        if status == Status.ACKNOWLEDGED:
            return
        if self.case.was_returned or status == Status.RETURNED:
            self.add_action(duration * 0.4, is_fixed=False)
            note = self.scenario.return_reason
            self.add_step(duration * 0.5, self.reviewer, "return_hazard", note=note)
        if status != Status.RETURNED:
            self.add_action(duration * 0.85, is_fixed=True)
        if status == Status.CLOSED:
            self.add_step(duration, self.reviewer, "close_hazard", note="Checked on site.")

    def add_action(self, delay: timedelta, *, is_fixed: bool) -> None:
        photo = self.create_photo(PhotoKind.AFTER, is_fixed=is_fixed)
        local_time = (self.reported_at + delay).astimezone(ZoneInfo(self.zone.plant.time_zone))
        scenario = self.scenario
        self.add_step(
            delay,
            self.assignee,
            "add_action",
            photo,
            actionId=str(self.generate_id()),
            description=scenario.fix if is_fixed else scenario.temporary_fix,
            controlType=(scenario.control_type if is_fixed else ControlType.ADMINISTRATIVE).value,
            rootCause=scenario.root_cause if is_fixed else None,
            beforePhotoIds=[],
            afterPhotoIds=[str(photo.id)],
            completedOn=local_time.date().isoformat(),
        )
        self.add_step(delay + timedelta(minutes=2), self.assignee, "submit_for_validation")
