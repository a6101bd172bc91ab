"""Erases the rows and files of closed accounts, by the rules in app.privacy."""

from uuid import UUID

import structlog
from sqlmodel import col, delete, select, update

from app.models.media import Media
from app.models.user import User
from app.privacy import list_table_rules
from app.resources import Resources
from app.services.media import delete_media

logger = structlog.get_logger()


async def erase_closed_accounts(resources: Resources) -> None:
    statement = select(User.id).where(col(User.delete_requested_at).is_not(None))
    async with resources.database.open_reader() as session:
        user_ids = (await session.exec(statement)).all()
    for user_id in user_ids:
        try:
            await _erase_user(resources, user_id)
        except Exception:
            # One account must not block the others. The next run retries it.
            logger.exception("erasure_failed", user_id=str(user_id))


async def _erase_user(resources: Resources, user_id: UUID) -> None:
    async with resources.database.open_transaction() as session:
        for rule in list_table_rules():
            if rule.anonymized_values:
                statement = update(rule.model).where(rule.match_user(user_id))
                await session.exec(statement.values(**rule.anonymized_values))
            if rule.erase:
                await rule.erase(session, resources, user_id)
        await delete_media(session, resources.media_storage, col(Media.owner_id) == user_id)
        await session.exec(delete(User).where(col(User.id) == user_id))
