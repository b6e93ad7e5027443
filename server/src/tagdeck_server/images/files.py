"""Image files on disk, named by their hash."""

from os import fsync
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread


def get_image_path(image_directory: Path, image_hash: str) -> Path:
    return image_directory / image_hash[:2] / image_hash


async def write_image_file(image_directory: Path, image_hash: str, content: bytes) -> None:
    """Write through a temporary file, so that no reader sees a partial image."""
    path = get_image_path(image_directory, image_hash)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await to_thread.run_sync(fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await to_thread.run_sync(lambda: temporary_path.unlink(missing_ok=True))
