"""A deletion request, which closes the account at once. services.erasure removes its data."""

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import DomainError, NotFoundError
from app.models.user import User
from app.privacy import list_deletion_hooks
from app.resources import Resources
from app.schemas.account import Credentials, IdentityProof, VerifiedPhone
from app.services.accounts import lock_matching_user, lock_signed_in_user, revoke_credentials
from app.services.auth_sessions import Principal
from app.services.identity_checks import verify_identity
from app.services.sign_in import lock_verified_user, verify_credentials
from app.services.verification_codes import CodePurpose, open_verified_transaction


class PasswordRequiredError(DomainError):
    code = "password_required"
    status_code = 403


async def delete_own_account(resources: Resources, user: Principal, proof: IdentityProof) -> None:
    await verify_identity(resources, user.id, proof)
    async with resources.database.open_transaction() as session:
        await _close_account(session, resources, await lock_signed_in_user(session, user))


async def delete_account_by_password(
    resources: Resources, credentials: Credentials, ip_address: str
) -> None:
    verified_user = await verify_credentials(resources, credentials, ip_address)
    async with resources.database.open_transaction() as session:
        await _close_account(session, resources, await lock_verified_user(session, verified_user))


async def delete_account_by_phone(resources: Resources, proof: VerifiedPhone) -> None:
    async with open_verified_transaction(
        resources, CodePurpose.IDENTITY_CHECK, proof.phone, proof.code
    ) as session:
        user = await lock_matching_user(session, col(User.phone) == proof.phone)
        if user is None:
            raise NotFoundError("phone has no account.")
        if user.password_hash:
            raise PasswordRequiredError("An account with a password is deleted with it.")
        await _close_account(session, resources, user)


async def _close_account(session: AsyncSession, resources: Resources, user: User) -> None:
    """The caller holds the lock on user."""
    user.delete_requested_at = get_now()
    # Nothing can sign in to the account now, and a new one may take the e-mail or the phone.
    user.email = user.phone = user.password_hash = None
    await revoke_credentials(session, user.id)
    for handle_deletion_request in list_deletion_hooks():
        await handle_deletion_request(session, resources, user.id)
