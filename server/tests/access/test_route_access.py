import pytest

from kaizhang.openapi import build_description
from kaizhang.staff.models import Permission
from tests.access.route_table import OWNER, PUBLIC, ROUTES, STAFF
from tests.access.store_resources import StoreResources

ACCESS_OUTCOMES = {401: "not signed in", 403: "forbidden", 404: "not found"}


def fill_in(value, resources):
    if isinstance(value, dict):
        return {name: fill_in(item, resources) for name, item in value.items()}
    if isinstance(value, list):
        return [fill_in(item, resources) for item in value]
    if isinstance(value, str):
        return value.format_map(resources)
    return value() if callable(value) else value


def get_outcome(send_request, name, resources):
    """A request that passed the access checks is allowed, also when a business rule then refuses it."""
    route = ROUTES[name]
    method, path = fill_in(name, resources).split()
    files = route.file and {"file": route.file}
    response = send_request(method, path, json=fill_in(route.body, resources), params=route.query, files=files)
    assert response.status_code < 500
    assert '"invalid_input"' not in response.text, f"The table's request is malformed: {response.text}"
    return ACCESS_OUTCOMES.get(response.status_code, "allowed")


def test_table_lists_every_route():
    paths = build_description()["paths"]

    assert set(ROUTES) == {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}


@pytest.mark.parametrize("name", ROUTES)
def test_route_answers_each_kind_of_caller(name, http, owner, clerk, other_owner):
    requirement = ROUTES[name].requirement
    has_row_id = "_id}" in f"{name} {ROUTES[name].body}"
    permitted_clerk = owner.create_clerk(*([requirement] if requirement in list(Permission) else Permission))
    callers = {
        "no token": http.request,
        "another store": other_owner.request,
        "clerk": clerk.request,
        "permitted clerk": permitted_clerk.request,
        "owner": owner.request,
    }
    resources = StoreResources(owner)

    outcomes = {caller: get_outcome(send_request, name, resources) for caller, send_request in callers.items()}

    assert outcomes == {
        "no token": "allowed" if requirement == PUBLIC else "not signed in",
        "another store": "not found" if has_row_id else "allowed",
        "clerk": "allowed" if requirement in (PUBLIC, STAFF) else "forbidden",
        "permitted clerk": "forbidden" if requirement == OWNER else "allowed",
        "owner": "allowed",
    }
