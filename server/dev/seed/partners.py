"""Invented partners, with the logins oficina (an owner), mecanico (its staff) and operador."""

import csv
from decimal import Decimal
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from app.cnpj import append_check_digits
from app.models.partner import Partner, PartnerCategory, PartnerStaff, PartnerStatus, Service
from app.models.user import Role, User
from app.resources import Resources
from app.schemas.partner import PartnerLocation, ServiceFields
from app.services.partner_editing import resolve_location, update_search_key
from app.services.partner_staff import set_staff_role
from app.text import build_search_key
from dev.seed.users import SAO_PAULO, create_user

CSV_PATH = Path(__file__).with_suffix(".csv")

DESCRIPTIONS = {
    PartnerCategory.WORKSHOP: "Mecânica multimarcas. O orçamento é aprovado antes do serviço.",
    PartnerCategory.WASH: "Lavagem feita à mão, com produtos próprios para motos.",
    PartnerCategory.STORE: "Peças, equipamentos e acessórios, com instalação na hora.",
    PartnerCategory.OTHER: "Conserto e troca de pneus enquanto você espera.",
}
# (name, price in BRL, duration in minutes, maintenance types)
SERVICES: dict[PartnerCategory, list[tuple[str, int, int, list[str]]]] = {
    PartnerCategory.WORKSHOP: [
        ("Troca de óleo e filtro", 120, 45, ["oil"]),
        ("Revisão de freios", 150, 60, ["brakes"]),
        ("Ajuste e lubrificação de corrente", 40, 30, ["chain"]),
        ("Troca de pneus", 90, 60, ["tyres"]),
        ("Revisão completa", 420, 180, ["oil", "brakes", "chain", "revision"]),
    ],
    PartnerCategory.WASH: [("Lavagem simples", 35, 30, []), ("Lavagem completa", 70, 60, [])],
    PartnerCategory.STORE: [("Instalação de acessórios", 50, 30, [])],
    PartnerCategory.OTHER: [
        ("Conserto de pneu", 30, 30, []),
        ("Troca de pneus", 70, 60, ["tyres"]),
    ],
}


async def seed_data(resources: Resources) -> None:
    rows = list(csv.DictReader(CSV_PATH.read_text(encoding="utf-8").splitlines()))
    async with resources.database.open_transaction() as session:
        operator_id = await create_user(session, "operador", "Olívia Demo", SAO_PAULO)
        (await session.get_one(User, operator_id)).role = Role.OPERATOR

        owner_id = await create_user(session, "oficina", "Otávio Demo", SAO_PAULO)
        main_partner = await _create_partner(session, 0, rows[0], owner_id)
        mechanic_id = await create_user(session, "mecanico", "Márcio Demo", SAO_PAULO)
        await _add_staff(session, main_partner, mechanic_id)

        for index, row in enumerate(rows[1:], start=1):
            # These owners have no password, so nobody signs in as them.
            owner = User(
                email=f"parceiro{index}@example.com",
                name=f"Parceiro {index} Demo",
                city_code=int(row["city_code"]),
            )
            session.add(owner)
            await session.flush()
            await _create_partner(session, index, row, owner.id)


async def _create_partner(
    session: AsyncSession, index: int, row: dict[str, str], owner_id: UUID
) -> Partner:
    category, status = PartnerCategory(row["category"]), PartnerStatus(row["status"])
    location = PartnerLocation.model_validate(
        {name: row[name] for name in PartnerLocation.model_fields}
    )
    partner = Partner(
        **await resolve_location(session, location),
        owner_id=owner_id,
        status=status,
        status_reason="Denúncias de venda sem nota." if status is PartnerStatus.SUSPENDED else "",
        name=row["name"],
        category=category,
        cnpj=append_check_digits(f"DEMO{index:04}0001"),
        phone=f"+55112000{index:04}",
        benefit_text=row["benefit_text"],
    )
    update_search_key(partner)
    session.add(partner)
    await session.flush()
    await _add_staff(session, partner, owner_id)
    if status is not PartnerStatus.PENDING:
        partner.description = DESCRIPTIONS[category]
        partner.weekly_hours = _build_weekly_hours(index)
        _add_services(session, partner, price_increase=5 * (index % 4))
    return partner


async def _add_staff(session: AsyncSession, partner: Partner, user_id: UUID) -> None:
    session.add(PartnerStaff(user_id=user_id, partner_id=partner.id))
    if partner.status is PartnerStatus.APPROVED:
        await set_staff_role(session, [user_id], Role.PARTNER)


def _add_services(session: AsyncSession, partner: Partner, price_increase: int) -> None:
    for name, price, duration_min, maintenance_types in SERVICES[partner.category]:
        fields = ServiceFields(
            name=name,
            price_brl=Decimal(price + price_increase),
            duration_min=duration_min,
            capacity=2,
            maintenance_types=maintenance_types,
        )
        search_key = build_search_key(name)
        session.add(Service(**fields.model_dump(), partner_id=partner.id, search_key=search_key))


def _build_weekly_hours(index: int) -> list[dict[str, Any]]:
    """The first partner opens daily, so that its queue has bookings on any day."""
    if index == 0:
        periods = [(weekday, 8, 19) for weekday in range(7)]
    else:
        working_day = [(8, 12), (13, 18)] if index % 2 else [(9, 18)]
        periods = [(weekday, *hours) for weekday in range(5) for hours in working_day]
        periods.append((5, 8, 13))
    return [
        {"weekday": weekday, "opens_min": opens_hour * 60, "closes_min": closes_hour * 60}
        for weekday, opens_hour, closes_hour in periods
    ]
