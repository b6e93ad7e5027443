"""Routes for uploading and downloading images."""

from fastapi import Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from tagdeck_server.accounts.sessions import CallerDep
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.routing import create_router, create_size_error, limit_request_body
from tagdeck_server.images import service
from tagdeck_server.images.files import get_image_path
from tagdeck_server.images.models import Image
from tagdeck_server.images.schemas import MAX_IMAGE_BYTES, ImageHash, ImageHashes

MAX_MULTIPART_OVERHEAD_BYTES = 4096
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
IMAGE_CONTENT = {
    media_type: {"schema": BINARY_SCHEMA}
    for media_type in service.MEDIA_TYPES_BY_SIGNATURE.values()
}

router = create_router("images", "/images")


async def read_uploaded_file(request: Request) -> bytes:
    error = create_size_error(ErrorCode.IMAGE_TOO_LARGE, "image", MAX_IMAGE_BYTES)
    request = limit_request_body(request, MAX_IMAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES, error)
    async with request.form(max_files=1, max_fields=0) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            message = "body must be multipart/form-data with a file part named file"
            raise ApiError(422, ErrorCode.INVALID_REQUEST, message, fields=["body.file"])
        content = await file.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise error
    return content


@router.post("/missing", operation_id="findMissingImages")
async def find_missing_images(
    body: ImageHashes, caller: CallerDep, database: DatabaseDep
) -> ImageHashes:
    """Return the hashes that the caller must upload before a document can use them."""
    missing_hashes = await service.find_missing_hashes(database, caller.user.id, body.hashes)
    return ImageHashes(hashes=missing_hashes)


@router.put(
    "/{image_hash}",
    operation_id="uploadImage",
    status_code=204,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}},
        }
    },
)
async def upload_image(
    image_hash: ImageHash,
    request: Request,
    caller: CallerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
) -> None:
    """Store a PNG or JPEG under its SHA-256 hash. The part needs a filename, which is ignored."""
    content = await read_uploaded_file(request)
    image_directory = resources.settings.image_directory
    await service.store_image(database, image_directory, caller.user.id, image_hash, content)


@router.get(
    "/{image_hash}",
    operation_id="downloadImage",
    response_class=FileResponse,
    responses={200: {"content": IMAGE_CONTENT}},
)
async def download_image(
    image_hash: ImageHash, caller: CallerDep, database: DatabaseDep, resources: ResourcesDep
) -> FileResponse:
    statement = service.select_accessible_images(caller.user.id).where(Image.hash == image_hash)
    image = (await database.exec(statement)).first()
    if image is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"image {image_hash} not found")
    return FileResponse(
        get_image_path(resources.settings.image_directory, image_hash),
        media_type=image.media_type,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
