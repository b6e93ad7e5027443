"""A real API server on loopback, and the inbox of the mail stand-in."""

import asyncio
import re
import socket
from contextlib import asynccontextmanager, contextmanager, nullcontext
from dataclasses import dataclass

import httpx
import uvicorn

from tagdeck_server.app import create_app
from tagdeck_server.core.resources import Resources

WAIT_TIMEOUT_SECONDS = 40


async def wait_until(condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (result := condition()):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    return result


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections and that no other process can take."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@dataclass
class Api:
    http: httpx.AsyncClient
    events_url: str
    resources: Resources


@asynccontextmanager
async def run_api(settings):
    app = create_app(settings)
    # With the default of 5 s on both sides, uvicorn can close a connection that httpx just reused.
    config = uvicorn.Config(app, port=0, log_config=None, timeout_keep_alive=WAIT_TIMEOUT_SECONDS)
    server = uvicorn.Server(config)
    server.capture_signals = nullcontext
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    address = f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}/api/v1"
    try:
        async with httpx.AsyncClient(
            base_url=f"http://{address}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as http:
            yield Api(http, f"ws://{address}/events", app.state.resources)
    finally:
        server.should_exit = True
        await task


class Inbox:
    def __init__(self):
        self.mails = []
        self.refusals_remaining = 0

    def add_mail(self, mail):
        if self.refusals_remaining:
            self.refusals_remaining -= 1
            raise ConnectionError("the test refuses this mail")
        self.mails.append(mail)

    def list_mails(self, recipient):
        return [mail for mail in self.mails if mail.to == recipient]

    async def take_mail(self, recipient):
        mail, *_ = await wait_until(lambda: self.list_mails(recipient))
        self.mails.remove(mail)
        return mail

    async def take_code(self, recipient):
        mail = await self.take_mail(recipient)
        return re.search(r"^\d{6}\b", mail.text, re.MULTILINE).group()
