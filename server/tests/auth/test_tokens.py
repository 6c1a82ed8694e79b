from datetime import timedelta

import pytest
from pydantic import SecretStr

from kaizhang.auth.jobs import delete_expired_auth_rows
from tests.support.api_client import ApiClient, get_error


def test_token_of_a_new_number_permits_only_store_setup(http, runtime, phone):
    new_number = ApiClient.sign_in(http, runtime, phone)

    assert get_error(new_number.request("GET", "/stores/current")) == (403, "store_setup_required")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (30, 401)])
def test_token_lasts_30_days(owner, clock, elapsed_days, expected_status):
    clock.advance(timedelta(days=elapsed_days))

    assert owner.request("GET", "/auth/session").status_code == expected_status


def test_renewed_token_outlives_the_original_and_the_cleanup_job(owner, clock, runtime):
    clock.advance(timedelta(days=20))
    owner.token = owner.post("/auth/renew")["token"]
    clock.advance(timedelta(days=20))

    delete_expired_auth_rows(runtime)

    assert owner.request("GET", "/auth/session").status_code == 200


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert get_error(owner.request("GET", "/auth/session")) == (401, "not_signed_in")


def test_sign_out_leaves_the_other_phones_signed_in(owner, http, runtime):
    second_phone = ApiClient.sign_in(http, runtime, owner.staff["phone"])

    owner.post("/auth/sign-out")

    assert second_phone.request("GET", "/auth/session").status_code == 200


def test_token_with_another_tokens_signature_is_refused(owner, other_owner):
    owner.token = f"{owner.token.rpartition('.')[0]}.{other_owner.token.rpartition('.')[2]}"

    assert get_error(owner.request("GET", "/auth/session")) == (401, "not_signed_in")


def test_renewal_carries_a_sign_in_across_a_secret_rotation(owner, other_owner, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "secondary_token_secret", runtime.settings.token_secret)
    monkeypatch.setattr(runtime.settings, "token_secret", SecretStr("replacement-token-secret-0123456789"))
    owner.token = owner.post("/auth/renew")["token"]

    monkeypatch.setattr(runtime.settings, "secondary_token_secret", None)

    assert [client.request("GET", "/auth/session").status_code for client in (owner, other_owner)] == [200, 401]
