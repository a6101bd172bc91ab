from collections.abc import Sequence

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import InvalidRequestError
from app.models.city import City
from app.text import build_search_key

MAX_RESULT_COUNT = 30


async def get_city(session: AsyncSession, city_code: int) -> City:
    city = await session.get(City, city_code)
    if city is None:
        raise InvalidRequestError(
            f"cityCode={city_code} is not an IBGE municipality code.", fields=["cityCode"]
        )
    return city


async def search_cities(session: AsyncSession, query: str) -> Sequence[City]:
    """Return the cities whose name or state has a word starting with each word of query.

    An empty query lists the state capitals.
    """
    query_key = build_search_key(query)
    search_key = col(City.search_key)
    statement = select(City).limit(MAX_RESULT_COUNT)
    if not query_key:
        return (await session.exec(statement.where(City.is_capital).order_by(search_key))).all()
    for word in query_key.split():
        statement = statement.where((" " + search_key).contains(f" {word}"))
    statement = statement.order_by(
        search_key.startswith(query_key).desc(),
        col(City.is_capital).desc(),
        func.length(search_key),
        search_key,
    )
    return (await session.exec(statement)).all()
