from typing import Annotated, Any

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from app.auth import ClientIpAddress
from app.dependencies import AppResources
from app.errors import DomainError, InvalidRequestError
from app.legal import render_page
from app.resources import Resources
from app.schemas.account import Credentials, Language, PhoneCodeRequest, VerifiedPhone
from app.services.account_deletion import delete_account_by_password, delete_account_by_phone
from app.services.code_delivery import send_sms_code
from app.services.verification_codes import CodePurpose

router = APIRouter(prefix="/legal", include_in_schema=False)

# Validated inside the route, so that an invalid value returns the page instead of JSON.
FormText = Annotated[str, Form()]


@router.get("/privacy")
async def get_privacy_page(resources: AppResources, language: Language = "pt-BR") -> HTMLResponse:
    return render_page(resources.settings, "privacy", language)


@router.get("/terms")
async def get_terms_page(resources: AppResources, language: Language = "pt-BR") -> HTMLResponse:
    return render_page(resources.settings, "terms", language)


@router.get("/deletion")
async def get_deletion_page(resources: AppResources, language: Language = "pt-BR") -> HTMLResponse:
    return _render_deletion_page(resources, language, step="start")


@router.post("/deletion-by-password")
async def submit_deletion_password(
    resources: AppResources,
    ip_address: ClientIpAddress,
    language: Language = "pt-BR",
    email: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    try:
        credentials = Credentials(email=email, password=password)
        await delete_account_by_password(resources, credentials, ip_address)
    except (DomainError, ValidationError) as error:
        return _render_deletion_error(resources, language, error, step="start", email=email)
    return _render_deletion_page(resources, language, step="done")


@router.post("/deletion-code")
async def submit_deletion_phone(
    resources: AppResources,
    ip_address: ClientIpAddress,
    language: Language = "pt-BR",
    phone: FormText = "",
) -> HTMLResponse:
    try:
        request = PhoneCodeRequest(phone=phone, language=language)
        await send_sms_code(resources, CodePurpose.IDENTITY_CHECK, request, ip_address)
    except (DomainError, ValidationError) as error:
        return _render_deletion_error(resources, language, error, step="start", phone=phone)
    return _render_deletion_page(resources, language, step="code", phone=phone)


@router.post("/deletion-by-phone")
async def submit_deletion_code(
    resources: AppResources,
    language: Language = "pt-BR",
    phone: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        await delete_account_by_phone(resources, VerifiedPhone(phone=phone, code=code))
    except (DomainError, ValidationError) as error:
        return _render_deletion_error(resources, language, error, step="code", phone=phone)
    return _render_deletion_page(resources, language, step="done")


def _render_deletion_page(resources: Resources, language: Language, **values: Any) -> HTMLResponse:
    has_sms = resources.gateways.sms is not None
    defaults = {"email": "", "phone": "", "error_code": None, "has_sms": has_sms}
    return render_page(resources.settings, "deletion", language, **defaults | values)


def _render_deletion_error(
    resources: Resources, language: Language, error: DomainError | ValidationError, **values: Any
) -> HTMLResponse:
    error_class = type(error) if isinstance(error, DomainError) else InvalidRequestError
    return _render_deletion_page(
        resources,
        language,
        status_code=error_class.status_code,
        error_code=error_class.code,
        **values,
    )
