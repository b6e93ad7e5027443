import asyncio
import json
from dataclasses import replace

import pytest

from tests.clients import get_error, open_socket, wait_for_close_code
from tests.operations import request_reset, sign_in
from tests.servers import reserve_closed_port, run_api, wait_until

UNAVAILABLE = (503, "SERVICE_UNAVAILABLE")


@pytest.fixture(scope="module")
async def api_without_redis(settings):
    with reserve_closed_port() as port:
        overrides = {"redis_url": f"redis://127.0.0.1:{port}"}
        async with run_api(settings.model_copy(update=overrides)) as api:
            yield api


async def test_project_with_an_image_saves_without_redis(owner, api_without_redis):
    client = replace(owner, api=api_without_redis)
    project_id = await client.create_project(image_hashes=[await client.create_image()])
    assert (await client.download(project_id, 1)).status_code == 200


async def test_sign_in_works_without_redis(owner, api_without_redis):
    assert (await sign_in(api_without_redis, owner.email)).status_code == 200


async def test_sign_in_stays_limited_without_redis(owner, api_without_redis):
    await asyncio.gather(*(sign_in(api_without_redis, owner.email, "wrong") for _ in range(10)))
    assert get_error(await sign_in(api_without_redis, owner.email)) == (429, "RATE_LIMITED")


async def test_mail_request_reports_the_outage_without_redis(owner, api_without_redis):
    assert get_error(await request_reset(api_without_redis, owner.email)) == UNAVAILABLE


async def test_socket_asks_to_try_later_without_redis(owner, api_without_redis):
    async with open_socket(api_without_redis) as websocket:
        await websocket.send(json.dumps({"type": "authenticate", "token": owner.token}))
        assert await wait_for_close_code(websocket) == 1013


async def test_health_is_degraded_without_redis(api, api_without_redis):
    assert (await api.http.get("/health")).json() == {"status": "ok"}
    assert (await api_without_redis.http.get("/health")).json() == {"status": "degraded"}


async def test_project_saves_while_smtp_fails_and_the_mail_is_retried(api, owner, teammate, inbox):
    await request_reset(api, teammate.email)
    await inbox.take_mail(teammate.email)  # The queue is now empty.
    inbox.refusals_remaining = 1
    await request_reset(api, owner.email)
    await wait_until(lambda: inbox.refusals_remaining == 0)
    assert (await owner.download(await owner.create_project(), 1)).status_code == 200
    assert "reset code" in (await inbox.take_mail(owner.email)).subject


async def test_request_reports_the_outage_without_postgresql(owner, settings):
    with reserve_closed_port() as port:
        overrides = {"database_url": f"postgresql://tagdeck@127.0.0.1:{port}/tagdeck"}
        async with run_api(settings.model_copy(update=overrides)) as api:
            assert get_error(await replace(owner, api=api).get("/projects")) == UNAVAILABLE
