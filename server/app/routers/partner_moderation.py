from fastapi import APIRouter

from app.auth import OperatorUser
from app.dependencies import DatabaseSession
from app.models.partner import PartnerStatus
from app.pagination import PageQuery
from app.routers.partners import PartnerId
from app.schemas.common import Page, SearchText
from app.schemas.partner import (
    ModeratedPartner,
    ModeratedPartnerDetail,
    OperatorSummary,
    PartnerDecision,
)
from app.services import operators, partner_moderation

router = APIRouter(tags=["operator"])


@router.get("/operator/summary")
async def get_operator_summary(
    _operator: OperatorUser, session: DatabaseSession
) -> OperatorSummary:
    return await operators.get_operator_summary(session)


@router.get("/operator/partners")
async def list_moderated_partners(
    page: PageQuery,
    _operator: OperatorUser,
    session: DatabaseSession,
    status: PartnerStatus = PartnerStatus.PENDING,
    query: SearchText = "",
) -> Page[ModeratedPartner]:
    return await partner_moderation.list_partners(session, status, query, page)


@router.get("/operator/partners/{partnerId}")
async def get_moderated_partner(
    partner_id: PartnerId, _operator: OperatorUser, session: DatabaseSession
) -> ModeratedPartnerDetail:
    return await partner_moderation.get_partner_detail(session, partner_id)


@router.put("/operator/partners/{partnerId}/status")
async def decide_partner(
    partner_id: PartnerId, body: PartnerDecision, operator: OperatorUser, session: DatabaseSession
) -> ModeratedPartnerDetail:
    return await partner_moderation.decide_partner(session, operator.id, partner_id, body)
