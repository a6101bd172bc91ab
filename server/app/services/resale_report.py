"""The history of a bike as a buyer may see it."""

import re
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.maintenance import MaintenanceEntry
from app.schemas.resale_report import OdometerPoint, ResaleReport, ResaleReportEntry
from app.services.bike_access import get_own_bike
from app.services.maintenance import NEWEST_FIRST
from app.services.odometer import select_odometer_records

REDACTION = "[…]"
CONTACT_PATTERN = re.compile(
    r"""
    (?<![\w.+-]) [\w.+-]+ @ [\w-]+ (?:\.[\w-]+)+      # e-mail address
    | (?<![\w-])
      (?: (?:\+?55\s?)? \(?0?\d{2}\)? [\s-]? )?       # country and area codes
      (?: 9\s?\d{4} | (?!20\d\d-20)[2-5]\d{3} )       # mobile or landline, but not 2023-2024
      [\s.-]? \d{4} (?!\w)
    | (?: https?:// | \bwww\. | \bwa\.me/ ) \S+       # link, such as a map position
    | \b (?: rua | avenida | av\.? | alameda | travessa | praça ) \s
      [^,;\n]{2,50} , \s* (?:n[º°o]?\.?\s*)?          # street name
      \d{1,5} (?! [\w/] | [.,]\d | \s?km )            # house number, but not 110/70 or 300 km
    | \b cep :? \s* \d{2} \.? \d{3} -? \d{3} \b       # postal code
    """,
    re.VERBOSE | re.IGNORECASE,
)


async def build_report(session: AsyncSession, owner_id: UUID, bike_id: UUID) -> ResaleReport:
    await get_own_bike(session, owner_id, bike_id)
    entries = await list_all_entries(session, bike_id)
    return ResaleReport(
        entries=[_build_entry(entry) for entry in entries],
        maintenance_cost_brl=sum((entry.cost_brl or 0 for entry in entries), Decimal("0.00")),
        odometer=await _list_odometer_points(session, bike_id),
    )


async def list_all_entries(session: AsyncSession, bike_id: UUID) -> list[MaintenanceEntry]:
    """Return the maintenance entries of the bike, newest first."""
    statement = select(MaintenanceEntry).where(MaintenanceEntry.bike_id == bike_id)
    return list(await session.exec(statement.order_by(*NEWEST_FIRST.order)))


def redact_contacts(text: str) -> str:
    return CONTACT_PATTERN.sub(REDACTION, text)


def _build_entry(entry: MaintenanceEntry) -> ResaleReportEntry:
    public_entry = ResaleReportEntry.model_validate(entry)
    public_entry.notes = redact_contacts(entry.notes)
    public_entry.workshop_name = entry.workshop_name and redact_contacts(entry.workshop_name)
    return public_entry


async def _list_odometer_points(session: AsyncSession, bike_id: UUID) -> list[OdometerPoint]:
    records = select_odometer_records(bike_id)
    month = func.to_char(records.c.date, "YYYY-MM")
    statement = (
        select(records.c.date, records.c.km)
        .distinct(month)
        .order_by(month, records.c.km.desc(), records.c.date.desc())
    )
    return [OdometerPoint(date=date, km=km) for date, km in await session.exec(statement)]
