import asyncio

from tests.clients import create_email, get_error
from tests.operations import change_password, request_reset, sign_in
from tests.servers import run_api

RATE_LIMITED = (429, "RATE_LIMITED")


async def test_sign_in_is_limited_per_email(api, owner, teammate):
    await asyncio.gather(*(sign_in(api, owner.email, "wrong") for _ in range(10)))
    response = await sign_in(api, owner.email)
    assert get_error(response) == RATE_LIMITED
    assert response.json()["params"]["retryAfterSeconds"] == int(response.headers["Retry-After"])
    assert (await sign_in(api, teammate.email)).status_code == 200


async def test_password_confirmation_is_limited(owner):
    await asyncio.gather(*(change_password(owner, "wrong") for _ in range(10)))
    assert get_error(await change_password(owner)) == RATE_LIMITED


async def test_reset_limit_is_shared_by_api_instances_and_covers_unknown_emails(api, settings):
    email = create_email()
    for _ in range(5):
        (await request_reset(api, email)).raise_for_status()
    async with run_api(settings) as second_api:
        assert get_error(await request_reset(second_api, email)) == RATE_LIMITED


async def test_client_address_is_limited_across_emails(api):
    for _ in range(100):
        assert (await api.http.post("/auth/sign-in", json={})).status_code == 422
    assert get_error(await request_reset(api, create_email())) == RATE_LIMITED


async def test_invitations_are_limited_per_sender(owner, project_id):
    for _ in range(30):
        assert (await owner.invite(project_id, owner.email)).status_code == 409
    assert get_error(await owner.invite(project_id, create_email())) == RATE_LIMITED
