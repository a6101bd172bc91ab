from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from app.dependencies import DatabaseSession
from app.errors import ServiceUnavailableError
from app.migrations import get_head_revision
from app.schemas.common import Schema

router = APIRouter(tags=["status"])


class Status(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> Status:
    return Status()


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> Status:
    try:
        revision = await session.scalar(text("SELECT version_num FROM alembic_version"))
    except ProgrammingError:
        revision = None
    if revision != get_head_revision():
        raise ServiceUnavailableError(
            f"The database has revision={revision}; expected {get_head_revision()}."
        )
    return Status()
