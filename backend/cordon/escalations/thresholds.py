from datetime import datetime
from typing import NamedTuple

from cordon.hazards import timers
from cordon.hazards.choices import TimerStage
from cordon.hazards.models import Hazard

LEVEL_BY_STAGE = {TimerStage.WARNED: 0, TimerStage.LEVEL_1: 1, TimerStage.LEVEL_2: 2}


class Crossing(NamedTuple):
    """A threshold that a hazard's timer has passed and that nobody has been told of."""

    hazard: Hazard
    timer: timers.Timer
    stage: TimerStage


def advance_timers(hazard: Hazard, now: datetime) -> list[Crossing]:
    """Move the unsaved hazard past every threshold up to now, and return those to notify."""
    crossings = []
    for timer in timers.get_running_timers(hazard):
        reached_stage = timers.compute_reached_stage(hazard, timer, now)
        stages = list_new_stages(timers.get_notified_stage(hazard, timer), reached_stage)
        if stages:
            crossings += [Crossing(hazard, timer, stage) for stage in stages]
            timers.set_notified_stage(hazard, timer, reached_stage)
            hazard.escalation_level = max(hazard.escalation_level, LEVEL_BY_STAGE[reached_stage])
    hazard.next_threshold_at = timers.compute_next_threshold_at(hazard)
    return crossings


def list_new_stages(notified_stage: int, reached_stage: TimerStage) -> list[TimerStage]:
    stages = [stage for stage in LEVEL_BY_STAGE if notified_stage < stage <= reached_stage]
    if reached_stage == TimerStage.WARNED:
        return stages
    # "Due soon" is false once the hazard is overdue.
    return [stage for stage in stages if stage != TimerStage.WARNED]
