"""Tables of users, their signed-in devices and their emailed codes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from tagdeck_server.core.clock import get_utc_now


class User(SQLModel, table=True):
    """Has the attributes of fastapi-users' UserProtocol."""

    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    hashed_password: str
    is_active: bool = True
    is_superuser: bool = False
    is_verified: bool = False
    registered_at: datetime = Field(default_factory=get_utc_now)


class DeviceSession(SQLModel, table=True):
    """One sign-in. Its token is valid only while this row exists."""

    __tablename__ = "device_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    device_name: str
    created_at: datetime = Field(default_factory=get_utc_now)
    last_seen_at: datetime = Field(default_factory=get_utc_now)
    expires_at: datetime


class CodePurpose(StrEnum):
    VERIFICATION = "verification"
    PASSWORD_RESET = "password_reset"


class EmailCode(SQLModel, table=True):
    __tablename__ = "email_code"

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    purpose: CodePurpose = Field(primary_key=True)
    digest: str
    failed_attempt_count: int = 0
    expires_at: datetime
