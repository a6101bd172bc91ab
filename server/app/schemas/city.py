from typing import Annotated

from pydantic import Field

from app.schemas.common import Schema

CityCode = Annotated[int, Field(ge=1_000_000, le=9_999_999)]


class CityPublic(Schema):
    code: int
    name: str
    state: str
    lat: float
    lng: float
    time_zone: str
