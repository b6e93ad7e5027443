"""API calls that several test modules make."""

from tests.clients import PASSWORD

OTHER_PASSWORD = "another long password"


async def register(api, email, password=PASSWORD):
    return await api.http.post("/auth/register", json={"email": email, "password": password})


async def sign_in(api, email, password=PASSWORD, **fields):
    body = {"email": email, "password": password, "deviceName": "Phone", **fields}
    return await api.http.post("/auth/sign-in", json=body)


async def verify_email(api, email, code, password=PASSWORD):
    body = {"email": email, "code": code, "password": password, "deviceName": "Phone"}
    return await api.http.post("/auth/verify-email", json=body)


async def request_reset(api, email):
    return await api.http.post("/auth/request-password-reset", json={"email": email})


async def reset_password(api, email, code, password=OTHER_PASSWORD):
    body = {"email": email, "code": code, "newPassword": password}
    return await api.http.post("/auth/reset-password", json=body)


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": OTHER_PASSWORD}
    return await client.post("/account/change-password", body)


async def list_revision_numbers(client, project_id):
    return [item["number"] for item in await client.list_items(f"/projects/{project_id}/revisions")]


async def restore_revision(client, project_id, number, base_revision):
    path = f"/projects/{project_id}/revisions/{number}/restore"
    return await client.post(path, {"baseRevision": base_revision})
