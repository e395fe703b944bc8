import hashlib
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from cordon.hazards.visibility import Scope

LAST_HAZARD_ID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """A position in (change_sequence, id) order. It is opaque to the phone."""

    # Identifies the epoch and the scope in which the position is valid.
    fingerprint: str
    # The counter at the start of the full pull. A hazard changed since is sent whatever its age.
    baseline: int
    change_sequence: int
    hazard_id: UUID

    def encode(self) -> str:
        return f"{self.fingerprint}.{self.baseline}.{self.change_sequence}.{self.hazard_id.hex}"

    @classmethod
    def decode(cls, text: str) -> Self | None:
        try:
            fingerprint, baseline, change_sequence, hazard_id = text.split(".")
            return cls(fingerprint, int(baseline), int(change_sequence), UUID(hazard_id))
        except ValueError:
            return None


def compute_fingerprint(epoch: UUID, scope: Scope) -> str:
    values = [epoch, scope.user.id, *scope.user.roles, *scope.plant_ids, *scope.zone_ids]
    return hashlib.sha256(" ".join(sorted(map(str, values))).encode()).hexdigest()[:16]
