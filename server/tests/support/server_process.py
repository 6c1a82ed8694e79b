"""Real server processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx2

from dev.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_for_port(port, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        assert process.poll() is None, f"{process.args} exited with status {process.returncode}"
        with socket.socket() as connection:
            if connection.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{process.args} did not listen on port {port} within {STARTUP_TIMEOUT_SECONDS} s")


@contextmanager
def run_listening_process(command, port, environment=None, **options):
    """`options` are passed to `subprocess.Popen`."""
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | (environment or {}), **options) as process:
        try:
            wait_for_port(port, process)
            yield process
        finally:
            process.kill()


@contextmanager
def run_server_process(environment, arguments=("-m", "dev", "--no-demo-data")):
    """Yield the process and a client for it. The process listens on the PORT in its environment."""
    port = find_free_port()
    with (
        run_listening_process([sys.executable, *arguments], port, {**environment, "PORT": str(port)}) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as http,
    ):
        yield process, http
