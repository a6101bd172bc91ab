import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.models.user import Role
from app.schemas.city import CityCode
from app.schemas.common import SINGLE_LINE, Name, RequestSchema, Schema

Email = Annotated[EmailStr, Field(max_length=254), SINGLE_LINE, AfterValidator(str.lower)]
# Keyboards differ in how they encode an accented letter.
PASSWORD_NFC = AfterValidator(lambda password: unicodedata.normalize("NFC", password))
NewPassword = Annotated[str, Field(min_length=8, max_length=256), PASSWORD_NFC]
Password = Annotated[str, Field(min_length=1, max_length=256), PASSWORD_NFC]


class Registration(RequestSchema):
    email: Email
    password: NewPassword
    name: Name
    city_code: CityCode


class Credentials(RequestSchema):
    email: Email
    password: Password


class UserPublic(Schema):
    id: UUID
    email: str | None
    phone: str | None
    has_password: bool
    name: str
    city_code: int
    city: str
    state: str
    role: Role
    notifies_bookings: bool
    notifies_clubs: bool
    notifies_reminders: bool


class SignInResult(Schema):
    token: str
    user: UserPublic
