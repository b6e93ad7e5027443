"""Rate limits, counted in Redis so that all API processes share them."""

import hashlib
import logging
import math
import time
from dataclasses import dataclass

from limits import RateLimitItem, parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import Redis

from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    rates: str
    """In the notation of the limits package, such as "5/hour; 10/day"."""


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_namespace}:limits",
            wrap_exceptions=True,
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._shared_counters = FixedWindowRateLimiter(storage)
        # While Redis is down, sign-in stays available and each process counts on its own.
        self._local_counters = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, limit: RateLimit, subject: str) -> None:
        """Count one request by subject, and raise RATE_LIMITED if it passes the limit."""
        key = hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
        for rate in parse_many(limit.rates):
            try:
                await count_request(self._shared_counters, rate, key)
            except StorageError as error:
                logger.warning("Counting %s in this process: %s", limit.name, error.storage_error)
                await count_request(self._local_counters, rate, key)


async def count_request(counters: FixedWindowRateLimiter, rate: RateLimitItem, key: str) -> None:
    if await counters.hit(rate, key):
        return
    window = await counters.get_window_stats(rate, key)
    raise ApiError(
        429,
        ErrorCode.RATE_LIMITED,
        f"rate limit of {rate} exceeded",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
