from datetime import timedelta

import pytest

from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.concurrency import run_concurrently
from tests.support.members import (
    create_coupon,
    create_member,
    get_coupon,
    get_ledger,
    get_member,
    issue_coupon,
    post_issue,
    post_member_write,
    record_opening,
)
from tests.support.orders import create_sale, refund_order, refund_payment


@pytest.fixture
def coupon(owner):
    return create_coupon(owner)


def list_coupon_statuses(owner, member):
    return [each["status"] for each in get_member(owner, member)["coupons"]]


def redeem_coupon(owner, coupon, member):
    """Issue the coupon of 10.00 off and use it on a sale of 60.00."""
    post_issue(owner, coupon, member)
    member_coupon_id = get_member(owner, member)["coupons"][0]["id"]
    return create_sale(owner, 6000, member=member, memberCouponId=member_coupon_id, paid={"cash": 5000})


def test_issued_coupon_appears_on_the_member_with_its_terms(owner, coupon, member):
    post_issue(owner, coupon, member)

    [held] = get_member(owner, member)["coupons"]
    assert pick_fields(held, "status", "name", "value", "minSpendCents") == ("issued", "新年满减券", 1000, 5000)


def test_held_coupon_expires_after_its_last_day(owner, clock, coupon, member):
    post_issue(owner, coupon, member)

    clock.advance(timedelta(days=21, hours=11, minutes=59))
    assert list_coupon_statuses(owner, member) == ["issued"]
    clock.advance(timedelta(minutes=2))
    assert list_coupon_statuses(owner, member) == ["expired"]


def test_repeated_issue_gives_one_coupon(owner, coupon, member):
    client_ref = generate_client_ref()

    responses = [post_issue(owner, coupon, member, clientRef=client_ref) for _ in range(2)]

    assert [response.json() for response in responses] == [{"issuedCount": 1}] * 2
    assert list_coupon_statuses(owner, member) == ["issued"]


def test_issue_to_a_filter_skips_other_members_and_holders(owner, coupon):
    holder, recipient = (create_member(owner, birthday="1990-01-02") for _ in range(2))
    other_member = create_member(owner)
    post_issue(owner, coupon, holder)
    count = owner.get(f"/coupons/{coupon['id']}/recipient-count", filter="birthday_this_month")

    response = post_issue(owner, coupon, filter="birthday_this_month")

    assert (count, response.json()) == ({"recipientCount": 1}, {"issuedCount": 1})
    assert [len(list_coupon_statuses(owner, each)) for each in (holder, recipient, other_member)] == [1, 1, 0]


def test_issue_to_an_empty_filter_issues_nothing(owner, coupon):
    assert post_issue(owner, coupon, filter="has_debt").json() == {"issuedCount": 0}


def test_issue_past_the_total_gives_nobody_a_coupon(owner, member):
    coupon = create_coupon(owner, totalQty=1)

    response = post_issue(owner, coupon, member, create_member(owner))

    assert get_error(response) == (409, "coupon_quantity_exceeded")
    assert get_coupon(owner, coupon)["issuedCount"] == 0


def test_concurrent_issues_stay_within_the_total(owner, member):
    coupon = create_coupon(owner, totalQty=2)

    responses = run_concurrently([lambda: post_issue(owner, coupon, member)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409]


def test_issue_to_a_member_of_another_store_is_not_found(owner, other_owner, coupon, member):
    assert get_error(post_issue(owner, coupon, member, create_member(other_owner))) == (404, "not_found")


def test_issue_needs_recipients(owner, coupon):
    assert get_error(post_issue(owner, coupon)) == (422, "invalid_input")


def test_stopped_coupon_is_not_issued(owner, coupon, member):
    owner.patch(f"/coupons/{coupon['id']}", {"stopped": True})

    assert get_error(post_issue(owner, coupon, member)) == (409, "coupon_not_issuing")


def test_stopped_coupon_stays_valid_for_its_holders(owner, coupon, member):
    post_issue(owner, coupon, member)

    owner.patch(f"/coupons/{coupon['id']}", {"stopped": True})

    assert list_coupon_statuses(owner, member) == ["issued"]


def test_expired_coupon_is_not_issued(owner, member):
    coupon = create_coupon(owner, validTo="2027-01-09")

    assert get_error(post_issue(owner, coupon, member)) == (409, "coupon_not_issuing")


def test_redemptions_name_the_member_and_the_order(owner, coupon, member):
    order = redeem_coupon(owner, coupon, member)
    post_issue(owner, coupon, create_member(owner, "李建国"))

    [redeemed] = owner.get(f"/coupons/{coupon['id']}/issues", redeemed=True)["items"]
    [unused] = owner.get(f"/coupons/{coupon['id']}/issues")["items"]

    assert pick_fields(redeemed, "memberName", "redeemedOrderTotalCents") == ("王芳", 5000)
    assert pick_fields(redeemed, "redeemedOrderId", "redeemedOrderNumber") == (order["id"], order["number"])
    assert unused["memberName"] == "李建国"


def test_full_refund_removes_the_redemption_from_the_figures(owner, coupon, member):
    redeem_coupon(owner, coupon, member)

    refund_order(owner, redeem_coupon(owner, coupon, create_member(owner)))

    assert pick_fields(get_coupon(owner, coupon), "issuedCount", "redeemedCount") == (2, 1)
    assert owner.get("/coupon-sales") == {"monthSalesCents": 5000}


def test_coupon_sales_restart_each_month(owner, clock, coupon, member):
    redeem_coupon(owner, coupon, member)

    clock.advance(timedelta(days=22))

    assert owner.get("/coupon-sales") == {"monthSalesCents": 0}


def post_exchange(client, member, coupon):
    return post_member_write(client, member, "coupon-exchanges", couponId=coupon["id"])


def test_clerk_exchanges_points_for_a_coupon(owner, clerk, member):
    record_opening(owner, member, points=500)

    post_exchange(clerk, member, create_coupon(owner, pointsCost=300))

    entry = get_ledger(owner, member)[-1]
    assert pick_fields(entry, "pointsDelta", "points", "reason") == (-300, 200, "新年满减券")
    assert list_coupon_statuses(owner, member) == ["issued"]


def test_two_tills_cannot_spend_the_same_points(owner, member):
    record_opening(owner, member, points=500)
    coupon = create_coupon(owner, pointsCost=300)

    responses = run_concurrently([lambda: post_exchange(owner, member, coupon)] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "insufficient_points")]


def test_exchange_for_a_fully_issued_coupon_keeps_the_points(owner, member):
    record_opening(owner, member, points=500)
    coupon = create_coupon(owner, pointsCost=300, totalQty=1)
    post_issue(owner, coupon, create_member(owner))

    assert get_error(post_exchange(owner, member, coupon)) == (409, "coupon_quantity_exceeded")
    assert get_member(owner, member)["points"] == 500


def test_coupon_without_a_points_cost_is_not_exchanged(owner, coupon, member):
    assert get_error(post_exchange(owner, member, coupon)) == (409, "coupon_not_exchangeable")


def test_coupon_sales_leave_out_a_pending_order(owner, member):
    create_sale(owner, 6000, member=member, memberCouponId=issue_coupon(owner, member, 1000))

    assert owner.get("/coupon-sales") == {"monthSalesCents": 0}


def test_coupon_sales_deduct_a_partial_refund(owner, coupon, member):
    refund_payment(owner, redeem_coupon(owner, coupon, member)["payments"][0], 1200)

    assert owner.get("/coupon-sales") == {"monthSalesCents": 3800}
