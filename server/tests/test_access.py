"""What each kind of caller gets from every route."""

import json
import re
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tagdeck_server.openapi import render_openapi
from tests.clients import create_document, create_email, get_error

OPERATIONS = {
    operation["operationId"]: (method, path.removeprefix("/api/v1"))
    for path, methods in json.loads(render_openapi())["paths"].items()
    for method, operation in methods.items()
}

PUBLIC_OPERATIONS = {
    "getHealth",
    "getServerInfo",
    "register",
    "requestPasswordReset",
    "resendVerification",
    "resetPassword",
    "signIn",
    "verifyEmail",
}

# These name no resource of another user. The account and image tests cover their effects.
SELF_OPERATIONS = {
    "changePassword",
    "deleteAccount",
    "getAccount",
    "listDevices",
    "signOut",
    "uploadImage",
}

LIST_OPERATIONS = {"findMissingImages", "listProjects", "listReceivedInvitations"}

CALLERS = ("stranger", "invitee", "removed", "viewer", "editor")
EXPECTED_STATUSES = {
    "getProject": (404, 404, 404, 200, 200),
    "listRevisions": (404, 404, 404, 200, 200),
    "downloadDocument": (404, 404, 404, 200, 200),
    "downloadImage": (404, 404, 404, 200, 200),
    "listMembers": (404, 404, 404, 200, 200),
    "leaveProject": (404, 404, 404, 204, 204),
    "uploadDocument": (404, 404, 404, 403, 200),
    "restoreRevision": (404, 404, 404, 403, 200),
    "deleteProject": (404, 404, 404, 403, 403),
    "changeMemberRole": (404, 404, 404, 403, 403),
    "removeMember": (404, 404, 404, 403, 403),
    "inviteMember": (404, 404, 404, 403, 403),
    "listSentInvitations": (404, 404, 404, 403, 403),
    "cancelInvitation": (404, 404, 404, 403, 403),
    "acceptInvitation": (404, 404, 404, 404, 404),
    "declineInvitation": (404, 404, 404, 404, 404),
    "revokeDevice": (404, 404, 404, 404, 404),
}


@pytest.fixture(scope="module")
async def callers(create_client):
    return {name: await create_client() for name in CALLERS}


@pytest.fixture
async def team(owner, callers):
    """A project with an image, one caller of each kind, and an invitation to someone else."""
    image_hash = await owner.create_image()
    project_id = await owner.create_project(image_hashes=[image_hash])
    for name, role in (("removed", "editor"), ("viewer", "viewer"), ("editor", "editor")):
        await owner.share(project_id, callers[name], role)
    await owner.delete(f"/projects/{project_id}/members/{callers['removed'].id}")
    await owner.invite(project_id, callers["invitee"].email)
    return SimpleNamespace(
        project_id=project_id,
        image_hash=image_hash,
        number=1,
        account_id=callers["viewer"].id,
        invitation_id=(await owner.invite(project_id, create_email())).json()["id"],
        device_id=(await owner.list_items("/account/devices"))[0]["id"],
    )


async def call_operation(client, operation_id, team):
    method, path = OPERATIONS[operation_id]
    options = {
        "uploadDocument": {
            "params": {"baseRevision": 1},
            "content": create_document(team.project_id, "Edited"),
        },
        "restoreRevision": {"json": {"baseRevision": 1}},
        "changeMemberRole": {"json": {"role": "editor"}},
        "inviteMember": {"json": {"email": create_email(), "role": "editor"}},
    }
    return await client.request(method, path.format(**vars(team)), **options.get(operation_id, {}))


def test_every_operation_has_an_access_rule():
    classified = PUBLIC_OPERATIONS | SELF_OPERATIONS | LIST_OPERATIONS | EXPECTED_STATUSES.keys()
    assert classified == OPERATIONS.keys()


@pytest.mark.parametrize("operation_id", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
async def test_operation_needs_a_token(api, operation_id):
    method, path = OPERATIONS[operation_id]
    response = await api.http.request(method, re.sub(r"{\w+}", str(uuid4()), path))
    assert get_error(response) == (401, "UNAUTHENTICATED")


@pytest.mark.parametrize("operation_id", EXPECTED_STATUSES)
async def test_status_for_each_caller(team, callers, operation_id):
    statuses = {
        name: (await call_operation(client, operation_id, team)).status_code
        for name, client in callers.items()
    }
    assert statuses == dict(zip(CALLERS, EXPECTED_STATUSES[operation_id], strict=True))


@pytest.mark.parametrize(
    ("path", "id_field", "expected"),
    [("/projects", "id", ["viewer", "editor"]), ("/invitations", "projectId", ["invitee"])],
)
async def test_list_shows_the_project_only_to(team, callers, path, id_field, expected):
    names = [
        name
        for name, client in callers.items()
        if team.project_id in [item[id_field] for item in await client.list_items(path)]
    ]
    assert names == expected


async def test_image_is_missing_for_everyone_but_members(team, callers):
    body = {"hashes": [team.image_hash]}
    names = [
        name
        for name, client in callers.items()
        if (await client.post("/images/missing", body)).json() == body
    ]
    assert names == ["stranger", "invitee", "removed"]
