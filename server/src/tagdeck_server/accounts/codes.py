"""Six-digit emailed codes: single-use, short-lived and stored only as a keyed digest."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.accounts.models import CodePurpose, EmailCode, User
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5


def calculate_digest(settings: Settings, user_id: UUID, purpose: CodePurpose, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{user_id}:{purpose}:{code}".encode(), "sha256").hexdigest()


def issue_code(database: Session, settings: Settings, user_id: UUID, purpose: CodePurpose) -> str:
    """Create a code, which replaces the user's previous one for this purpose."""
    code = f"{secrets.randbelow(10**6):06d}"
    values = {
        "digest": calculate_digest(settings, user_id, purpose, code),
        "failed_attempt_count": 0,
        "expires_at": get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    database.exec(
        insert(EmailCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


async def redeem_code(
    database: AsyncSession, settings: Settings, user: User | None, purpose: CodePurpose, code: str
) -> User:
    """Consume the user's code. Every failure, a missing user included, is the same error."""
    error = ApiError(400, ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
    if user is None:
        raise error
    stored = await database.get(EmailCode, (user.id, purpose), with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_utc_now()
        or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise error
    if not hmac.compare_digest(stored.digest, calculate_digest(settings, user.id, purpose, code)):
        stored.failed_attempt_count += 1
        await database.commit()
        raise error
    await database.delete(stored)
    return user
