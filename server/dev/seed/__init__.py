"""Sample data. Each module in SEED_MODULES defines `seed_data(resources)`, which runs once."""

from sqlalchemy import func, select, table, text
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import Database
from app.resources import Resources
from dev.seed import bookings, clubs, fuel, garages, partners, passports, reminders, travel

SEED_MODULES = [garages, partners, bookings, clubs, travel, fuel, reminders, passports]
TABLES_FILLED_BY_MIGRATIONS = {"alembic_version", "cities"}


class ForeignDataError(Exception):
    pass


async def claim_database(database: Database) -> None:
    """Mark an empty database as the seed's own. The marker's schema is invisible to Alembic."""
    async with database.engine.begin() as connection:
        if await connection.scalar(select(func.to_regclass("dev_seed.modules"))):
            return
        if table_name := await _find_table_with_rows(connection):
            raise ForeignDataError(
                f"The database {database.url.database} holds data that the seed did not create "
                f"(table {table_name})."
            )
        await connection.execute(text("CREATE SCHEMA dev_seed"))
        await connection.execute(text("CREATE TABLE dev_seed.modules (name text PRIMARY KEY)"))


async def run_pending_seeds(resources: Resources) -> None:
    async with resources.database.engine.connect() as connection:
        finished_names = set(await connection.scalars(text("SELECT name FROM dev_seed.modules")))
    for module in SEED_MODULES:
        if module.__name__ not in finished_names:
            await module.seed_data(resources)
            async with resources.database.engine.begin() as connection:
                statement = text("INSERT INTO dev_seed.modules VALUES (:name)")
                await connection.execute(statement, {"name": module.__name__})


async def _find_table_with_rows(connection: AsyncConnection) -> str | None:
    names = await connection.scalars(
        text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    )
    for name in sorted(set(names) - TABLES_FILLED_BY_MIGRATIONS):
        if await connection.scalar(select(1).select_from(table(name)).limit(1)):
            return str(name)
    return None
