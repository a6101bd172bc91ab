"""Database tables."""

from sqlalchemy import MetaData
from sqlmodel import SQLModel

from app.discovery import import_submodules


def load_metadata() -> MetaData:
    """Return the metadata of every table."""
    import_submodules(__name__)
    return SQLModel.metadata
