from decimal import Decimal

import pytest

from app.schemas.fipe import FipeQuotePublic
from app.services.depreciation import compute_projection


def build_quotes(*values):
    """Return consecutive months of 2026; None leaves a gap."""
    return [
        FipeQuotePublic(
            fipe_code="811147-2", year=2021, reference_month=f"2026-{month:02}", value_brl=value
        )
        for month, value in enumerate(values, start=1)
        if value is not None
    ]


def test_projection_compounds_the_mean_monthly_change():
    projection = compute_projection(build_quotes(20_000, 19_800, 19_602))
    assert projection.monthly_rate == pytest.approx(-0.01)
    assert projection.yearly_rate == pytest.approx(-0.1136, abs=0.00005)
    assert projection.value_brl == Decimal("17374.92")


@pytest.mark.parametrize("quote_count", [0, 1, 2])
def test_fewer_than_three_quotes_have_no_projection(quote_count):
    assert compute_projection(build_quotes(*[20_000] * quote_count)) is None


def test_equal_quotes_have_a_zero_rate():
    projection = compute_projection(build_quotes(*[20_000] * 12))
    assert (projection.yearly_rate, projection.value_brl) == (0, 20_000)


def test_change_across_a_missing_month_counts_as_its_square_root():
    projection = compute_projection(build_quotes(20_000, None, 19_602, Decimal("19405.98")))
    assert projection.monthly_rate == pytest.approx(-0.01)


def test_rising_quotes_have_a_positive_rate():
    assert compute_projection(build_quotes(10_000, 10_100, 10_201)).monthly_rate == pytest.approx(
        0.01
    )
