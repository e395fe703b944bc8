from cordon.hazards.models.change_counter import ChangeCounter
from cordon.hazards.models.children import Action, Comment, Confirmation, Event, Photo
from cordon.hazards.models.escalation import Escalation
from cordon.hazards.models.hazard import Hazard, format_ref_no
from cordon.hazards.models.sla_setting import SlaSetting

__all__ = [
    "Action",
    "ChangeCounter",
    "Comment",
    "Confirmation",
    "Escalation",
    "Event",
    "Hazard",
    "Photo",
    "SlaSetting",
    "format_ref_no",
]
