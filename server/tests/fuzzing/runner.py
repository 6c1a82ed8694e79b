"""Runs Schemathesis against openapi.json, as the owner of a filled store."""

import json
import os
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager
from threading import Thread

import uvicorn

from dev.databases import SERVER_DIRECTORY
from tests.access.route_table import ROUTES
from tests.access.test_route_access import fill_in
from tests.fuzzing.filled_store import fill_store


@contextmanager
def serve_in_thread(app):
    """Yield a loopback address of `app`, which keeps its injected clock and fake services."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Accepted sockets inherit the option. Without it, each response waits 40 ms for an acknowledgement.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


def run_schemathesis(app, owner, arguments):
    """Return the exit status of `schemathesis run` with the additional `arguments`."""
    ids_by_name = fill_store(owner)
    first_ids = {name: ids[0] for name, ids in ids_by_name.items()}
    environment = {
        **os.environ,
        "NO_PROXY": "127.0.0.1",
        "PYTHONPATH": str(SERVER_DIRECTORY),
        "SCHEMATHESIS_HOOKS": "tests.fuzzing.hooks",
        "STORE_IDS": json.dumps(ids_by_name),
        "VALID_BODIES": json.dumps({name: fill_in(route.body, first_ids) for name, route in ROUTES.items()}),
    }
    with serve_in_thread(app) as url, tempfile.TemporaryDirectory() as cache_directory:
        command = [
            *(sys.executable, "-m", "schemathesis.cli", "run", SERVER_DIRECTORY / "openapi.json"),
            f"--url={url}",
            f"--header=Authorization: Bearer {owner.token}",
            "--checks=not_a_server_error,response_schema_conformance",
            "--generation-with-security-parameters=false",
            "--generation-database=none",
            "--suppress-health-check=all",
            "--max-redirects=0",
            "--request-timeout=60",
            # It would revoke the token of all later requests.
            "--exclude-operation-id=signOut",
            *arguments,
        ]
        return subprocess.run(command, cwd=cache_directory, env=environment, check=False).returncode
