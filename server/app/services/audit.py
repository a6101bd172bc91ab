"""The log of operator actions."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.audit import AuditEntry


async def record_audit(
    session: AsyncSession, operator_id: UUID, action: str, target_id: UUID, reason: str = ""
) -> None:
    session.add(
        AuditEntry(operator_id=operator_id, action=action, target_id=target_id, reason=reason)
    )
    await session.flush()
