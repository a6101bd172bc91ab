from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import AuditEntry
from app.models.rate_limit import RateLimitCounter
from app.models.user import AuthSession, User
from app.privacy import TableRule, match_column
from app.resources import Resources


async def _delete_counters(session: AsyncSession, _: Resources, user_id: UUID) -> None:
    """Delete the rate-limit counters that have user_id in their key."""
    has_user_id = col(RateLimitCounter.key).contains(str(user_id))
    await session.exec(delete(RateLimitCounter).where(has_user_id))


async def _clear_audit_target(session: AsyncSession, _: Resources, user_id: UUID) -> None:
    is_target = col(AuditEntry.target_id) == user_id
    await session.exec(update(AuditEntry).where(is_target).values(target_id=None, reason=""))


RULES = [
    TableRule(
        User, match_column(User.id), excluded_columns=["password_hash"], erase=_delete_counters
    ),
    TableRule(AuthSession, match_column(AuthSession.user_id), excluded_columns=["id"]),
    TableRule(
        AuditEntry,
        match_column(AuditEntry.operator_id, AuditEntry.target_id),
        excluded_columns=["operator_id"],
        erase=_clear_audit_target,
    ),
]
