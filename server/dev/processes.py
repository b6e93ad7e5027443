"""Child processes that take their settings from environment variables."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from pydantic import SecretStr

from tagdeck_server.core.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 10


def format_variable(value: object) -> str:
    match value:
        case SecretStr():
            return value.get_secret_value()
        case list():
            return ",".join(value)
        case _:
            return str(value)


@asynccontextmanager
async def run_python_module(settings: Settings, *arguments: str) -> AsyncIterator[None]:
    variables = {name.upper(): format_variable(value) for name, value in settings}
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", *arguments, env=os.environ | variables
    )
    try:
        yield
    finally:
        if process.returncode is None:
            process.terminate()
        try:
            await asyncio.wait_for(process.wait(), SHUTDOWN_TIMEOUT_SECONDS)
        except TimeoutError:
            process.kill()
            await process.wait()


def run_worker(settings: Settings, *, with_schedule: bool) -> AbstractAsyncContextManager[None]:
    arguments = ["celery", "--quiet", "--app", "tagdeck_server.worker", "worker", "--pool", "solo"]
    if with_schedule:
        arguments += ["--beat", "--schedule", str(settings.image_directory.with_name("schedule"))]
    return run_python_module(settings, *arguments)
