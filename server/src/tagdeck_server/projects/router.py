"""Routes for projects, their documents and their history."""

import gzip
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import Path, Query, Request, Response

from tagdeck_server.accounts.sessions import CallerDep
from tagdeck_server.core.errors import ErrorCode
from tagdeck_server.core.pagination import Page, PageQuery, fetch_page
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.routing import create_router, create_size_error, limit_request_body
from tagdeck_server.core.schemas import MAX_DATABASE_INTEGER
from tagdeck_server.events.publisher import PublisherDep
from tagdeck_server.events.schemas import ProjectRemovedMessage
from tagdeck_server.projects import access, queries, service
from tagdeck_server.projects.documents import MAX_DOCUMENT_BYTES, check_document
from tagdeck_server.projects.models import Project, Role
from tagdeck_server.projects.schemas import ProjectSummary, RestoreRequest, RevisionSummary

DOCUMENT_CONTENT = {
    "application/json": {"schema": {"type": "object", "additionalProperties": True}}
}

RevisionNumber = Annotated[int, Path(ge=1, le=MAX_DATABASE_INTEGER)]

router = create_router("projects", "/projects")


@router.get("", operation_id="listProjects")
async def list_projects(
    page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[ProjectSummary]:
    """List the projects that the caller owns or has joined, last changed first."""
    statement = queries.select_projects(caller.user.id)
    return await fetch_page(database, statement, page_range, queries.describe_project)


@router.get("/{project_id}", operation_id="getProject")
async def get_project(project_id: UUID, caller: CallerDep, database: DatabaseDep) -> ProjectSummary:
    statement = queries.select_projects(caller.user.id).where(Project.id == project_id)
    row = (await database.exec(statement)).first()
    if row is None:
        raise access.create_not_found_error(project_id)
    return queries.describe_project(row)


@router.delete("/{project_id}", operation_id="deleteProject", status_code=204)
async def delete_project(
    project_id: UUID, caller: CallerDep, database: DatabaseDep, publisher: PublisherDep
) -> None:
    """Delete the project and its history for all members. Owner only."""
    project = await access.lock_project(database, project_id, caller.user.id, Role.OWNER)
    member_ids = await access.list_member_ids(database, project_id)
    await database.delete(project)
    await database.commit()
    publisher.publish_message(member_ids, ProjectRemovedMessage(project_id=project_id))


@router.put(
    "/{project_id}/document",
    operation_id="uploadDocument",
    openapi_extra={"requestBody": {"required": True, "content": DOCUMENT_CONTENT}},
)
async def upload_document(
    project_id: UUID,
    base_revision: Annotated[int, Query(alias="baseRevision", ge=0, le=MAX_DATABASE_INTEGER)],
    request: Request,
    caller: CallerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
    publisher: PublisherDep,
) -> RevisionSummary:
    """Store the body as the revision after baseRevision. A baseRevision of 0 creates the project.

    Repeating an upload with the same bytes and baseRevision returns the same revision. Any other
    upload whose baseRevision is not the latest is REVISION_CONFLICT.
    """
    error = create_size_error(ErrorCode.DOCUMENT_TOO_LARGE, "document", MAX_DOCUMENT_BYTES)
    content = await limit_request_body(request, MAX_DOCUMENT_BYTES, error).body()
    document = await to_thread.run_sync(
        check_document, content, project_id, limiter=resources.parsing_threads
    )
    if base_revision == 0:
        await service.create_project_if_absent(database, project_id, caller.user.id)
    project = await access.lock_project(database, project_id, caller.user.id, Role.EDITOR)
    return await service.commit_revision(
        database, publisher, caller, project, base_revision, document
    )


@router.get("/{project_id}/revisions", operation_id="listRevisions")
async def list_revisions(
    project_id: UUID, page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[RevisionSummary]:
    """List the project's revisions, newest first."""
    await access.require_role(database, project_id, caller.user.id, Role.VIEWER)
    statement = queries.select_revisions(project_id)
    return await fetch_page(database, statement, page_range, queries.describe_revision)


@router.get(
    "/{project_id}/revisions/{number}/document",
    operation_id="downloadDocument",
    response_class=Response,
    responses={200: {"content": DOCUMENT_CONTENT}},
)
async def download_document(
    project_id: UUID,
    number: RevisionNumber,
    request: Request,
    caller: CallerDep,
    database: DatabaseDep,
) -> Response:
    """Return the document of a revision, byte for byte as it was uploaded."""
    await access.require_role(database, project_id, caller.user.id, Role.VIEWER)
    _, content = await queries.load_revision(database, project_id, number)
    headers = {"Cache-Control": "no-store"}
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        content = await to_thread.run_sync(gzip.decompress, content)
    return Response(content, media_type="application/json", headers=headers)


@router.post("/{project_id}/revisions/{number}/restore", operation_id="restoreRevision")
async def restore_revision(
    project_id: UUID,
    number: RevisionNumber,
    body: RestoreRequest,
    caller: CallerDep,
    database: DatabaseDep,
    publisher: PublisherDep,
) -> RevisionSummary:
    """Copy a revision to the end of the history, under the same rules as an upload."""
    project = await access.lock_project(database, project_id, caller.user.id, Role.EDITOR)
    document = await service.load_checked_document(database, project_id, number)
    return await service.commit_revision(
        database, publisher, caller, project, body.base_revision, document, restored_from=number
    )
