"""The 12-month projection of a FIPE value."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

from app.schemas.common import CENT
from app.schemas.fipe import FipeQuotePublic, Projection

MIN_QUOTE_COUNT = 3
MONTHS_PER_YEAR = 12


def compute_projection(quotes: Sequence[FipeQuotePublic]) -> Projection | None:
    """Compound the mean monthly change of quotes, which are ordered oldest first."""
    if len(quotes) < MIN_QUOTE_COUNT:
        return None
    changes = [_compute_monthly_change(earlier, later) for earlier, later in pairwise(quotes)]
    monthly_rate = sum(changes, Decimal(0)) / len(changes)
    yearly_factor = (1 + monthly_rate) ** MONTHS_PER_YEAR
    return Projection(
        monthly_rate=float(monthly_rate),
        yearly_rate=float(yearly_factor - 1),
        value_brl=(quotes[-1].value_brl * yearly_factor).quantize(CENT, ROUND_HALF_UP),
    )


def _compute_monthly_change(earlier: FipeQuotePublic, later: FipeQuotePublic) -> Decimal:
    """A change across a gap of n months counts as its n-th root."""
    month_count = _get_month_index(later) - _get_month_index(earlier)
    return (later.value_brl / earlier.value_brl) ** (Decimal(1) / month_count) - 1


def _get_month_index(quote: FipeQuotePublic) -> int:
    year, month = quote.reference_month.split("-")
    return int(year) * MONTHS_PER_YEAR + int(month)
