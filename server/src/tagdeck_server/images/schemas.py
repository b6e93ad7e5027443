"""Request and response bodies of the image routes."""

from typing import Annotated

from pydantic import Field, StringConstraints

from tagdeck_server.core.schemas import ApiModel

MAX_IMAGE_BYTES = 5 * 1024 * 1024
MAX_IMAGES_PER_DOCUMENT = 1000

ImageHash = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]


class ImageHashes(ApiModel):
    hashes: list[ImageHash] = Field(max_length=MAX_IMAGES_PER_DOCUMENT, fail_fast=True)
    """SHA-256 hashes, in lowercase hex."""
