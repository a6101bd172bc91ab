from sqlmodel import Field

from app.models.base import Table


class City(Table, table=True):
    """An IBGE municipality. A migration loads the rows."""

    __tablename__ = "cities"

    code: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    name: str
    state: str = Field(max_length=2)
    lat: float
    lng: float
    time_zone: str
    is_capital: bool
    search_key: str
