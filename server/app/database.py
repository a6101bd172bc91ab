"""The connection pool and the sessions that use it."""

import asyncio
import zlib
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from asyncpg import PostgresError
from sqlalchemy import URL, NullPool, func, make_url, select
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ServiceUnavailableError
from app.settings import DatabaseSettings

CommitCallback = Callable[[], Awaitable[None]]
CONNECT_ARGUMENTS = {"timeout": 5}


def build_driver_url(database_url: str) -> URL:
    """Convert a libpq-style database_url to the URL of the asyncpg driver."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    if "sslmode" not in url.query:
        return url
    ssl_query = {"ssl": str(url.query["sslmode"])}
    return url.difference_update_query(["sslmode"]).update_query_dict(ssl_query)


def run_after_commit(session: AsyncSession, callback: CommitCallback) -> None:
    """Await callback once the transaction of session has committed and its connection is free."""
    session.info.setdefault("commit_callbacks", []).append(callback)


async def _connect_session(session: AsyncSession) -> None:
    try:
        await session.connection()
    except (OSError, PostgresError) as error:
        raise ServiceUnavailableError(
            f"Cannot connect to the database: {type(error).__name__}."
        ) from error


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.url = build_driver_url(settings.database_url.get_secret_value())
        self.engine = create_async_engine(
            self.url,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            hide_parameters=True,
            connect_args=CONNECT_ARGUMENTS,
        )
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._lock_engine = create_async_engine(
            self.url, poolclass=NullPool, connect_args=CONNECT_ARGUMENTS
        ).execution_options(isolation_level="AUTOCOMMIT")
        # The pool does not serve waiters in order, so some starve under load; a semaphore does.
        self._pool_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_reader(self) -> AsyncIterator[AsyncSession]:
        """Yield an autocommit session, which saves the BEGIN and COMMIT round trips."""
        async with self._pool_semaphore, AsyncSession(self._autocommit_engine) as session:
            await _connect_session(session)
            yield session

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on exit and rolls back on an exception.

        Never open a session inside another: nested sessions can exhaust the pool and deadlock.
        """
        session = AsyncSession(self.engine, expire_on_commit=False)
        async with self._pool_semaphore, session, session.begin():
            await _connect_session(session)
            yield session
        for callback in session.info.get("commit_callbacks", []):
            await callback()

    @asynccontextmanager
    async def try_advisory_lock(self, name: str) -> AsyncIterator[bool]:
        """Yield whether this process holds the lock called name.

        The lock has its own connection outside the pool and is released if the process dies.
        """
        async with self._lock_engine.connect() as connection:
            key = zlib.crc32(name.encode())
            is_acquired = bool(await connection.scalar(select(func.pg_try_advisory_lock(key))))
            yield is_acquired
            if is_acquired:
                await connection.execute(select(func.pg_advisory_unlock(key)))

    async def close(self) -> None:
        await self.engine.dispose()
