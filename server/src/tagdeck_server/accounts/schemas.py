"""Request and response bodies of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tagdeck_server.core.schemas import ApiModel, Email

Password = Annotated[str, StringConstraints(max_length=128)]
Code = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]
DeviceName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=r"^[^\x00-\x1f]*$"
    ),
]


class EmailRequest(ApiModel):
    email: Email


class RegisterRequest(EmailRequest):
    password: Password


class SignInRequest(RegisterRequest):
    device_name: DeviceName


class VerifyEmailRequest(SignInRequest):
    code: Code


class ResetPasswordRequest(EmailRequest):
    code: Code
    new_password: Password


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: Password


class DeleteAccountRequest(ApiModel):
    password: Password


class Account(ApiModel):
    id: UUID
    email: str


class SignInResponse(ApiModel):
    access_token: str
    expires_at: datetime
    account: Account


class Device(ApiModel):
    id: UUID
    name: str
    signed_in_at: datetime
    last_seen_at: datetime
    is_current: bool
