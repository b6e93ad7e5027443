"""Publishes messages on one Redis channel per user."""

import logging
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends
from redis.exceptions import RedisError

from tagdeck_server.core.resources import ResourcesDep
from tagdeck_server.core.settings import Settings
from tagdeck_server.events.schemas import AnyServerMessage, HeartbeatMessage

logger = logging.getLogger(__name__)


def get_channel_name(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_namespace}:events:{user_id}"


class Publisher:
    """Publishes after the response is sent, so that Redis can neither delay nor fail a save."""

    def __init__(self, resources: ResourcesDep, background_tasks: BackgroundTasks) -> None:
        self._resources = resources
        self._background_tasks = background_tasks

    def publish_message(self, user_ids: Sequence[UUID], message: AnyServerMessage) -> None:
        self._background_tasks.add_task(self._send_to_redis, user_ids, message)

    def close_revoked_sockets(self, user_id: UUID) -> None:
        """A socket checks its session before each message, so any message closes a revoked one."""
        self.publish_message([user_id], HeartbeatMessage())

    async def _send_to_redis(self, user_ids: Sequence[UUID], message: AnyServerMessage) -> None:
        payload = message.model_dump_json()
        try:
            async with self._resources.redis.pipeline(transaction=False) as pipeline:
                for user_id in user_ids:
                    pipeline.publish(get_channel_name(self._resources.settings, user_id), payload)
                await pipeline.execute()
        except RedisError as error:
            logger.warning("Message %s was not published: %s", message.type, error)


PublisherDep = Annotated[Publisher, Depends()]
