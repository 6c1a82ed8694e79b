import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.members import get_ledger, get_member
from tests.support.orders import (
    build_line,
    create_order,
    create_sale,
    get_order,
    post_payment_refund,
    post_refund,
    refund_order,
    refund_payment,
    select_line,
    sell_card,
    sell_visit_card,
    top_up,
)


def list_parts(refund):
    return [pick_fields(part, "method", "amountCents", "cashCents") for part in refund["parts"]]


def list_points_deltas(owner, member):
    return [entry["pointsDelta"] for entry in get_ledger(owner, member) if entry["type"] == "points"]


def settle_debt(owner, member, amount_cents, **fields):
    return create_order(owner, kind="debt_settlement", member=member, amountCents=amount_cents, **fields)


class TestPoints:
    def test_points_are_recomputed_from_what_remains_at_the_rate_of_the_order(self, owner, member):
        owner.patch("/stores/current", {"pointsPerYuan": "0.1"})
        payment = create_sale(owner, 5000, member=member, paid={"cash": 5000})["payments"][0]
        owner.patch("/stores/current", {"pointsPerYuan": "2"})

        refund_payment(owner, payment, 1500)
        refund_payment(owner, payment, 3500)

        assert list_points_deltas(owner, member) == [5, -2, -3]

    def test_points_that_were_spent_go_below_zero(self, owner, member):
        order = create_sale(owner, 5000, member=member, paid={"cash": 5000})
        body = {"clientRef": order["id"], "pointsDelta": -40, "reason": "兑换礼品"}
        owner.post(f"/members/{member['id']}/points-adjustments", body)

        refund_order(owner, order)

        assert get_member(owner, member)["points"] == -40


class TestMethods:
    def test_full_refund_of_a_split_returns_each_part_its_own_way(self, owner, member):
        top_up(owner, member, 3000)
        order = create_sale(owner, 4500, member=member, paid={"stored_value": 3000, "cash": 1500})

        refund = refund_order(owner, order)

        assert list_parts(refund) == [("stored_value", 3000, 0), ("cash", 1500, 1500)]
        assert get_member(owner, member)["balanceCents"] == 3000
        assert list_points_deltas(owner, member) == [15, -15]

    @pytest.mark.parametrize(
        ("paid", "parts"),
        [
            ({"cash": 3000, "stored_value": 1000}, [("stored_value", 1000, 0), ("cash", 1000, 1000)]),
            ({"stored_value": 3000, "on_account": 1000}, [("on_account", 1000, 0), ("stored_value", 1000, 0)]),
        ],
    )
    def test_refund_goes_to_on_account_then_stored_value_then_the_other_payment(self, owner, member, paid, parts):
        top_up(owner, member, 3000)
        order = create_order(owner, build_line(create_product(owner, 2000), "2"), member=member, paid=paid)

        assert list_parts(refund_order(owner, order, lines=[select_line(order, 0)])) == parts

    def test_amount_goes_to_the_chosen_payment(self, owner, member):
        order = create_sale(owner, 4000, member=member, paid={"on_account": 1000, "cash": 3000})

        assert list_parts(refund_payment(owner, order["payments"][1], 500)) == [("cash", 500, 500)]

    def test_bonus_part_is_restored_in_the_proportion_that_the_payment_took(self, owner, member):
        top_up(owner, member, 1000, 200)
        payment = create_sale(owner, 300, member=member, paid={"stored_value": 300})["payments"][0]
        top_up(owner, member, 5000)

        bonuses = [refund_payment(owner, payment, 100)["parts"][0]["bonusCents"] for _ in range(3)]

        assert bonuses == [17, 16, 17]
        assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents") == (6200, 200)

    def test_on_account_refund_beyond_the_current_debt_is_given_in_cash(self, owner, member):
        order = create_sale(owner, 5000, member=member, paid={"on_account": 5000})
        settle_debt(owner, member, 3000, paid={"cash": 3000})

        assert list_parts(refund_order(owner, order)) == [("on_account", 5000, 3000)]
        assert get_member(owner, member)["debtCents"] == 0

    def test_on_account_refund_waits_for_a_pending_settlement(self, owner, member):
        order = create_sale(owner, 5000, member=member, paid={"on_account": 5000})
        settle_debt(owner, member, 3000)

        assert get_error(post_refund(owner, order)) == (409, "settlement_pending")


class TestTopups:
    def test_refund_removes_the_price_and_the_bonus(self, owner, member):
        order = top_up(owner, member, 10000, 2000)

        refund = refund_order(owner, order)

        assert pick_fields(refund, "amountCents", "balanceRemovedCents") == (10000, 12000)
        assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents") == (0, 0)

    def test_part_of_a_top_up_is_refused(self, owner, member):
        payment = top_up(owner, member, 10000)["payments"][0]

        assert get_error(post_payment_refund(owner, payment, 9999)) == (409, "partial_topup_refund")

    @pytest.mark.parametrize(
        ("second_topup", "spent_cents"), [((1, 9000), 100), ((50000, 0), 100)], ids=["paid part", "bonus part"]
    )
    def test_refund_is_refused_when_one_part_of_the_balance_is_short(self, owner, member, second_topup, spent_cents):
        order = top_up(owner, member, 10000, 2000)
        top_up(owner, member, *second_topup)
        create_sale(owner, spent_cents, member=member, paid={"stored_value": spent_cents})

        assert get_error(post_refund(owner, order)) == (409, "topup_already_spent")


class TestCards:
    @pytest.fixture
    def used_card_order(self, owner, member):
        """A card of 3 visits at 100.00, with 2 left."""
        haircut = create_product(owner, 3800)
        order, card_id = sell_visit_card(owner, member, haircut, visits=3, price_cents=10000)
        create_order(owner, build_line(haircut, memberCardId=card_id), member=member)
        return order

    @pytest.mark.parametrize("price_cents", [9900, 0])
    def test_discount_card_is_refunded_at_its_price_and_cancelled(self, owner, member, price_cents):
        order, _ = sell_card(owner, member, "discount", price_cents, discountPct=10)

        assert refund_order(owner, order)["amountCents"] == price_cents
        assert get_member(owner, member)["cards"][0]["status"] == "cancelled"
        assert get_order(owner, order)["status"] == "refunded"

    def test_visit_card_is_refunded_by_its_remaining_visits(self, owner, used_card_order):
        assert pick_fields(refund_order(owner, used_card_order), "amountCents", "cardCancelled") == (6667, True)

    def test_proposal_is_not_refunded_twice(self, owner, used_card_order):
        refund_order(owner, used_card_order)

        assert get_error(post_refund(owner, used_card_order)) == (409, "nothing_to_refund")

    def test_amount_above_the_proposal_can_be_chosen(self, owner, used_card_order):
        assert refund_order(owner, used_card_order, amountCents=8000)["amountCents"] == 8000

    def test_amount_above_the_price_is_refused(self, owner, used_card_order):
        assert get_error(post_refund(owner, used_card_order, amountCents=10001)) == (409, "refund_exceeds_paid")

    def test_refund_by_payment_cancels_the_card_too(self, owner, member, used_card_order):
        refund_payment(owner, used_card_order["payments"][0], 1)

        assert get_member(owner, member)["cards"][0]["status"] == "cancelled"

    def test_returned_visit_does_not_reactivate_a_cancelled_card(self, owner, member, used_card_order):
        refund_order(owner, used_card_order)

        refund_order(owner, owner.get("/orders", kind="sale")["items"][0])

        assert get_member(owner, member)["cards"][0]["status"] == "cancelled"


def test_refunding_a_settlement_restores_the_debt(owner, member):
    create_sale(owner, 5000, member=member, paid={"on_account": 5000})
    settlement = settle_debt(owner, member, 3000, paid={"cash": 3000})

    assert refund_order(owner, settlement)["debtRestoredCents"] == 3000
    assert get_member(owner, member)["debtCents"] == 5000


def test_stored_value_is_not_refunded_to_an_erased_member(owner, member):
    top_up(owner, member, 3000)
    order = create_sale(owner, 4500, member=member, paid={"stored_value": 3000, "cash": 1500})
    owner.delete(f"/members/{member['id']}")

    assert get_error(post_refund(owner, order)) == (409, "member_erased")
    assert refund_payment(owner, order["payments"][1], 1500)["status"] == "succeeded"
