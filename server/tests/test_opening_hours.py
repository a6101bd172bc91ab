from datetime import UTC, date, datetime

from app.services.opening_hours import is_open_at, list_open_intervals
from tests.partner_support import build_daily_hours, build_partner

MONDAY = date(2026, 6, 15)


def build_instant(hour, day=15):
    return datetime(2026, 6, day, hour, tzinfo=UTC)


def test_a_break_splits_the_day():
    hours = [
        {"weekday": 0, "opens_min": 480, "closes_min": 720},
        {"weekday": 0, "opens_min": 780, "closes_min": 1080},
    ]
    assert list_open_intervals(build_partner(weekly_hours=hours), MONDAY) == [
        (build_instant(11), build_instant(15)),
        (build_instant(16), build_instant(21)),
    ]


def test_hours_are_in_the_time_zone_of_the_partner():
    partner = build_partner(time_zone="America/Manaus")
    assert list_open_intervals(partner, MONDAY) == [(build_instant(12), build_instant(22))]


def test_a_period_may_end_at_midnight():
    partner = build_partner(weekly_hours=build_daily_hours(20, 24))
    assert list_open_intervals(partner, MONDAY) == [(build_instant(23), build_instant(3, day=16))]


def test_a_closure_includes_both_of_its_dates():
    partner = build_partner(closures=[{"start_date": "2026-06-16", "end_date": "2026-06-17"}])
    open_days = [day for day in range(15, 19) if list_open_intervals(partner, date(2026, 6, day))]
    assert open_days == [15, 18]


def test_the_closing_instant_is_not_open():
    partner = build_partner()
    assert is_open_at(partner, build_instant(11))
    assert not is_open_at(partner, build_instant(21))
