import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.members import get_ledger, get_member
from tests.support.orders import (
    create_campaign,
    create_order,
    create_plan,
    create_sale,
    pay_order,
    post_order,
    post_payment,
    top_up,
)


class TestTopups:
    def test_plan_adds_price_and_bonus_in_one_entry_and_earns_no_points(self, owner, member):
        top_up(owner, member, 10000, 2000)

        assert pick_fields(get_member(owner, member), "balanceCents", "points") == (12000, 0)
        assert [pick_fields(entry, "type", "amountCents") for entry in get_ledger(owner, member)] == [("topup", 12000)]

    def test_campaign_bonus_adds_to_the_plan_bonus(self, owner, member):
        create_campaign(owner, "topup_bonus", minTopupCents=10000, bonusCents=500)

        assert top_up(owner, member, 10000, 2000)["topupBonusCents"] == 2500

    @pytest.mark.parametrize(("amount_cents", "balance_cents"), [(9999, 9999), (10000, 10500)])
    def test_typed_amount_gets_the_campaign_bonus_from_its_minimum(
        self, owner, clerk, member, amount_cents, balance_cents
    ):
        create_campaign(owner, "topup_bonus", minTopupCents=10000, bonusCents=500)

        create_order(clerk, kind="topup", member=member, amountCents=amount_cents, paid={"cash": amount_cents})

        assert get_member(owner, member)["balanceCents"] == balance_cents

    def test_credit_waits_for_the_whole_total(self, owner, member):
        create_order(owner, kind="topup", member=member, amountCents=10000, paid={"cash": 4000})

        assert get_member(owner, member)["balanceCents"] == 0

    def test_amount_other_than_the_plan_price_is_refused(self, owner, member):
        plan = create_plan(owner, "stored_value", 10000, bonusCents=2000)

        response = post_order(owner, kind="topup", member=member, planId=plan["id"], amountCents=1)

        assert get_error(response) == (409, "price_changed")

    def test_top_up_needs_a_member(self, owner):
        assert get_error(post_order(owner, kind="topup", amountCents=100)) == (409, "member_required")


class TestCards:
    def test_card_paid_in_cash_earns_points(self, owner, member):
        plan = create_plan(owner, "discount", 9900, discountPct=10)

        order = create_order(owner, kind="card", member=member, planId=plan["id"], paid={"cash": 9900})

        assert order["pointsEarned"] == 99

    def test_card_can_be_paid_with_stored_value(self, owner, member):
        top_up(owner, member, 10000)
        plan = create_plan(owner, "discount", 9900, discountPct=10)

        create_order(owner, kind="card", member=member, planId=plan["id"], paid={"stored_value": 9900})

        assert [card["status"] for card in get_member(owner, member)["cards"]] == ["active"]

    def test_card_is_created_at_payment_with_the_terms_of_the_order(self, owner, member):
        plan = create_plan(owner, "discount", 9900, discountPct=10)
        order = create_order(owner, kind="card", member=member, planId=plan["id"])
        assert get_member(owner, member)["cards"] == []
        owner.patch(f"/card-plans/{plan['id']}", {"discountPct": 5, "retired": True})

        pay_order(owner, order, "wechat", 9900)

        assert [card["discountPct"] for card in get_member(owner, member)["cards"]] == [10]

    @pytest.mark.parametrize(("kind", "plan_type"), [("card", "stored_value"), ("topup", "discount")])
    def test_plan_of_the_other_kind_is_refused(self, owner, member, kind, plan_type):
        plan = create_plan(owner, plan_type, 100, discountPct=10)

        assert get_error(post_order(owner, kind=kind, member=member, planId=plan["id"])) == (409, "plan_type_mismatch")


class TestSettlements:
    @pytest.fixture(autouse=True)
    def create_debt(self, owner, member):
        create_sale(owner, 5000, member=member, paid={"on_account": 5000})

    def test_settlement_reduces_the_debt_and_earns_no_points(self, owner, member):
        create_order(owner, kind="debt_settlement", member=member, amountCents=2000, paid={"cash": 2000})

        assert pick_fields(get_member(owner, member), "debtCents", "points") == (3000, 50)

    def test_settlement_above_the_debt_is_refused(self, owner, member):
        response = post_order(owner, kind="debt_settlement", member=member, amountCents=5001)

        assert get_error(response) == (409, "settlement_exceeds_debt")

    def test_second_pending_settlement_is_refused(self, owner, member):
        create_order(owner, kind="debt_settlement", member=member, amountCents=1000)

        response = post_order(owner, kind="debt_settlement", member=member, amountCents=1000)

        assert get_error(response) == (409, "settlement_pending")

    @pytest.mark.parametrize("kind", ["topup", "debt_settlement"])
    @pytest.mark.parametrize("method", ["stored_value", "on_account"])
    def test_top_up_and_settlement_refuse_member_methods(self, owner, member, kind, method):
        top_up(owner, member, 10000)
        order = create_order(owner, kind=kind, member=member, amountCents=1000)

        assert get_error(post_payment(owner, order, method, 1000)) == (409, "payment_method_not_allowed")
