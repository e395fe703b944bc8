"""SLA arithmetic. All hours are elapsed hours from `reported_at`."""

from datetime import datetime, timedelta
from enum import StrEnum

from cordon.common.compiled_queries import CompiledQuery
from cordon.hazards.choices import FINAL_STATUSES, Risk, TimerStage
from cordon.hazards.models import Hazard, SlaSetting

DEFAULT_WARN_PERCENT = 75
DEFAULT_ACK_AND_CLOSE_HOURS = {
    Risk.HIGH: (2, 24),
    Risk.MEDIUM: (24, 7 * 24),
    Risk.LOW: (72, 30 * 24),
}
SLA_SETTINGS_QUERY = CompiledQuery(SlaSetting.objects.all())


class Timer(StrEnum):
    ACK = "ack"
    CLOSE = "close"


def get_default_sla_setting(risk: str) -> SlaSetting:
    ack_hours, close_hours = DEFAULT_ACK_AND_CLOSE_HOURS[Risk(risk)]
    return SlaSetting(
        risk=risk, ack_hours=ack_hours, close_hours=close_hours, warn_percent=DEFAULT_WARN_PERCENT
    )


def get_sla_settings() -> dict[str, SlaSetting]:
    """Return the setting in force for each risk, highest risk first."""
    stored = {setting.risk: setting for setting in SLA_SETTINGS_QUERY.fetch_instances()}
    return {risk: stored.get(risk) or get_default_sla_setting(risk) for risk in Risk.values}


def get_running_timers(hazard: Hazard) -> list[Timer]:
    if hazard.status in FINAL_STATUSES:
        return []
    return [Timer.CLOSE] if hazard.acknowledged_at else [Timer.ACK, Timer.CLOSE]


def get_notified_stage(hazard: Hazard, timer: Timer) -> int:
    return hazard.ack_stage if timer is Timer.ACK else hazard.close_stage


def set_notified_stage(hazard: Hazard, timer: Timer, stage: int) -> None:
    if timer is Timer.ACK:
        hazard.ack_stage = stage
    else:
        hazard.close_stage = stage


def compute_threshold_times(hazard: Hazard, timer: Timer) -> dict[TimerStage, datetime]:
    window = timedelta(hours=hazard.ack_hours if timer is Timer.ACK else hazard.close_hours)
    return {
        TimerStage.WARNED: hazard.reported_at + window * hazard.warn_percent / 100,
        TimerStage.LEVEL_1: hazard.reported_at + window,
        TimerStage.LEVEL_2: hazard.reported_at + window * 1.5,
    }


def compute_reached_stage(hazard: Hazard, timer: Timer, now: datetime) -> TimerStage:
    thresholds = compute_threshold_times(hazard, timer)
    return max((stage for stage, at in thresholds.items() if at <= now), default=TimerStage.NONE)


def compute_next_threshold_at(hazard: Hazard) -> datetime | None:
    """Return the earliest threshold of a running timer that has not been notified."""
    return min(
        (
            at
            for timer in get_running_timers(hazard)
            for stage, at in compute_threshold_times(hazard, timer).items()
            if stage > get_notified_stage(hazard, timer)
        ),
        default=None,
    )


def apply_sla_setting(hazard: Hazard, setting: SlaSetting, now: datetime) -> None:
    """Set the hours and due times. A threshold that now lies in the future can fire again."""
    hazard.ack_hours = setting.ack_hours
    hazard.close_hours = setting.close_hours
    hazard.warn_percent = setting.warn_percent
    hazard.ack_due_at = hazard.reported_at + timedelta(hours=setting.ack_hours)
    hazard.close_due_at = hazard.reported_at + timedelta(hours=setting.close_hours)
    for timer in Timer:
        stage = min(get_notified_stage(hazard, timer), compute_reached_stage(hazard, timer, now))
        set_notified_stage(hazard, timer, stage)
    hazard.next_threshold_at = compute_next_threshold_at(hazard)
