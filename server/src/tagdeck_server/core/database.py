"""PostgreSQL engines: asynchronous for the API, synchronous for the worker and migrations."""

from sqlalchemy import URL, Engine, NullPool, create_engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from tagdeck_server.core.settings import DatabaseSettings, Settings

CONNECT_ARGUMENTS = {"connect_timeout": 5}


def build_driver_url(settings: DatabaseSettings) -> URL:
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


def create_api_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )


def create_blocking_engine(settings: DatabaseSettings) -> Engine:
    """Create an engine without a pool, which forked worker processes can share safely."""
    return create_engine(
        build_driver_url(settings),
        poolclass=NullPool,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )
