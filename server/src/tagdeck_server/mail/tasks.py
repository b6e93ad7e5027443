"""Celery tasks that send mail.

The worker looks up the account and creates the code. The API therefore does the same work for
known and unknown emails, and no code passes through Redis.
"""

from uuid import UUID

from aiosmtplib import SMTPException
from celery import Celery
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, select

from tagdeck_server.accounts.codes import issue_code
from tagdeck_server.accounts.models import CodePurpose, User
from tagdeck_server.core.settings import Settings
from tagdeck_server.core.task_queue import TaskName
from tagdeck_server.mail import messages
from tagdeck_server.mail.smtp import deliver_mail
from tagdeck_server.sharing.invitations import (
    describe_received_invitation,
    select_pending_invitations,
)
from tagdeck_server.sharing.models import Invitation

MAX_RETRY_COUNT = 10


def register_mail_tasks(celery: Celery, settings: Settings, engine: Engine) -> None:
    def find_user(email: str) -> User | None:
        with Session(engine) as database:
            return database.exec(select(User).where(User.email == email, User.is_active)).first()

    def commit_code(user: User, purpose: CodePurpose) -> str:
        with Session(engine) as database, database.begin():
            return issue_code(database, settings, user.id, purpose)

    def send_verification_mail(email: str) -> None:
        user = find_user(email)
        if user is not None and user.is_verified:
            deliver_mail(settings, messages.compose_existing_account_mail(email))
        elif user is not None:
            code = commit_code(user, CodePurpose.VERIFICATION)
            deliver_mail(settings, messages.compose_verification_mail(email, code))

    def send_password_reset_mail(email: str) -> None:
        if user := find_user(email):
            code = commit_code(user, CodePurpose.PASSWORD_RESET)
            deliver_mail(settings, messages.compose_password_reset_mail(email, code))

    def send_invitation_mail(invitation_id: str) -> None:
        with Session(engine) as database:
            statement = select_pending_invitations().where(Invitation.id == UUID(invitation_id))
            row = database.exec(statement).first()
        if row is not None:
            invitation = describe_received_invitation(row)
            deliver_mail(settings, messages.compose_invitation_mail(invitation))

    for name, function in (
        (TaskName.SEND_VERIFICATION_MAIL, send_verification_mail),
        (TaskName.SEND_PASSWORD_RESET_MAIL, send_password_reset_mail),
        (TaskName.SEND_INVITATION_MAIL, send_invitation_mail),
    ):
        celery.task(
            name=name.value,
            shared=False,
            autoretry_for=(ConnectionErrors, SMTPException, OperationalError),
            max_retries=MAX_RETRY_COUNT,
            retry_backoff=True,
            retry_jitter=False,
        )(function)
