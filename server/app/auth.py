"""Dependencies that authenticate the bearer token of a request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.dependencies import AppResources, DatabaseSession, get_resources
from app.errors import ForbiddenError
from app.models.user import Role
from app.services.auth_sessions import Principal, authenticate_token
from app.services.identity_checks import require_confirmed_session

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(
    request: Request, credentials: BearerCredentials, session: DatabaseSession
) -> Principal:
    resources = await get_resources(request)
    token = credentials.credentials if credentials else ""
    return await authenticate_token(session, resources.settings, token)


async def get_detached_user(request: Request, credentials: BearerCredentials) -> Principal:
    resources = await get_resources(request)
    async with resources.database.open_reader() as session:
        return await get_current_user(request, credentials, session)


CurrentUser = Annotated[Principal, Depends(get_current_user)]
# Holds no database connection. For routes that call a gateway, hash a password or process a file;
# their services open short sessions of their own.
DetachedUser = Annotated[Principal, Depends(get_detached_user)]


async def get_operator_user(user: CurrentUser) -> Principal:
    if user.role is not Role.OPERATOR:
        raise ForbiddenError(f"This route requires role=operator; the user has role={user.role}.")
    return user


async def get_confirmed_user(user: DetachedUser, resources: AppResources) -> Principal:
    await require_confirmed_session(resources, user)
    return user


async def get_client_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


OperatorUser = Annotated[Principal, Depends(get_operator_user)]
# A DetachedUser who recently proved their identity again.
ConfirmedUser = Annotated[Principal, Depends(get_confirmed_user)]
# Uvicorn takes it from X-Forwarded-For when the proxy is in FORWARDED_ALLOW_IPS.
ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
