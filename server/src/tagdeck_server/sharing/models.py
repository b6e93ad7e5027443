"""The table of pending invitations."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from tagdeck_server.projects.models import Role


class Invitation(SQLModel, table=True):
    """Names an email, not a user, so it looks the same whether or not the account exists."""

    __table_args__ = (UniqueConstraint("project_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    email: str = Field(index=True)
    role: Role
    created_at: datetime
    expires_at: datetime
