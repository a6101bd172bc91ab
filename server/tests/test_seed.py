import pytest
from pydantic import SecretStr
from sqlalchemy import text

from app.database import Database
from dev.databases import add_database_suffix, create_database_if_missing, drop_database
from dev.prepare import prepare_database
from dev.seed import ForeignDataError


@pytest.fixture
async def database(settings):
    """An empty database, to which settings now point."""
    url = add_database_suffix(settings.database_url.get_secret_value(), "seed")
    settings.database_url = SecretStr(url)
    await drop_database(url)
    await create_database_if_missing(url)
    database = Database(settings)
    yield database
    await database.close()
    await drop_database(url)


async def count_bikes(database):
    async with database.open_reader() as session:
        return await session.scalar(text("SELECT count(*) FROM bikes"))


async def test_seed_runs_once(settings, database):
    await prepare_database(settings)
    bike_count = await count_bikes(database)
    await prepare_database(settings)
    assert await count_bikes(database) == bike_count > 0


async def test_seed_refuses_a_database_with_other_data(settings, database):
    async with database.engine.begin() as connection:
        await connection.execute(text("CREATE TABLE orders AS SELECT 1 AS id"))
    with pytest.raises(ForeignDataError, match="orders"):
        await prepare_database(settings)
