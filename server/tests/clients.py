"""A signed-in API client, and builders of test data."""

import asyncio
import hashlib
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import uuid4

from websockets.asyncio.client import connect

from tests.servers import WAIT_TIMEOUT_SECONDS, Api

PASSWORD = "correct horse battery"


def create_email():
    return f"{uuid4().hex}@example.com"


def create_png(size_bytes=64):
    return (b"\x89PNG\r\n\x1a\n" + uuid4().bytes).ljust(size_bytes, b"\0")


def calculate_hash(content):
    return hashlib.sha256(content).hexdigest()


def create_document(project_id, name="Boiler", image_hashes=(), **fields):
    widgets = [{"type": "image", "props": {"imageHash": value}} for value in image_hashes]
    document = {
        "schemaVersion": 1,
        "project": {"id": project_id, "name": name},
        "panels": [{"id": "main", "widgets": widgets}],
    }
    return json.dumps(document | fields).encode()


def get_error(response):
    return response.status_code, response.json()["code"]


def open_socket(api):
    return connect(api.events_url, proxy=None)


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code


@dataclass
class Client:
    api: Api
    id: str
    email: str
    token: str

    async def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.api.http.request(method, path, headers=headers, **options)

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, body=None):
        return await self.request("POST", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def list_items(self, path):
        return (await self.get(path)).raise_for_status().json()["items"]

    async def upload(self, project_id, base_revision, content):
        path = f"/projects/{project_id}/document?baseRevision={base_revision}"
        return await self.request("PUT", path, content=content)

    async def save(self, project_id, base_revision, name="Boiler", image_hashes=()):
        content = create_document(project_id, name, image_hashes)
        return await self.upload(project_id, base_revision, content)

    async def download(self, project_id, number, **options):
        return await self.get(f"/projects/{project_id}/revisions/{number}/document", **options)

    async def create_project(self, **options):
        project_id = str(uuid4())
        (await self.save(project_id, 0, **options)).raise_for_status()
        return project_id

    async def upload_image(self, content, image_hash=None):
        path = f"/images/{image_hash or calculate_hash(content)}"
        return await self.request("PUT", path, files={"file": ("image", content)})

    async def create_image(self):
        content = create_png()
        (await self.upload_image(content)).raise_for_status()
        return calculate_hash(content)

    async def invite(self, project_id, email, role="viewer"):
        body = {"email": email, "role": role}
        return await self.post(f"/projects/{project_id}/invitations", body)

    async def share(self, project_id, member, role):
        invitation = (await self.invite(project_id, member.email, role)).json()
        (await member.post(f"/invitations/{invitation['id']}/accept")).raise_for_status()

    @asynccontextmanager
    async def subscribe(self):
        async with open_socket(self.api) as websocket:
            await websocket.send(json.dumps({"type": "authenticate", "token": self.token}))
            assert await receive_message(websocket) == {"type": "ready"}
            yield websocket
