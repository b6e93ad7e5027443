"""The fastapi-users database adapter for SQLModel. Callers commit."""

from typing import Any
from uuid import UUID

from fastapi_users.db import BaseUserDatabase
from fastapi_users.exceptions import UserAlreadyExists
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tagdeck_server.accounts.models import User


class UserDatabase(BaseUserDatabase[User, UUID]):
    def __init__(self, database: AsyncSession) -> None:
        self._database = database

    async def get(self, id: UUID) -> User | None:
        return await self._database.get(User, id)

    async def get_by_email(self, email: str) -> User | None:
        return (await self._database.exec(select(User).where(User.email == email))).first()

    async def create(self, create_dict: dict[str, Any]) -> User:
        user = User(**create_dict)
        # The unique index decides between simultaneous registrations; a prior SELECT cannot.
        try:
            async with self._database.begin_nested():
                self._database.add(user)
        except IntegrityError as error:
            raise UserAlreadyExists from error
        return user

    async def update(self, user: User, update_dict: dict[str, Any]) -> User:
        user.sqlmodel_update(update_dict)
        await self._database.flush()
        return user

    async def delete(self, user: User) -> None:
        await self._database.delete(user)
        await self._database.flush()
