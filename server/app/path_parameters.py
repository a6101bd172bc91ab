"""Path parameters that several routers share."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

BikeId = Annotated[UUID, Path(alias="bikeId")]
MediaId = Annotated[UUID, Path(alias="mediaId")]
