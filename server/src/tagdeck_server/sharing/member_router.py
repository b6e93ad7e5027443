"""Routes for listing, changing and removing a project's members."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.accounts.models import User
from tagdeck_server.accounts.schemas import Account
from tagdeck_server.accounts.sessions import CallerDep
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.pagination import Page, PageQuery, fetch_page
from tagdeck_server.core.resources import DatabaseDep
from tagdeck_server.core.routing import create_router
from tagdeck_server.events.publisher import Publisher, PublisherDep
from tagdeck_server.events.schemas import MembersChangedMessage, ProjectRemovedMessage
from tagdeck_server.projects.access import list_member_ids, lock_project, require_role
from tagdeck_server.projects.models import Membership, Role
from tagdeck_server.sharing.schemas import ChangeRoleRequest, Member

router = create_router("members", "/projects/{project_id}")


def describe_member(row: tuple[Membership, User]) -> Member:
    membership, user = row
    account = Account.model_validate(user)
    return Member(account=account, role=membership.role, joined_at=membership.joined_at)


async def get_changeable_membership(
    database: AsyncSession, project_id: UUID, user_id: UUID
) -> Membership:
    membership = await database.get(Membership, (project_id, user_id))
    if membership is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"member {user_id} not found")
    if membership.role == Role.OWNER:
        message = "the owner cannot leave the project or take another role"
        raise ApiError(400, ErrorCode.OWNER_REQUIRED, message)
    return membership


async def commit_member_change(
    database: AsyncSession, publisher: Publisher, project_id: UUID
) -> None:
    member_ids = await list_member_ids(database, project_id)
    await database.commit()
    publisher.publish_message(member_ids, MembersChangedMessage(project_id=project_id))


async def end_membership(
    database: AsyncSession, publisher: Publisher, project_id: UUID, user_id: UUID
) -> None:
    await database.delete(await get_changeable_membership(database, project_id, user_id))
    await commit_member_change(database, publisher, project_id)
    publisher.publish_message([user_id], ProjectRemovedMessage(project_id=project_id))


@router.get("/members", operation_id="listMembers")
async def list_members(
    project_id: UUID, page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[Member]:
    """List the members in the order that they joined, so the owner is first."""
    await require_role(database, project_id, caller.user.id, Role.VIEWER)
    statement = (
        select(Membership, User)
        .join(User)
        .where(Membership.project_id == project_id)
        .order_by(col(Membership.joined_at), col(User.id))
    )
    return await fetch_page(database, statement, page_range, describe_member)


@router.patch("/members/{account_id}", operation_id="changeMemberRole", status_code=204)
async def change_member_role(
    project_id: UUID,
    account_id: UUID,
    body: ChangeRoleRequest,
    caller: CallerDep,
    database: DatabaseDep,
    publisher: PublisherDep,
) -> None:
    """Owner only."""
    await lock_project(database, project_id, caller.user.id, Role.OWNER)
    membership = await get_changeable_membership(database, project_id, account_id)
    membership.role = Role(body.role)
    await commit_member_change(database, publisher, project_id)


@router.delete("/members/{account_id}", operation_id="removeMember", status_code=204)
async def remove_member(
    project_id: UUID,
    account_id: UUID,
    caller: CallerDep,
    database: DatabaseDep,
    publisher: PublisherDep,
) -> None:
    """Owner only."""
    await lock_project(database, project_id, caller.user.id, Role.OWNER)
    await end_membership(database, publisher, project_id, account_id)


@router.post("/leave", operation_id="leaveProject", status_code=204)
async def leave_project(
    project_id: UUID, caller: CallerDep, database: DatabaseDep, publisher: PublisherDep
) -> None:
    """End the caller's membership. The owner gets OWNER_REQUIRED."""
    await lock_project(database, project_id, caller.user.id, Role.VIEWER)
    await end_membership(database, publisher, project_id, caller.user.id)
