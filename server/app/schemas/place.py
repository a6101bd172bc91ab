from pydantic import Field

from app.schemas.city import CityCode
from app.schemas.common import RequestSchema, Schema


class PlaceInput(RequestSchema):
    """A city or a position. cityCode takes precedence."""

    city_code: CityCode | None = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)


class PlacePublic(Schema):
    lat: float
    lng: float
    city_name: str | None = Field(
        description='The chosen or nearest city, as "Santos, SP"; null when none is near.'
    )
    is_city: bool = Field(description="False when cityName is only the nearest city.")
