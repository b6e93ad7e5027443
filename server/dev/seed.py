"""Test logins."""

from fastapi_users.password import PasswordHelper
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from tagdeck_server.accounts.models import User
from tagdeck_server.core.database import create_blocking_engine
from tagdeck_server.core.settings import Settings

TEST_EMAILS = ("demo@example.com", "teammate@example.com")
TEST_PASSWORD = "tagdeck-demo"


def seed_test_logins(settings: Settings) -> None:
    hashed_password = PasswordHelper().hash(TEST_PASSWORD)
    with Session(create_blocking_engine(settings)) as database, database.begin():
        for email in TEST_EMAILS:
            user = User(email=email, hashed_password=hashed_password, is_verified=True)
            database.exec(insert(User).values(user.model_dump()).on_conflict_do_nothing())
