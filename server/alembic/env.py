"""Runs the migrations against DATABASE_URL, or the URL that app.migrations passes in."""

import asyncio
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection, NullPool, TypeDecorator
from sqlalchemy.ext.asyncio import create_async_engine

from app.database import build_driver_url
from app.models import load_metadata
from app.settings import DatabaseSettings


def render_item(kind: str, item: Any, _: Any) -> str | Literal[False]:
    """Render SQLModel's column types and enums as the plain SQLAlchemy types that they wrap."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if kind == "type" and hasattr(item, "enums"):
        return f"sa.String(length={item.length})"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


database_url = context.config.attributes.get("database_url")
asyncio.run(connect_and_migrate(database_url or DatabaseSettings().database_url.get_secret_value()))
