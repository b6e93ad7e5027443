"""Routers with the API's error schema and request size limits.

FastAPI's max_body_size is not used because it answers in plain text, without an error code.
"""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from tagdeck_server.core.errors import ApiError, ErrorCode, ErrorResponse

MAX_JSON_BODY_BYTES = 128 * 1024


def limit_request_body(request: Request, max_bytes: int, error: ApiError) -> Request:
    """Return a request that raises error once its declared or received size passes max_bytes."""
    if int(request.headers.get("content-length", 0)) > max_bytes:
        raise error
    received_bytes = 0

    async def receive_message() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise error
        return message

    return Request(request.scope, receive_message)


def create_size_error(code: ErrorCode, subject: str, max_bytes: int) -> ApiError:
    return ApiError(413, code, f"{subject} must be at most {max_bytes} bytes", max_bytes=max_bytes)


class SizeLimitedRoute(APIRoute):
    """Limits bodies that FastAPI parses. Upload routes read theirs after authentication."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()
        if self.body_field is None:
            return handle_request

        async def handle_limited_request(request: Request) -> Response:
            error = create_size_error(ErrorCode.REQUEST_TOO_LARGE, "body", MAX_JSON_BODY_BYTES)
            return await handle_request(limit_request_body(request, MAX_JSON_BODY_BYTES, error))

        return handle_limited_request


def create_router(tag: str, prefix: str = "") -> APIRouter:
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=SizeLimitedRoute,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
