from datetime import datetime, timedelta

import pytest

from kaizhang.core.clock import STORE_TIME_ZONE
from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product, get_stock
from tests.support.members import create_member, get_member, issue_coupon
from tests.support.orders import (
    build_line,
    build_order,
    create_campaign,
    create_order,
    create_sale,
    get_order,
    post_order,
    sell_card,
    sell_visit_card,
    top_up,
)
from tests.support.statements import record_statements


def test_cash_sale_is_paid_and_shows_the_change(owner):
    order = create_sale(owner, 1250, payments=[{"method": "cash", "amountCents": 1250, "receivedCents": 2000}])

    assert pick_fields(order, "status", "totalCents", "changeCents") == ("paid", 1250, 750)


def test_order_number_is_the_start_of_the_client_ref_in_upper_case(owner):
    assert create_sale(owner, 100, clientRef="9f3a7c1e-52b4-4d0a-8c11-0e6d2b7a4f90")["number"] == "9F3A7C1E"


@pytest.mark.parametrize(
    ("qty", "price_cents", "line_cents"), [("0.285", 700, 200), ("0.125", 100, 13), ("3", 650, 1950)]
)
def test_line_amount_is_quantity_times_price_rounded_half_up(owner, qty, price_cents, line_cents):
    order = create_order(owner, build_line(create_product(owner, price_cents), qty))

    assert get_order(owner, order)["lines"][0]["lineCents"] == line_cents


def test_line_keeps_the_name_and_price_at_the_time_of_sale(owner):
    product = create_product(owner, 650)
    order = create_order(owner, build_line(product), paid={"cash": 650})

    owner.patch(f"/products/{product['id']}", {"name": "青苹果", "priceCents": 900})

    assert pick_fields(get_order(owner, order)["lines"][0], "name", "listPriceCents") == ("红富士苹果", 650)


def test_stored_order_equals_the_reply_to_its_creation(owner, clerk, member):
    line = build_line(create_product(owner, 1000), staffId=clerk.staff["id"], note="少辣")

    order = create_order(owner, line, member=member, paid={"cash": 1000}, tableNo="A3", licencePlate="沪A12345")

    assert get_order(owner, order) == order


def test_line_has_its_performer_and_note(owner, clerk):
    order = create_order(owner, build_line(create_product(owner, 1000), staffId=clerk.staff["id"], note="少辣"))

    assert pick_fields(order["lines"][0], "staffName", "note") == ("小林", "少辣")


def test_receipt_keeps_the_member_figures_at_the_time_of_payment(owner, member):
    top_up(owner, member, 10000)
    order = create_sale(owner, 4500, member=member, paid={"stored_value": 3000, "cash": 1500})

    top_up(owner, member, 10000)

    assert pick_fields(get_order(owner, order)["member"], "balanceCents", "points") == (7000, 15)


def test_total_other_than_the_clerk_saw_is_refused(owner):
    response = post_order(owner, build_line(create_product(owner, 1200)), totalCents=1000)

    assert get_error(response) == (409, "price_changed")
    assert response.json()["details"]["totalCents"] == 1200


def test_archived_product_is_refused(owner):
    product = create_product(owner, 100)
    owner.patch(f"/products/{product['id']}", {"archived": True})

    assert get_error(post_order(owner, build_line(product))) == (409, "product_archived")


def test_stock_may_become_negative(owner):
    product = create_product(owner, 100, stock="1")

    create_order(owner, build_line(product, "2"), build_line(product), paid={"cash": 300})

    assert get_stock(owner, product) == "-2"


@pytest.mark.parametrize("field", ["productId", "staffId"])
def test_line_with_an_id_of_another_store_is_not_found(owner, other_owner, field):
    foreign_ids = {"productId": create_product(other_owner, 100)["id"], "staffId": other_owner.staff["id"]}
    line = build_line(create_product(owner, 100)) | {field: foreign_ids[field]}

    assert get_error(post_order(owner, line)) == (404, "not_found")


@pytest.mark.parametrize(("line_count", "has_coupon"), [(3, False), (3, True), (60, True)])
def test_member_sale_takes_at_most_18_statements(owner, member, runtime, line_count, has_coupon):
    top_up(owner, member, 10000, 2000)
    sell_card(owner, member, "discount", 1000, discountPct=10)
    create_campaign(owner, "discount", discountPct=10)
    products = [create_product(owner, 10000, stock="10", costCents=index or None) for index in range(3)]
    body = build_order(
        *(build_line(products[index % 3]) for index in range(line_count)),
        member=member,
        memberCouponId=issue_coupon(owner, member, 1000) if has_coupon else None,
        paid={"stored_value": 5000, "cash": 8100 * line_count - 5000 - (1000 if has_coupon else 0)},
    )

    with record_statements(runtime) as statements:
        order = owner.post("/orders", body)

    assert order["status"] == "paid"
    assert len(statements) <= 18, "\n".join(statements)


class TestEditPricePermission:
    @pytest.fixture(params=["line price", "typed amount", "manual reduction"])
    def edited_order(self, request, owner):
        line = build_line(create_product(owner, 1000))
        return {
            "line price": build_order(line | {"unitPriceCents": 900}),
            "typed amount": build_order({"name": "打包盒", "qty": "1", "unitPriceCents": 900}),
            "manual reduction": build_order(line, manualReductionCents=100),
        }[request.param]

    def test_clerk_without_it_is_refused(self, clerk, edited_order):
        assert get_error(clerk.request("POST", "/orders", edited_order)) == (403, "permission_denied")

    def test_clerk_with_it_sells_at_the_edited_price(self, owner, edited_order):
        assert owner.create_clerk("editPrice").post("/orders", edited_order)["totalCents"] == 900

    def test_repeating_the_list_price_does_not_need_it(self, owner, clerk):
        assert create_order(clerk, build_line(create_product(owner, 1000), unitPriceCents=1000))["totalCents"] == 1000


class TestDiscounts:
    def test_highest_discount_card_applies(self, owner, member):
        sell_card(owner, member, "discount", 100, discountPct=5)
        sell_card(owner, member, "discount", 100, discountPct=20)

        assert create_sale(owner, 1000, member=member)["totalCents"] == 800

    def test_discount_card_can_be_switched_off(self, owner, member):
        sell_card(owner, member, "discount", 100, discountPct=20)

        assert create_sale(owner, 1000, member=member, applyMemberDiscount=False)["totalCents"] == 1000

    def test_campaign_covers_only_its_categories(self, owner):
        category = owner.post("/categories", {"name": "莓果"})
        create_campaign(owner, "discount", discountPct=50, categoryIds=[category["id"]])
        products = [create_product(owner, 2000, categoryId=category["id"]), create_product(owner, 3000)]

        assert [line["netCents"] for line in create_order(owner, *map(build_line, products))["lines"]] == [1000, 3000]

    def test_total_of_zero_is_paid_without_a_payment(self, owner, member):
        sell_card(owner, member, "discount", 100, discountPct=20)

        order = create_sale(owner, 3000, member=member, memberCouponId=issue_coupon(owner, member, 2500))

        assert pick_fields(order, "totalCents", "discountCents", "status", "payments") == (0, 3000, "paid", [])


class TestCoupons:
    def test_creating_the_order_takes_the_coupon(self, owner, member):
        coupon_id = issue_coupon(owner, member, 1000, minSpendCents=5000)

        order = create_sale(owner, 6000, member=member, memberCouponId=coupon_id)

        assert pick_fields(order, "status", "totalCents") == ("pending", 5000)
        assert get_member(owner, member)["coupons"][0]["status"] == "redeemed"

    def test_coupon_below_its_minimum_is_refused_and_stays_issued(self, owner, member):
        coupon_id = issue_coupon(owner, member, 1000, minSpendCents=5000)

        response = post_order(owner, build_line(create_product(owner, 4000)), member=member, memberCouponId=coupon_id)

        assert get_error(response) == (409, "coupon_min_spend_not_met")
        assert get_member(owner, member)["coupons"][0]["status"] == "issued"

    @pytest.mark.parametrize(
        ("time", "expected"),
        [
            (datetime(2027, 1, 31, 23, 59, tzinfo=STORE_TIME_ZONE), (201, None)),
            (datetime(2027, 2, 1, 0, 1, tzinfo=STORE_TIME_ZONE), (409, "coupon_expired")),
        ],
    )
    def test_coupon_is_valid_through_its_last_day(self, owner, member, clock, time, expected):
        coupon_id = issue_coupon(owner, member, 100, validTo="2027-01-31")
        line = build_line(create_product(owner, 1000))
        clock.set_time(time)

        assert get_error(post_order(owner, line, member=member, memberCouponId=coupon_id)) == expected

    def test_coupon_of_another_member_is_refused(self, owner, member):
        coupon_id = issue_coupon(owner, create_member(owner), 100)

        response = post_order(owner, build_line(create_product(owner, 1000)), member=member, memberCouponId=coupon_id)

        assert get_error(response) == (409, "coupon_of_other_member")


class TestVisitCards:
    @pytest.fixture
    def haircut(self, owner):
        return create_product(owner, 3800, isService=True)

    def test_last_visit_costs_nothing_and_uses_the_card_up(self, owner, member, haircut):
        _, card_id = sell_visit_card(owner, member, haircut, visits=1)

        order = create_order(owner, build_line(haircut, memberCardId=card_id), member=member)

        assert order["status"] == "paid"
        assert pick_fields(order["lines"][0], "lineCents", "remainingVisits") == (0, 0)
        assert get_member(owner, member)["cards"][0]["status"] == "used_up"

    @pytest.mark.parametrize("quantities", [["3"], ["2", "1"]], ids=["one line", "two lines"])
    def test_units_beyond_the_remaining_visits_become_a_paid_line(self, owner, member, haircut, quantities):
        _, card_id = sell_visit_card(owner, member, haircut, visits=2)

        order = create_order(
            owner, *(build_line(haircut, qty, memberCardId=card_id) for qty in quantities), member=member
        )

        assert [pick_fields(line, "qty", "lineCents", "memberCardId") for line in order["lines"]] == [
            ("2", 0, card_id),
            ("1", 3800, None),
        ]

    def test_card_of_another_member_is_refused(self, owner, member, haircut):
        _, card_id = sell_visit_card(owner, create_member(owner), haircut, visits=2)

        response = post_order(owner, build_line(haircut, memberCardId=card_id), member=member)

        assert get_error(response) == (409, "card_of_other_member")

    def test_product_that_the_card_does_not_cover_is_refused(self, owner, member, haircut):
        _, card_id = sell_visit_card(owner, member, haircut, visits=2)

        response = post_order(owner, build_line(create_product(owner, 100), memberCardId=card_id), member=member)

        assert get_error(response) == (409, "product_not_covered")

    def test_expired_card_is_refused(self, owner, member, haircut, clock):
        _, card_id = sell_visit_card(owner, member, haircut, visits=2, validDays=1)
        clock.advance(timedelta(hours=12))

        response = post_order(owner, build_line(haircut, memberCardId=card_id), member=member)

        assert get_error(response) == (409, "card_expired")
