from fastapi import APIRouter, Response

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.identity import (
    AppliedBenefit,
    BenefitApplication,
    BookingCodeScan,
    IdentityCodeScan,
    QrSeedPublic,
    ScanResult,
)
from app.services import benefit_uses, qr_seeds, scans
from app.services.rider_identities import get_rider_identity

router = APIRouter(tags=["identity"])


@router.post("/me/qr-seed")
async def renew_qr_seed(
    user: CurrentUser, session: DatabaseSession, response: Response
) -> QrSeedPublic:
    qr_seed = await qr_seeds.renew_qr_seed(session, user.id)
    response.headers["Cache-Control"] = "no-store"
    return QrSeedPublic(
        seed=qr_seed.seed,
        server_time=qr_seed.fetched_at,
        valid_until=qr_seed.fetched_at + qr_seeds.SEED_LIFETIME,
        rider=await get_rider_identity(session, user.id),
    )


@router.post("/scans/identity-code")
async def scan_identity_code(
    body: IdentityCodeScan, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ScanResult:
    return await scans.scan_identity_code(session, resources.settings, user.id, body.payload)


@router.post("/scans/booking-code")
async def scan_booking_code(
    body: BookingCodeScan, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> ScanResult:
    return await scans.scan_booking_code(session, resources.settings, user.id, body.code)


@router.post("/scans/benefit", status_code=201)
async def apply_benefit(
    body: BenefitApplication, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> AppliedBenefit:
    return await benefit_uses.apply_benefit(session, resources.settings, user.id, body)
