"""Runs the API, the worker and a mail stand-in for development."""

import argparse
import asyncio
import signal
import socket
import threading
from contextlib import nullcontext
from pathlib import Path

import uvicorn

from dev.mail_server import ReceivedMail, start_mail_server, write_mail_file
from dev.processes import run_worker
from dev.seed import TEST_EMAILS, TEST_PASSWORD, seed_test_logins
from dev.services import (
    ServiceUnavailableError,
    open_temporary_environment,
    prepare_development_environment,
)
from tagdeck_server.app import create_app
from tagdeck_server.core.settings import Settings

DEFAULT_CORS_ORIGINS = ["http://localhost:8081", "http://127.0.0.1:8081"]


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="API address (default: %(default)s)")
    parser.add_argument(
        "--port", type=int, default=8000, help="API port, 0 for any (default: %(default)s)"
    )
    parser.add_argument(
        "--cors-origin",
        action="append",
        dest="cors_origins",
        help=f"allowed browser origin, repeatable (default: {', '.join(DEFAULT_CORS_ORIGINS)})",
    )
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and Redis namespace, and delete both on exit",
    )
    parser.add_argument("--mail-directory", type=Path, help="also write each mail here as JSON")
    return parser.parse_args()


def open_api_socket(host: str, port: int) -> socket.socket:
    try:
        api_socket = socket.create_server((host, port))
    except OSError as error:
        message = f"free port {port} on {host}, or pass another --port"
        raise ServiceUnavailableError(message) from error
    # Accepted connections inherit this. Without it, a response waits 40 ms for a delayed ACK.
    api_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return api_socket


async def run_servers(
    arguments: argparse.Namespace, settings: Settings, stop_requested: threading.Event
) -> None:
    def report_mail(mail: ReceivedMail) -> None:
        print(f"Mail to {mail.to}: {mail.subject}\n{mail.text}", flush=True)
        if arguments.mail_directory:
            write_mail_file(arguments.mail_directory, mail)

    api_socket = open_api_socket(arguments.host, arguments.port)
    async with await start_mail_server(report_mail) as mail_server:
        settings.smtp_port = mail_server.sockets[0].getsockname()[1]
        settings.cors_origins = arguments.cors_origins or DEFAULT_CORS_ORIGINS
        async with run_worker(settings, with_schedule=True):
            app = create_app(settings)
            config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=3)
            print(
                f"Team server at http://{arguments.host}:{api_socket.getsockname()[1]} "
                f"(sign in as {' or '.join(TEST_EMAILS)}, password {TEST_PASSWORD})",
                flush=True,
            )
            if not stop_requested.is_set():
                await uvicorn.Server(config).serve([api_socket])


def main() -> None:
    arguments = parse_arguments()
    # uvicorn handles these signals while it serves. Before and after, they must not skip cleanup.
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    try:
        with (
            open_temporary_environment()
            if arguments.temporary
            else nullcontext(prepare_development_environment())
        ) as settings:
            seed_test_logins(settings)
            asyncio.run(run_servers(arguments, settings, stop_requested))
    except ServiceUnavailableError as error:
        # The exit code stays 0, because the app runs without the server.
        print(f"Team server not started: {error}.")


if __name__ == "__main__":
    main()
