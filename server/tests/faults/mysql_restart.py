"""Restarts a private MySQL under load: `npm run test:mysql-restart`.

The file name keeps it out of `npm test`, whose database can be remote. It needs MySQL's `mysqld` in MYSQLD_PATH or on
the PATH.
"""

import getpass
import os
import signal
import subprocess
from contextlib import ExitStack

import pytest

from dev.databases import prepare_database
from tests.faults.workload import run_verified_load
from tests.support.production_server import run_production_server
from tests.support.server_process import find_free_port, run_listening_process


class PrivateMysql:
    def __init__(self, cleanup, directory):
        self._cleanup = cleanup
        self._port = find_free_port()
        self._command = [
            os.environ.get("MYSQLD_PATH", "mysqld"),
            "--no-defaults",
            f"--user={getpass.getuser()}",
            f"--datadir={directory / 'data'}",
            f"--socket={directory / 'mysql.sock'}",
            f"--port={self._port}",
            "--bind-address=127.0.0.1",
            "--mysqlx=OFF",
        ]
        self.url = f"mysql+pymysql://root@127.0.0.1:{self._port}/kaizhang"
        subprocess.run([*self._command, "--initialize-insecure"], check=True)
        self.start_process()
        prepare_database(self.url)

    def start_process(self):
        self.process = self._cleanup.enter_context(run_listening_process(self._command, self._port))


@pytest.fixture(scope="module")
def mysql(tmp_path_factory):
    with ExitStack() as cleanup:
        yield PrivateMysql(cleanup, tmp_path_factory.mktemp("mysql"))


@pytest.fixture(scope="module")
def server(mysql, tmp_path_factory):
    with run_production_server(mysql.url, tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.mark.parametrize("stop_signal", [signal.SIGTERM, signal.SIGKILL], ids=["shutdown", "crash"])
def test_mysql_restarted_under_load(mysql, server, stop_signal):
    with run_verified_load(server, mysql.url) as load:
        mysql.process.send_signal(stop_signal)
        mysql.process.wait()
        load.wait_for_unanswered_requests()
        mysql.start_process()
