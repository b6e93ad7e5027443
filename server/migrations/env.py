"""Alembic environment. It needs only DATABASE_URL."""

from alembic import context
from sqlmodel import SQLModel

import tagdeck_server.accounts.models
import tagdeck_server.images.models
import tagdeck_server.projects.models
import tagdeck_server.sharing.models  # noqa: F401 (importing a model registers its table)
from tagdeck_server.core.database import create_blocking_engine
from tagdeck_server.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_blocking_engine(settings).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
