"""The Celery task and schedule for pruning."""

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine
from sqlmodel import Session

from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.settings import Settings
from tagdeck_server.core.task_queue import TaskName
from tagdeck_server.maintenance.pruning import prune_data


def register_maintenance_tasks(celery: Celery, settings: Settings, engine: Engine) -> None:
    @celery.task(name=TaskName.PRUNE_DATA.value, shared=False)
    def run_pruning() -> None:
        with Session(engine) as database:
            prune_data(database, settings, get_utc_now())

    celery.conf.beat_schedule = {
        "prune-daily": {"task": TaskName.PRUNE_DATA.value, "schedule": crontab(hour=3, minute=0)}
    }
