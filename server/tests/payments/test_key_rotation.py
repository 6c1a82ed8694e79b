import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from kaizhang.payments.rotate_keys import rotate_keys

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def set_credential_keys(runtime, monkeypatch):
    def set_keys(*keys):
        monkeypatch.setattr(runtime, "settings", runtime.settings.model_copy(update={"credential_keys": list(keys)}))

    return set_keys


def test_old_key_can_be_dropped_after_rotation(runtime, alipay_merchant, set_credential_keys):
    set_credential_keys(NEW_KEY, *runtime.settings.credential_keys)

    rotate_keys(runtime.settings)
    set_credential_keys(NEW_KEY)

    assert alipay_merchant.scan_code()["status"] == "succeeded"


def test_rotation_reports_an_account_that_no_key_decrypts(owner, runtime, alipay_merchant, set_credential_keys):
    set_credential_keys(NEW_KEY)

    assert f"{owner.store_id}/alipay" in rotate_keys(runtime.settings).unreadable_accounts


def test_account_whose_key_is_lost_shows_as_not_configured(owner, alipay_merchant, set_credential_keys):
    set_credential_keys(NEW_KEY)

    accounts = {account["method"]: account for account in owner.get("/payment-accounts")["items"]}

    assert accounts["alipay"]["status"] == "not_configured"
