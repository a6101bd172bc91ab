"""When a partner is open. Pure functions."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.models.partner import Partner


def list_open_intervals(partner: Partner, day: date) -> list[tuple[datetime, datetime]]:
    """Return the ordered [start, end) UTC intervals of day, a date in the partner's time zone."""
    iso_day = day.isoformat()
    if any(closure["start_date"] <= iso_day <= closure["end_date"] for closure in partner.closures):
        return []
    midnight = datetime.combine(day, time.min, ZoneInfo(partner.time_zone))
    return [
        (_add_minutes(midnight, period["opens_min"]), _add_minutes(midnight, period["closes_min"]))
        for period in partner.weekly_hours
        if period["weekday"] == day.weekday()
    ]


def get_local_date(partner: Partner, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(partner.time_zone)).date()


def is_open_at(partner: Partner, instant: datetime) -> bool:
    intervals = list_open_intervals(partner, get_local_date(partner, instant))
    return any(start <= instant < end for start, end in intervals)


def _add_minutes(midnight: datetime, minute_count: int) -> datetime:
    return (midnight + timedelta(minutes=minute_count)).astimezone(UTC)
