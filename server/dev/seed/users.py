"""The sample accounts. dev/README.md at the repository root lists their logins."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models.user import User
from app.services.passwords import hash_password

PASSWORD = "guidao-dev"
EMAIL_DOMAIN = "example.com"

SAO_PAULO = 3550308
BELO_HORIZONTE = 3106200
PORTO_ALEGRE = 4314902


async def create_user(session: AsyncSession, login: str, name: str, city_code: int) -> UUID:
    user = User(
        email=f"{login}@{EMAIL_DOMAIN}",
        password_hash=await hash_password(PASSWORD),
        name=name,
        city_code=city_code,
    )
    session.add(user)
    await session.flush()
    return user.id


async def get_user_id(session: AsyncSession, login: str) -> UUID:
    statement = select(User.id).where(User.email == f"{login}@{EMAIL_DOMAIN}")
    return (await session.exec(statement)).one()
