import pytest

from tests.payments.gateways.alipay import build_error, build_success
from tests.payments.provider_requests import ORDER_NUMBER, REFUND, TRADE, create_adapter, send_charge


def test_charge_sends_yuan_a_clean_subject_and_an_expiry(alipay_gateway):
    send_charge(alipay_gateway, store_name="果&蔬/店")

    assert alipay_gateway.calls[0][1] == {
        "out_trade_no": ORDER_NUMBER,
        "scene": "bar_code",
        "auth_code": "28763443825664394",
        "subject": "果 蔬 店",
        "total_amount": "12.50",
        "timeout_express": "2m",
    }


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        (build_success("OTHER", total_amount="12.50"), ("unknown", "result_unknown")),
        (build_error("isp.unknow-error", "20000"), ("unknown", "result_unknown")),
        (build_error("ACQ.SYSTEM_ERROR"), ("unknown", "result_unknown")),
        (build_error("ACQ.TRADE_HAS_SUCCESS"), ("unknown", "result_unknown")),
        (build_error("ACQ.UNLISTED_CODE"), ("unknown", "result_unknown")),
        (build_error("ACQ.PAYMENT_AUTH_CODE_INVALID"), ("failed", "code_invalid")),
        (build_error("ACQ.BUYER_BALANCE_NOT_ENOUGH"), ("declined", "insufficient_funds")),
        (build_error("ACQ.PAYMENT_REQUEST_HAS_RISK"), ("declined", "declined")),
        (build_error("ACQ.ACCESS_FORBIDDEN"), ("failed", "merchant_rejected")),
        (build_error("isv.insufficient-isv-permissions", "40006"), ("failed", "merchant_rejected")),
        (502, ("unknown", "provider_unreachable")),
    ],
)
def test_pay_reply_maps_to_its_result(alipay_gateway, reply, expected):
    alipay_gateway.script_reply("charge", reply)

    result = send_charge(alipay_gateway)

    assert (result.status, result.error_code) == expected


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        (build_success(ORDER_NUMBER, trade_status="TRADE_FINISHED", total_amount="12.50"), "succeeded"),
        (build_success("OTHER", trade_status="TRADE_CLOSED"), "unknown"),
        (build_error("isv.invalid-signature", "40002"), "unknown"),
    ],
)
def test_query_reply_maps_to_its_status(alipay_gateway, reply, expected_status):
    alipay_gateway.script_reply("query", reply)

    assert create_adapter(alipay_gateway).query_charge(TRADE).status == expected_status


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        (build_success(ORDER_NUMBER, retry_flag="N", action="refund"), "refunded"),
        (build_success(ORDER_NUMBER, retry_flag="N"), "closed"),
        (build_success(ORDER_NUMBER, retry_flag="Y"), "unknown"),
        (build_error("AQC.SYSTEM_ERROR"), "unknown"),
        (build_error("ACQ.TRADE_CANCEL_TIME_OUT"), "refused"),
    ],
)
def test_cancel_reply_maps_to_its_status(alipay_gateway, reply, expected_status):
    alipay_gateway.script_reply("cancel", reply)

    assert create_adapter(alipay_gateway).cancel_charge(TRADE) == expected_status


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        (build_success(ORDER_NUMBER, fund_change="N"), ("unknown", "result_unknown")),
        (build_error("ACQ.TRADE_HAS_CLOSE"), ("unknown", "result_unknown")),
        (build_error("ACQ.SELLER_BALANCE_NOT_ENOUGH"), ("failed", "merchant_balance_insufficient")),
        (build_error("ACQ.TRADE_NOT_ALLOW_REFUND"), ("failed", "refund_rejected")),
    ],
)
def test_refund_reply_maps_to_its_result(alipay_gateway, reply, expected):
    alipay_gateway.script_reply("refund", reply)

    result = create_adapter(alipay_gateway).refund_charge(REFUND)

    assert (result.status, result.error_code) == expected
