"""Tables of projects, their members and their revisions."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from tagdeck_server.core.clock import get_utc_now


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class Project(SQLModel, table=True):
    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    latest_revision_number: int = 0
    created_at: datetime = Field(default_factory=get_utc_now)


class Membership(SQLModel, table=True):
    """A user's role in a project. The owner has a row too."""

    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(
        foreign_key="user_account.id", ondelete="CASCADE", primary_key=True, index=True
    )
    role: Role
    joined_at: datetime = Field(default_factory=get_utc_now)


class Revision(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("project_id", "number"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    number: int
    project_name: str
    author_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    device_name: str
    size_bytes: int
    content_hash: str
    restored_from: int | None = None
    created_at: datetime = Field(default_factory=get_utc_now)


class RevisionDocument(SQLModel, table=True):
    """The uploaded bytes, in a table of their own so that no list query loads them.

    Not JSONB, which reorders keys, rewrites numbers and refuses NUL and lone surrogates.
    """

    __tablename__ = "revision_document"

    revision_id: UUID = Field(foreign_key="revision.id", ondelete="CASCADE", primary_key=True)
    gzip_content: bytes
