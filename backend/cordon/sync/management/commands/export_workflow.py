import json
from typing import Any

from django.core.management.base import BaseCommand

from cordon.common.parsers import MAX_JSON_BYTES
from cordon.hazards import limits
from cordon.hazards.choices import OPEN_STATUSES, Category, ControlType, Risk, Status
from cordon.hazards.workflow import TRANSITIONS, suggest_risk
from cordon.sync.push import MAX_CHANGE_COUNT


class Command(BaseCommand):
    help = "Print the transition table, the input limits and the risk matrix as JSON, for the app."

    def handle(self, *args: Any, **options: Any) -> None:
        scale = range(limits.RISK_SCALE.min, limits.RISK_SCALE.max + 1)
        workflow = {
            "statuses": Status.values,
            "openStatuses": OPEN_STATUSES,
            "risks": Risk.values,
            "categories": Category.values,
            "controlTypes": ControlType.values,
            "transitions": {
                change_type: {
                    "actor": transition.actor,
                    "from": transition.from_statuses,
                    "to": transition.to_status,
                    "versioned": transition.is_versioned,
                }
                for change_type, transition in TRANSITIONS.items()
            },
            "limits": {
                "description": limits.DESCRIPTION._asdict(),
                "actionDescription": limits.ACTION_DESCRIPTION._asdict(),
                "note": limits.NOTE._asdict(),
                "returnNote": limits.RETURN_NOTE._asdict(),
                "comment": limits.COMMENT._asdict(),
                "hazardPhotos": limits.HAZARD_PHOTOS._asdict(),
                "beforePhotos": limits.BEFORE_PHOTOS._asdict(),
                "afterPhotos": limits.AFTER_PHOTOS._asdict(),
                "riskScale": limits.RISK_SCALE._asdict(),
                "maxFutureDays": limits.MAX_FUTURE_DAYS,
                "maxPhotoBytes": limits.MAX_PHOTO_BYTES,
                "maxPushChanges": MAX_CHANGE_COUNT,
                "maxPushBytes": MAX_JSON_BYTES,
            },
            "riskMatrix": [
                [suggest_risk(likelihood, severity) for severity in scale] for likelihood in scale
            ],
        }
        self.stdout.write(json.dumps(workflow, indent=2))
