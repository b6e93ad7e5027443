"""Builds the Celery application with every task."""

from celery import Celery

from tagdeck_server.core.database import create_blocking_engine
from tagdeck_server.core.settings import Settings
from tagdeck_server.core.task_queue import create_celery
from tagdeck_server.mail.tasks import register_mail_tasks
from tagdeck_server.maintenance.tasks import register_maintenance_tasks


def create_worker(settings: Settings) -> Celery:
    celery = create_celery(settings)
    engine = create_blocking_engine(settings)
    register_mail_tasks(celery, settings, engine)
    register_maintenance_tasks(celery, settings, engine)
    return celery
