"""Demo data goes through the API, so that it obeys every rule and its summaries add up."""

from typing import Any
from uuid import uuid4

from fastapi.testclient import TestClient

from kaizhang.auth.sign_ins import create_sign_in
from kaizhang.runtime import Runtime

Resource = dict[str, Any]


class DemoClient:
    def __init__(self, http: TestClient, runtime: Runtime, phone: str) -> None:
        self._http = http
        self._runtime = runtime
        self._phone = phone
        self.sign_in()

    def sign_in(self) -> None:
        result = create_sign_in(self._runtime, self._phone)
        self._headers = {"Authorization": f"Bearer {result.token}"}
        self.staff_id = str(result.staff.id) if result.staff else None

    def send_request(
        self, method: str, path: str, json: object = None, files: dict[str, tuple[str, bytes]] | None = None
    ) -> Resource:
        response = self._http.request(method, path, headers=self._headers, json=json, files=files)
        if not response.is_success:
            raise RuntimeError(f"Demo request {method} {path} failed: {response.text}")
        resource: Resource = response.json()
        return resource

    def post(self, path: str, **fields: object) -> Resource:
        return self.send_request("POST", path, json={"clientRef": str(uuid4()), **fields})
