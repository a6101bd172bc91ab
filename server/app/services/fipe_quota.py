"""The daily limit on requests to the FIPE provider."""

from datetime import timedelta

from app.clock import get_start_of_today
from app.gateways.fipe import FipeUnavailableError
from app.resources import Resources
from app.services.rate_limits import try_increment_counter

# The refresh job stops at this share of the quota, so that the pickers keep working.
JOB_QUOTA_SHARE = 0.8


async def reserve_fipe_request(resources: Resources, quota_share: float = 1) -> None:
    limit = int(resources.settings.fipe_daily_quota * quota_share)
    expires_at = get_start_of_today() + timedelta(days=1)
    async with resources.database.open_transaction() as session:
        is_reserved = await try_increment_counter(session, "fipe", limit, expires_at)
    if not is_reserved:
        raise FipeUnavailableError(f"The daily FIPE quota of {limit} requests is used up.")
