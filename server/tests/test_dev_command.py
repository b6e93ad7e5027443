import asyncio
import json
import re
import signal
import sys

import httpx

from dev.__main__ import main
from dev.seed import TEST_EMAILS, TEST_PASSWORD
from dev.services import SERVER_DIRECTORY
from tests.servers import WAIT_TIMEOUT_SECONDS, reserve_closed_port, wait_until


def test_missing_services_print_one_line_and_are_not_an_error(monkeypatch, capsys):
    monkeypatch.setattr(sys, "argv", ["dev"])
    monkeypatch.setattr(signal, "signal", lambda *_: None)  # Keeps pytest's own handlers.
    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://tagdeck@127.0.0.1:{port}/tagdeck")
        monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{port}")
        main()
    [line] = capsys.readouterr().out.splitlines()
    assert re.search("start PostgreSQL.*start Redis", line)


async def test_temporary_server_serves_the_test_login_writes_mail_and_stops(settings, tmp_path):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev", "--port", "0", "--temporary", "--mail-directory", tmp_path),
        cwd=SERVER_DIRECTORY,
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        address = re.search(r"http://\S+", (await process.stdout.readline()).decode()).group()
        async with httpx.AsyncClient(
            base_url=f"{address}/api/v1/auth", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as http:
            login = {"email": TEST_EMAILS[0], "password": TEST_PASSWORD, "deviceName": "Phone"}
            assert (await http.post("/sign-in", json=login)).status_code == 200
            await http.post("/request-password-reset", json={"email": TEST_EMAILS[0]})
        [mail_path] = await wait_until(lambda: list(tmp_path.glob("*.json")))
        assert json.loads(mail_path.read_text())["to"] == TEST_EMAILS[0]
    finally:
        process.terminate()
        # The pipe closes only when the worker and its scheduler have exited too.
        await asyncio.wait_for(process.communicate(), WAIT_TIMEOUT_SECONDS)
    assert process.returncode == 0
