"""Public routes that identify the server and report its health."""

from typing import Literal

from redis.exceptions import RedisError
from sqlmodel import select

from tagdeck_server.accounts.user_manager import MIN_PASSWORD_LENGTH
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.routing import create_router
from tagdeck_server.core.schemas import ApiModel
from tagdeck_server.images.schemas import MAX_IMAGE_BYTES
from tagdeck_server.projects.documents import MAX_DOCUMENT_BYTES, MAX_SCHEMA_VERSION

router = create_router("status")


class ServerInfo(ApiModel):
    product: Literal["tagdeck"]
    max_schema_version: int
    max_document_bytes: int
    max_image_bytes: int
    min_password_length: int


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    """Degraded: Redis is down, so mail and live updates are unavailable. Projects still save."""


@router.get("/server", operation_id="getServerInfo")
async def get_server_info() -> ServerInfo:
    """Let a client confirm that an address is a Tagdeck server, and read its limits."""
    return ServerInfo(
        product="tagdeck",
        max_schema_version=MAX_SCHEMA_VERSION,
        max_document_bytes=MAX_DOCUMENT_BYTES,
        max_image_bytes=MAX_IMAGE_BYTES,
        min_password_length=MIN_PASSWORD_LENGTH,
    )


@router.get("/health", operation_id="getHealth")
async def get_health(database: DatabaseDep, resources: ResourcesDep) -> Health:
    """Answer 503 while PostgreSQL is down."""
    await database.exec(select(1))
    await database.commit()
    try:
        await resources.redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
