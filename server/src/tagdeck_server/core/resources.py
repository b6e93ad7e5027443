"""The connections of one API process, and the dependencies that hand them to routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter
from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.core.database import create_api_engine
from tagdeck_server.core.rate_limits import RateLimiter
from tagdeck_server.core.settings import Settings
from tagdeck_server.core.task_queue import create_celery_producer

REDIS_TIMEOUT_SECONDS = 2
MAX_REDIS_CONNECTIONS = 5000  # Each WebSocket holds one.


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    redis: Redis
    rate_limiter: RateLimiter
    celery: Celery
    # Password hashing and document parsing use tens of megabytes each, so few run at once.
    hashing_threads: CapacityLimiter
    parsing_threads: CapacityLimiter

    def open_database(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False)


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    """Create the clients. Each connects on first use, so the API starts while Redis is down."""
    engine = create_api_engine(settings)
    redis = Redis.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        max_connections=MAX_REDIS_CONNECTIONS,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), 1, (RedisConnectionError,)),
    )
    celery = create_celery_producer(settings)
    try:
        yield Resources(
            settings=settings,
            engine=engine,
            redis=redis,
            rate_limiter=RateLimiter(settings, redis),
            celery=celery,
            hashing_threads=CapacityLimiter(4),
            parsing_threads=CapacityLimiter(2),
        )
    finally:
        celery.close()
        await redis.aclose()
        await engine.dispose()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


async def get_database(resources: ResourcesDep) -> AsyncIterator[AsyncSession]:
    async with resources.open_database() as database:
        yield database


# The function scope frees the connection before a slow client reads the response.
DatabaseDep = Annotated[AsyncSession, Depends(get_database, scope="function")]
