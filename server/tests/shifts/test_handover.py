from datetime import timedelta

import pytest

from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.members import create_member, return_balance_in_cash
from tests.support.orders import build_line, create_order, create_sale, pay_order, refund_order, refund_payment, top_up
from tests.support.reports import index_by_method


@pytest.fixture(autouse=True)
def start_shift(owner, clerk, clock):
    """A shift counts what happens after its start, and the test clock stands still."""
    clock.advance(timedelta(minutes=1))


def build_handover(opening_cents=0, counted_cents=0):
    return {"clientRef": generate_client_ref(), "openingCashCents": opening_cents, "countedCashCents": counted_cents}


def get_net_takings(client):
    return index_by_method(client.get("/shifts/current")["takings"], "netCents")


def test_takings_are_net_of_refunds_by_method(owner):
    cash_order = create_sale(owner, 4000, paid={"cash": 4000})
    pay_order(owner, create_sale(owner, 3000), "wechat", 3000)

    refund_payment(owner, cash_order["payments"][0], 1500)

    assert get_net_takings(owner) == {"cash": 2500, "wechat": 3000}


def test_takings_leave_out_other_staff(owner, clerk):
    create_sale(owner, 4000, paid={"cash": 4000})

    assert get_net_takings(clerk) == {}


def test_queued_sale_counts_for_its_clerk_whoever_uploads_it(owner, clerk, clock):
    create_sale(owner, 900, paid={"cash": 900}, soldAt=clock.now().isoformat(), clerkId=clerk.staff["id"])

    assert (get_net_takings(clerk), get_net_takings(owner)) == ({"cash": 900}, {})


def test_returned_balance_leaves_the_drawer(owner):
    member = create_member(owner)
    top_up(owner, member, 10000, bonus_cents=2000)

    return_balance_in_cash(owner, member, 12000, 7500)

    assert owner.get("/shifts/current")["netCashCents"] == 2500


def test_refund_beyond_the_debt_leaves_the_drawer(owner):
    member = create_member(owner)
    order = create_sale(owner, 8600, member=member, paid={"on_account": 8600})
    create_order(owner, kind="debt_settlement", member=member, amountCents=5000, paid={"cash": 5000})

    refund_order(owner, order)

    assert owner.get("/shifts/current")["netCashCents"] == 0


def test_handover_compares_counted_with_expected_cash(owner, clerk):
    create_order(clerk, build_line(create_product(owner, 1250)), paid={"cash": 1250})

    shift = clerk.post("/shifts", build_handover(opening_cents=20000, counted_cents=21000))

    assert pick_fields(shift, "expectedCashCents", "differenceCents") == (21250, -250)


def test_next_shift_starts_at_the_handover(owner, clock):
    create_sale(owner, 1000, paid={"cash": 1000})
    owner.post("/shifts", build_handover())
    clock.advance(timedelta(minutes=1))

    create_sale(owner, 300, paid={"cash": 300})

    assert get_net_takings(owner) == {"cash": 300}


def test_next_shift_suggests_the_same_opening_cash(owner):
    owner.post("/shifts", build_handover(opening_cents=20000))

    assert owner.get("/shifts/current")["suggestedOpeningCashCents"] == 20000


def test_repeated_handover_returns_the_stored_one(owner):
    body = build_handover()

    assert owner.post("/shifts", body)["id"] == owner.post("/shifts", body)["id"]


def test_client_ref_with_another_count_is_refused(owner):
    body = build_handover()
    owner.post("/shifts", body)

    assert get_error(owner.request("POST", "/shifts", {**body, "countedCashCents": 1})) == (409, "client_ref_reused")


def test_owner_lists_every_handover_and_a_clerk_their_own(owner, clerk):
    owner.post("/shifts", build_handover())
    clerk.post("/shifts", build_handover())

    assert [shift["staffName"] for shift in owner.get("/shifts")["items"]] == ["小林", "店主"]
    assert [shift["staffName"] for shift in clerk.get("/shifts")["items"]] == ["小林"]
