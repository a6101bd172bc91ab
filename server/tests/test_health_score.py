from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.models.bike import Bike, BodyStyle
from app.services.health_score import DEFAULT_INTERVALS, compute_health

START_DATE = date(2026, 1, 31)
KMS = st.integers(0, 60_000)
DAY_COUNTS = st.integers(0, 1_500)


def build_bike(current_km, only_type=None, body_style=BodyStyle.STREET, has_record=True):
    """Return a bike whose every type was serviced at 0 km on START_DATE."""
    baseline = {"km": 0, "date": START_DATE.isoformat(), "has_record": has_record}
    disabled_types = [name for name in DEFAULT_INTERVALS if only_type and name != only_type]
    return Bike(
        current_km=current_km,
        body_style=body_style,
        service_baselines=dict.fromkeys(DEFAULT_INTERVALS, baseline),
        interval_overrides={name: {"km": 100, "is_enabled": False} for name in disabled_types},
    )


def compute_score(bike, day_count=0):
    return compute_health(bike, START_DATE + timedelta(days=day_count)).score


@pytest.mark.parametrize(
    ("km", "expected"), [(3_000, 100), (3_001, 85), (4_499, 85), (4_500, 80), (6_000, 75)]
)
def test_oil_penalty_by_km(km, expected):
    assert compute_score(build_bike(km, only_type="oil")) == expected


@pytest.mark.parametrize(("today", "expected"), [(date(2026, 7, 31), 100), (date(2026, 8, 1), 85)])
def test_oil_is_overdue_the_day_after_six_calendar_months(today, expected):
    assert compute_health(build_bike(0, only_type="oil"), today).score == expected


def test_scooter_has_no_chain_penalty():
    assert compute_score(build_bike(2_000, body_style=BodyStyle.SCOOTER)) == 100


@pytest.mark.parametrize("has_record", [True, False])
def test_score_is_provisional_without_records(has_record):
    health = compute_health(build_bike(0, has_record=has_record), START_DATE)
    assert health.is_provisional is not has_record


def test_most_urgent_item_is_first():
    item = compute_health(build_bike(1_180), START_DATE).items[0]
    assert (item.type, item.status, item.km_remaining) == ("chain", "overdue", -180)


@given(KMS, DAY_COUNTS)
def test_score_is_100_minus_the_penalties_with_a_floor_of_0(km, day_count):
    health = compute_health(build_bike(km), START_DATE + timedelta(days=day_count))
    assert health.score == max(0, 100 - sum(item.penalty for item in health.items))


@given(KMS, KMS, DAY_COUNTS, DAY_COUNTS)
def test_score_never_rises_with_km_or_time(km, extra_km, day_count, extra_day_count):
    later_score = compute_score(build_bike(km + extra_km), day_count + extra_day_count)
    assert later_score <= compute_score(build_bike(km), day_count)


@given(KMS, DAY_COUNTS)
def test_item_has_a_penalty_exactly_when_a_limit_is_exceeded(km, day_count):
    for item in compute_health(build_bike(km), START_DATE + timedelta(days=day_count)).items:
        is_exceeded = (item.km_remaining or 0) < 0 or (item.days_remaining or 0) < 0
        assert (item.penalty > 0) == is_exceeded
