"""Request and response bodies of the member and invitation routes."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from tagdeck_server.accounts.schemas import Account
from tagdeck_server.core.schemas import ApiModel, Email
from tagdeck_server.projects.models import Role

GrantableRole = Literal["editor", "viewer"]


class Member(ApiModel):
    account: Account
    role: Role
    joined_at: datetime


class ChangeRoleRequest(ApiModel):
    role: GrantableRole


class InviteRequest(ApiModel):
    email: Email
    role: GrantableRole


class SentInvitation(ApiModel):
    id: UUID
    email: str
    role: GrantableRole
    created_at: datetime
    expires_at: datetime


class ReceivedInvitation(SentInvitation):
    project_id: UUID
    project_name: str
    invited_by: Account
