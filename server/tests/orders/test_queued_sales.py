import pytest

from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.catalog import create_product, get_stock
from tests.support.orders import build_line, build_order, create_campaign, create_order, get_order, post_order

SOLD_AT = "2027-01-10T07:30:00+08:00"


@pytest.fixture
def product(owner):
    return create_product(owner, 1000, stock="10")


def upload_sale(client, *lines, **fields):
    return create_order(client, *lines, **{"soldAt": SOLD_AT, **fields})


def test_queued_sale_is_paid_and_records_its_uploader(owner, clerk, product):
    order = upload_sale(clerk, build_line(product), paid={"cash": 1000})

    assert pick_fields(order, "status", "uploaderId", "needsReview") == ("paid", clerk.staff["id"], False)
    assert pick_fields(order, "soldAt", "syncedAt") == ("2027-01-09T23:30:00Z", "2027-01-10T04:00:00Z")
    assert get_stock(owner, product) == "9"


def test_queued_sale_without_payments_is_paid_in_cash(clerk, product):
    order = upload_sale(clerk, build_line(product))

    assert [pick_fields(payment, "method", "amountCents") for payment in order["payments"]] == [("cash", 1000)]


def test_queued_sale_with_a_total_of_zero_has_no_payment(owner, product):
    order = upload_sale(owner, build_line(product, netCents=0), totalCents=0, paid={"cash": 0})

    assert pick_fields(order, "status", "payments") == ("paid", [])


def test_queued_sale_keeps_the_charged_price_after_a_price_change(owner, clerk, product):
    owner.patch(f"/products/{product['id']}", {"priceCents": 1200})

    order = upload_sale(clerk, build_line(product, unitPriceCents=1000), totalCents=1000, paid={"cash": 1000})

    assert pick_fields(order, "totalCents", "needsReview", "reviewReasons") == (1000, True, ["price_differs"])


def test_queued_sale_of_an_archived_product_is_recorded(owner, clerk, product):
    owner.patch(f"/products/{product['id']}", {"archived": True})

    assert upload_sale(clerk, build_line(product))["status"] == "paid"


def test_campaign_that_started_later_does_not_change_a_queued_sale(owner, product):
    create_campaign(owner, "discount", discountPct=50)

    assert upload_sale(owner, build_line(product))["totalCents"] == 1000


def test_running_campaign_explains_a_discount_without_review(owner, clerk, product):
    create_campaign(owner, "discount", discountPct=20)

    order = upload_sale(clerk, build_line(product, netCents=800), totalCents=800)

    assert pick_fields(order, "totalCents", "campaignDiscountCents", "needsReview") == (800, 200, False)


def test_discount_is_divided_into_manual_reduction_and_campaign(owner, product):
    order = upload_sale(owner, build_line(product, netCents=750), manualReductionCents=50)

    assert pick_fields(order, "campaignDiscountCents", "manualReductionCents", "totalCents") == (200, 50, 750)


def test_manual_reduction_without_net_amounts_is_allocated(owner, product):
    order = upload_sale(owner, build_line(product), build_line(product, "3"), manualReductionCents=100, totalCents=3900)

    assert [line["netCents"] for line in order["lines"]] == [975, 2925]


def test_other_total_needs_no_review_when_the_uploader_may_edit_prices(owner, product):
    order = upload_sale(owner.create_clerk("editPrice"), build_line(product, unitPriceCents=500))

    assert order["needsReview"] is False


def test_typed_amount_needs_review_when_the_uploader_may_not_edit_prices(clerk):
    order = upload_sale(clerk, {"qty": "1", "unitPriceCents": 500})

    assert order["reviewReasons"] == ["price_differs"]


def test_sale_counts_for_the_clerk_who_made_it_even_once_deactivated(owner, clerk, product):
    owner.patch(f"/staff/{clerk.staff['id']}", {"active": False})

    order = upload_sale(owner, build_line(product), clerkId=clerk.staff["id"])

    assert pick_fields(order, "clerkId", "clerkName", "uploaderId") == (clerk.staff["id"], "小林", owner.staff["id"])
    assert order["reviewReasons"] == ["other_clerk"]


def test_sale_of_an_earlier_day_counts_on_that_day_and_needs_review(owner, product):
    order = upload_sale(owner, build_line(product), soldAt="2027-01-09T23:50:00+08:00")

    assert pick_fields(order, "businessDate", "reviewReasons") == ("2027-01-09", ["earlier_day"])


def test_future_sold_at_becomes_the_server_time(owner, product):
    order = upload_sale(owner, build_line(product), soldAt="2027-01-12T09:00:00+08:00")

    assert pick_fields(order, "soldAt", "needsReview") == ("2027-01-10T04:00:00Z", False)


def test_repeat_by_another_uploader_returns_the_stored_order(owner, clerk, product):
    body = build_order(build_line(product), soldAt=SOLD_AT, clerkId=clerk.staff["id"])

    assert clerk.post("/orders", body) == owner.post("/orders", body)


@pytest.mark.parametrize(
    ("line_fields", "fields"),
    [
        pytest.param({}, {"totalCents": 900}, id="total differs from the lines"),
        pytest.param({"netCents": 1001}, {}, id="net amount exceeds the line"),
        pytest.param({"netCents": 990}, {"manualReductionCents": 20}, id="reduction exceeds the discount"),
        pytest.param({}, {"paid": {"cash": 999}}, id="payment is below the total"),
        pytest.param({}, {"paid": {"cash": 1001}}, id="payment exceeds the total"),
    ],
)
def test_arithmetic_that_does_not_add_up_is_refused(owner, product, line_fields, fields):
    response = post_order(owner, build_line(product, **line_fields), soldAt=SOLD_AT, **fields)

    assert get_error(response) == (422, "inconsistent_amounts")


@pytest.mark.parametrize(
    "fields", [{"memberId": generate_client_ref()}, {"paid": {"external": 1000}}], ids=["member", "external"]
)
def test_queued_sale_is_only_cash_without_a_member(owner, product, fields):
    assert get_error(post_order(owner, build_line(product), soldAt=SOLD_AT, **fields)) == (422, "invalid_input")


def test_product_of_another_store_is_refused(other_owner, product):
    assert get_error(post_order(other_owner, build_line(product), soldAt=SOLD_AT)) == (404, "not_found")


def test_clerk_of_another_store_is_refused(owner, other_owner, product):
    response = post_order(owner, build_line(product), soldAt=SOLD_AT, clerkId=other_owner.staff["id"])

    assert get_error(response) == (404, "not_found")


class TestReview:
    @pytest.fixture
    def flagged_orders(self, clerk, product):
        return [upload_sale(clerk, build_line(product, unitPriceCents=900)) for _ in range(2)]

    def test_owner_clears_one_flag_and_sees_the_remaining_count(self, owner, flagged_orders):
        order = owner.post(f"/orders/{flagged_orders[0]['id']}/review")

        assert pick_fields(order, "needsReview", "reviewReasons") == (False, ["price_differs"])
        assert owner.get("/orders/attention")["needsReviewCount"] == 1

    def test_owner_clears_all_flags(self, owner, flagged_orders):
        assert owner.post("/orders/review")["needsReviewCount"] == 0

    def test_clearing_all_flags_leaves_other_stores_unchanged(self, owner, other_owner, flagged_orders):
        other_owner.post("/orders/review")

        assert get_order(owner, flagged_orders[0])["needsReview"] is True

    def test_list_filters_by_the_flag(self, owner, product, flagged_orders):
        upload_sale(owner, build_line(product))

        listed_ids = {order["id"] for order in owner.get("/orders", needsReview=True)["items"]}

        assert listed_ids == {order["id"] for order in flagged_orders}

    def test_clerk_cannot_clear_a_flag(self, clerk, flagged_orders):
        response = clerk.request("POST", f"/orders/{flagged_orders[0]['id']}/review")

        assert get_error(response) == (403, "permission_denied")
