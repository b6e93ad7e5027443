import json
from dataclasses import replace

import pytest

from tagdeck_server.events import router
from tests.clients import open_socket, receive_message, wait_for_close_code
from tests.servers import run_api


async def assert_no_pending_message(client, websocket):
    """Cause a message for the client, and check that nothing arrives before it."""
    marker_project_id = await client.create_project()
    assert (await receive_message(websocket))["projectId"] == marker_project_id


async def test_viewer_on_another_api_instance_is_told_of_a_revision(
    owner, teammate, project_id, settings
):
    await owner.share(project_id, teammate, "viewer")
    async with run_api(settings) as api, replace(teammate, api=api).subscribe() as websocket:
        revision = (await owner.save(project_id, 1, "Edited")).json()
        assert await receive_message(websocket) == {
            "type": "revisionCreated",
            "projectId": project_id,
            "revision": revision,
        }


async def test_stranger_is_told_nothing(owner, teammate, project_id):
    async with teammate.subscribe() as websocket:
        await owner.save(project_id, 1, "Edited")
        await owner.delete(f"/projects/{project_id}")
        await assert_no_pending_message(teammate, websocket)


async def test_removed_member_is_told_of_the_removal_and_nothing_later(owner, teammate, project_id):
    await owner.share(project_id, teammate, "editor")
    async with teammate.subscribe() as websocket:
        await owner.delete(f"/projects/{project_id}/members/{teammate.id}")
        expected = {"type": "projectRemoved", "projectId": project_id}
        assert await receive_message(websocket) == expected
        await owner.save(project_id, 1, "Edited")
        await assert_no_pending_message(teammate, websocket)


async def test_refused_and_repeated_uploads_are_not_announced(owner, project_id):
    async with owner.subscribe() as websocket:
        await owner.save(project_id, 0, "Stale")
        await owner.save(project_id, 0)
        await assert_no_pending_message(owner, websocket)


async def test_invitee_is_told_of_an_invitation(owner, teammate, project_id):
    async with teammate.subscribe() as websocket:
        await owner.invite(project_id, teammate.email)
        assert await receive_message(websocket) == {"type": "invitationsChanged"}


async def test_owner_is_told_of_a_new_member(owner, teammate, project_id):
    async with owner.subscribe() as websocket:
        await owner.share(project_id, teammate, "viewer")
        expected = {"type": "membersChanged", "projectId": project_id}
        assert await receive_message(websocket) == expected


async def test_sign_out_closes_only_that_devices_socket(owner, create_client):
    tablet = await create_client(owner)
    async with owner.subscribe() as phone_socket, tablet.subscribe() as tablet_socket:
        await tablet.post("/account/sign-out")
        assert await wait_for_close_code(tablet_socket) == 4401
        assert await receive_message(phone_socket) == {"type": "heartbeat"}


async def test_idle_socket_gets_heartbeats(owner, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    async with owner.subscribe() as websocket:
        assert await receive_message(websocket) == {"type": "heartbeat"}


@pytest.mark.parametrize(
    ("first_message", "expected_code"),
    [
        (json.dumps({"type": "authenticate", "token": "wrong"}), 4401),
        ("not JSON", 4400),
        ("[" * 5000, 4400),
        (b"binary", 4400),
    ],
    ids=["wrong token", "not JSON", "deep nesting", "binary"],
)
async def test_invalid_first_message_closes_the_socket(api, first_message, expected_code):
    async with open_socket(api) as websocket:
        await websocket.send(first_message)
        assert await wait_for_close_code(websocket) == expected_code


async def test_socket_that_does_not_authenticate_is_closed(api, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    async with open_socket(api) as websocket:
        assert await wait_for_close_code(websocket) == 4400
