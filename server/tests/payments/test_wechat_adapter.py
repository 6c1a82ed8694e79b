import pytest

from tests.payments.gateways.wechat import build_error, build_refund_reply, build_trade_reply
from tests.payments.provider_requests import ORDER_NUMBER, REFUND, TRADE, create_adapter, send_charge


def test_charge_sends_the_required_fields(wechat_gateway):
    send_charge(wechat_gateway)

    assert wechat_gateway.calls[0][1] == {
        "appid": "wxd678efh567hg6787",
        "mchid": "1900000109",
        "description": "鲜果园",
        "out_trade_no": ORDER_NUMBER,
        "amount": {"total": 1250, "currency": "CNY"},
        "payer": {"auth_code": "130061098828009406"},
        "scene_info": {"store_info": {"out_id": "store01"}},
    }


def test_description_is_truncated_to_whole_characters_within_127_bytes(wechat_gateway):
    send_charge(wechat_gateway, store_name="果" * 100)

    assert wechat_gateway.calls[0][1]["description"] == "果" * 42


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ((202, {"trade_state": "USERPAYING"}), ("user_paying", None)),
        (build_error("USER_PAYING", 403), ("user_paying", None)),
        (build_trade_reply(ORDER_NUMBER, "USERPAYING", 1250), ("user_paying", None)),
        (build_trade_reply(ORDER_NUMBER, "PAYERROR", 1250), ("cancel_required", "declined")),
        (build_trade_reply("OTHER", "SUCCESS", 1250), ("unknown", "result_unknown")),
        (build_trade_reply(ORDER_NUMBER, "SUCCESS", 1250, merchant_id="1900000110"), ("unknown", "result_unknown")),
        (build_error("AUTHCODEEXPIRE"), ("failed", "code_invalid")),
        (build_error("AUTH_CODE_EXPIRE", 403), ("failed", "code_invalid")),
        (build_error("NOT_ENOUGH", 403), ("declined", "insufficient_funds")),
        (build_error("TRADE_ERROR", 403), ("declined", "declined")),
        (build_error("ORDER_REVERSED"), ("failed", "cancelled")),
        (build_error("NO_AUTH", 403), ("failed", "merchant_rejected")),
        (build_error("ORDER_PAID"), ("unknown", "result_unknown")),
        (build_error("BANK_ERROR"), ("unknown", "result_unknown")),
        (build_error("UNLISTED_CODE"), ("unknown", "result_unknown")),
        (build_error("PARAM_ERROR", 500), ("unknown", "result_unknown")),
        (build_error("FREQUENCY_LIMITED", 429), ("unknown", "result_unknown")),
        ((502, "<html>Bad Gateway</html>"), ("unknown", "provider_unreachable")),
    ],
)
def test_charge_reply_maps_to_its_result(wechat_gateway, reply, expected):
    wechat_gateway.script_reply("charge", reply)

    result = send_charge(wechat_gateway)

    assert (result.status, result.error_code) == expected


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        (build_trade_reply(ORDER_NUMBER, "REFUND", 1250), "succeeded"),
        (build_trade_reply(ORDER_NUMBER, "NOTPAY", 1250), "unknown"),
        (build_trade_reply(ORDER_NUMBER, "CLOSED", 1250), "failed"),
        (build_error("SIGN_ERROR", 401), "unknown"),
    ],
)
def test_query_reply_maps_to_its_status(wechat_gateway, reply, expected_status):
    wechat_gateway.script_reply("query", reply)

    assert create_adapter(wechat_gateway).query_charge(TRADE).status == expected_status


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        ((204, ""), "closed"),
        ((200, {"out_trade_no": "OTHER"}), "unknown"),
        (build_error("USERPAYING", 202), "unknown"),
        (build_error("ORDER_NOT_EXIST", 404), "not_found"),
        (build_error("REVERSE_EXPIRE"), "refused"),
        (build_error("SYSTEM_ERROR", 500), "unknown"),
    ],
)
def test_reverse_reply_maps_to_its_status(wechat_gateway, reply, expected_status):
    wechat_gateway.script_reply("cancel", reply)

    assert create_adapter(wechat_gateway).cancel_charge(TRADE) == expected_status


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        (build_refund_reply("R0001", "PROCESSING", 405), ("unknown", None)),
        (build_refund_reply("R0001", "ABNORMAL", 405), ("unknown", "result_unknown")),
        (build_refund_reply("R0001", "CLOSED", 405), ("failed", "refund_rejected")),
        (build_refund_reply("R0001", "SUCCESS", 406), ("unknown", "result_unknown")),
        (build_error("NOT_ENOUGH", 403), ("failed", "merchant_balance_insufficient")),
        (build_error("FREQUENCY_LIMITED", 429), ("unknown", "result_unknown")),
    ],
)
def test_refund_reply_maps_to_its_result(wechat_gateway, reply, expected):
    wechat_gateway.script_reply("refund", reply)

    result = create_adapter(wechat_gateway).refund_charge(REFUND)

    assert (result.status, result.error_code) == expected
