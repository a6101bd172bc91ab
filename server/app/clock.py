"""The current instant and calendar date."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

SAO_PAULO = ZoneInfo("America/Sao_Paulo")
EASTERNMOST_TIME_ZONE = ZoneInfo("America/Noronha")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the date in São Paulo, which defines daily and monthly periods."""
    return datetime.now(SAO_PAULO).date()


def get_start_of_today() -> datetime:
    return datetime.combine(get_today(), time.min, SAO_PAULO)


def get_latest_local_date() -> date:
    """Return the latest date that is today anywhere in Brazil."""
    return datetime.now(EASTERNMOST_TIME_ZONE).date()


def format_month(day: date) -> str:
    return day.strftime("%Y-%m")
