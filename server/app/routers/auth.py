from fastapi import APIRouter, BackgroundTasks

from app.auth import ClientIpAddress, CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.account import (
    CodeDelivery,
    Credentials,
    EmailCodeRequest,
    PasswordReset,
    PhoneCodeRequest,
    PhoneSignIn,
    Registration,
    RenewedToken,
    SignInResult,
)
from app.services import auth_sessions, code_delivery, password_changes, sign_in
from app.services.verification_codes import CodePurpose

router = APIRouter(tags=["auth"])


@router.post("/auth/register", status_code=201)
async def register_user(
    body: Registration, resources: AppResources, ip_address: ClientIpAddress
) -> SignInResult:
    return await sign_in.register_user(resources, body, ip_address)


@router.post("/auth/login")
async def sign_in_user(
    body: Credentials, resources: AppResources, ip_address: ClientIpAddress
) -> SignInResult:
    return await sign_in.sign_in_by_password(resources, body, ip_address)


@router.post("/auth/phone-code", status_code=202)
async def send_sign_in_code(
    body: PhoneCodeRequest, resources: AppResources, ip_address: ClientIpAddress
) -> CodeDelivery:
    return await code_delivery.send_sms_code(resources, CodePurpose.SIGN_IN, body, ip_address)


@router.post("/auth/verify")
async def sign_in_by_phone(body: PhoneSignIn, resources: AppResources) -> SignInResult:
    """A new phone without `profile` returns `profile_required`, and its code stays valid."""
    return await sign_in.sign_in_by_phone(resources, body)


@router.post("/auth/password-reset-code", status_code=202)
async def send_password_reset_code(
    body: EmailCodeRequest,
    resources: AppResources,
    ip_address: ClientIpAddress,
    background_tasks: BackgroundTasks,
) -> CodeDelivery:
    send_mail = await password_changes.prepare_reset_mail(resources, body, ip_address)
    background_tasks.add_task(send_mail)
    return code_delivery.DELIVERY


@router.post("/auth/password-reset")
async def reset_password(body: PasswordReset, resources: AppResources) -> SignInResult:
    return await password_changes.reset_password(resources, body)


@router.post("/auth/renew")
async def renew_token(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> RenewedToken:
    return RenewedToken(token=await auth_sessions.renew_token(session, resources.settings, user))


@router.post("/auth/logout", status_code=204)
async def sign_out_user(user: CurrentUser, session: DatabaseSession) -> None:
    await auth_sessions.revoke_auth_session(session, user.auth_session_id)
