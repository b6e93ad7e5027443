import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import event

from tagdeck_server.projects.documents import MAX_DOCUMENT_BYTES
from tests.clients import calculate_hash, create_document, get_error
from tests.operations import list_revision_numbers, restore_revision

CONFLICT = (409, "REVISION_CONFLICT")


async def record_list_queries(client):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    engine = client.api.resources.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    await client.list_items("/projects")
    event.remove(engine, "before_cursor_execute", record_statement)
    return statements


async def test_first_upload_creates_the_project(owner, project_id):
    project = (await owner.get(f"/projects/{project_id}")).json()
    account = {"id": owner.id, "email": owner.email}
    content = create_document(project_id)
    assert project == {
        "id": project_id,
        "name": "Boiler",
        "role": "owner",
        "owner": account,
        "memberCount": 1,
        "createdAt": project["createdAt"],
        "latestRevision": {
            "number": 1,
            "author": account,
            "deviceName": "Phone",
            "createdAt": project["latestRevision"]["createdAt"],
            "sizeBytes": len(content),
            "contentHash": calculate_hash(content),
            "restoredFrom": None,
        },
    }


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
async def test_download_returns_the_uploaded_bytes(owner, project_id, encoding):
    content = (
        r'{ "z": [1.0, 1e2, -0, 12345678901234567890123], "label": "\u0000 \ud800 °C",'
        f' "schemaVersion": 1, "project": {{"name": "A", "id": "{project_id}"}} }}\n'
    ).encode()
    await owner.upload(project_id, 1, content)
    response = await owner.download(project_id, 2, headers={"Accept-Encoding": encoding})
    assert response.content == content
    assert response.headers.get("Content-Encoding", "identity") == encoding


async def test_name_that_postgresql_cannot_store_is_listed_with_replacements(owner):
    await owner.create_project(name="a\0b\ud800'; --")
    [project] = await owner.list_items("/projects")
    assert project["name"] == "a\ufffdb\ufffd'; --"


async def test_repeated_upload_returns_the_same_revision(owner, project_id):
    first = await owner.save(project_id, 1, "Second")
    await owner.save(project_id, 2, "Third")
    assert (await owner.save(project_id, 1, "Second")).json() == first.json()
    assert await list_revision_numbers(owner, project_id) == [3, 2, 1]


async def test_unchanged_document_adds_no_revision(owner, project_id):
    assert (await owner.save(project_id, 1)).json()["number"] == 1


@pytest.mark.parametrize("base_revision", [0, 1, 3, 2**31 - 1])
async def test_upload_from_another_base_revision_conflicts(owner, project_id, base_revision):
    await owner.save(project_id, 1, "Second")
    response = await owner.save(project_id, base_revision, "Other")
    assert get_error(response) == CONFLICT
    assert response.json()["params"] == {"latestRevision": 2}


@pytest.mark.parametrize("base_revision", [0, 1])
async def test_one_of_simultaneous_uploads_wins(owner, project_id, base_revision):
    project_id = project_id if base_revision else str(uuid4())
    contents = [create_document(project_id, f"Edit {index}") for index in range(8)]
    responses = await asyncio.gather(
        *(owner.upload(project_id, base_revision, content) for content in contents)
    )
    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200] + [409] * 7
    stored = await owner.download(project_id, base_revision + 1)
    assert stored.content == contents[statuses.index(200)]


async def test_simultaneous_identical_uploads_share_one_revision(owner):
    project_id = str(uuid4())
    responses = await asyncio.gather(*(owner.save(project_id, 0) for _ in range(4)))
    assert [response.json()["number"] for response in responses] == [1, 1, 1, 1]


async def test_project_id_of_another_account_cannot_be_reused(teammate, project_id):
    assert get_error(await teammate.save(project_id, 0)) == (403, "PROJECT_ID_TAKEN")


async def test_restore_appends_a_copy_and_keeps_the_history(owner, project_id):
    await owner.save(project_id, 1, "Second")
    assert (await restore_revision(owner, project_id, 1, 2)).json()["restoredFrom"] == 1
    assert (await owner.download(project_id, 3)).content == create_document(project_id)
    assert await list_revision_numbers(owner, project_id) == [3, 2, 1]


async def test_restore_from_a_stale_base_revision_conflicts(owner, project_id):
    await owner.save(project_id, 1, "Second")
    assert get_error(await restore_revision(owner, project_id, 1, 1)) == CONFLICT


async def test_unknown_revision_is_not_found(owner, project_id):
    assert get_error(await owner.download(project_id, 2)) == (404, "NOT_FOUND")


async def test_upload_does_not_revive_a_deleted_project(owner, project_id):
    await owner.delete(f"/projects/{project_id}")
    assert get_error(await owner.save(project_id, 1, "Second")) == (404, "PROJECT_NOT_FOUND")


async def test_list_is_paginated_with_the_last_changed_first(owner):
    project_ids = [await owner.create_project() for _ in range(3)]
    page = (await owner.get("/projects?limit=2&offset=1")).json()
    assert [item["id"] for item in page["items"]] == [project_ids[1], project_ids[0]]
    assert page["total"] == 3


async def test_list_takes_a_constant_number_of_queries(owner, project_id):
    query_count = len(await record_list_queries(owner))
    for _ in range(10):
        await owner.create_project()
    assert len(await record_list_queries(owner)) == query_count == 3


async def test_list_loads_no_documents(owner, project_id):
    statements = " ".join(await record_list_queries(owner))
    assert "revision.project_name" in statements
    assert "revision_document" not in statements


async def test_document_at_the_size_limit_is_accepted(owner, project_id):
    content = create_document(project_id).ljust(MAX_DOCUMENT_BYTES)
    assert (await owner.upload(project_id, 1, content)).json()["sizeBytes"] == MAX_DOCUMENT_BYTES


async def test_oversized_document_is_refused_from_its_declared_length(owner, project_id):
    url = owner.api.http.base_url
    reader, writer = await asyncio.open_connection(url.host, url.port)
    writer.write(
        f"PUT {url.path}projects/{project_id}/document?baseRevision=1 HTTP/1.1\r\n"
        f"Host: {url.host}\r\nAuthorization: Bearer {owner.token}\r\n"
        f"Content-Length: {MAX_DOCUMENT_BYTES + 1}\r\nConnection: close\r\n\r\n".encode()
    )
    response = await reader.readuntil(b"}}")
    writer.close()
    assert response.startswith(b"HTTP/1.1 413")
    assert b"DOCUMENT_TOO_LARGE" in response


async def test_oversized_chunked_document_is_refused(owner, project_id):
    async def generate_chunks():
        for _ in range(11):
            yield b" " * 2**20

    response = await owner.upload(project_id, 1, generate_chunks())
    assert get_error(response) == (413, "DOCUMENT_TOO_LARGE")
    assert response.json()["params"] == {"maxBytes": MAX_DOCUMENT_BYTES}


async def test_newer_format_is_refused_with_the_supported_version(owner, project_id):
    response = await owner.upload(project_id, 1, b'{"schemaVersion": 2}')
    assert get_error(response) == (422, "DOCUMENT_VERSION_UNSUPPORTED")
    assert response.json()["params"] == {"maxSchemaVersion": 1}
