from cordon.accounts.models import User
from cordon.administration.errors import ErrorCode, RuleViolationError
from cordon.administration.models import AuditAction, AuditTargetType
from cordon.administration.services.audit import (
    RecordChange,
    Snapshot,
    compare_snapshots,
    record_changes,
)
from cordon.administration.services.transactions import lock_administration
from cordon.hazards.models import SlaSetting
from cordon.hazards.timers import get_sla_settings


def update_sla_setting(
    *, actor: User, risk: str, ack_hours: int, close_hours: int, warn_percent: int
) -> SlaSetting:
    """Existing hazards keep the hours that were in force when they were received."""
    if ack_hours > close_hours:
        raise RuleViolationError(ErrorCode.ACK_AFTER_CLOSE, "ackHours")
    with lock_administration():
        setting = get_sla_settings()[risk]
        old_snapshot = _create_snapshot(setting)
        setting.ack_hours = ack_hours
        setting.close_hours = close_hours
        setting.warn_percent = warn_percent
        setting.save()
        changes = compare_snapshots(old_snapshot, _create_snapshot(setting))
        change = RecordChange(AuditAction.UPDATED, AuditTargetType.SLA_SETTING, None, risk, changes)
        record_changes(actor=actor, changes=[change])
    return setting


def _create_snapshot(setting: SlaSetting) -> Snapshot:
    return {
        "ackHours": str(setting.ack_hours),
        "closeHours": str(setting.close_hours),
        "warnPercent": str(setting.warn_percent),
    }
