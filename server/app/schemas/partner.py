import datetime as dt
import re
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from app.cnpj import normalize_cnpj
from app.models.maintenance import MaintenanceType
from app.models.partner import PartnerCategory, PartnerStatus
from app.schemas.city import CityCode
from app.schemas.common import (
    MULTILINE,
    OMITTED,
    SINGLE_LINE,
    Money,
    Name,
    RequestSchema,
    Schema,
    SearchText,
    UpdateSchema,
)
from app.schemas.maintenance import MaintenanceTypes
from app.schemas.media import MediaIds, MediaPublic
from app.schemas.opening_hours import Closure, Closures, OpeningPeriod, WeeklyHours

BUSINESS_PHONE = re.compile(r"(?:\+?55|0)?([1-9]{2}(?:9[0-9]{8}|[2-5][0-9]{7}))")


def normalize_business_phone(text: str) -> str:
    """Return a Brazilian landline or mobile number in E.164, or raise ValueError."""
    match = BUSINESS_PHONE.fullmatch(re.sub(r"[\s().-]", "", text))
    if match is None:
        raise ValueError("must be a Brazilian phone number with its area code")
    return f"+55{match[1]}"


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Cnpj = Annotated[str, Field(max_length=24), AfterValidator(normalize_cnpj)]
BusinessPhone = Annotated[str, Field(max_length=24), AfterValidator(normalize_business_phone)]
Address = Annotated[str, Field(min_length=1, max_length=160), SINGLE_LINE]
BikeCount = Annotated[int, Field(ge=1, le=50)]


class PartnerSearch(Schema):
    """Without lat and lng, the search starts at the centre of the user's city."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    query: SearchText = ""
    category: PartnerCategory | None = None
    maintenance_type: MaintenanceType | None = None


class PartnerLocation(RequestSchema):
    address: Address
    city_code: CityCode
    # The bounding box of Brazil and its islands.
    lat: Annotated[float, Field(ge=-34, le=6)]
    lng: Annotated[float, Field(ge=-74, le=-28)]


class PartnerApplication(RequestSchema):
    name: Name
    category: PartnerCategory
    cnpj: Cnpj
    phone: BusinessPhone
    location: PartnerLocation


class PartnerUpdate(UpdateSchema):
    name: Name = OMITTED
    category: PartnerCategory = OMITTED
    description: Annotated[str, Field(max_length=500), MULTILINE] = OMITTED
    phone: BusinessPhone = OMITTED
    location: PartnerLocation = OMITTED
    bay_count: BikeCount | None = OMITTED
    benefit_text: Annotated[str, Field(max_length=200), SINGLE_LINE] = OMITTED
    weekly_hours: WeeklyHours = OMITTED
    closures: Closures = OMITTED
    photo_ids: MediaIds = OMITTED


class ServiceFields(RequestSchema):
    name: Name
    price_brl: Money
    duration_min: Annotated[int, Field(ge=5, le=720)]
    capacity: BikeCount = 1
    maintenance_types: MaintenanceTypes = []


class StaffAddition(RequestSchema):
    contact: Annotated[
        str,
        Field(min_length=1, max_length=254, description="The e-mail or phone of an account."),
        SINGLE_LINE,
    ]


class PartnerDecision(RequestSchema):
    status: Literal[PartnerStatus.APPROVED, PartnerStatus.REJECTED, PartnerStatus.SUSPENDED]
    reason: Annotated[str, Field(max_length=300), MULTILINE] = ""

    @model_validator(mode="after")
    def check_reason(self) -> Self:
        if self.status is not PartnerStatus.APPROVED and not self.reason:
            raise ValueError(f"status={self.status} requires a reason")
        return self


class ServicePublic(Schema):
    id: UUID
    name: str
    price_brl: Decimal
    duration_min: int
    capacity: int
    maintenance_types: list[MaintenanceType]


class PartnerBase(Schema):
    id: UUID
    name: str
    category: PartnerCategory
    address: str
    city_code: int
    city: str
    state: str
    lat: float
    lng: float
    time_zone: str
    rating_avg: float | None
    rating_count: int


class NearbyPartner(PartnerBase):
    distance_km: float
    has_benefit: bool
    next_slot: dt.datetime | None
    utc_offset_min: int
    services: list[ServicePublic] = Field(description="Only those of maintenanceType, if given.")


class PartnerProfile(PartnerBase):
    description: str
    phone: str
    weekly_hours: list[OpeningPeriod]
    closures: list[Closure] = Field(description="Current and future ones.")
    services: list[ServicePublic]
    photos: list[MediaPublic]


class PartnerPublic(PartnerProfile):
    has_benefit: bool
    benefit_text: str | None = Field(description="Null unless the user is a subscriber.")
    is_open: bool
    next_slot: dt.datetime | None
    utc_offset_min: int


class OwnPartner(PartnerProfile):
    status: PartnerStatus
    status_reason: str
    cnpj: str
    bay_count: int | None
    benefit_text: str
    is_owner: bool


class StaffMember(Schema):
    id: UUID
    name: str
    contact: str
    is_owner: bool


class ModeratedPartner(PartnerBase):
    status: PartnerStatus
    status_reason: str
    status_changed_at: dt.datetime
    cnpj: str
    phone: str


class ModeratedPartnerDetail(ModeratedPartner):
    owner: StaffMember | None
    same_cnpj_count: int = Field(description="Other approved or suspended partners with this CNPJ.")


class OperatorSummary(Schema):
    pending_partner_count: int
    approved_partner_count: int
    pending_club_count: int
    open_report_count: int
