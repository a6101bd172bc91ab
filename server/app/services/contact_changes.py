"""Adding or replacing the phone and the e-mail of an account."""

from sqlalchemy.exc import IntegrityError

from app.errors import DomainError, InvalidRequestError
from app.resources import Resources
from app.schemas.account import UserPublic, VerifiedEmail, VerifiedPhone
from app.services.accounts import get_user_public, lock_signed_in_user
from app.services.auth_sessions import Principal
from app.services.passwords import hash_password
from app.services.sign_in import EmailTakenError
from app.services.verification_codes import CodePurpose, open_verified_transaction


class PhoneTakenError(DomainError):
    code = "phone_taken"
    status_code = 409


async def set_phone(
    resources: Resources, principal: Principal, change: VerifiedPhone
) -> UserPublic:
    async with open_verified_transaction(
        resources, CodePurpose.CONTACT_CHANGE, change.phone, change.code
    ) as session:
        user = await lock_signed_in_user(session, principal)
        user.phone = change.phone
        try:
            await session.flush()
        except IntegrityError as error:
            raise PhoneTakenError("phone already belongs to an account.") from error
        return await get_user_public(session, user.id)


async def set_email(
    resources: Resources, principal: Principal, change: VerifiedEmail
) -> UserPublic:
    password_hash = await hash_password(change.password) if change.password else None
    async with open_verified_transaction(
        resources, CodePurpose.CONTACT_CHANGE, change.email, change.code
    ) as session:
        user = await lock_signed_in_user(session, principal)
        if (user.password_hash is None) == (password_hash is None):
            raise InvalidRequestError(
                "password must be present exactly when the account has none.", fields=["password"]
            )
        user.email = change.email
        user.is_email_verified = True
        user.password_hash = user.password_hash or password_hash
        try:
            await session.flush()
        except IntegrityError as error:
            raise EmailTakenError("email already belongs to an account.") from error
        return await get_user_public(session, user.id)
