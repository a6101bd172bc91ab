"""Bearer tokens and the revocable session rows that they name."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_now
from app.errors import UnauthenticatedError
from app.models.user import IS_USER_VISIBLE, AuthSession, Role, User
from app.services.events import close_sockets
from app.settings import Settings

SESSION_LIFETIME = timedelta(days=60)
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 10_000

_SELECT_SESSION_USER = (
    select(col(User.id), col(User.role))
    .join(AuthSession, col(AuthSession.user_id) == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), IS_USER_VISIBLE)
)


@dataclass(frozen=True)
class Principal:
    """The authenticated user of a request."""

    id: UUID
    role: Role
    auth_session_id: UUID


async def create_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    return _encode_token(settings, user_id, auth_session.id, auth_session.expires_at)


async def renew_token(session: AsyncSession, settings: Settings, user: Principal) -> str:
    """Extend the session. The previous token stays valid, so a lost response is harmless."""
    expires_at = get_now() + SESSION_LIFETIME
    is_current = col(AuthSession.id) == user.auth_session_id
    await session.exec(update(AuthSession).where(is_current).values(expires_at=expires_at))
    return _encode_token(settings, user.id, user.auth_session_id, expires_at)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    auth_session_id, expires_at = _decode_token(token, settings.jwt_secret.get_secret_value())
    if expires_at <= get_now():
        raise UnauthenticatedError("The bearer token has expired.")
    result = await session.exec(_SELECT_SESSION_USER, params={"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise UnauthenticatedError("The session of the bearer token was revoked.")
    user_id, role = row
    return Principal(user_id, role, auth_session_id)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await _revoke_sessions(session, col(AuthSession.id) == auth_session_id)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    condition = (col(AuthSession.user_id) == user_id) & (col(AuthSession.id) != kept_session_id)
    await _revoke_sessions(session, condition)


async def revoke_expired_sessions(session: AsyncSession) -> None:
    await _revoke_sessions(session, col(AuthSession.expires_at) < get_now())


async def _revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    result = await session.exec(delete(AuthSession).where(condition).returning(col(AuthSession.id)))
    await close_sockets(session, result.scalars().all())


def _encode_token(
    settings: Settings, user_id: UUID, auth_session_id: UUID, expires_at: datetime
) -> str:
    claims = {"sub": str(user_id), "sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_token(token: str, secret: str) -> tuple[UUID, datetime]:
    """Return (auth_session_id, expires_at). A cached token may have expired since its decoding."""
    try:
        claims = jwt.decode(token, secret, [JWT_ALGORITHM], options={"require": ["exp", "sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is missing, invalid or expired.") from error
    return UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC)
