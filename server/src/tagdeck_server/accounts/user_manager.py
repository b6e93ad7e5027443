"""The fastapi-users manager, with a password policy and with Argon2 off the event loop.

The inherited create, authenticate and update hash on the event loop, so routes use the methods
below instead.
"""

from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import Depends
from fastapi_users import BaseUserManager, UUIDIDMixin
from fastapi_users.exceptions import UserAlreadyExists
from sqlmodel import col, select, update

from tagdeck_server.accounts.models import User
from tagdeck_server.accounts.user_database import UserDatabase
from tagdeck_server.core.clock import get_utc_now
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep

MIN_PASSWORD_LENGTH = 10


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    def __init__(self, database: DatabaseDep, resources: ResourcesDep) -> None:
        super().__init__(UserDatabase(database))
        self._database = database
        self._hashing_threads = resources.hashing_threads

    async def hash_new_password(self, password: str) -> str:
        if len(password) < MIN_PASSWORD_LENGTH:
            raise ApiError(
                422,
                ErrorCode.WEAK_PASSWORD,
                f"password must have at least {MIN_PASSWORD_LENGTH} characters",
                min_length=MIN_PASSWORD_LENGTH,
            )
        return await self._hash_password(password)

    async def register_user(self, email: str, hashed_password: str) -> None:
        """Create an unverified user, or replace one. A verified user stays unchanged."""
        try:
            await self.user_db.create({"email": email, "hashed_password": hashed_password})
        except UserAlreadyExists:
            await self._database.exec(
                update(User)
                .where(col(User.email) == email, ~col(User.is_verified))
                .values(hashed_password=hashed_password, registered_at=get_utc_now())
            )

    async def lock_user_with_password(self, email: str, password: str) -> User | None:
        """Return the active user with these credentials, locked until the transaction ends."""
        user = await self.user_db.get_by_email(email)
        await self._database.commit()  # Frees the connection while the hash is computed.
        if user is None:
            await self._hash_password(password)  # An unknown email takes as long as a known one.
            return None
        is_correct, _ = await to_thread.run_sync(
            self.password_helper.verify_and_update,
            password,
            user.hashed_password,
            limiter=self._hashing_threads,
        )
        if not is_correct:
            return None
        # Finds no row if a reset or a registration replaced the password in the meantime.
        statement = (
            select(User)
            .where(User.id == user.id, User.hashed_password == user.hashed_password, User.is_active)
            .with_for_update(key_share=True)
        )
        return (await self._database.exec(statement)).first()

    async def _hash_password(self, password: str) -> str:
        return await to_thread.run_sync(
            self.password_helper.hash, password, limiter=self._hashing_threads
        )


UserManagerDep = Annotated[UserManager, Depends()]
