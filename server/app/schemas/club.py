from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.models.club import ClubStatus, MemberStatus
from app.schemas.city import CityCode, CityPublic
from app.schemas.common import MULTILINE, OMITTED, SINGLE_LINE, RequestSchema, Schema, UpdateSchema
from app.schemas.media import MediaPublic
from app.text import build_search_key


def _require_word(name: str) -> str:
    if not build_search_key(name):
        raise ValueError("must contain a letter or a digit")
    return name


ClubName = Annotated[
    str, Field(min_length=3, max_length=60), SINGLE_LINE, AfterValidator(_require_word)
]
ClubDescription = Annotated[str, Field(min_length=1, max_length=500), MULTILINE]


class ClubCreate(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes a retry return the first result.")
    name: ClubName
    description: ClubDescription
    city_code: CityCode
    logo_id: UUID | None = None


class ClubUpdate(UpdateSchema):
    name: ClubName = OMITTED
    description: ClubDescription = OMITTED
    city_code: CityCode = OMITTED
    logo_id: UUID | None = OMITTED


class ClubRejection(RequestSchema):
    reason: Annotated[str, Field(min_length=1, max_length=300), MULTILINE]


class ClubAdminTransfer(RequestSchema):
    user_id: UUID


class RiderSummary(Schema):
    """What other riders see of a user."""

    id: UUID
    name: str


class ClubPublic(Schema):
    id: UUID
    name: str
    description: str
    city: CityPublic
    logo: MediaPublic | None
    status: ClubStatus
    rejection_reason: str | None
    created_at: datetime
    member_count: int
    pending_count: int = Field(description="Requests to join; 0 unless the viewer is the admin.")
    membership: MemberStatus | None = Field(description="The status of the viewer.")
    is_admin: bool


class ClubRequestPublic(ClubPublic):
    requester: RiderSummary


class ClubMemberPublic(RiderSummary):
    city: CityPublic
    joined_at: datetime
    is_admin: bool
