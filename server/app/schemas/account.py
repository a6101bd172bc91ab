import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.models.user import Role
from app.phone_numbers import normalize_mobile_number
from app.schemas.city import CityCode
from app.schemas.common import OMITTED, SINGLE_LINE, Name, RequestSchema, Schema, UpdateSchema

Email = Annotated[EmailStr, Field(max_length=254), SINGLE_LINE, AfterValidator(str.lower)]
MobileNumber = Annotated[str, Field(max_length=30), AfterValidator(normalize_mobile_number)]
# Keyboards differ in how they encode an accented letter.
PASSWORD_NFC = AfterValidator(lambda password: unicodedata.normalize("NFC", password))
NewPassword = Annotated[str, Field(min_length=8, max_length=256), PASSWORD_NFC]
Password = Annotated[str, Field(min_length=1, max_length=256), PASSWORD_NFC]
OneTimeCode = Annotated[str, Field(max_length=6, pattern=r"^[0-9]{6}$")]
Language = Literal["pt-BR", "en"]


class NewProfile(RequestSchema):
    name: Name
    city_code: CityCode


class Registration(NewProfile):
    email: Email
    password: NewPassword


class Credentials(RequestSchema):
    email: Email
    password: Password


class CodeRequest(RequestSchema):
    language: Language = "pt-BR"


class PhoneCodeRequest(CodeRequest):
    phone: MobileNumber


class EmailCodeRequest(CodeRequest):
    email: Email


class CodeDelivery(Schema):
    resend_after_seconds: int


class VerifiedPhone(RequestSchema):
    phone: MobileNumber
    code: OneTimeCode


class PhoneSignIn(VerifiedPhone):
    """profile is required only when phone has no account."""

    profile: NewProfile | None = None


class VerifiedEmail(RequestSchema):
    """password is required only when the account has none."""

    email: Email
    code: OneTimeCode
    password: NewPassword | None = None


class PasswordReset(RequestSchema):
    email: Email
    code: OneTimeCode
    password: NewPassword


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class IdentityProof(RequestSchema):
    """The password or, for an account without one, a code from POST /me/identity-code."""

    password: Password | None = None
    code: OneTimeCode | None = None


class ProfileUpdate(UpdateSchema):
    name: Name = OMITTED
    city_code: CityCode = OMITTED
    notifies_bookings: bool = OMITTED
    notifies_clubs: bool = OMITTED
    notifies_reminders: bool = OMITTED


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


class RenewedToken(Schema):
    token: str


class SignInResult(Schema):
    token: str
    user: UserPublic
