"""Delivery through fastapi-mail."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from tagdeck_server.core.settings import Settings
from tagdeck_server.mail.messages import Mail

SMTP_TIMEOUT_SECONDS = 20


def deliver_mail(settings: Settings, mail: Mail) -> None:
    """Block until delivery, because Celery does not await a coroutine."""
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Tagdeck",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=mail.subject,
        body=mail.body,
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(config).send_message(message))
