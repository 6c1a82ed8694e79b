"""Behavior that both real adapters share, against gateways that verify requests and sign replies."""

from dataclasses import replace

from kaizhang.payments.provider import ProviderMethod
from kaizhang.payments.provider_factory import RealProviderFactory
from kaizhang.payments.provider_refunds import resume_refund
from tests.payments.gateways.rsa_keys import get_key_pair
from tests.payments.provider_requests import REFUND, TRADE, create_adapter, send_charge


def test_charge_takes_the_amount_and_returns_the_transaction_id(gateway):
    result = send_charge(gateway)

    assert result.status == "succeeded"
    assert len(result.transaction_id) == 28
    assert gateway.retained_cents == 1250


def test_query_succeeds_once_the_customer_has_entered_the_password(gateway):
    gateway.new_trade_state = "paying"
    adapter = create_adapter(gateway)

    statuses = [send_charge(gateway).status, adapter.query_charge(TRADE).status]
    gateway.enter_password()

    assert statuses == ["user_paying", "user_paying"]
    assert adapter.query_charge(TRADE).status == "succeeded"


def test_query_of_an_unsent_charge_is_not_found(gateway):
    assert create_adapter(gateway).query_charge(TRADE).status == "not_found"


def test_cancel_closes_an_unpaid_trade(gateway):
    gateway.new_trade_state = "paying"
    send_charge(gateway)
    adapter = create_adapter(gateway)

    assert adapter.cancel_charge(TRADE) == "closed"
    assert adapter.query_charge(TRADE).status == "failed"


def test_reply_signed_with_another_key_is_unknown(gateway):
    gateway.signing_keys = get_key_pair("unrelated")

    assert send_charge(gateway).status == "unknown"


def test_timeout_is_unknown(gateway):
    barrier = gateway.delay_reply("charge")

    result = send_charge(gateway, timeout_seconds=0.05)
    barrier.release_call()

    assert (result.status, result.error_code) == ("unknown", "provider_unreachable")


def test_paid_trade_with_another_amount_is_unknown(gateway):
    send_charge(gateway)

    assert create_adapter(gateway).query_charge(replace(TRADE, amount_cents=1251)).status == "unknown"


def test_request_signed_with_another_key_is_rejected(gateway):
    credentials = replace(gateway.credentials, private_key=get_key_pair("unrelated").private_pem)

    result = send_charge(gateway, credentials=credentials)

    assert (result.status, result.error_code) == ("failed", "merchant_rejected")
    assert gateway.trades == {}


def test_refund_returns_part_of_the_charge(gateway):
    send_charge(gateway)

    assert create_adapter(gateway).refund_charge(REFUND).status == "succeeded"
    assert gateway.retained_cents == 845


def test_resuming_an_accepted_refund_only_queries_it(gateway):
    send_charge(gateway)
    create_adapter(gateway).refund_charge(REFUND)

    assert resume_refund(create_adapter(gateway), REFUND).status == "succeeded"
    assert gateway.operations == ["charge", "refund", "query_refund"]


def test_resuming_a_lost_refund_sends_it_again(gateway):
    send_charge(gateway)

    assert resume_refund(create_adapter(gateway), REFUND).status == "succeeded"
    assert gateway.operations == ["charge", "query_refund", "refund"]


def test_failed_call_logs_neither_the_payment_code_nor_the_reply(gateway, caplog):
    gateway.signing_keys = get_key_pair("unrelated")

    with caplog.at_level("DEBUG"):
        send_charge(gateway)

    assert "raised" in caplog.text
    assert gateway.payment_code not in caplog.text
    assert TRADE.order_number not in caplog.text


def test_bestpay_has_no_real_adapter():
    factory = RealProviderFactory()

    assert not factory.is_available(ProviderMethod.BESTPAY)
    assert factory.create_provider(ProviderMethod.BESTPAY, None) is None
