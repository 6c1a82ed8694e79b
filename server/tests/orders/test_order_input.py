import pytest

from tests.support.api_client import generate_client_ref, get_error
from tests.support.orders import build_payments, create_order, post_order

ANY_ID = generate_client_ref()
TYPED_LINE = {"qty": "1", "unitPriceCents": 100}
INVALID_FIELDS = {
    "sale without lines": {},
    "sale with an amount": {"lines": [TYPED_LINE], "amountCents": 100},
    "quantity of zero": {"lines": [TYPED_LINE | {"qty": "0"}]},
    "quantity above the limit": {"lines": [TYPED_LINE | {"qty": "100000"}]},
    "501 lines": {"lines": [TYPED_LINE] * 501},
    "line without a product or price": {"lines": [{"qty": "1"}]},
    "fractional visit": {"lines": [{"productId": ANY_ID, "memberCardId": ANY_ID, "qty": "1.5"}]},
    "net amount without soldAt": {"lines": [TYPED_LINE | {"netCents": 1}]},
    "provider payment": {"lines": [TYPED_LINE], "payments": build_payments(wechat=100)},
    "payment of zero": {"lines": [TYPED_LINE], "payments": build_payments(cash=0)},
    "three payments": {"lines": [TYPED_LINE], "payments": build_payments(cash=10) * 3},
    "too little cash received": {
        "lines": [TYPED_LINE],
        "payments": [{"method": "cash", "amountCents": 100, "receivedCents": 99}],
    },
    "top-up without a plan or amount": {"kind": "topup"},
    "top-up with lines": {"kind": "topup", "amountCents": 100, "lines": [TYPED_LINE]},
    "top-up with a reduction": {"kind": "topup", "amountCents": 100, "manualReductionCents": 1},
    "card without a plan": {"kind": "card", "amountCents": 100},
    "settlement without an amount": {"kind": "debt_settlement"},
}


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS.keys())
def test_invalid_order_is_refused(owner, fields):
    assert get_error(post_order(owner, **fields)) == (422, "invalid_input")


def test_subtotal_above_the_amount_limit_is_refused(owner):
    response = post_order(owner, {"qty": "99999.999", "unitPriceCents": 100_000_000})

    assert get_error(response) == (422, "amount_limit_exceeded")
    assert response.json()["details"]["maxCents"] == 100_000_000


def test_order_of_500_lines_is_accepted(owner):
    assert create_order(owner, *[TYPED_LINE] * 500, paid={"cash": 50000})["status"] == "paid"
