"""The owner's changes to the services that a partner offers."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import DomainError, NotFoundError
from app.models.maintenance import MaintenanceType
from app.models.partner import Partner, Service
from app.schemas.partner import OwnPartner, ServiceFields
from app.services.partner_access import lock_owned_partner
from app.services.partner_profiles import build_own_partner
from app.text import build_search_key

MAX_SERVICE_COUNT = 30


class TooManyServicesError(DomainError):
    code = "too_many_services"
    status_code = 409


async def save_service(
    session: AsyncSession, owner_id: UUID, service_id: UUID, request: ServiceFields
) -> OwnPartner:
    """Create or replace the service with the client-generated service_id."""
    partner = await lock_owned_partner(session, owner_id)
    fields = request.model_dump() | {
        "search_key": build_search_key(request.name),
        "maintenance_types": [
            item for item in MaintenanceType if item in request.maintenance_types
        ],
    }
    service = await session.get(Service, service_id)
    if service is None:
        await _check_service_count(session, partner)
        session.add(Service(**fields, id=service_id, partner_id=partner.id))
    elif service.partner_id == partner.id and service.is_active:
        service.sqlmodel_update(fields)
    else:
        raise _build_not_found_error(service_id)
    return await build_own_partner(session, partner, owner_id)


async def remove_service(session: AsyncSession, owner_id: UUID, service_id: UUID) -> OwnPartner:
    """Stop offering the service. Its existing bookings stand."""
    partner = await lock_owned_partner(session, owner_id)
    service = await session.get(Service, service_id)
    if service is None or service.partner_id != partner.id:
        raise _build_not_found_error(service_id)
    service.is_active = False
    return await build_own_partner(session, partner, owner_id)


async def _check_service_count(session: AsyncSession, partner: Partner) -> None:
    statement = select(func.count()).where(Service.partner_id == partner.id, Service.is_active)
    if (await session.exec(statement)).one() >= MAX_SERVICE_COUNT:
        raise TooManyServicesError(
            f"A partner has at most {MAX_SERVICE_COUNT} services.", limit=MAX_SERVICE_COUNT
        )


def _build_not_found_error(service_id: UUID) -> NotFoundError:
    return NotFoundError(f"serviceId={service_id} is not a service of the user's partner.")
