"""Routes for sending and answering invitations."""

from uuid import UUID

from tagdeck_server.accounts.sessions import CallerDep
from tagdeck_server.core.pagination import Page, PageQuery, fetch_page
from tagdeck_server.core.rate_limits import RateLimit
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.routing import create_router
from tagdeck_server.core.task_queue import TaskName
from tagdeck_server.events.publisher import PublisherDep
from tagdeck_server.events.schemas import InvitationsChangedMessage
from tagdeck_server.mail.queue import enqueue_mail
from tagdeck_server.projects.access import lock_project, require_role
from tagdeck_server.projects.models import Membership, Project, Role
from tagdeck_server.projects.queries import describe_project, select_projects
from tagdeck_server.projects.schemas import ProjectSummary
from tagdeck_server.sharing import invitations
from tagdeck_server.sharing.member_router import commit_member_change
from tagdeck_server.sharing.models import Invitation
from tagdeck_server.sharing.schemas import InviteRequest, ReceivedInvitation, SentInvitation

INVITATION_LIMIT = RateLimit("invitation", "30/hour; 100/day")

router = create_router("invitations")


@router.post("/projects/{project_id}/invitations", operation_id="inviteMember")
async def invite_member(
    project_id: UUID,
    body: InviteRequest,
    caller: CallerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
    publisher: PublisherDep,
) -> SentInvitation:
    """Invite an email, registered or not. Inviting it again renews the invitation. Owner only."""
    await resources.rate_limiter.enforce_limit(INVITATION_LIMIT, str(caller.user.id))
    await lock_project(database, project_id, caller.user.id, Role.OWNER)
    invitation = await invitations.save_invitation(
        database, project_id, body.email, Role(body.role)
    )
    invitee_ids = await invitations.list_invitee_ids(database, body.email)
    await database.commit()
    await enqueue_mail(resources.celery, TaskName.SEND_INVITATION_MAIL, str(invitation.id))
    publisher.publish_message(invitee_ids, InvitationsChangedMessage())
    return SentInvitation.model_validate(invitation)


@router.get("/projects/{project_id}/invitations", operation_id="listSentInvitations")
async def list_sent_invitations(
    project_id: UUID, page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[SentInvitation]:
    """List the project's pending invitations. Owner only."""
    await require_role(database, project_id, caller.user.id, Role.OWNER)
    statement = invitations.select_pending_invitations().where(Project.id == project_id)
    return await fetch_page(
        database, statement, page_range, lambda row: SentInvitation.model_validate(row[0])
    )


@router.delete(
    "/projects/{project_id}/invitations/{invitation_id}",
    operation_id="cancelInvitation",
    status_code=204,
)
async def cancel_invitation(
    project_id: UUID,
    invitation_id: UUID,
    caller: CallerDep,
    database: DatabaseDep,
    publisher: PublisherDep,
) -> None:
    """Owner only."""
    await lock_project(database, project_id, caller.user.id, Role.OWNER)
    invitation = await database.get(Invitation, invitation_id)
    if invitation is None or invitation.project_id != project_id:
        raise invitations.create_not_found_error(invitation_id)
    await database.delete(invitation)
    invitee_ids = await invitations.list_invitee_ids(database, invitation.email)
    await database.commit()
    publisher.publish_message(invitee_ids, InvitationsChangedMessage())


@router.get("/invitations", operation_id="listReceivedInvitations")
async def list_received_invitations(
    page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[ReceivedInvitation]:
    """List the pending invitations to the caller's email."""
    statement = invitations.select_pending_invitations().where(
        Invitation.email == caller.user.email
    )
    return await fetch_page(
        database, statement, page_range, invitations.describe_received_invitation
    )


@router.post("/invitations/{invitation_id}/accept", operation_id="acceptInvitation")
async def accept_invitation(
    invitation_id: UUID, caller: CallerDep, database: DatabaseDep, publisher: PublisherDep
) -> ProjectSummary:
    invitation = await invitations.take_invitation(database, invitation_id, caller.user.email)
    project_id = invitation.project_id
    database.add(Membership(project_id=project_id, user_id=caller.user.id, role=invitation.role))
    statement = select_projects(caller.user.id).where(Project.id == project_id)
    project = describe_project((await database.exec(statement)).one())
    await commit_member_change(database, publisher, project_id)
    publisher.publish_message([caller.user.id], InvitationsChangedMessage())
    return project


@router.post(
    "/invitations/{invitation_id}/decline", operation_id="declineInvitation", status_code=204
)
async def decline_invitation(
    invitation_id: UUID, caller: CallerDep, database: DatabaseDep, publisher: PublisherDep
) -> None:
    invitation = await invitations.take_invitation(database, invitation_id, caller.user.email)
    await commit_member_change(database, publisher, invitation.project_id)
    publisher.publish_message([caller.user.id], InvitationsChangedMessage())
