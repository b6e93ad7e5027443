"""The Celery configuration that the API and the worker share."""

from enum import StrEnum

from celery import Celery

from tagdeck_server.core.settings import Settings


class TaskName(StrEnum):
    SEND_VERIFICATION_MAIL = "send_verification_mail"
    SEND_PASSWORD_RESET_MAIL = "send_password_reset_mail"
    SEND_INVITATION_MAIL = "send_invitation_mail"
    PRUNE_DATA = "prune_data"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("tagdeck", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:celery:",
            "socket_connect_timeout": 2,
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    return celery


def create_celery_producer(settings: Settings) -> Celery:
    """Create a client that fails at once while Redis is down, where a worker would reconnect."""
    celery = create_celery(settings)
    celery.conf.task_publish_retry = False
    celery.conf.broker_transport_options.update(max_retries=0, socket_timeout=2)
    return celery
