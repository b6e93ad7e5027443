"""Role checks. To a non-member, a project is indistinguishable from one that does not exist."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.projects.models import Membership, Project, Role

ROLE_RANKS: dict[str, int] = {Role.VIEWER: 0, Role.EDITOR: 1, Role.OWNER: 2}


def create_not_found_error(project_id: UUID) -> ApiError:
    return ApiError(404, ErrorCode.PROJECT_NOT_FOUND, f"project {project_id} not found")


async def require_role(
    database: AsyncSession, project_id: UUID, user_id: UUID, minimum_role: Role
) -> None:
    statement = select(Membership.role).where(
        Membership.project_id == project_id, Membership.user_id == user_id
    )
    role = (await database.exec(statement)).first()
    if role is None:
        raise create_not_found_error(project_id)
    if ROLE_RANKS[role] < ROLE_RANKS[minimum_role]:
        message = f"role must be at least {minimum_role}, caller is {role}"
        raise ApiError(403, ErrorCode.FORBIDDEN, message)


async def lock_project(
    database: AsyncSession, project_id: UUID, user_id: UUID, minimum_role: Role
) -> Project:
    """Serialize changes to a project's revisions and members until the transaction ends."""
    project = await database.get(Project, project_id, with_for_update=True)
    if project is None:
        raise create_not_found_error(project_id)
    # Checked under the lock, so that a removal which committed first takes effect.
    await require_role(database, project_id, user_id, minimum_role)
    return project


async def list_member_ids(database: AsyncSession, project_id: UUID) -> list[UUID]:
    statement = select(Membership.user_id).where(Membership.project_id == project_id)
    return list(await database.exec(statement))
