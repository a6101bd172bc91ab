"""Access to the Alembic migration history."""

from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


@cache
def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(Config(ALEMBIC_INI_PATH)).get_current_head()


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url}), revision)
