"""Fixtures: a migrated database per pytest worker, emptied before each test."""

import asyncio

import httpx
import pytest
import time_machine
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from app.main import create_app
from app.migrations import upgrade_database
from app.models import load_metadata
from dev.databases import add_database_suffix, create_database_if_missing, drop_database
from dev.main import create_development_gateways
from dev.settings import DevelopmentSettings
from tests.support import START_TIME, RecordingTransport, create_bike, sign_up

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url(worker_id):
    base_url = DevelopmentSettings().database_url.get_secret_value()
    url = add_database_suffix(base_url, f"test_{worker_id}")
    await drop_database(url)
    await create_database_if_missing(url)
    await asyncio.to_thread(upgrade_database, url)
    yield url
    await drop_database(url)


@pytest.fixture
def clock():
    """Starts the clock at START_TIME. Use clock.shift(timedelta) or clock.move_to(instant)."""
    with time_machine.travel(START_TIME, tick=True) as traveller:
        yield traveller


@pytest.fixture
def settings(database_url, tmp_path):
    """The development defaults, whatever the environment holds."""
    defaults = {name: field.default for name, field in DevelopmentSettings.model_fields.items()}
    return DevelopmentSettings(
        **defaults
        | {
            "database_url": database_url,
            "media_directory": tmp_path / "media",
            "jobs_enabled": False,
        }
    )


@pytest.fixture
def external_services():
    return RecordingTransport()


@pytest.fixture
def gateways(settings, external_services):
    return create_development_gateways(settings, external_services)


@pytest.fixture
async def app(settings, gateways, clock):
    app = create_app(settings, gateways)
    tables = [table for table in load_metadata().sorted_tables if table.name != "cities"]
    async with app.state.resources.database.engine.begin() as connection:
        deletions = "; ".join(f"DELETE FROM {table.name}" for table in reversed(tables))
        await connection.execute(text(f"DO $$ BEGIN {deletions}; END $$"))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def client(app):
    """An anonymous API client."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")


@pytest.fixture
async def rider(app):
    """An API client signed in to a new account, which is rider.user."""
    return await sign_up(app)


@pytest.fixture
async def other_rider(app):
    return await sign_up(app)


@pytest.fixture
async def bike(rider):
    """A bike of rider at 12,000 km."""
    return await create_bike(rider)
