"""Merchant credentials, with the production factory."""

import pytest
from cryptography.hazmat.primitives.serialization import PrivateFormat

from kaizhang.payments.models import PaymentAccount
from tests.payments.gateways import alipay, wechat
from tests.payments.gateways.rsa_keys import get_key_pair
from tests.payments.merchant import Merchant, request_account
from tests.support.api_client import get_error
from tests.support.payments import build_scan, create_pending_order, request_payment

pytestmark = pytest.mark.usefixtures("real_adapters")


def get_statuses(client):
    return {account["method"]: account["status"] for account in client.get("/payment-accounts")["items"]}


def test_new_store_has_no_usable_provider(clerk):
    assert get_statuses(clerk) == {"wechat": "not_configured", "alipay": "not_configured", "bestpay": "unavailable"}


@pytest.mark.parametrize(
    ("method", "code", "expected_error"),
    [
        ("wechat", "130061098828009400", "payment_method_not_configured"),
        ("bestpay", "515665002854886970", "payment_method_unavailable"),
    ],
)
def test_charge_without_an_account_is_refused(owner, method, code, expected_error):
    order = create_pending_order(owner)

    assert get_error(request_payment(owner, order, build_scan(order, code, method=method))) == (409, expected_error)


def test_saving_verifies_the_credentials_with_a_query(owner, gateway):
    account = request_account(owner, gateway).json()

    assert (account["status"], gateway.operations) == ("ready", ["query"])


def test_account_is_not_shared_with_another_store(other_owner, wechat_merchant):
    assert get_statuses(other_owner)["wechat"] == "not_configured"


def test_pkcs1_key_with_windows_line_endings_can_charge(owner, gateway):
    private_key = gateway.merchant_keys.format_private_key(PrivateFormat.TraditionalOpenSSL).replace("\n", "\r\n")
    request_account(owner, gateway, privateKey=private_key)

    assert Merchant(owner, gateway).scan_code()["status"] == "succeeded"


def test_secrets_are_not_returned_logged_or_stored_in_clear(owner, runtime, wechat_gateway, caplog):
    with caplog.at_level("DEBUG"):
        response_text = request_account(owner, wechat_gateway).text + owner.request("GET", "/payment-accounts").text
    with runtime.session_factory() as session:
        stored_text = session.get(PaymentAccount, (owner.store_id, "wechat")).encrypted_credentials

    credentials = wechat_gateway.credentials
    for secret in (credentials.api_v3_key, credentials.private_key.splitlines()[5]):
        assert secret not in response_text + caplog.text + stored_text


def test_private_key_of_another_merchant_is_rejected(owner, gateway):
    response = request_account(owner, gateway, privateKey=get_key_pair("unrelated").private_pem)

    assert get_error(response) == (422, "credentials_rejected")
    assert get_statuses(owner)[gateway.method] == "not_configured"


def test_wrong_alipay_public_key_is_rejected(owner, alipay_gateway):
    response = request_account(owner, alipay_gateway, publicKey=get_key_pair("unrelated").public_pem)

    assert get_error(response) == (422, "credentials_rejected")


def test_merchants_own_public_key_is_rejected(owner, wechat_gateway):
    response = request_account(owner, wechat_gateway, publicKey=wechat_gateway.merchant_keys.public_pem)

    assert get_error(response) == (422, "own_public_key")


@pytest.mark.parametrize("field", ["privateKey", "publicKey"])
def test_malformed_key_names_its_field(owner, alipay_gateway, field):
    response = request_account(owner, alipay_gateway, **{field: "不是密钥"})

    assert (get_error(response), response.json()["details"]) == ((422, "invalid_key"), {"field": field})


def test_provider_outage_asks_for_a_retry(owner, gateway):
    outages = {"wechat": wechat.build_error("SYSTEM_ERROR", 500), "alipay": alipay.build_error("isp.error", "20000")}
    gateway.script_reply("query", outages[gateway.method])

    assert get_error(request_account(owner, gateway)) == (503, "verification_unavailable")


def test_clerk_can_neither_save_nor_remove_an_account(clerk, alipay_gateway):
    responses = [request_account(clerk, alipay_gateway), clerk.request("DELETE", "/payment-accounts/alipay")]

    assert [response.status_code for response in responses] == [403, 403]
    assert alipay_gateway.calls == []


def test_keys_of_the_same_merchant_can_be_replaced_during_a_pending_payment(owner, wechat_merchant):
    wechat_merchant.scan_code(trade_state="paying")

    assert request_account(owner, wechat_merchant.gateway).status_code == 200


def test_account_cannot_be_removed_during_a_pending_payment(owner, alipay_merchant):
    alipay_merchant.scan_code(trade_state="paying")

    assert get_error(owner.request("DELETE", "/payment-accounts/alipay")) == (409, "payment_account_in_use")


def test_account_can_be_removed_once_its_payments_are_resolved(owner, alipay_merchant):
    alipay_merchant.scan_code()

    owner.delete("/payment-accounts/alipay")

    assert get_statuses(owner)["alipay"] == "not_configured"


def test_refund_goes_through_the_stores_account(owner, merchant):
    refund = owner.post(f"/payments/{merchant.scan_code()['id']}/refund", {"amountCents": 405})

    assert (refund["status"], merchant.gateway.retained_cents) == ("succeeded", 845)


def test_account_cannot_be_removed_during_a_pending_refund(owner, wechat_merchant):
    payment = wechat_merchant.scan_code()
    wechat_merchant.gateway.script_reply("refund", wechat.build_error("SYSTEM_ERROR", 500))
    owner.post(f"/payments/{payment['id']}/refund", {"amountCents": 405})

    assert get_error(owner.request("DELETE", "/payment-accounts/wechat")) == (409, "payment_account_in_use")


def test_payment_to_an_earlier_merchant_is_not_refunded_from_the_new_one(owner, wechat_merchant, wechat_gateway):
    payment = wechat_merchant.scan_code()
    wechat_gateway.merchant_ids.add("1900000110")
    request_account(owner, wechat_gateway, merchantId="1900000110")

    response = owner.request("POST", f"/payments/{payment['id']}/refund", {"amountCents": 405})

    assert get_error(response) == (409, "merchant_account_changed")
