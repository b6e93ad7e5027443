"""Request and response bodies of the project routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from tagdeck_server.accounts.schemas import Account
from tagdeck_server.core.schemas import MAX_DATABASE_INTEGER, ApiModel
from tagdeck_server.projects.models import Role


class RevisionSummary(ApiModel):
    number: int
    author: Account | None
    """Null once the author's account is deleted."""
    device_name: str
    created_at: datetime
    size_bytes: int
    content_hash: str
    """SHA-256 of the uploaded bytes, in lowercase hex."""
    restored_from: int | None
    """The number of the revision that this one restores."""


class ProjectSummary(ApiModel):
    id: UUID
    name: str
    role: Role
    """The caller's role."""
    owner: Account
    member_count: int
    """The number of members, the owner included."""
    created_at: datetime
    latest_revision: RevisionSummary


class RestoreRequest(ApiModel):
    base_revision: int = Field(ge=1, le=MAX_DATABASE_INTEGER)
    """The latest revision number that the caller knows."""
