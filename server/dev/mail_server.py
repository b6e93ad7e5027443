"""An SMTP stand-in on loopback that delivers nothing."""

import asyncio
import email
import email.policy
import json
import time
from collections.abc import Callable
from dataclasses import asdict, dataclass
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str


class MailHandler:
    def __init__(self, on_mail: Callable[[ReceivedMail], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            self._on_mail(ReceivedMail(recipient, str(message["subject"]), text))
        return "250 OK"


async def start_mail_server(
    on_mail: Callable[[ReceivedMail], None], port: int = 0
) -> asyncio.Server:
    handler = MailHandler(on_mail)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )


def write_mail_file(directory: Path, mail: ReceivedMail) -> None:
    """Write a JSON file whose name sorts by time. It appears only when complete."""
    directory.mkdir(parents=True, exist_ok=True)
    temporary_path = directory / f"{time.time_ns()}.tmp"
    temporary_path.write_text(json.dumps(asdict(mail), indent=2))
    temporary_path.rename(temporary_path.with_suffix(".json"))
