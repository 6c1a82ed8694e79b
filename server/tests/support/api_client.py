"""A signed-in client of the API."""

import secrets
from uuid import UUID, uuid4

from kaizhang.auth.sign_ins import create_sign_in


def generate_phone():
    """Tests share one database, in which a phone is active in one store at a time."""
    return f"13{secrets.randbelow(10**9):09d}"


class ApiClient:
    """`get`, `post`, `patch`, `put` and `delete` assert success and return the body. `request` returns the response."""

    def __init__(self, http, runtime, sign_in):
        self.http = http
        self.runtime = runtime
        self.token = sign_in["token"]
        self.staff = sign_in["staff"]
        self.store = sign_in["store"]

    @classmethod
    def sign_in(cls, http, runtime, phone):
        return cls(http, runtime, create_sign_in(runtime, phone).model_dump(mode="json", by_alias=True))

    @classmethod
    def register(cls, http, runtime, **store_fields):
        new_number = cls.sign_in(http, runtime, generate_phone())
        return cls(http, runtime, new_number.post("/stores", {"name": "果然鲜", "industry": "produce", **store_fields}))

    @property
    def store_id(self):
        return UUID(self.store["id"])

    def create_clerk(self, *permissions, name="小林"):
        phone = generate_phone()
        self.post("/staff", {"phone": phone, "name": name, "permissions": list(permissions)})
        return ApiClient.sign_in(self.http, self.runtime, phone)

    def request(self, method, path, json=None, **options):
        return self.http.request(method, path, json=json, headers={"Authorization": f"Bearer {self.token}"}, **options)

    def get(self, path, **params):
        return read_body(self.request("GET", path, params=params or None))

    def post(self, path, json=None, **options):
        return read_body(self.request("POST", path, json, **options))

    def patch(self, path, json):
        return read_body(self.request("PATCH", path, json))

    def put(self, path, json):
        return read_body(self.request("PUT", path, json))

    def delete(self, path):
        return read_body(self.request("DELETE", path))


def read_body(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return `(status, code)`, for `assert get_error(response) == (409, "duplicate_barcode")`."""
    return response.status_code, response.json().get("code")


def generate_client_ref():
    return str(uuid4())


def pick_fields(resource, *names):
    return tuple(resource[name] for name in names)
