"""Every route of the API."""

from fastapi import APIRouter

from tagdeck_server import status
from tagdeck_server.accounts import account_router, auth_router
from tagdeck_server.events import router as event_router
from tagdeck_server.images import router as image_router
from tagdeck_server.projects import router as project_router
from tagdeck_server.sharing import invitation_router, member_router


def create_api_router() -> APIRouter:
    router = APIRouter(prefix="/api/v1")
    router.include_router(status.router)
    router.include_router(auth_router.router)
    router.include_router(account_router.router)
    router.include_router(project_router.router)
    router.include_router(image_router.router)
    router.include_router(member_router.router)
    router.include_router(invitation_router.router)
    router.include_router(event_router.router)
    return router
