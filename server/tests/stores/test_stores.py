import pytest

from tests.support.api_client import ApiClient, generate_phone, get_error

SETUP = {"name": "果然鲜", "industry": "produce"}


def test_new_store_has_safe_defaults(owner):
    store = owner.get("/stores/current")

    assert (store["edition"], store["pointsPerYuan"], store["externalPaymentsEnabled"]) == ("industry", "1", False)


def test_repeated_setup_returns_the_same_store(http, runtime):
    new_number = ApiClient.sign_in(http, runtime, generate_phone())

    first, second = new_number.post("/stores", SETUP), new_number.post("/stores", SETUP)

    assert first["store"]["id"] == second["store"]["id"]


def test_second_sign_in_of_one_phone_cannot_open_a_second_store(http, runtime):
    phone = generate_phone()
    first, second = ApiClient.sign_in(http, runtime, phone), ApiClient.sign_in(http, runtime, phone)
    first.post("/stores", SETUP)

    assert get_error(second.request("POST", "/stores", SETUP)) == (409, "phone_active_elsewhere")


def test_active_staff_member_cannot_open_a_store(clerk):
    assert get_error(clerk.request("POST", "/stores", SETUP)) == (409, "phone_active_elsewhere")


def test_update_changes_only_the_sent_settings(owner):
    store = owner.patch("/stores/current", {"pointsPerYuan": "0.1"})

    assert store == {**owner.store, "pointsPerYuan": "0.1"}


def test_null_clears_the_report_email(owner):
    owner.patch("/stores/current", {"reportEmail": "owner@example.com"})

    assert owner.patch("/stores/current", {"reportEmail": None})["reportEmail"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"name": " "},
        {"name": "店" * 101},
        {"pointsPerYuan": "-1"},
        {"pointsPerYuan": 1},
        {"reportEmail": "a@b.cn\nBcc: c"},
    ],
)
def test_invalid_setting_is_refused(owner, changes):
    assert get_error(owner.request("PATCH", "/stores/current", changes)) == (422, "invalid_input")
