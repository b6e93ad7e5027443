"""Hands mail to the worker."""

import logging

from anyio import to_thread
from celery import Celery
from kombu.exceptions import OperationalError

from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.task_queue import TaskName

logger = logging.getLogger(__name__)


async def enqueue_mail(celery: Celery, task_name: TaskName, argument: str) -> None:
    """Call after the commit, because the worker reads the rows. The request is safe to repeat."""
    try:
        await to_thread.run_sync(celery.send_task, task_name.value, [argument])
    except OperationalError as error:
        logger.error("Task %s was not queued: %s", task_name, error)
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "mail queue is unavailable") from error
