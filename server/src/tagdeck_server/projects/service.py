"""Creation of projects and revisions."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.accounts.sessions import Caller
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.events.publisher import Publisher
from tagdeck_server.events.schemas import RevisionCreatedMessage
from tagdeck_server.images.models import RevisionImage
from tagdeck_server.images.service import find_missing_hashes
from tagdeck_server.projects.access import list_member_ids
from tagdeck_server.projects.documents import CheckedDocument
from tagdeck_server.projects.models import Membership, Project, Revision, RevisionDocument, Role
from tagdeck_server.projects.queries import describe_revision, load_revision, select_revisions
from tagdeck_server.projects.schemas import RevisionSummary


async def create_project_if_absent(database: AsyncSession, project_id: UUID, user_id: UUID) -> None:
    result = await database.exec(
        insert(Project)
        .values(Project(id=project_id, owner_id=user_id).model_dump())
        .on_conflict_do_nothing()
        .returning(col(Project.id))
    )
    if result.first() is not None:
        database.add(Membership(project_id=project_id, user_id=user_id, role=Role.OWNER))
    elif await database.get(Membership, (project_id, user_id)) is None:
        message = f"project id {project_id} belongs to another account"
        raise ApiError(403, ErrorCode.PROJECT_ID_TAKEN, message)


async def load_checked_document(
    database: AsyncSession, project_id: UUID, number: int
) -> CheckedDocument:
    revision, gzip_content = await load_revision(database, project_id, number)
    statement = select(RevisionImage.image_hash).where(RevisionImage.revision_id == revision.id)
    return CheckedDocument(
        project_name=revision.project_name,
        size_bytes=revision.size_bytes,
        content_hash=revision.content_hash,
        gzip_content=gzip_content,
        image_hashes=frozenset(await database.exec(statement)),
    )


async def find_equal_revision(
    database: AsyncSession, project: Project, base_revision: int, content_hash: str
) -> RevisionSummary | None:
    """Find the result of an earlier attempt at this upload, or the unchanged latest revision."""
    is_current = base_revision == project.latest_revision_number
    number = base_revision if is_current else base_revision + 1
    statement = select_revisions(project.id).where(
        Revision.number == number, Revision.content_hash == content_hash
    )
    row = (await database.exec(statement)).first()
    return describe_revision(row) if row else None


async def commit_revision(
    database: AsyncSession,
    publisher: Publisher,
    caller: Caller,
    locked_project: Project,
    base_revision: int,
    document: CheckedDocument,
    restored_from: int | None = None,
) -> RevisionSummary:
    """Append document after base_revision, commit, and announce it to the members."""
    latest_number = locked_project.latest_revision_number
    if base_revision <= latest_number and (
        equal_revision := await find_equal_revision(
            database, locked_project, base_revision, document.content_hash
        )
    ):
        return equal_revision
    if base_revision != latest_number:
        message = f"baseRevision must be {latest_number}, received {base_revision}"
        raise ApiError(409, ErrorCode.REVISION_CONFLICT, message, latest_revision=latest_number)
    if missing := await find_missing_hashes(database, caller.user.id, document.image_hashes):
        message = f"document uses {len(missing)} images that are not uploaded"
        raise ApiError(422, ErrorCode.IMAGES_MISSING, message, hashes=missing)

    locked_project.latest_revision_number += 1
    revision = Revision(
        project_id=locked_project.id,
        number=locked_project.latest_revision_number,
        project_name=document.project_name,
        author_id=caller.user.id,
        device_name=caller.session.device_name,
        size_bytes=document.size_bytes,
        content_hash=document.content_hash,
        restored_from=restored_from,
    )
    database.add(revision)
    await database.flush()
    database.add(RevisionDocument(revision_id=revision.id, gzip_content=document.gzip_content))
    database.add_all(
        RevisionImage(revision_id=revision.id, image_hash=image_hash)
        for image_hash in document.image_hashes
    )
    member_ids = await list_member_ids(database, locked_project.id)
    await database.commit()

    summary = describe_revision((revision, caller.user))
    publisher.publish_message(
        member_ids, RevisionCreatedMessage(project_id=locked_project.id, revision=summary)
    )
    return summary
