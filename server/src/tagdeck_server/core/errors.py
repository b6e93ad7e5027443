"""The one error format of the API: a code, a technical message and parameters."""

import logging
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ConfigDict
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tagdeck_server.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    ALREADY_MEMBER = "ALREADY_MEMBER"
    DOCUMENT_INVALID = "DOCUMENT_INVALID"
    DOCUMENT_TOO_DEEP = "DOCUMENT_TOO_DEEP"
    DOCUMENT_TOO_LARGE = "DOCUMENT_TOO_LARGE"
    DOCUMENT_VERSION_UNSUPPORTED = "DOCUMENT_VERSION_UNSUPPORTED"
    FORBIDDEN = "FORBIDDEN"
    IMAGE_HASH_MISMATCH = "IMAGE_HASH_MISMATCH"
    IMAGE_TOO_LARGE = "IMAGE_TOO_LARGE"
    IMAGE_TYPE_UNSUPPORTED = "IMAGE_TYPE_UNSUPPORTED"
    IMAGES_MISSING = "IMAGES_MISSING"
    INTERNAL_ERROR = "INTERNAL_ERROR"
    INVALID_CODE = "INVALID_CODE"
    INVALID_CREDENTIALS = "INVALID_CREDENTIALS"
    INVALID_REQUEST = "INVALID_REQUEST"
    NOT_FOUND = "NOT_FOUND"
    OWNER_REQUIRED = "OWNER_REQUIRED"
    PROJECT_ID_TAKEN = "PROJECT_ID_TAKEN"
    PROJECT_NOT_FOUND = "PROJECT_NOT_FOUND"
    RATE_LIMITED = "RATE_LIMITED"
    REQUEST_TOO_LARGE = "REQUEST_TOO_LARGE"
    REVISION_CONFLICT = "REVISION_CONFLICT"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"
    UNAUTHENTICATED = "UNAUTHENTICATED"
    WEAK_PASSWORD = "WEAK_PASSWORD"
    WRONG_PASSWORD = "WRONG_PASSWORD"


class ErrorParams(ApiModel):
    """Values for the client's own message. Only those of the error's code are present."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    fields: list[str] | None = None
    """INVALID_REQUEST, DOCUMENT_INVALID: paths of the invalid fields."""
    hashes: list[str] | None = None
    """IMAGES_MISSING: the images to upload first."""
    latest_revision: int | None = None
    """REVISION_CONFLICT: the number of the project's latest revision."""
    max_bytes: int | None = None
    """DOCUMENT_TOO_LARGE, IMAGE_TOO_LARGE, REQUEST_TOO_LARGE."""
    max_depth: int | None = None
    """DOCUMENT_TOO_DEEP."""
    max_schema_version: int | None = None
    """DOCUMENT_VERSION_UNSUPPORTED."""
    min_length: int | None = None
    """WEAK_PASSWORD."""
    retry_after_seconds: int | None = None
    """RATE_LIMITED."""


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    """Technical English for logs. Clients compose their own text from code and params."""
    params: ErrorParams


class ApiError(HTTPException):
    def __init__(self, status_code: int, code: ErrorCode, message: str, **params: Any) -> None:
        super().__init__(status_code, message)
        self.body = ErrorResponse(code=code, message=message, params=ErrorParams(**params))


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            # The rejected values stay out of the response: they can be passwords.
            problems = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
            message = "; ".join(f"{path}: {reason}" for path, reason in problems.items())
            return ApiError(422, ErrorCode.INVALID_REQUEST, message, fields=list(problems))
        case HTTPException():
            code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
            return ApiError(error.status_code, code, error.detail)
        case ClientDisconnect():
            return ApiError(400, ErrorCode.INVALID_REQUEST, "request body is incomplete")
        case OperationalError() | PoolTimeoutError():
            logger.error("PostgreSQL is unavailable: %s", error)
            return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable")
        case _:
            return ApiError(500, ErrorCode.INTERNAL_ERROR, "unexpected server error")


async def render_error(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    headers = {}
    if api_error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    if retry_after_seconds := api_error.body.params.retry_after_seconds:
        headers["Retry-After"] = str(retry_after_seconds)
    content = api_error.body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, api_error.status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        HTTPException,
        RequestValidationError,
        ClientDisconnect,
        OperationalError,
        PoolTimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_type, render_error)
