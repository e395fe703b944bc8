"""The dashboard's figures computed from objects in memory, sharing no code with the server."""

from collections import Counter
from datetime import timedelta
from statistics import median
from zoneinfo import ZoneInfo

FINAL_STATUSES = ("Closed", "Invalid")


def get_local_date(hazard, field):
    value = getattr(hazard, field)
    return value and value.astimezone(ZoneInfo(hazard.plant.time_zone)).date()


def select_hazards(hazards, field, first_date, last_date):
    return [
        hazard
        for hazard in hazards
        if hazard.status != "Invalid"
        and (day := get_local_date(hazard, field))
        and first_date <= day <= last_date
    ]


def compute_compliance(hazards, due_field, done_field, dates, now):
    times = [
        (getattr(hazard, due_field), getattr(hazard, done_field))
        for hazard in select_hazards(hazards, due_field, *dates)
        if getattr(hazard, due_field) <= now
    ]
    on_time_count = sum(done_at is not None and done_at <= due_at for due_at, done_at in times)
    return {
        "dueCount": len(times),
        "onTimeCount": on_time_count,
        "lateCount": len(times) - on_time_count,
        "compliancePercent": round(100 * on_time_count / len(times), 1) if times else None,
    }


def compute_performance(hazards, dates, now):
    closures = select_hazards(hazards, "closed_at", *dates)
    seconds = [(hazard.closed_at - hazard.reported_at).total_seconds() for hazard in closures]
    return {
        "from": dates[0].isoformat(),
        "to": dates[1].isoformat(),
        "identifiedCount": len(select_hazards(hazards, "reported_at", *dates)),
        "closureCount": len(closures),
        "medianCloseMinutes": round(median(seconds) / 60) if seconds else None,
        "slaCompliance": compute_compliance(hazards, "close_due_at", "closed_at", dates, now),
        "ackCompliance": compute_compliance(hazards, "ack_due_at", "acknowledged_at", dates, now),
    }


def compute_weeks(hazards, first_date, last_date):
    days_by_week = {}
    for offset in range((last_date - first_date).days + 1):
        day = first_date + timedelta(days=offset)
        days_by_week.setdefault(day.isocalendar()[:2], []).append(day)

    weeks = []
    for days in days_by_week.values():
        identified = select_hazards(hazards, "reported_at", days[0], days[-1])
        weeks.append(
            {
                "from": days[0].isoformat(),
                "to": days[-1].isoformat(),
                "identifiedCount": len(identified),
                "highRiskCount": sum(hazard.risk == "High" for hazard in identified),
                "closedCount": len(select_hazards(hazards, "closed_at", days[0], days[-1])),
            }
        )
    return weeks


def is_overdue(hazard, now):
    return hazard.close_due_at < now or (not hazard.acknowledged_at and hazard.ack_due_at < now)


def compute_figures(hazards, first_date, last_date, now):
    """Return the response without its filters, and with each list of bars as a Counter."""
    identified = select_hazards(hazards, "reported_at", first_date, last_date)
    closures = select_hazards(hazards, "closed_at", first_date, last_date)
    open_now = [hazard for hazard in hazards if hazard.status not in FINAL_STATUSES]
    flagged_pairs = {(str(h.zone_id), h.category) for h in identified if h.recurring}

    previous_last_date = first_date - timedelta(days=1)
    previous_dates = (previous_last_date - (last_date - first_date), previous_last_date)
    previous = compute_performance(hazards, previous_dates, now)
    for name in ("slaCompliance", "ackCompliance"):
        previous[f"{name}Percent"] = previous.pop(name)["compliancePercent"]

    return {
        **compute_performance(hazards, (first_date, last_date), now),
        "previous": previous,
        "openCount": sum(h.status not in FINAL_STATUSES for h in identified),
        "closedCount": sum(h.status == "Closed" for h in identified),
        "olderOpenCount": sum(get_local_date(h, "reported_at") < first_date for h in open_now),
        "overdueCount": sum(is_overdue(h, now) for h in open_now),
        "weeks": compute_weeks(hazards, first_date, last_date),
        "openByRisk": Counter((h.risk,) for h in open_now),
        "byPlant": Counter((str(h.plant_id),) for h in identified),
        "byZone": Counter((str(h.zone_id),) for h in identified),
        "byCategory": Counter((h.category,) for h in identified),
        "byControlType": Counter((h.control_type,) for h in closures if h.control_type),
        "recurringZones": Counter(
            pair for h in identified if (pair := (str(h.zone_id), h.category)) in flagged_pairs
        ),
    }
