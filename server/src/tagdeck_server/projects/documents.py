"""Checks of an uploaded project document: depth, version, project id and image hashes."""

import gzip
import hashlib
import json
import re
from dataclasses import dataclass
from itertools import accumulate
from typing import Annotated, Any, NoReturn
from uuid import UUID

from pydantic import Field, StrictInt, TypeAdapter, ValidationError

from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.schemas import ApiModel
from tagdeck_server.images.schemas import MAX_IMAGES_PER_DOCUMENT, ImageHash

MAX_DOCUMENT_BYTES = 10 * 1024 * 1024
MAX_DOCUMENT_DEPTH = 32
MAX_SCHEMA_VERSION = 1
MAX_LISTED_NAME_LENGTH = 200

NON_STRUCTURAL_BYTES = bytes(set(range(256)) - set(b'"[]{}'))
# PostgreSQL text cannot hold NUL or a lone surrogate, and line breaks would disturb mail.
UNLISTABLE_CHARACTERS = re.compile(r"[\x00-\x1f\ud800-\udfff]")
IMAGE_HASH_SET: TypeAdapter[frozenset[str]] = TypeAdapter(
    Annotated[frozenset[ImageHash], Field(max_length=MAX_IMAGES_PER_DOCUMENT, fail_fast=True)]
)


class ProjectOutline(ApiModel):
    id: UUID
    name: str


class DocumentOutline(ApiModel):
    """The fields that the server reads. The app owns the rest of the format."""

    schema_version: StrictInt = Field(ge=1)
    project: ProjectOutline


@dataclass(frozen=True)
class CheckedDocument:
    project_name: str
    size_bytes: int
    content_hash: str
    gzip_content: bytes
    image_hashes: frozenset[str]


def exceeds_depth(content: bytes, max_depth: int) -> bool:
    """Measure JSON nesting from the brackets outside strings, before any parser recurses."""
    unescaped = content.replace(b"\\\\", b"").replace(b'\\"', b"")
    # Dropping adjacent quotes keeps every bracket on its side of a string boundary.
    structure = unescaped.translate(None, NON_STRUCTURAL_BYTES).replace(b'""', b"")
    brackets = b"".join(structure.split(b'"')[::2])
    depths = accumulate(1 if bracket in b"[{" else -1 for bracket in brackets)
    return any(depth > max_depth for depth in depths)


def create_document_error(message: str, **params: Any) -> ApiError:
    return ApiError(422, ErrorCode.DOCUMENT_INVALID, message, **params)


def reject_constant(name: str) -> NoReturn:
    raise ValueError(f"{name} is not a JSON value")


def parse_document(content: bytes) -> tuple[DocumentOutline, frozenset[str]]:
    """Return the document's outline and the value of every imageHash key, at any depth."""
    image_hashes: list[object] = []

    def reduce_object(fields: dict[str, object]) -> dict[str, object] | None:
        if (image_hash := fields.get("imageHash")) is not None:
            image_hashes.append(image_hash)
        # Dropping objects that cannot be in the outline keeps the parsed tree small. That bounds
        # memory and avoids full garbage collections, which would double the parse time.
        return fields if "schemaVersion" in fields or "name" in fields else None

    try:
        document = json.loads(
            content.decode(), object_hook=reduce_object, parse_constant=reject_constant
        )
    except ValueError as error:
        raise create_document_error(f"document must be UTF-8 JSON: {error}") from error
    # The version comes first, because a newer format can have another structure.
    match document:
        case {"schemaVersion": int(version)} if version > MAX_SCHEMA_VERSION:
            raise ApiError(
                422,
                ErrorCode.DOCUMENT_VERSION_UNSUPPORTED,
                f"schemaVersion must be at most {MAX_SCHEMA_VERSION}, received {version}",
                max_schema_version=MAX_SCHEMA_VERSION,
            )
    try:
        outline = DocumentOutline.model_validate(document)
    except ValidationError as error:
        problem = error.errors(include_input=False)[0]
        path = ".".join(map(str, problem["loc"])) or "document"
        raise create_document_error(f"{path}: {problem['msg']}", fields=[path]) from error
    try:
        return outline, IMAGE_HASH_SET.validate_python(image_hashes)
    except ValidationError as error:
        reason = error.errors(include_input=False)[0]["msg"]
        raise create_document_error(f"imageHash: {reason}", fields=["imageHash"]) from error


def check_document(content: bytes, project_id: UUID) -> CheckedDocument:
    """Check and compress a document. This is CPU-bound, so call it in a thread."""
    if exceeds_depth(content, MAX_DOCUMENT_DEPTH):
        message = f"document must nest at most {MAX_DOCUMENT_DEPTH} levels"
        raise ApiError(422, ErrorCode.DOCUMENT_TOO_DEEP, message, max_depth=MAX_DOCUMENT_DEPTH)
    outline, image_hashes = parse_document(content)
    if outline.project.id != project_id:
        message = f"project.id must be {project_id}, received {outline.project.id}"
        raise create_document_error(message, fields=["project.id"])
    name = outline.project.name[:MAX_LISTED_NAME_LENGTH]
    return CheckedDocument(
        project_name=UNLISTABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", name),
        size_bytes=len(content),
        content_hash=hashlib.sha256(content).hexdigest(),
        gzip_content=gzip.compress(content, compresslevel=3),
        image_hashes=image_hashes,
    )
