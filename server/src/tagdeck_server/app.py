"""The API entry point: uvicorn --factory tagdeck_server.app:create_app."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tagdeck_server.api import create_api_router
from tagdeck_server.core.errors import register_error_handlers
from tagdeck_server.core.resources import open_resources
from tagdeck_server.core.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    app_settings = settings or Settings()

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(app_settings) as resources:
            app.state.resources = resources
            yield

    # The schema is the committed openapi.json. FastAPI's documentation pages would load a CDN.
    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    app.include_router(create_api_router())
    register_error_handlers(app)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=app_settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
    )
    return app
