"""The transition table and the risk matrix. `export_workflow` hands both to the app."""

from dataclasses import dataclass
from enum import StrEnum

from cordon.hazards import limits
from cordon.hazards.choices import OPEN_STATUSES, Risk, Status


class ChangeType(StrEnum):
    CREATE_HAZARD = "create_hazard"
    REVIEW_HAZARD = "review_hazard"
    REJECT_HAZARD = "reject_hazard"
    ASSIGN_HAZARD = "assign_hazard"
    ACKNOWLEDGE_HAZARD = "acknowledge_hazard"
    ADD_ACTION = "add_action"
    SUBMIT_FOR_VALIDATION = "submit_for_validation"
    RETURN_HAZARD = "return_hazard"
    CLOSE_HAZARD = "close_hazard"
    ADD_COMMENT = "add_comment"
    CONFIRM_HAZARD = "confirm_hazard"
    RECORD_FIRST_RESPONSE = "record_first_response"


class Actor(StrEnum):
    ANYONE = "anyone"
    # Anyone who may open the hazard.
    VIEWER = "viewer"
    # Anyone who may see the hazard's summary.
    PLANT_MEMBER = "plant_member"
    IN_CHARGE = "in_charge"
    ASSIGNEE = "assignee"
    EHS = "ehs"
    # The plant's EHS, or an admin when the hazard has admin_may_validate.
    VALIDATOR = "validator"


@dataclass(frozen=True)
class Transition:
    actor: Actor
    from_statuses: tuple[Status, ...]
    # None leaves the status unchanged.
    to_status: Status | None = None
    is_versioned: bool = True


TRANSITIONS = {
    ChangeType.CREATE_HAZARD: Transition(Actor.ANYONE, (), Status.REPORTED),
    ChangeType.REVIEW_HAZARD: Transition(Actor.EHS, (Status.REPORTED,), Status.ASSIGNED),
    ChangeType.REJECT_HAZARD: Transition(Actor.EHS, (Status.REPORTED,), Status.INVALID),
    ChangeType.ASSIGN_HAZARD: Transition(
        Actor.EHS, (Status.ASSIGNED, Status.ACKNOWLEDGED, Status.RETURNED)
    ),
    ChangeType.ACKNOWLEDGE_HAZARD: Transition(
        Actor.ASSIGNEE, (Status.ASSIGNED,), Status.ACKNOWLEDGED
    ),
    ChangeType.ADD_ACTION: Transition(
        Actor.ASSIGNEE, (Status.ACKNOWLEDGED, Status.RETURNED), Status.ACKNOWLEDGED
    ),
    ChangeType.SUBMIT_FOR_VALIDATION: Transition(
        Actor.ASSIGNEE, (Status.ACKNOWLEDGED,), Status.PENDING_VALIDATION
    ),
    ChangeType.RETURN_HAZARD: Transition(
        Actor.VALIDATOR, (Status.PENDING_VALIDATION,), Status.RETURNED
    ),
    ChangeType.CLOSE_HAZARD: Transition(
        Actor.VALIDATOR, (Status.PENDING_VALIDATION,), Status.CLOSED
    ),
    ChangeType.ADD_COMMENT: Transition(Actor.VIEWER, tuple(Status), is_versioned=False),
    # These two can be made offline and arrive after the hazard has moved on.
    ChangeType.CONFIRM_HAZARD: Transition(Actor.PLANT_MEMBER, tuple(Status), is_versioned=False),
    ChangeType.RECORD_FIRST_RESPONSE: Transition(
        Actor.IN_CHARGE, OPEN_STATUSES, is_versioned=False
    ),
}


def suggest_risk(likelihood: int, severity: int) -> Risk:
    score = likelihood * severity
    if score >= 15:
        return Risk.HIGH
    if score >= 8 or severity == limits.RISK_SCALE.max:
        return Risk.MEDIUM
    return Risk.LOW


def is_risk_lowered(old_risk: str, new_risk: str) -> bool:
    return Risk.values.index(new_risk) > Risk.values.index(old_risk)
