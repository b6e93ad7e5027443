"""Local PostgreSQL databases and Redis namespaces, for development, tests and benchmarks."""

import os
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from tagdeck_server.core.settings import DatabaseSettings, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEVELOPMENT_DATA_DIRECTORY = SERVER_DIRECTORY / ".dev-data"
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/tagdeck_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


class ServiceUnavailableError(Exception):
    """Its message is one line that says what to do."""


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_postgres(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that database_url names."""
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def read_service_urls(variable_prefix: str) -> tuple[str, str]:
    """Return the PostgreSQL and Redis URLs from the environment, after checking both services."""
    database_variable = f"{variable_prefix}DATABASE_URL"
    redis_variable = f"{variable_prefix}REDIS_URL"
    database_url = os.environ.get(database_variable, DEFAULT_DATABASE_URL)
    redis_url = os.environ.get(redis_variable, DEFAULT_REDIS_URL)
    remedies = []
    try:
        connect_to_postgres(database_url).close()
    except psycopg.OperationalError:
        remedies.append(
            f"start PostgreSQL, or set {database_variable} to a login that can create databases"
        )
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=5, socket_timeout=5) as redis:
            redis.ping()
    except RedisError:
        remedies.append(f"start Redis, or set {redis_variable} to its address")
    if remedies:
        raise ServiceUnavailableError("; ".join(remedies))
    return database_url, redis_url


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_postgres(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def delete_redis_keys(settings: Settings, pattern: str = "*") -> None:
    with Redis.from_url(str(settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:{pattern}", count=1000):
            redis.delete(key)


def prepare_environment(
    database_url: str, redis_url: str, namespace: str, data_directory: Path
) -> Settings:
    """Create and migrate the database, and return settings that use no outside mail server."""
    settings = Settings.model_validate(
        {
            "database_url": database_url,
            "redis_url": redis_url,
            "redis_namespace": namespace,
            "secret_key": "development-only-secret-key-do-not-deploy",
            "image_directory": data_directory / "images",
            "smtp_host": "127.0.0.1",
            "smtp_security": "none",
            "smtp_username": "",
            "mail_from": "tagdeck@example.com",
        }
    )
    create_database_if_absent(database_url)
    command.upgrade(create_alembic_config(settings), "head")
    return settings


def prepare_development_environment() -> Settings:
    database_url, redis_url = read_service_urls("")
    DEVELOPMENT_DATA_DIRECTORY.mkdir(exist_ok=True)
    return prepare_environment(database_url, redis_url, "tagdeck_dev", DEVELOPMENT_DATA_DIRECTORY)


@contextmanager
def open_temporary_environment() -> Iterator[Settings]:
    """Provide a database, a Redis namespace and an image directory that are deleted on exit."""
    server_url, redis_url = read_service_urls("TEST_")
    name = f"tagdeck_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(server_url, name)
    try:
        with tempfile.TemporaryDirectory(prefix=name) as directory:
            settings = prepare_environment(database_url, redis_url, name, Path(directory))
            try:
                yield settings
            finally:
                delete_redis_keys(settings)
    finally:
        with connect_to_postgres(server_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
