import pytest

from tests.support.api_client import get_error
from tests.support.members import COUPON_TERMS, create_coupon, create_member, get_coupon, post_issue


@pytest.mark.parametrize(
    "fields", [{"kind": "percent_off", "value": 100}, {"value": 0}, {"validTo": "2026-12-31"}, {"totalQty": 0}]
)
def test_invalid_coupon_is_refused(owner, fields):
    assert get_error(owner.request("POST", "/coupons", COUPON_TERMS | fields)) == (422, "invalid_input")


def test_current_coupons_include_the_last_day(owner):
    create_coupon(owner, name="昨天到期", validTo="2027-01-09")
    create_coupon(owner, name="今天到期", validTo="2027-01-10")

    assert [coupon["name"] for coupon in owner.get("/coupons", current=True)["items"]] == ["今天到期"]


def test_raising_the_total_resumes_a_fully_issued_coupon(owner):
    coupon = create_coupon(owner, totalQty=1)
    post_issue(owner, coupon, create_member(owner))
    assert get_coupon(owner, coupon)["state"] == "fully_issued"

    assert owner.patch(f"/coupons/{coupon['id']}", {"totalQty": 2})["state"] == "issuing"


def test_total_cannot_fall_below_the_issued_count(owner):
    coupon = create_coupon(owner)
    post_issue(owner, coupon, create_member(owner), create_member(owner))

    response = owner.request("PATCH", f"/coupons/{coupon['id']}", {"totalQty": 1})

    assert get_error(response) == (409, "coupon_total_below_issued")
