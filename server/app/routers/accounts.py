from fastapi import APIRouter

from app.auth import CurrentUser
from app.dependencies import AppResources, DatabaseSession
from app.schemas.account import Credentials, Registration, SignInResult, UserPublic
from app.services import accounts, auth_sessions

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=201)
async def register_user(body: Registration, resources: AppResources) -> SignInResult:
    return await accounts.register_user(resources, body)


@router.post("/auth/login")
async def sign_in_user(body: Credentials, resources: AppResources) -> SignInResult:
    return await accounts.sign_in_user(resources, body)


@router.post("/auth/logout", status_code=204)
async def sign_out_user(user: CurrentUser, session: DatabaseSession) -> None:
    await auth_sessions.revoke_auth_session(session, user.auth_session_id)


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserPublic:
    return await accounts.get_user_public(session, user.id)
