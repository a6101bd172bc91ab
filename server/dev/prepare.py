"""Creates, migrates and seeds the development database: python -m dev.prepare."""

import asyncio
import sys

from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from app.migrations import upgrade_database
from app.resources import create_resources
from app.settings import Settings
from dev.databases import create_database_if_missing
from dev.main import create_development_gateways
from dev.seed import ForeignDataError, claim_database, run_pending_seeds
from dev.settings import DEFAULT_DATABASE_URL, DevelopmentSettings


async def prepare_database(settings: Settings) -> None:
    database_url = settings.database_url.get_secret_value()
    await create_database_if_missing(database_url)
    resources = create_resources(settings, create_development_gateways(settings))
    try:
        await claim_database(resources.database)
        await asyncio.to_thread(upgrade_database, database_url)
        await run_pending_seeds(resources)
    finally:
        await resources.database.close()


def prepare_database_or_exit(settings: Settings) -> None:
    database_url = settings.database_url.get_secret_value()
    try:
        asyncio.run(create_database_if_missing(database_url))
    except ArgumentError:
        sys.exit(f"DATABASE_URL is not a URL. Use the form {DEFAULT_DATABASE_URL}.")
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0] or type(error).__name__
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start the server, or set DATABASE_URL to its address and credentials."
        )
    try:
        asyncio.run(prepare_database(settings))
    except ForeignDataError as error:
        sys.exit(f"{error} Set DATABASE_URL to a new database name.")


if __name__ == "__main__":
    prepare_database_or_exit(DevelopmentSettings())
