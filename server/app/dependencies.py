"""FastAPI dependencies. Each is async, because FastAPI runs a sync dependency in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from app.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield an autocommit session for GET and one transaction for every other method."""
    database = (await get_resources(request)).database
    is_read = request.method == "GET"
    async with database.open_reader() if is_read else database.open_transaction() as session:
        yield session


AppResources = Annotated[Resources, Depends(get_resources)]
# scope="function" commits the transaction before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
