"""Serves the API for Playwright on a new, seeded database: python -m dev.e2e_server PORT."""

import asyncio
import sys
import tempfile
from pathlib import Path

import uvicorn
from pydantic import SecretStr

from app.main import create_app
from dev.databases import add_database_suffix, drop_database
from dev.fakes.outbox import get_latest_message
from dev.main import create_development_gateways
from dev.prepare import prepare_database_or_exit
from dev.settings import DevelopmentSettings


def serve_api(port: int) -> None:
    database_url = add_database_suffix(DevelopmentSettings().database_url.get_secret_value(), "e2e")
    asyncio.run(drop_database(database_url))
    with tempfile.TemporaryDirectory() as media_directory:
        settings = DevelopmentSettings(
            database_url=SecretStr(database_url),
            media_directory=Path(media_directory),
            log_level="WARNING",
            jobs_enabled=False,
        )
        prepare_database_or_exit(settings)
        app = create_app(settings, create_development_gateways(settings))
        # Lets a test read the code that a rider would receive: ?recipient=<phone or e-mail>.
        app.add_api_route("/dev/latest-message", get_latest_message)
        uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    serve_api(int(sys.argv[1]))
