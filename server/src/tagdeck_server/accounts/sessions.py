"""Access tokens: JWTs that name a device session, so that deleting the row revokes them."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.accounts.models import DeviceSession, User
from tagdeck_server.accounts.schemas import Account, SignInResponse
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "tagdeck:api"
LAST_SEEN_RESOLUTION = timedelta(minutes=5)


@dataclass(frozen=True)
class Caller:
    user: User
    session: DeviceSession


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, session: DeviceSession) -> str:
    claims = {
        "sub": str(session.user_id),
        "sid": str(session.id),
        "aud": TOKEN_AUDIENCE,
        "exp": session.expires_at,
    }
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def start_session(
    database: AsyncSession, settings: Settings, user: User, device_name: str
) -> SignInResponse:
    lifetime = timedelta(days=settings.session_lifetime_days)
    session = DeviceSession(
        user_id=user.id, device_name=device_name, expires_at=get_utc_now() + lifetime
    )
    database.add(session)
    return SignInResponse(
        access_token=encode_token(settings, session),
        expires_at=session.expires_at,
        account=Account.model_validate(user),
    )


async def find_caller(database: AsyncSession, settings: Settings, token: str) -> Caller | None:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE
        )
    except jwt.PyJWTError:
        return None
    statement = (
        select(User, DeviceSession)
        .join(DeviceSession)
        .where(DeviceSession.id == UUID(claims["sid"]), User.is_active)
    )
    row = (await database.exec(statement)).first()
    if row is None:
        return None
    caller = Caller(*row)
    if get_utc_now() - caller.session.last_seen_at > LAST_SEEN_RESOLUTION:
        await database.exec(
            update(DeviceSession)
            .where(col(DeviceSession.id) == caller.session.id)
            .values(last_seen_at=get_utc_now())
        )
    await database.commit()  # Frees the connection while a slow client sends its body.
    return caller


async def revoke_user_sessions(
    database: AsyncSession, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    statement = delete(DeviceSession).where(col(DeviceSession.user_id) == user_id)
    if except_session_id is not None:
        statement = statement.where(col(DeviceSession.id) != except_session_id)
    await database.exec(statement)


async def require_caller(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    database: DatabaseDep,
    resources: ResourcesDep,
) -> Caller:
    if credentials is not None:
        caller = await find_caller(database, resources.settings, credentials.credentials)
        if caller is not None:
            return caller
    raise ApiError(401, ErrorCode.UNAUTHENTICATED, "access token is missing, expired or revoked")


CallerDep = Annotated[Caller, Depends(require_caller)]
