from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.common import Page
from app.schemas.partner import (
    OwnPartner,
    PartnerApplication,
    PartnerUpdate,
    ServiceFields,
    StaffAddition,
    StaffMember,
)
from app.services import partner_applications, partner_editing, partner_services, partner_staff

router = APIRouter(tags=["own partner"])

ServiceId = Annotated[UUID, Path(alias="serviceId")]
MemberId = Annotated[UUID, Path(alias="userId")]


@router.get("/me/partner")
async def get_own_partner(user: CurrentUser, session: DatabaseSession) -> OwnPartner | None:
    """The partner that the user applied with or works at, in any status; null if there is none."""
    return await partner_applications.get_own_partner(session, user.id)


@router.patch("/me/partner")
async def update_own_partner(
    body: PartnerUpdate, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> OwnPartner:
    return await partner_editing.update_partner(session, resources.media_storage, user.id, body)


@router.put("/me/partner/application")
async def submit_partner_application(
    body: PartnerApplication, user: CurrentUser, session: DatabaseSession
) -> OwnPartner:
    return await partner_applications.submit_application(session, user.id, body)


@router.delete("/me/partner/application", status_code=204)
async def withdraw_partner_application(user: CurrentUser, session: DatabaseSession) -> None:
    await partner_applications.withdraw_application(session, user.id)


@router.put("/me/partner/services/{serviceId}")
async def save_partner_service(
    service_id: ServiceId, body: ServiceFields, user: CurrentUser, session: DatabaseSession
) -> OwnPartner:
    """Creates the service when serviceId is new."""
    return await partner_services.save_service(session, user.id, service_id, body)


@router.delete("/me/partner/services/{serviceId}")
async def remove_partner_service(
    service_id: ServiceId, user: CurrentUser, session: DatabaseSession
) -> OwnPartner:
    return await partner_services.remove_service(session, user.id, service_id)


@router.get("/me/partner/staff")
async def list_partner_staff(user: CurrentUser, session: DatabaseSession) -> Page[StaffMember]:
    return Page[StaffMember](items=await partner_staff.list_staff(session, user.id))


@router.post("/me/partner/staff", status_code=201)
async def add_partner_staff_member(
    body: StaffAddition, user: CurrentUser, session: DatabaseSession
) -> StaffMember:
    return await partner_staff.add_staff_member(session, user.id, body.contact)


@router.delete("/me/partner/staff/{userId}", status_code=204)
async def remove_partner_staff_member(
    member_id: MemberId, user: CurrentUser, session: DatabaseSession
) -> None:
    await partner_staff.remove_staff_member(session, user.id, member_id)
