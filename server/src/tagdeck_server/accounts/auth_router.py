"""Routes that need no token. No response depends on whether an email is registered."""

from fastapi import Depends, Request

from tagdeck_server.accounts.codes import redeem_code
from tagdeck_server.accounts.models import CodePurpose
from tagdeck_server.accounts.schemas import (
    EmailRequest,
    RegisterRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignInResponse,
    VerifyEmailRequest,
)
from tagdeck_server.accounts.sessions import revoke_user_sessions, start_session
from tagdeck_server.accounts.user_manager import UserManagerDep
from tagdeck_server.core.errors import ApiError, ErrorCode
from tagdeck_server.core.rate_limits import RateLimit
from tagdeck_server.core.resources import DatabaseDep, ResourcesDep
from tagdeck_server.core.routing import create_router
from tagdeck_server.core.task_queue import TaskName
from tagdeck_server.events.publisher import PublisherDep
from tagdeck_server.mail.queue import enqueue_mail

CLIENT_ADDRESS_LIMIT = RateLimit("client_address", "100/15 minutes")
SIGN_IN_LIMIT = RateLimit("sign_in", "10/5 minutes; 40/hour")
CODE_ENTRY_LIMIT = RateLimit("code_entry", "15/15 minutes")
VERIFICATION_MAIL_LIMIT = RateLimit("verification_mail", "5/hour; 10/day")
RESET_MAIL_LIMIT = RateLimit("reset_mail", "5/hour; 10/day")


async def limit_client_address(request: Request, resources: ResourcesDep) -> None:
    address = request.client.host if request.client else "unknown"
    await resources.rate_limiter.enforce_limit(CLIENT_ADDRESS_LIMIT, address)


router = create_router("auth", "/auth")
router.dependencies.append(Depends(limit_client_address))


@router.post("/register", operation_id="register", status_code=204)
async def register_account(
    body: RegisterRequest, users: UserManagerDep, database: DatabaseDep, resources: ResourcesDep
) -> None:
    """Mail a verification code or, if the email has a verified account, a reminder of that."""
    hashed_password = await users.hash_new_password(body.password)
    await resources.rate_limiter.enforce_limit(VERIFICATION_MAIL_LIMIT, body.email)
    await users.register_user(body.email, hashed_password)
    await database.commit()
    await enqueue_mail(resources.celery, TaskName.SEND_VERIFICATION_MAIL, body.email)


@router.post("/resend-verification", operation_id="resendVerification", status_code=204)
async def resend_verification(body: EmailRequest, resources: ResourcesDep) -> None:
    """Mail a new verification code, which replaces the previous one."""
    await resources.rate_limiter.enforce_limit(VERIFICATION_MAIL_LIMIT, body.email)
    await enqueue_mail(resources.celery, TaskName.SEND_VERIFICATION_MAIL, body.email)


@router.post("/verify-email", operation_id="verifyEmail")
async def verify_email(
    body: VerifyEmailRequest, users: UserManagerDep, database: DatabaseDep, resources: ResourcesDep
) -> SignInResponse:
    """Verify the email and sign in. A wrong password is also INVALID_CODE.

    The password is required so that nobody can verify a registration that someone else made with
    their email.
    """
    await resources.rate_limiter.enforce_limit(CODE_ENTRY_LIMIT, body.email)
    user = await users.lock_user_with_password(body.email, body.password)
    settings = resources.settings
    user = await redeem_code(database, settings, user, CodePurpose.VERIFICATION, body.code)
    await users.user_db.update(user, {"is_verified": True})
    response = start_session(database, settings, user, body.device_name)
    await database.commit()
    return response


@router.post("/sign-in", operation_id="signIn")
async def sign_in(
    body: SignInRequest, users: UserManagerDep, database: DatabaseDep, resources: ResourcesDep
) -> SignInResponse:
    """Start a device session. An unverified account is also INVALID_CREDENTIALS.

    A separate error would let anyone test an email by registering it and then signing in.
    """
    await resources.rate_limiter.enforce_limit(SIGN_IN_LIMIT, body.email)
    user = await users.lock_user_with_password(body.email, body.password)
    if user is None or not user.is_verified:
        message = "email or password is wrong, or the email is not verified"
        raise ApiError(400, ErrorCode.INVALID_CREDENTIALS, message)
    response = start_session(database, resources.settings, user, body.device_name)
    await database.commit()
    return response


@router.post("/request-password-reset", operation_id="requestPasswordReset", status_code=204)
async def request_password_reset(body: EmailRequest, resources: ResourcesDep) -> None:
    """Mail a reset code if the email has an account."""
    await resources.rate_limiter.enforce_limit(RESET_MAIL_LIMIT, body.email)
    await enqueue_mail(resources.celery, TaskName.SEND_PASSWORD_RESET_MAIL, body.email)


@router.post("/reset-password", operation_id="resetPassword", status_code=204)
async def reset_password(
    body: ResetPasswordRequest,
    users: UserManagerDep,
    database: DatabaseDep,
    resources: ResourcesDep,
    publisher: PublisherDep,
) -> None:
    """Set a new password and sign out every device. The code also verifies the email."""
    await resources.rate_limiter.enforce_limit(CODE_ENTRY_LIMIT, body.email)
    hashed_password = await users.hash_new_password(body.new_password)
    user = await users.user_db.get_by_email(body.email)
    purpose = CodePurpose.PASSWORD_RESET
    user = await redeem_code(database, resources.settings, user, purpose, body.code)
    await users.user_db.update(user, {"hashed_password": hashed_password, "is_verified": True})
    await revoke_user_sessions(database, user.id)
    await database.commit()
    publisher.close_revoked_sockets(user.id)
