"""The production entry on loopback. Its providers are real, so its database must have no payment account."""

import base64
import secrets
import sys
from contextlib import ExitStack, contextmanager

import httpx2
from cryptography.fernet import Fernet

from tests.support.api_client import ApiClient, generate_phone, read_body
from tests.support.server_process import find_free_port, run_listening_process
from tests.support.webhook_receiver import run_webhook_receiver

MEMORY_CAP_MEGABYTES = 768


def build_production_environment(database_url, upload_directory, webhook_url):
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_urlsafe(32),
        "CREDENTIAL_KEYS": f"{Fernet.generate_key().decode()},{Fernet.generate_key().decode()}",
        "UPLOAD_DIRECTORY": str(upload_directory),
        "SMS_WEBHOOK_URL": webhook_url,
        "SMS_WEBHOOK_SECRET": f"whsec_{base64.b64encode(secrets.token_bytes(32)).decode()}",
        "SMS_HOURLY_LIMIT_PER_ADDRESS": "1000",
    }


class ProductionServer:
    def __init__(self, cleanup, database_url, directory, settings):
        self._cleanup = cleanup
        self._port = find_free_port()
        webhook_url, self.webhook_requests = cleanup.enter_context(run_webhook_receiver())
        self.environment = build_production_environment(database_url, directory, webhook_url)
        self.environment |= {"HOST": "127.0.0.1", "PORT": str(self._port), **settings}
        self.log_path = directory / "server.log"
        self.http = cleanup.enter_context(
            httpx2.Client(base_url=f"http://127.0.0.1:{self._port}", timeout=60, trust_env=False)
        )
        self.start_process()

    def start_process(self):
        command = ["sh", "-c", f'ulimit -d {MEMORY_CAP_MEGABYTES * 1024}; exec "$0" -m kaizhang', sys.executable]
        with self.log_path.open("a") as log:
            self.process = self._cleanup.enter_context(
                run_listening_process(command, self._port, self.environment, stderr=log)
            )

    def register_owner(self):
        phone = generate_phone()
        read_body(self.http.post("/auth/sms/request", json={"phone": phone}))
        code = self.webhook_requests[-1][1]["code"]
        sign_in = read_body(self.http.post("/auth/sms/verify", json={"phone": phone, "code": code}))
        store = ApiClient(self.http, None, sign_in).post("/stores", {"name": "果然鲜", "industry": "produce"})
        return ApiClient(self.http, None, store)


@contextmanager
def run_production_server(database_url, directory, **settings):
    with ExitStack() as cleanup:
        yield ProductionServer(cleanup, database_url, directory, settings)
