"""Fixtures: a temporary database and Redis namespace, the API, the worker and its mail."""

from uuid import UUID

import pytest
from hypothesis import settings as hypothesis_settings
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlmodel import Session

from dev.mail_server import start_mail_server
from dev.processes import run_worker
from dev.services import ServiceUnavailableError, delete_redis_keys, open_temporary_environment
from tagdeck_server.accounts.models import User
from tagdeck_server.accounts.sessions import start_session
from tagdeck_server.core.database import create_blocking_engine
from tests.clients import PASSWORD, Client, create_email
from tests.servers import Inbox, run_api

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    try:
        with open_temporary_environment() as temporary_settings:
            yield temporary_settings
    except ServiceUnavailableError as error:
        pytest.exit(f"The server tests need PostgreSQL and Redis: {error}.", returncode=1)


@pytest.fixture(scope="session")
async def inbox(settings):
    """Mail that the real worker delivered over SMTP."""
    inbox = Inbox()
    async with await start_mail_server(inbox.add_mail) as mail_server:
        settings.smtp_port = mail_server.sockets[0].getsockname()[1]
        async with run_worker(settings, with_schedule=False):
            yield inbox


@pytest.fixture(scope="session")
async def shared_api(settings, inbox):
    async with run_api(settings) as api:
        yield api


@pytest.fixture
def api(shared_api, settings):
    delete_redis_keys(settings, "limits*")
    return shared_api


@pytest.fixture
def database(settings):
    with Session(create_blocking_engine(settings)) as session:
        yield session


@pytest.fixture(scope="session")
def hashed_password():
    """A hash with minimal cost parameters, so that checking it is quick."""
    return Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1).hash(PASSWORD)


@pytest.fixture(scope="session")
def create_client(shared_api, settings, hashed_password):
    """Sign in a new verified user, or another device of an existing client's user."""

    async def create(same_user_as=None, device_name="Phone"):
        async with shared_api.resources.open_database() as database:
            if same_user_as:
                user = await database.get(User, UUID(same_user_as.id))
            else:
                user = User(email=create_email(), hashed_password=hashed_password, is_verified=True)
                database.add(user)
                await database.flush()
            token = start_session(database, settings, user, device_name).access_token
            await database.commit()
        return Client(shared_api, str(user.id), user.email, token)

    return create


@pytest.fixture
async def owner(api, create_client):
    return await create_client()


@pytest.fixture
async def teammate(api, create_client):
    return await create_client(device_name="Tablet")


@pytest.fixture
async def project_id(owner):
    return await owner.create_project()
