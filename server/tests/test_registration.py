import asyncio
import threading

import pytest
from fastapi_users.password import PasswordHelper
from sqlmodel import select

from tagdeck_server.accounts.codes import MAX_FAILED_ATTEMPTS
from tagdeck_server.accounts.models import EmailCode, User
from tagdeck_server.core.clock import get_utc_now
from tests.clients import PASSWORD, create_email, get_error
from tests.operations import OTHER_PASSWORD, register, sign_in, verify_email


@pytest.fixture
async def registration(api, inbox):
    email = create_email()
    (await register(api, email)).raise_for_status()
    return email, await inbox.take_code(email)


async def test_mailed_code_verifies_and_signs_in(api, registration):
    email, code = registration
    token = (await verify_email(api, email, code)).json()["accessToken"]
    account = await api.http.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert account.json()["email"] == email


async def test_code_is_single_use(api, registration):
    (await verify_email(api, *registration)).raise_for_status()
    assert get_error(await verify_email(api, *registration)) == (400, "INVALID_CODE")


async def test_expired_code_is_refused(api, registration, database):
    email, code = registration
    stored = database.exec(select(EmailCode).join(User).where(User.email == email)).one()
    stored.expires_at = get_utc_now()
    database.commit()
    assert get_error(await verify_email(api, email, code)) == (400, "INVALID_CODE")


async def test_code_is_refused_after_too_many_wrong_attempts(api, registration):
    email, code = registration
    wrong_code = f"{(int(code) + 1) % 10**6:06d}"
    await asyncio.gather(
        *(verify_email(api, email, wrong_code) for _ in range(MAX_FAILED_ATTEMPTS))
    )
    assert get_error(await verify_email(api, email, code)) == (400, "INVALID_CODE")


async def test_resent_code_verifies(api, registration, inbox):
    email, _ = registration
    await api.http.post("/auth/resend-verification", json={"email": email})
    assert (await verify_email(api, email, await inbox.take_code(email))).status_code == 200


async def test_code_does_not_verify_a_registration_with_another_password(api, registration, inbox):
    email, _ = registration
    await register(api, email, OTHER_PASSWORD)
    response = await verify_email(api, email, await inbox.take_code(email), PASSWORD)
    assert get_error(response) == (400, "INVALID_CODE")


async def test_verification_code_does_not_reset_the_password(api, registration):
    email, code = registration
    body = {"email": email, "code": code, "newPassword": OTHER_PASSWORD}
    response = await api.http.post("/auth/reset-password", json=body)
    assert get_error(response) == (400, "INVALID_CODE")


async def test_registering_a_verified_email_changes_nothing(api, owner, inbox):
    assert (await register(api, owner.email, OTHER_PASSWORD)).status_code == 204
    assert "already have" in (await inbox.take_mail(owner.email)).subject
    assert (await sign_in(api, owner.email)).status_code == 200


async def test_simultaneous_registrations_create_one_user(api, database):
    email = create_email()
    responses = await asyncio.gather(*(register(api, email) for _ in range(3)))
    assert [response.status_code for response in responses] == [204, 204, 204]
    assert len(database.exec(select(User).where(User.email == email)).all()) == 1


async def test_short_password_is_refused(api):
    response = await register(api, create_email(), "x")
    assert get_error(response) == (422, "WEAK_PASSWORD")
    assert response.json()["params"] == {"minLength": 10}


async def test_password_is_hashed_off_the_event_loop(api, monkeypatch):
    threads = []

    def record_thread(self, password):
        threads.append(threading.current_thread())
        return "unused"

    monkeypatch.setattr(PasswordHelper, "hash", record_thread)
    await register(api, create_email())
    assert len(threads) == 1
    assert threads[0] is not threading.current_thread()


async def test_sign_in_ignores_the_case_of_the_email(api, owner):
    assert (await sign_in(api, owner.email.upper())).json()["account"]["id"] == owner.id


async def test_sign_in_does_not_reveal_which_emails_exist(api, owner, registration):
    wrong_password = await sign_in(api, owner.email, OTHER_PASSWORD)
    unknown = await sign_in(api, create_email())
    unverified = await sign_in(api, registration[0])
    assert get_error(wrong_password) == (400, "INVALID_CREDENTIALS")
    assert wrong_password.content == unknown.content == unverified.content


async def test_device_name_with_nul_is_refused(api, owner):
    response = await sign_in(api, owner.email, deviceName="a\0b")
    assert response.json()["params"] == {"fields": ["body.deviceName"]}


async def test_validation_error_does_not_echo_the_password(api):
    response = await sign_in(api, create_email(), "secret" * 100)
    assert get_error(response) == (422, "INVALID_REQUEST")
    assert "secret" not in response.text
