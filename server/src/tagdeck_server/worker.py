"""The Celery entry point: celery --app tagdeck_server.worker worker."""

from tagdeck_server.core.settings import Settings
from tagdeck_server.tasks import create_worker

app = create_worker(Settings())
