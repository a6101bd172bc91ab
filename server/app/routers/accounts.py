from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from app.auth import ClientIpAddress, ConfirmedUser, CurrentUser, DetachedUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.account import (
    CodeDelivery,
    CodeRequest,
    EmailCodeRequest,
    IdentityProof,
    PasswordChange,
    PhoneCodeRequest,
    ProfileUpdate,
    UserPublic,
    VerifiedEmail,
    VerifiedPhone,
)
from app.services import (
    account_deletion,
    accounts,
    contact_changes,
    data_export,
    identity_checks,
    password_changes,
)
from app.services.code_delivery import send_mail_code, send_sms_code
from app.services.verification_codes import CodePurpose

router = APIRouter(tags=["accounts"])

EXPORT_HEADERS = {
    "Content-Disposition": 'attachment; filename="guidao.zip"',
    "Cache-Control": "no-store",
}


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserPublic:
    return await accounts.get_user_public(session, user.id)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: DatabaseSession
) -> UserPublic:
    return await accounts.update_profile(session, user.id, body)


@router.delete("/me", status_code=204)
async def delete_account(body: IdentityProof, user: DetachedUser, resources: AppResources) -> None:
    await account_deletion.delete_own_account(resources, user, body)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_user_data(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> StreamingResponse:
    chunks = await data_export.export_user_data(session, resources.media_storage, user.id)
    return StreamingResponse(chunks, media_type="application/zip", headers=EXPORT_HEADERS)


@router.put("/me/password", status_code=204)
async def change_password(
    body: PasswordChange, user: DetachedUser, resources: AppResources
) -> None:
    await password_changes.change_password(resources, user, body)


@router.post("/me/identity-code", status_code=202)
async def send_identity_code(
    body: CodeRequest, user: DetachedUser, resources: AppResources, ip_address: ClientIpAddress
) -> CodeDelivery:
    return await identity_checks.send_identity_code(resources, user.id, body.language, ip_address)


@router.post("/me/identity-check", status_code=204)
async def confirm_identity(
    body: IdentityProof, user: DetachedUser, resources: AppResources
) -> None:
    """Unlock the phone and e-mail routes for this session."""
    await identity_checks.confirm_session(resources, user, body)


@router.post("/me/phone-code", status_code=202)
async def send_phone_change_code(
    body: PhoneCodeRequest, _: ConfirmedUser, resources: AppResources, ip_address: ClientIpAddress
) -> CodeDelivery:
    return await send_sms_code(resources, CodePurpose.CONTACT_CHANGE, body, ip_address)


@router.put("/me/phone")
async def set_phone(
    body: VerifiedPhone, user: ConfirmedUser, resources: AppResources
) -> UserPublic:
    return await contact_changes.set_phone(resources, user, body)


@router.post("/me/email-code", status_code=202)
async def send_email_change_code(
    body: EmailCodeRequest, _: ConfirmedUser, resources: AppResources, ip_address: ClientIpAddress
) -> CodeDelivery:
    return await send_mail_code(resources, CodePurpose.CONTACT_CHANGE, body, ip_address)


@router.put("/me/email")
async def set_email(
    body: VerifiedEmail, user: ConfirmedUser, resources: AppResources
) -> UserPublic:
    return await contact_changes.set_email(resources, user, body)
