"""Storage of invitations."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tagdeck_server.accounts.models import User
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.projects.models import Membership, Project, Revision, Role
from tagdeck_server.projects.queries import match_latest_revision
from tagdeck_server.sharing.models import Invitation
from tagdeck_server.sharing.schemas import ReceivedInvitation

INVITATION_LIFETIME_DAYS = 14


def create_not_found_error(invitation_id: UUID) -> ApiError:
    return ApiError(404, ErrorCode.NOT_FOUND, f"invitation {invitation_id} not found")


def select_pending_invitations() -> Select[Invitation, str, User]:
    """Select unexpired invitations, newest first, with the project's name and owner."""
    return (
        select(Invitation, Revision.project_name, User)
        .select_from(Invitation)
        .join(Project)
        .join(Revision, match_latest_revision())
        .join(User, col(User.id) == Project.owner_id)
        .where(Invitation.expires_at > get_utc_now())
        .order_by(col(Invitation.created_at).desc(), col(Invitation.id))
    )


def describe_received_invitation(row: tuple[Invitation, str, User]) -> ReceivedInvitation:
    invitation, project_name, owner = row
    return ReceivedInvitation.model_validate(
        {**invitation.model_dump(), "project_name": project_name, "invited_by": owner}
    )


async def save_invitation(
    database: AsyncSession, project_id: UUID, email: str, role: Role
) -> Invitation:
    """Create the invitation, or renew the pending one. The caller holds the project's lock."""
    members = select(Membership).join(User).where(Membership.project_id == project_id)
    if (await database.exec(members.where(User.email == email))).first():
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, "email belongs to a member of the project")
    now = get_utc_now()
    expires_at = now + timedelta(days=INVITATION_LIFETIME_DAYS)
    values = {"role": role, "created_at": now, "expires_at": expires_at}
    result = await database.exec(
        insert(Invitation)
        .values(project_id=project_id, email=email, **values)
        .on_conflict_do_update(index_elements=["project_id", "email"], set_=values)
        .returning(Invitation)
    )
    invitation: Invitation = result.scalar_one()
    return invitation


async def take_invitation(database: AsyncSession, invitation_id: UUID, email: str) -> Invitation:
    """Delete and return the pending invitation to email, and lock its project."""
    conditions = (
        Invitation.id == invitation_id,
        Invitation.email == email,
        Invitation.expires_at > get_utc_now(),
    )
    await database.exec(
        select(Project).join(Invitation).where(*conditions).with_for_update(of=Project)
    )
    # Read under the lock, so that a cancellation or a role change which committed first applies.
    invitation = (await database.exec(select(Invitation).where(*conditions))).first()
    if invitation is None:
        raise create_not_found_error(invitation_id)
    await database.delete(invitation)
    return invitation


async def list_invitee_ids(database: AsyncSession, email: str) -> list[UUID]:
    return list(await database.exec(select(User.id).where(User.email == email)))
