import json

import pytest
from alembic import command
from pydantic import ValidationError

from dev.services import SERVER_DIRECTORY, create_alembic_config, open_temporary_environment
from tagdeck_server.core.settings import Settings
from tagdeck_server.openapi import render_openapi
from tests.clients import get_error
from tests.servers import run_api

ORIGIN = "https://panels.example.com"


async def get_allowed_origin(api):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization, content-type",
    }
    response = await api.http.options("/projects", headers=headers)
    return response.status_code, response.headers.get("Access-Control-Allow-Origin")


def test_openapi_file_is_up_to_date():
    committed = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
    assert committed == json.loads(render_openapi()), (
        "run: poetry -C server run python -m tagdeck_server.openapi openapi.json"
    )


def test_migrations_match_the_models_after_a_downgrade_and_upgrade(settings):
    with open_temporary_environment() as empty_settings:
        config = create_alembic_config(empty_settings)
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)  # Raises if the models need another migration.


@pytest.mark.parametrize("overrides", [{}, {"secret_key": "short"}], ids=["missing", "short"])
def test_secret_key_is_required(settings, monkeypatch, overrides):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=None, **settings.model_dump(exclude={"secret_key"}), **overrides)


async def test_no_origin_is_allowed_by_default(api):
    assert await get_allowed_origin(api) == (400, None)


async def test_origins_come_from_a_comma_separated_variable(settings, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", f"https://other.example.com, {ORIGIN}")
    async with run_api(Settings(**settings.model_dump(exclude={"cors_origins"}))) as api:
        assert await get_allowed_origin(api) == (200, ORIGIN)


async def test_server_identifies_itself(api):
    assert (await api.http.get("/server")).json()["product"] == "tagdeck"


async def test_unknown_route_uses_the_error_format(api):
    response = await api.http.get("/unknown")
    assert response.json() == {"code": "NOT_FOUND", "message": "Not Found", "params": {}}


async def test_oversized_json_body_is_refused(api):
    response = await api.http.post("/auth/sign-in", json={"email": "x" * 200_000})
    assert get_error(response) == (413, "REQUEST_TOO_LARGE")


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[" * 100_000,
        b"\xff",
        rb'{"email": "a@example.com", "password": "long password \ud800"}',
        rb'{"email": "a\u0000@example.com", "password": "long password"}',
        rb'{"email": "a\ud800@example.com", "password": "long password"}',
    ],
    ids=["truncated", "deep", "not UTF-8", "surrogate in password", "NUL", "surrogate in email"],
)
async def test_malformed_json_body_is_refused(api, content):
    headers = {"Content-Type": "application/json"}
    response = await api.http.post("/auth/register", content=content, headers=headers)
    assert response.json()["code"] == "INVALID_REQUEST"
