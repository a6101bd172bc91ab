"""Changing a known password, and resetting a forgotten one."""

from collections.abc import Awaitable, Callable
from contextlib import suppress

from sqlmodel import col

from app.gateways.mail import MailUnavailableError
from app.models.user import User
from app.resources import Resources
from app.schemas.account import (
    EmailCodeRequest,
    IdentityProof,
    PasswordChange,
    PasswordReset,
    SignInResult,
)
from app.services.accounts import lock_matching_user, lock_signed_in_user, revoke_credentials
from app.services.auth_sessions import Principal
from app.services.code_delivery import get_mailer, issue_code
from app.services.code_messages import PHONE_REMOVAL_NOTICES, build_mail
from app.services.identity_checks import verify_identity
from app.services.passwords import hash_password
from app.services.sign_in import find_user_by_email, start_session
from app.services.throttling import PASSWORD_FAILURES_PER_ACCOUNT, reset_throttle
from app.services.verification_codes import (
    CodePurpose,
    ExpiredCodeError,
    open_verified_transaction,
)


async def change_password(resources: Resources, user: Principal, change: PasswordChange) -> None:
    await verify_identity(resources, user.id, IdentityProof(password=change.current_password))
    password_hash = await hash_password(change.new_password)
    async with resources.database.open_transaction() as session:
        (await lock_signed_in_user(session, user)).password_hash = password_hash
        await revoke_credentials(session, user.id, kept_session_id=user.auth_session_id)


async def prepare_reset_mail(
    resources: Resources, request: EmailCodeRequest, ip_address: str
) -> Callable[[], Awaitable[None]]:
    """Store a reset code, and return the function that mails it if the account exists.

    Call it after the response, whose content and timing must not reveal the account.
    """
    mailer = get_mailer(resources)
    async with issue_code(resources, CodePurpose.PASSWORD_RESET, request.email, ip_address) as code:
        subject, body = build_mail(CodePurpose.PASSWORD_RESET, code, request.language)

    async def send_reset_mail() -> None:
        async with resources.database.open_reader() as session:
            user = await find_user_by_email(session, request.email)
        if user is None:
            return
        notice = PHONE_REMOVAL_NOTICES[request.language] if _has_untrusted_phone(user) else ""
        # The mailer logs its failure, and the user can ask for another code.
        with suppress(MailUnavailableError):
            await mailer.send_mail(request.email, subject, body + notice)

    return send_reset_mail


async def reset_password(resources: Resources, reset: PasswordReset) -> SignInResult:
    settings = resources.settings
    password_hash = await hash_password(reset.password)
    async with open_verified_transaction(
        resources, CodePurpose.PASSWORD_RESET, reset.email, reset.code
    ) as session:
        user = await lock_matching_user(session, col(User.email) == reset.email)
        if user is None:
            raise ExpiredCodeError("email no longer belongs to an account.")
        if _has_untrusted_phone(user):
            user.phone = None
        user.is_email_verified = True
        user.password_hash = password_hash
        await revoke_credentials(session, user.id)
        for subject in (reset.email, str(user.id)):
            await reset_throttle(session, settings, PASSWORD_FAILURES_PER_ACCOUNT, subject)
        return await start_session(session, settings, user)


def _has_untrusted_phone(user: User) -> bool:
    """Return whether the phone may belong to somebody other than the owner of the e-mail.

    Anybody can register an address and add a phone, which would still sign in after a reset.
    """
    return user.phone is not None and not user.is_email_verified
