"""Read queries for projects and revisions, and their conversion to API models."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tagdeck_server.accounts.models import User
from tagdeck_server.accounts.schemas import Account
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.projects.models import Membership, Project, Revision, RevisionDocument, Role
from tagdeck_server.projects.schemas import ProjectSummary, RevisionSummary

ProjectRow = tuple[Project, Role, User, int, Revision, User | None]
RevisionRow = tuple[Revision, User | None]


def match_latest_revision() -> ColumnElement[bool]:
    return and_(
        Revision.project_id == Project.id, Revision.number == Project.latest_revision_number
    )


def select_projects(user_id: UUID) -> Select[*ProjectRow]:
    """Select the user's projects, last changed first."""
    owner, author, member = aliased(User), aliased(User), aliased(Membership)
    member_count = select(func.count()).where(member.project_id == Project.id).scalar_subquery()
    return (
        Select[*ProjectRow](Project, col(Membership.role), owner, member_count, Revision, author)
        .select_from(Project)
        .join(Membership, col(Membership.project_id) == Project.id)
        .join(owner, col(owner.id) == Project.owner_id)
        .join(Revision, match_latest_revision())
        .outerjoin(author, col(author.id) == Revision.author_id)
        .where(Membership.user_id == user_id)
        .order_by(col(Revision.created_at).desc(), col(Project.id))
    )


def describe_project(row: ProjectRow) -> ProjectSummary:
    project, role, owner, member_count, revision, author = row
    return ProjectSummary(
        id=project.id,
        name=revision.project_name,
        role=role,
        owner=Account.model_validate(owner),
        member_count=member_count,
        created_at=project.created_at,
        latest_revision=describe_revision((revision, author)),
    )


def select_revisions(project_id: UUID) -> Select[*RevisionRow]:
    """Select a project's revisions, newest first."""
    return (
        Select[*RevisionRow](Revision, User)
        .outerjoin(User, col(User.id) == Revision.author_id)
        .where(Revision.project_id == project_id)
        .order_by(col(Revision.number).desc())
    )


def describe_revision(row: RevisionRow) -> RevisionSummary:
    revision, author = row
    return RevisionSummary.model_validate({**revision.model_dump(), "author": author})


async def load_revision(
    database: AsyncSession, project_id: UUID, number: int
) -> tuple[Revision, bytes]:
    """Return a revision and its gzip-compressed document."""
    statement = (
        select(Revision, RevisionDocument.gzip_content)
        .join(RevisionDocument)
        .where(Revision.project_id == project_id, Revision.number == number)
    )
    row = (await database.exec(statement)).first()
    if row is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"revision {number} not found")
    return row[0], row[1]
