"""Each concurrent request has its own database connection."""

from functools import partial
from threading import Barrier

import pytest

from kaizhang.access import transactions
from kaizhang.orders import local_payments
from tests.support.api_client import get_error
from tests.support.catalog import create_product, get_stock
from tests.support.concurrency import run_concurrently
from tests.support.members import get_member, issue_coupon
from tests.support.orders import build_line, build_order, post_order, sell_visit_card, top_up

BARRIER_TIMEOUT_SECONDS = 10


@pytest.fixture
def product(owner):
    return create_product(owner, 4000, stock="10")


def post_from_two_tills(owner, clerk, *lines, **fields):
    responses = run_concurrently([partial(post_order, client, *lines, **fields) for client in (owner, clerk)])
    return sorted(map(get_error, responses))


def test_retry_returns_the_stored_order_and_sells_once(owner, product):
    body = build_order(build_line(product), paid={"cash": 4000})

    first, retried = owner.post("/orders", body), owner.post("/orders", body)

    assert retried == first
    assert (len(owner.get("/orders")["items"]), get_stock(owner, product)) == (1, "9")


def test_identical_cart_with_another_client_ref_is_another_sale(owner, product):
    for _ in range(2):
        owner.post("/orders", build_order(build_line(product), paid={"cash": 4000}))

    assert (len(owner.get("/orders")["items"]), get_stock(owner, product)) == (2, "8")


def test_retry_succeeds_after_the_price_has_changed(owner, product):
    body = build_order(build_line(product), totalCents=4000, paid={"cash": 4000})
    order = owner.post("/orders", body)
    owner.patch(f"/products/{product['id']}", {"priceCents": 5000})

    assert owner.post("/orders", body) == order


def test_client_ref_with_other_content_is_refused(owner, product):
    body = build_order(build_line(product))
    owner.post("/orders", body)

    response = owner.request("POST", "/orders", body | {"lines": [build_line(product, "2")]})

    assert get_error(response) == (409, "client_ref_reused")


def test_client_ref_of_a_refused_request_can_be_used_again(owner, product):
    body = build_order(build_line(product))
    assert owner.request("POST", "/orders", body | {"totalCents": 1}).status_code == 409

    assert owner.post("/orders", body)["totalCents"] == 4000


def test_stores_do_not_share_client_refs(owner, other_owner):
    body = build_order({"qty": "1", "unitPriceCents": 100})

    assert owner.post("/orders", body)["id"] != other_owner.post("/orders", body)["id"]


@pytest.mark.parametrize("fields", [{}, {"soldAt": "2027-01-10T09:00:00+08:00"}], ids=["live", "queued"])
def test_12_concurrent_posts_of_one_client_ref_make_one_order(owner, product, fields):
    body = build_order(build_line(product), paid={"cash": 4000}, **fields)

    orders = run_concurrently([partial(owner.post, "/orders", body)] * 12)

    assert len({order["id"] for order in orders}) == 1
    assert get_stock(owner, product) == "9"


def test_one_of_two_concurrent_charges_takes_the_balance(owner, clerk, member, product):
    top_up(owner, member, 5000)

    results = post_from_two_tills(owner, clerk, build_line(product), member=member, paid={"stored_value": 4000})

    assert results == [(201, None), (409, "insufficient_balance")]
    assert get_member(owner, member)["balanceCents"] == 1000


def test_control_both_charges_succeed_without_the_store_lock(owner, clerk, member, monkeypatch):
    """The barrier opens only if both requests are inside their transactions at once, having read the same balance."""
    top_up(owner, member, 5000)
    line = build_line(create_product(owner, 4000))
    barrier = Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)
    spend_balance = local_payments.spend_balance

    def spend_after_barrier(*arguments):
        barrier.wait()
        return spend_balance(*arguments)

    monkeypatch.setattr(transactions, "LOCK_STORE", transactions.SELECT_STORE)
    monkeypatch.setattr(local_payments, "spend_balance", spend_after_barrier)

    results = post_from_two_tills(owner, clerk, line, member=member, paid={"stored_value": 4000})

    assert results == [(201, None), (201, None)]


def test_one_of_two_concurrent_orders_takes_the_last_visit(owner, clerk, member, product):
    _, card_id = sell_visit_card(owner, member, product, visits=1)

    results = post_from_two_tills(owner, clerk, build_line(product, memberCardId=card_id), member=member)

    assert results == [(201, None), (409, "insufficient_visits")]


def test_one_of_two_concurrent_orders_takes_the_coupon(owner, clerk, member, product):
    coupon_id = issue_coupon(owner, member, 1000)

    results = post_from_two_tills(owner, clerk, build_line(product), member=member, memberCouponId=coupon_id)

    assert results == [(201, None), (409, "coupon_redeemed")]
