import asyncio
from uuid import UUID

import pytest

from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.sharing.models import Invitation
from tests.clients import create_email, get_error
from tests.operations import register, verify_email

NOT_FOUND = (404, "NOT_FOUND")


@pytest.fixture
async def invitation_id(owner, teammate, project_id):
    return (await owner.invite(project_id, teammate.email.upper(), "editor")).json()["id"]


async def accept_invitation(client, invitation_id):
    return await client.post(f"/invitations/{invitation_id}/accept")


async def test_invitation_mail_names_the_sender_and_the_project(owner, inbox):
    email = create_email()
    await owner.invite(await owner.create_project(name="Kühler\r\nBcc: x"), email)
    mail = await inbox.take_mail(email)
    assert f'{owner.email} invited you to view the project "Kühler\ufffd\ufffdBcc: x"' in mail.text


async def test_invitee_sees_the_pending_invitation(owner, teammate, invitation_id):
    [invitation] = await teammate.list_items("/invitations")
    assert invitation["id"] == invitation_id
    assert (invitation["projectName"], invitation["role"]) == ("Boiler", "editor")
    assert invitation["invitedBy"]["email"] == owner.email


async def test_invitation_waits_for_a_later_registration(api, owner, project_id, inbox):
    email = create_email()
    await owner.invite(project_id, email)
    await inbox.take_mail(email)
    await register(api, email)
    token = (await verify_email(api, email, await inbox.take_code(email))).json()["accessToken"]
    response = await api.http.get("/invitations", headers={"Authorization": f"Bearer {token}"})
    assert [item["projectId"] for item in response.json()["items"]] == [project_id]


async def test_invitation_does_not_reveal_which_emails_exist(owner, teammate, project_id):
    known = await owner.invite(project_id, teammate.email)
    unknown = await owner.invite(project_id, create_email())
    assert (known.status_code, known.json().keys()) == (unknown.status_code, unknown.json().keys())
    assert len(await owner.list_items(f"/projects/{project_id}/invitations")) == 2
    assert len(await owner.list_items(f"/projects/{project_id}/members")) == 1


async def test_accepting_adds_the_member(owner, teammate, project_id, invitation_id):
    assert (await accept_invitation(teammate, invitation_id)).json()["role"] == "editor"
    members = await owner.list_items(f"/projects/{project_id}/members")
    assert [(item["account"]["id"], item["role"]) for item in members] == [
        (owner.id, "owner"),
        (teammate.id, "editor"),
    ]


async def test_simultaneous_acceptances_use_the_invitation_once(teammate, invitation_id):
    responses = await asyncio.gather(
        *(accept_invitation(teammate, invitation_id) for _ in range(3))
    )
    assert sorted(response.status_code for response in responses) == [200, 404, 404]


async def test_declining_deletes_the_invitation(owner, teammate, project_id, invitation_id):
    await teammate.post(f"/invitations/{invitation_id}/decline")
    assert await owner.list_items(f"/projects/{project_id}/invitations") == []
    assert await teammate.list_items("/projects") == []


async def test_cancelled_invitation_cannot_be_accepted(owner, teammate, project_id, invitation_id):
    await owner.delete(f"/projects/{project_id}/invitations/{invitation_id}")
    assert get_error(await accept_invitation(teammate, invitation_id)) == NOT_FOUND


async def test_expired_invitation_cannot_be_accepted(teammate, invitation_id, database):
    database.get(Invitation, UUID(invitation_id)).expires_at = get_utc_now()
    database.commit()
    assert get_error(await accept_invitation(teammate, invitation_id)) == NOT_FOUND


async def test_invitation_cannot_be_cancelled_through_another_project(teammate, invitation_id):
    path = f"/projects/{await teammate.create_project()}/invitations/{invitation_id}"
    assert get_error(await teammate.delete(path)) == NOT_FOUND


async def test_inviting_again_replaces_the_role(owner, teammate, project_id, invitation_id):
    await owner.invite(project_id, teammate.email, "viewer")
    assert [item["role"] for item in await teammate.list_items("/invitations")] == ["viewer"]


async def test_owner_role_cannot_be_granted(owner, project_id):
    response = await owner.invite(project_id, create_email(), "owner")
    assert get_error(response) == (422, "INVALID_REQUEST")


async def test_role_change_applies_to_the_next_upload(owner, teammate, project_id):
    await owner.share(project_id, teammate, "editor")
    path = f"/projects/{project_id}/members/{teammate.id}"
    await owner.request("PATCH", path, json={"role": "viewer"})
    assert get_error(await teammate.save(project_id, 1, "Edited")) == (403, "FORBIDDEN")


async def test_member_can_leave(owner, teammate, project_id):
    await owner.share(project_id, teammate, "viewer")
    assert (await teammate.post(f"/projects/{project_id}/leave")).status_code == 204
    assert await teammate.list_items("/projects") == []


async def test_owner_cannot_leave(owner, project_id):
    assert get_error(await owner.post(f"/projects/{project_id}/leave")) == (400, "OWNER_REQUIRED")
