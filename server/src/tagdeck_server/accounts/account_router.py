"""Routes for the signed-in user's own account and devices."""

from uuid import UUID

from sqlmodel import col, delete, select

from tagdeck_server.accounts.models import DeviceSession, User
from tagdeck_server.accounts.schemas import (
    Account,
    ChangePasswordRequest,
    DeleteAccountRequest,
    Device,
)
from tagdeck_server.accounts.sessions import Caller, CallerDep, revoke_user_sessions
from tagdeck_server.accounts.user_manager import UserManager, UserManagerDep
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.pagination import Page, PageQuery, fetch_page
from tagdeck_server.core.rate_limits import RateLimit
from tagdeck_server.core.resources import DatabaseDep, Resources, ResourcesDep
from tagdeck_server.core.routing import create_router
from tagdeck_server.events.publisher import PublisherDep
from tagdeck_server.events.schemas import ProjectRemovedMessage
from tagdeck_server.projects.models import Membership, Project
from tagdeck_server.sharing.models import Invitation

PASSWORD_CONFIRMATION_LIMIT = RateLimit("password_confirmation", "10/15 minutes")

router = create_router("account", "/account")


async def confirm_password(
    resources: Resources, users: UserManager, caller: Caller, password: str
) -> User:
    await resources.rate_limiter.enforce_limit(PASSWORD_CONFIRMATION_LIMIT, str(caller.user.id))
    user = await users.lock_user_with_password(caller.user.email, password)
    if user is None:
        raise ApiError(400, ErrorCode.WRONG_PASSWORD, "current password is wrong")
    return user


@router.get("", operation_id="getAccount")
async def get_account(caller: CallerDep) -> Account:
    return Account.model_validate(caller.user)


@router.post("/sign-out", operation_id="signOut", status_code=204)
async def sign_out(caller: CallerDep, database: DatabaseDep, publisher: PublisherDep) -> None:
    await revoke_device(caller.session.id, caller, database, publisher)


@router.post("/change-password", operation_id="changePassword", status_code=204)
async def change_password(
    body: ChangePasswordRequest,
    caller: CallerDep,
    users: UserManagerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
    publisher: PublisherDep,
) -> None:
    """Set a new password and sign out every other device."""
    user = await confirm_password(resources, users, caller, body.current_password)
    hashed_password = await users.hash_new_password(body.new_password)
    await users.user_db.update(user, {"hashed_password": hashed_password})
    await revoke_user_sessions(database, user.id, except_session_id=caller.session.id)
    await database.commit()
    publisher.close_revoked_sockets(user.id)


@router.post("/delete", operation_id="deleteAccount", status_code=204)
async def delete_account(
    body: DeleteAccountRequest,
    caller: CallerDep,
    users: UserManagerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
    publisher: PublisherDep,
) -> None:
    """Delete the account and the projects it owns. Its revisions elsewhere lose their author."""
    user = await confirm_password(resources, users, caller, body.password)
    statement = select(Membership).join(Project).where(Project.owner_id == user.id)
    memberships = (await database.exec(statement)).all()
    await database.exec(delete(Invitation).where(col(Invitation.email) == user.email))
    await users.delete(user)
    await database.commit()
    publisher.close_revoked_sockets(user.id)
    for membership in memberships:
        message = ProjectRemovedMessage(project_id=membership.project_id)
        publisher.publish_message([membership.user_id], message)


@router.get("/devices", operation_id="listDevices")
async def list_devices(
    page_range: PageQuery, caller: CallerDep, database: DatabaseDep
) -> Page[Device]:
    def describe_device(session: DeviceSession) -> Device:
        return Device(
            id=session.id,
            name=session.device_name,
            signed_in_at=session.created_at,
            last_seen_at=session.last_seen_at,
            is_current=session.id == caller.session.id,
        )

    statement = (
        select(DeviceSession)
        .where(DeviceSession.user_id == caller.user.id, DeviceSession.expires_at > get_utc_now())
        .order_by(col(DeviceSession.created_at).desc())
    )
    return await fetch_page(database, statement, page_range, describe_device)


@router.delete("/devices/{device_id}", operation_id="revokeDevice", status_code=204)
async def revoke_device(
    device_id: UUID, caller: CallerDep, database: DatabaseDep, publisher: PublisherDep
) -> None:
    result = await database.exec(
        delete(DeviceSession).where(
            col(DeviceSession.id) == device_id, col(DeviceSession.user_id) == caller.user.id
        )
    )
    if result.rowcount == 0:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"device {device_id} not found")
    await database.commit()
    publisher.close_revoked_sockets(caller.user.id)
