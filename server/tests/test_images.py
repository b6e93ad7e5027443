import asyncio
from uuid import uuid4

import pytest

from tagdeck_server.images.schemas import MAX_IMAGE_BYTES
from tests.clients import calculate_hash, create_png, get_error


async def find_missing(client, hashes):
    return (await client.post("/images/missing", {"hashes": hashes})).json()["hashes"]


@pytest.mark.parametrize(
    ("content", "media_type"),
    [(create_png(MAX_IMAGE_BYTES), "image/png"), (b"\xff\xd8\xff\xe0JFIF", "image/jpeg")],
    ids=["PNG at the size limit", "JPEG"],
)
async def test_download_returns_the_uploaded_image(owner, content, media_type):
    await owner.upload_image(content)
    response = await owner.get(f"/images/{calculate_hash(content)}")
    assert (response.content, response.headers["Content-Type"]) == (content, media_type)


async def test_simultaneous_uploads_of_one_image_store_one_file(owner, teammate, settings):
    content = create_png()
    responses = await asyncio.gather(owner.upload_image(content), teammate.upload_image(content))
    assert [response.status_code for response in responses] == [204, 204]
    assert len(list(settings.image_directory.rglob(f"{calculate_hash(content)}*"))) == 1


async def test_missing_hashes_exclude_uploaded_images(owner):
    assert await find_missing(owner, [await owner.create_image(), "0" * 64]) == ["0" * 64]


async def test_image_of_a_shared_project_is_not_missing(owner, teammate):
    image_hash = await owner.create_image()
    await owner.share(await owner.create_project(image_hashes=[image_hash]), teammate, "editor")
    assert await find_missing(teammate, [image_hash]) == []


async def test_image_of_another_account_is_reported_as_missing(owner, teammate):
    image_hash = await owner.create_image()
    assert await find_missing(teammate, [image_hash]) == [image_hash]


async def test_document_cannot_use_an_image_of_another_account(owner, teammate):
    image_hash = await owner.create_image()
    response = await teammate.save(str(uuid4()), 0, image_hashes=[image_hash])
    assert get_error(response) == (422, "IMAGES_MISSING")
    assert response.json()["params"] == {"hashes": [image_hash]}


async def test_refused_first_upload_leaves_the_project_id_free(owner, teammate):
    project_id = str(uuid4())
    await teammate.save(project_id, 0, image_hashes=["0" * 64])
    assert (await owner.save(project_id, 0)).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
async def test_oversized_image_is_refused(owner, excess_bytes):
    response = await owner.upload_image(create_png(MAX_IMAGE_BYTES + excess_bytes))
    assert get_error(response) == (413, "IMAGE_TOO_LARGE")


async def test_other_file_type_is_refused(owner):
    assert get_error(await owner.upload_image(b"<svg/>")) == (415, "IMAGE_TYPE_UNSUPPORTED")


async def test_wrong_hash_is_refused(owner):
    response = await owner.upload_image(create_png(), image_hash="0" * 64)
    assert get_error(response) == (422, "IMAGE_HASH_MISMATCH")


async def test_malformed_hash_is_refused(owner):
    assert get_error(await owner.get("/images/..png")) == (422, "INVALID_REQUEST")


@pytest.mark.parametrize("content_type", ["image/png", "multipart/form-data; boundary=x"])
async def test_body_without_a_file_part_is_refused(owner, content_type):
    response = await owner.request(
        "PUT", f"/images/{'0' * 64}", {"Content-Type": content_type}, content=create_png()
    )
    assert response.json()["code"] == "INVALID_REQUEST"
