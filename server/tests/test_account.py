from datetime import datetime, timedelta

import pytest
from pydantic import SecretStr
from sqlmodel import select

from tagdeck_server.accounts.models import DeviceSession, User
from tagdeck_server.accounts.sessions import encode_token
from tagdeck_server.core.clock import get_utc_now
from tests.clients import PASSWORD, create_email, get_error
from tests.operations import OTHER_PASSWORD, change_password, request_reset, reset_password, sign_in

UNAUTHENTICATED = (401, "UNAUTHENTICATED")


@pytest.fixture
def device_session(owner, database):
    return database.exec(select(DeviceSession).join(User).where(User.email == owner.email)).one()


async def test_sign_out_revokes_the_token(owner):
    await owner.post("/account/sign-out")
    assert get_error(await owner.get("/account")) == UNAUTHENTICATED


async def test_expired_token_is_refused(owner, device_session, settings):
    device_session.expires_at = get_utc_now()
    owner.token = encode_token(settings, device_session)
    assert get_error(await owner.get("/account")) == UNAUTHENTICATED


async def test_token_signed_with_another_key_is_refused(owner, device_session, settings):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    owner.token = encode_token(other_settings, device_session)
    assert get_error(await owner.get("/account")) == UNAUTHENTICATED


async def test_request_updates_the_devices_last_seen_time(owner, device_session, database):
    start_time = get_utc_now()
    device_session.last_seen_at = start_time - timedelta(hours=1)
    database.commit()
    [device] = await owner.list_items("/account/devices")
    assert datetime.fromisoformat(device["lastSeenAt"]) >= start_time


async def test_reset_replaces_the_password(api, owner, inbox):
    await request_reset(api, owner.email)
    await reset_password(api, owner.email, await inbox.take_code(owner.email))
    assert (await sign_in(api, owner.email, OTHER_PASSWORD)).status_code == 200
    assert (await sign_in(api, owner.email, PASSWORD)).status_code == 400


async def test_reset_signs_out_every_device(api, owner, inbox):
    await request_reset(api, owner.email)
    await reset_password(api, owner.email, await inbox.take_code(owner.email))
    assert get_error(await owner.get("/account")) == UNAUTHENTICATED


async def test_short_new_password_does_not_consume_the_reset_code(api, owner, inbox):
    await request_reset(api, owner.email)
    code = await inbox.take_code(owner.email)
    assert get_error(await reset_password(api, owner.email, code, "x")) == (422, "WEAK_PASSWORD")
    assert (await reset_password(api, owner.email, code)).status_code == 204


async def test_reset_request_for_an_unknown_email_succeeds_and_sends_nothing(api, owner, inbox):
    unknown_email = create_email()
    assert (await request_reset(api, unknown_email)).status_code == 204
    assert (await request_reset(api, owner.email)).status_code == 204
    await inbox.take_mail(owner.email)
    assert inbox.list_mails(unknown_email) == []


async def test_reset_does_not_reveal_which_emails_exist(api, owner):
    known = await reset_password(api, owner.email, "000000")
    unknown = await reset_password(api, create_email(), "000000")
    assert get_error(known) == (400, "INVALID_CODE")
    assert known.content == unknown.content


async def test_password_change_needs_the_current_password(owner):
    assert get_error(await change_password(owner, "wrong")) == (400, "WRONG_PASSWORD")


async def test_password_change_replaces_the_password(api, owner):
    await change_password(owner)
    assert (await sign_in(api, owner.email, OTHER_PASSWORD)).status_code == 200


async def test_password_change_signs_out_only_the_other_devices(owner, create_client):
    tablet = await create_client(owner)
    await change_password(owner)
    assert get_error(await tablet.get("/account")) == UNAUTHENTICATED
    assert (await owner.get("/account")).status_code == 200


async def test_device_list_marks_the_current_device(owner, create_client):
    await create_client(owner, "Tablet")
    devices = await owner.list_items("/account/devices")
    assert [(item["name"], item["isCurrent"]) for item in devices] == [
        ("Tablet", False),
        ("Phone", True),
    ]


async def test_revoked_device_is_signed_out(owner, create_client):
    tablet = await create_client(owner, "Tablet")
    tablet_device, _ = await owner.list_items("/account/devices")
    await owner.delete(f"/account/devices/{tablet_device['id']}")
    assert get_error(await tablet.get("/account")) == UNAUTHENTICATED


async def test_another_users_device_cannot_be_revoked(owner, teammate):
    [device] = await owner.list_items("/account/devices")
    response = await teammate.delete(f"/account/devices/{device['id']}")
    assert get_error(response) == (404, "NOT_FOUND")
    assert (await owner.get("/account")).status_code == 200


async def test_account_deletion_needs_the_password(owner):
    response = await owner.post("/account/delete", {"password": "wrong"})
    assert get_error(response) == (400, "WRONG_PASSWORD")


async def test_account_deletion_removes_the_login_and_owned_projects(owner, teammate):
    project_id = await owner.create_project(image_hashes=[await owner.create_image()])
    await owner.share(project_id, teammate, "editor")
    assert (await owner.post("/account/delete", {"password": PASSWORD})).status_code == 204
    assert get_error(await owner.get("/account")) == UNAUTHENTICATED
    assert await teammate.list_items("/projects") == []


async def test_account_deletion_keeps_revisions_in_other_projects(owner, teammate, project_id):
    await owner.share(project_id, teammate, "editor")
    await teammate.save(project_id, 1, "Edited")
    await teammate.post("/account/delete", {"password": PASSWORD})
    [project] = await owner.list_items("/projects")
    assert (project["name"], project["latestRevision"]["author"]) == ("Edited", None)
