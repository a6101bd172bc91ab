"""Redemption codes, which partner staff check and mark as used."""

import re
import secrets
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import SAO_PAULO, get_now
from app.errors import DomainError
from app.models.partner import Partner
from app.models.reward import Redemption
from app.models.user import IS_USER_VISIBLE, User
from app.schemas.reward import RewardCodePublic
from app.services.events import publish_event
from app.services.partner_access import get_staff_partner

# Without 0, O, 1, I and L, which are confused when a code is read aloud or typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


class RewardCodeUnknownError(DomainError):
    code = "reward_code_unknown"
    status_code = 404


class RewardCodeOfAnotherPartnerError(DomainError):
    code = "reward_code_of_another_partner"
    status_code = 409


class RewardCodeUsedError(DomainError):
    code = "reward_code_used"
    status_code = 409


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def inspect_code(session: AsyncSession, staff_id: UUID, typed_code: str) -> RewardCodePublic:
    partner = await get_staff_partner(session, staff_id)
    redemption, rider_name = await _get_accepted_redemption(session, partner, typed_code)
    return _build_public_code(redemption, rider_name, partner)


async def use_code(session: AsyncSession, staff_id: UUID, typed_code: str) -> RewardCodePublic:
    partner = await get_staff_partner(session, staff_id)
    redemption, rider_name = await _get_accepted_redemption(
        session, partner, typed_code, for_update=True
    )
    if redemption.used_at:
        raise RewardCodeUsedError(
            f"The code was used at {redemption.used_at.isoformat()}.",
            date=redemption.used_at.astimezone(SAO_PAULO).date().isoformat(),
        )
    redemption.used_at = get_now()
    redemption.used_at_partner_id = partner.id
    payload = {"redemptionId": str(redemption.id)}
    await publish_event(session, [redemption.user_id], "redemption.used", payload)
    return _build_public_code(redemption, rider_name, partner)


def _build_public_code(
    redemption: Redemption, rider_name: str, partner: Partner
) -> RewardCodePublic:
    is_used_here = redemption.used_at_partner_id == partner.id
    return RewardCodePublic(
        **redemption.model_dump(), rider_name=rider_name, is_used_here=is_used_here
    )


async def _get_accepted_redemption(
    session: AsyncSession, partner: Partner, typed_code: str, *, for_update: bool = False
) -> tuple[Redemption, str]:
    """Return the redemption of typed_code and its rider's name, if partner may accept it."""
    code = re.sub(r"[^A-Z0-9]", "", typed_code.upper())
    statement = (
        select(Redemption, User.name)
        .join(User, col(User.id) == Redemption.user_id)
        .where(Redemption.code == code, IS_USER_VISIBLE)
    )
    if for_update:
        statement = statement.with_for_update(of=Redemption)
    row = (await session.exec(statement)).first()
    if row is None:
        raise RewardCodeUnknownError("No redemption has this code.")
    redemption, rider_name = row
    if redemption.partner_id not in (None, partner.id):
        raise RewardCodeOfAnotherPartnerError(f"partnerId={partner.id} cannot accept this code.")
    return redemption, rider_name
