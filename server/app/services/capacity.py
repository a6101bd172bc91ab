"""Whether a time range has free capacity. Every range is half-open: [start, end)."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from app.models.partner import Partner, Service


@dataclass(frozen=True)
class Hold:
    """Capacity that a booking or a time block uses."""

    start: datetime
    end: datetime
    service_id: UUID | None
    blocks_all_services: bool = False


def has_capacity(
    partner: Partner, service: Service, holds: Sequence[Hold], start: datetime, end: datetime
) -> bool:
    overlapping_holds = [hold for hold in holds if hold.start < end and start < hold.end]
    if any(hold.blocks_all_services for hold in overlapping_holds):
        return False
    if partner.bay_count is not None and _count_peak_usage(overlapping_holds) >= partner.bay_count:
        return False
    service_holds = [hold for hold in overlapping_holds if hold.service_id == service.id]
    return _count_peak_usage(service_holds) < service.capacity


def _count_peak_usage(holds: Sequence[Hold]) -> int:
    """Return the largest number of simultaneous holds; consecutive holds share one unit."""
    return max(
        (sum(other.start <= hold.start < other.end for other in holds) for hold in holds), default=0
    )
