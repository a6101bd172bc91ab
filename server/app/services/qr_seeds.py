"""Issues and rotates the seed that signs a user's identity codes."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.models.qr_seed import QrSeed
from app.services.events import publish_event

SEED_BYTES = 32
SEED_LIFETIME = timedelta(hours=24)


async def renew_qr_seed(session: AsyncSession, user_id: UUID) -> QrSeed:
    """Return the seed of user_id, creating it if necessary, and restart its SEED_LIFETIME."""
    now = get_now()
    statement = (
        insert(QrSeed)
        .values(user_id=user_id, seed=secrets.token_hex(SEED_BYTES), fetched_at=now)
        .on_conflict_do_update(index_elements=["user_id"], set_={"fetched_at": now})
        .returning(QrSeed)
    )
    qr_seed: QrSeed = (await session.exec(statement)).scalar_one()
    return qr_seed


async def rotate_qr_seed(session: AsyncSession, user_id: UUID) -> None:
    """Invalidate every code of user_id. The next renew_qr_seed creates a new seed."""
    await session.exec(delete(QrSeed).where(col(QrSeed.user_id) == user_id))
    await publish_event(session, [user_id], "qr_seed.rotated", {})
