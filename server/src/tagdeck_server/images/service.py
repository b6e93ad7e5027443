"""Image storage and access. Knowing a hash gives no access and does not reveal an image."""

import hashlib
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.images.files import write_image_file
from tagdeck_server.images.models import Image, ImageUpload, RevisionImage
from tagdeck_server.projects.models import Membership, Revision

MEDIA_TYPES_BY_SIGNATURE = {b"\x89PNG\r\n\x1a\n": "image/png", b"\xff\xd8\xff": "image/jpeg"}


def select_accessible_images(user_id: UUID) -> SelectOfScalar[Image]:
    """Select the images that the user uploaded or that one of the user's projects uses."""
    uploads = select(ImageUpload).where(
        ImageUpload.image_hash == Image.hash, ImageUpload.user_id == user_id
    )
    references = (
        select(RevisionImage)
        .join(Revision)
        .join(Membership, col(Membership.project_id) == Revision.project_id)
        .where(RevisionImage.image_hash == Image.hash, Membership.user_id == user_id)
    )
    return select(Image).where(or_(uploads.exists(), references.exists()))


async def find_missing_hashes(
    database: AsyncSession, user_id: UUID, hashes: Collection[str]
) -> list[str]:
    """Return the hashes that the user must upload, and lock the others against pruning."""
    if not hashes:
        return []
    statement = (
        select_accessible_images(user_id)
        .where(col(Image.hash).in_(hashes))
        .with_for_update(read=True, key_share=True)
    )
    return sorted(set(hashes) - {image.hash for image in await database.exec(statement)})


def detect_media_type(content: bytes) -> str:
    for signature, media_type in MEDIA_TYPES_BY_SIGNATURE.items():
        if content.startswith(signature):
            return media_type
    raise ApiError(415, ErrorCode.IMAGE_TYPE_UNSUPPORTED, "image must be PNG or JPEG")


async def store_image(
    database: AsyncSession, image_directory: Path, user_id: UUID, image_hash: str, content: bytes
) -> None:
    media_type = detect_media_type(content)
    actual_hash = hashlib.sha256(content).hexdigest()
    if actual_hash != image_hash:
        message = f"image hash must be {image_hash}, calculated {actual_hash}"
        raise ApiError(422, ErrorCode.IMAGE_HASH_MISMATCH, message)
    # The upsert locks the row, so pruning cannot delete the file between the write and the commit.
    await database.exec(
        insert(Image)
        .values(hash=image_hash, media_type=media_type)
        .on_conflict_do_update(index_elements=["hash"], set_={"media_type": media_type})
    )
    await write_image_file(image_directory, image_hash, content)
    now = get_utc_now()
    await database.exec(
        insert(ImageUpload)
        .values(image_hash=image_hash, user_id=user_id, uploaded_at=now)
        .on_conflict_do_update(index_elements=["image_hash", "user_id"], set_={"uploaded_at": now})
    )
    await database.commit()
