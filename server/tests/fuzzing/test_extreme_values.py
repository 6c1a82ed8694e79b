"""Values that Schemathesis does not generate, each put into one field of an otherwise valid request."""

import base64
import json
from urllib.parse import urlencode

import pytest

from kaizhang.openapi import build_description
from tests.access.route_table import ROUTES
from tests.access.store_resources import StoreResources
from tests.access.test_route_access import fill_in
from tests.support.api_client import generate_client_ref, generate_phone, get_error

DESCRIPTION = build_description()
ROW_ID = "01900000-0000-7000-8000-000000000000"
# U+FDFA expands to 18 characters under NFKC, and ß doubles in upper case.
TEXTS = ["\ud800", "a\x00b", "\ufdfa" * 10, "ß" * 10, "ß" * 32, "𠮷" * 100, "%_\\", "²³⁴⁵"]
TIMESTAMPS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1970-01-01T00:00:00Z", "2200-01-01T00:00:00Z"]
VALUES_BY_TYPE = {
    "string": TEXTS,
    "integer": [2**63 - 1, 10**100, -(10**100), float("nan")],
    "date": ["0001-01-01", "9999-12-31", "1900-01-01", "2200-01-01", "2000-02-29"],
    "date-time": TIMESTAMPS,
}
SORT_VALUES = [*TIMESTAMPS[:2], "0001-01-01T00:00:00", "0001-01-01", 10**100, "\x00", None]
CURSORS = [
    base64.urlsafe_b64encode(json.dumps(values).encode()).decode()
    for value in SORT_VALUES
    for values in ([value], [value, ROW_ID], [value, value, ROW_ID])
]


def list_types(schema):
    """Return the formats, or else the types, that `schema` accepts."""
    return [option.get("format", option.get("type")) for option in schema.get("anyOf", [schema])]


def list_values(name, schema):
    if name == "cursor":
        return CURSORS
    return [value for value_type in list_types(schema) for value in VALUES_BY_TYPE.get(value_type, [])]


def get_properties(schema):
    references = [option["$ref"] for option in schema.get("anyOf", [schema]) if "$ref" in option]
    schemas = [DESCRIPTION["components"]["schemas"][reference.rpartition("/")[2]] for reference in references]
    return {name: field for each in schemas for name, field in each.get("properties", {}).items()}


def generate_bodies(body, schema):
    """Yield copies of `body` with one extreme field, at any depth."""
    for name, field in get_properties(schema).items():
        values = list_values(name, field)
        if isinstance(body.get(name), dict):
            values += generate_bodies(body[name], field)
        elif name == "lines" and name in body:
            values += ([line] for line in generate_bodies(body[name][0], field["items"]))
        yield from (body | {name: value} for value in values)


def generate_requests(route_name, resources):
    """Yield `(query, body)` pairs."""
    route = ROUTES[route_name]
    method, path = route_name.split()
    operation = DESCRIPTION["paths"][path][method.lower()]
    query, body = route.query or {}, fill_in(route.body, resources)
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "query":
            for value in list_values(parameter["name"], parameter["schema"]):
                yield query | {parameter["name"]: str(value).encode(errors="surrogatepass")}, body
    if body is not None:
        for changed_body in generate_bodies(body, operation["requestBody"]["content"]["application/json"]["schema"]):
            # A repeated clientRef or phone would be refused before the extreme value is stored.
            unique_fields = {"clientRef": generate_client_ref(), "phone": generate_phone()}
            yield (
                query,
                unique_fields
                | {
                    name: value
                    for name, value in changed_body.items()
                    if name not in unique_fields or value != body.get(name)
                },
            )


def send_json(client, method, url, content):
    headers = {"Authorization": f"Bearer {client.token}", "Content-Type": "application/json"}
    return client.http.request(method, url, content=content, headers=headers)


@pytest.mark.parametrize("route_name", ROUTES)
def test_extreme_values_cause_no_server_error(owner, route_name):
    resources = StoreResources(owner)

    for query, body in generate_requests(route_name, resources):
        method, path = fill_in(route_name, resources).split()
        response = send_json(owner, method, f"{path}?{urlencode(query)}", json.dumps(body))

        assert not response.is_server_error, (query, body)


@pytest.mark.parametrize(
    "content",
    [b"[" * 500_000, b'{"name":' * 100_000, b'{"priceCents":' + b"9" * 500_000 + b"}", b'{"name":"\xff\xfe"}'],
    ids=["nested arrays", "nested objects", "500,000 digits", "invalid UTF-8"],
)
def test_unparsable_body_is_refused(owner, content):
    assert get_error(send_json(owner, "POST", "/products", content)) == (400, "bad_request")


@pytest.mark.parametrize("depth", [200, 900])
def test_deeply_nested_field_is_refused(owner, depth):
    content = f'{{"name": {"[" * depth}{"]" * depth}, "priceCents": 1}}'

    assert get_error(send_json(owner, "POST", "/products", content)) == (422, "invalid_input")


@pytest.mark.parametrize("token", [b"\xff\xfe", b"a.b.c", b"e30.e30.", b"W1tb" * 2000 + b".e30."])
def test_malformed_token_is_refused(http, token):
    assert get_error(http.get("/products", headers={b"Authorization": b"Bearer " + token})) == (401, "not_signed_in")
