from uuid import UUID

from sqlmodel import Field

from app.models.base import Record


class AuditEntry(Record, table=True):
    """One action of an operator. Erasure clears the id of the erased operator or target."""

    __tablename__ = "audit_entries"

    operator_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    action: str
    # The id of a row in the table that action implies.
    target_id: UUID | None = Field(index=True)
    reason: str = ""
