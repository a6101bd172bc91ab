from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.models.base import INSTANT, Table


class FipeCatalogueList(Table, table=True):
    """A cached list of brands, models or years, keyed by its path at the provider."""

    __tablename__ = "fipe_catalogue_lists"

    path: str = Field(primary_key=True)
    items: list[dict[str, str]] = Field(sa_type=JSONB)
    fetched_at: datetime = Field(sa_type=INSTANT)


class FipeVehicle(Table, table=True):
    """One model year that a rider has selected in the pickers."""

    __tablename__ = "fipe_vehicles"

    fipe_code: str = Field(primary_key=True)
    year: int = Field(primary_key=True)
    year_id: str
    catalogue_path: str = Field(index=True)
    brand: str
    model: str
    # The latest month for which the history was fetched; null before the first backfill.
    refreshed_month: str | None = None
    refresh_attempted_at: datetime | None = Field(default=None, sa_type=INSTANT)


class FipeQuote(Table, table=True):
    __tablename__ = "fipe_quotes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["fipe_code", "year"], ["fipe_vehicles.fipe_code", "fipe_vehicles.year"]
        ),
        CheckConstraint("value_brl > 0", name="value_positive"),
    )

    fipe_code: str = Field(primary_key=True)
    year: int = Field(primary_key=True)
    reference_month: str = Field(primary_key=True, max_length=7)
    value_brl: Decimal = Field(max_digits=12, decimal_places=2)
    fetched_at: datetime = Field(sa_type=INSTANT)
