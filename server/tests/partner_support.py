"""Builders of operators and partners."""

from uuid import UUID

from sqlmodel import update

from app.models.partner import Partner, PartnerCategory, PartnerStaff, PartnerStatus, Service
from app.models.user import Role, User
from app.schemas.partner import PartnerBase, ServiceFields, ServicePublic
from app.text import build_search_key
from tests.support import SAO_PAULO_CODE, sign_up

VALID_CNPJ = "11222333000181"
SAO_PAULO_POSITION = {"lat": -23.5614, "lng": -46.6559}


def build_daily_hours(opens_hour=8, closes_hour=18):
    return [
        {"weekday": weekday, "opens_min": opens_hour * 60, "closes_min": closes_hour * 60}
        for weekday in range(7)
    ]


def build_partner(**fields):
    """Return an unsaved, approved Partner that is open daily from 08:00 to 18:00 in São Paulo."""
    defaults = {
        "owner_id": None,
        "status": PartnerStatus.APPROVED,
        "name": "Oficina de Teste",
        "category": PartnerCategory.WORKSHOP,
        "cnpj": VALID_CNPJ,
        "phone": "+551130000000",
        "address": "Rua de Teste, 100",
        "city_code": SAO_PAULO_CODE,
        "city": "São Paulo",
        "state": "SP",
        "time_zone": "America/Sao_Paulo",
        "weekly_hours": build_daily_hours(),
        **SAO_PAULO_POSITION,
    }
    partner = Partner(**defaults | fields)
    partner.search_key = build_search_key(partner.name)
    return partner


async def make_operator(app):
    """Return the client of a new operator."""
    operator = await sign_up(app)
    async with app.state.resources.database.open_transaction() as session:
        await _set_role(session, operator, Role.OPERATOR)
    return operator


async def create_partner(app, *, service=None, **fields):
    """Return the client of a new owner, with the JSON attributes .partner and .service.

    fields are columns of Partner; service holds the keyword arguments of create_service.
    """
    owner = await sign_up(app)
    partner = build_partner(owner_id=UUID(owner.user["id"]), **fields)
    async with app.state.resources.database.open_transaction() as session:
        session.add(partner)
    owner.partner = PartnerBase.model_validate(partner).model_dump(mode="json", by_alias=True)
    await _add_to_staff(app, owner, partner.id)
    owner.service = await create_service(app, owner, **(service or {}))
    return owner


async def create_service(app, owner, **fields):
    """Add a service, by default a 60-minute oil change. fields are columns of Service."""
    defaults = {
        "name": "Troca de óleo",
        "price_brl": "120.00",
        "duration_min": 60,
        "maintenance_types": ["oil"],
    }
    is_active = fields.pop("is_active", True)
    values = ServiceFields(**defaults | fields)
    service = Service(
        **values.model_dump(),
        partner_id=UUID(owner.partner["id"]),
        search_key=build_search_key(values.name),
        is_active=is_active,
    )
    async with app.state.resources.database.open_transaction() as session:
        session.add(service)
    return ServicePublic.model_validate(service).model_dump(mode="json", by_alias=True)


async def create_staff_member(app, owner):
    """Return the client of a new staff member of the partner of owner."""
    member = await sign_up(app)
    await _add_to_staff(app, member, UUID(owner.partner["id"]))
    return member


async def _add_to_staff(app, client, partner_id):
    async with app.state.resources.database.open_transaction() as session:
        session.add(PartnerStaff(user_id=UUID(client.user["id"]), partner_id=partner_id))
        if (await session.get(Partner, partner_id)).status == PartnerStatus.APPROVED:
            await _set_role(session, client, Role.PARTNER)


async def _set_role(session, client, role):
    await session.exec(update(User).where(User.id == UUID(client.user["id"])).values(role=role))
