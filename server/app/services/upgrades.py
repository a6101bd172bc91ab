from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now, get_today
from app.errors import DomainError
from app.gateways.language_model import LanguageModelClient, LanguageModelError
from app.models.bike import Bike
from app.models.upgrade import UpgradeResult
from app.resources import Resources
from app.schemas.upgrade import (
    UpgradeIdeas,
    UpgradeRequest,
    UpgradeResultPublic,
    UpgradeSuggestion,
)
from app.services.bike_access import get_own_bike
from app.services.throttling import Throttle, throttle_failures
from app.services.upgrade_prompt import (
    INSTRUCTIONS,
    REPLY_SCHEMA,
    build_user_content,
    parse_suggestions,
)
from app.services.upgrade_quota import DAILY_LIMIT, count_requests_left, reserve_request

# A failure does not use the daily quota, but it still costs a call to the model.
MODEL_FAILURES_PER_USER = Throttle("upgrade_failures", 20, timedelta(hours=1))


class SuggestionsUnavailableError(DomainError):
    code = "suggestions_unavailable"
    status_code = 503


async def get_ideas(session: AsyncSession, owner_id: UUID, bike_id: UUID) -> UpgradeIdeas:
    await get_own_bike(session, owner_id, bike_id)
    return await _build_ideas(session, owner_id, await session.get(UpgradeResult, bike_id))


async def generate_ideas(
    resources: Resources, owner_id: UUID, bike_id: UUID, request: UpgradeRequest
) -> UpgradeIdeas:
    """Ask the model and replace the bike's last result. A failure keeps it and the daily quota."""
    async with resources.database.open_reader() as session:
        bike = await get_own_bike(session, owner_id, bike_id)
    async with reserve_request(resources.database, owner_id):
        async with throttle_failures(resources, {MODEL_FAILURES_PER_USER: str(owner_id)}):
            suggestions = await _fetch_suggestions(resources.gateways.language_model, bike, request)
        result = UpgradeResult(
            bike_id=bike_id,
            budget_band=request.budget_band,
            riding_style=request.riding_style,
            suggestions=[suggestion.model_dump() for suggestion in suggestions],
            generated_at=get_now(),
        )
        async with resources.database.open_transaction() as session:
            # The lock orders concurrent results, and fails if the bike was deleted meanwhile.
            await get_own_bike(session, owner_id, bike_id, for_update=True)
            return await _build_ideas(session, owner_id, await session.merge(result))


async def _fetch_suggestions(
    client: LanguageModelClient | None, bike: Bike, request: UpgradeRequest
) -> list[UpgradeSuggestion]:
    if client is None:
        raise SuggestionsUnavailableError("LANGUAGE_MODEL_URL is not set.")
    content = build_user_content(bike, request, get_today())
    try:
        reply = await client.fetch_json(INSTRUCTIONS, content, "upgrade_suggestions", REPLY_SCHEMA)
    except LanguageModelError as error:
        raise SuggestionsUnavailableError(str(error)) from error
    suggestions = parse_suggestions(reply)
    if not suggestions:
        raise SuggestionsUnavailableError("The model's reply holds no valid suggestion.")
    return suggestions


async def _build_ideas(
    session: AsyncSession, owner_id: UUID, result: UpgradeResult | None
) -> UpgradeIdeas:
    return UpgradeIdeas(
        result=UpgradeResultPublic.model_validate(result) if result else None,
        requests_left=await count_requests_left(session, owner_id),
        daily_limit=DAILY_LIMIT,
    )
