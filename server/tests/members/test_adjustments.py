from datetime import timedelta

import pytest

from tests.support.api_client import generate_client_ref, get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.concurrency import run_concurrently
from tests.support.members import get_ledger, get_member, post_member_write, record_opening
from tests.support.orders import create_plan, refund_order, sell_card
from tests.support.reports import get_report


def post_points(client, member, points_delta, reason="生日赠送", **fields):
    return post_member_write(client, member, "points-adjustments", pointsDelta=points_delta, reason=reason, **fields)


@pytest.fixture
def visit_plan(owner):
    service_ids = [create_product(owner, 3800)["id"]]
    return create_plan(owner, "visit", 30000, visits=10, serviceProductIds=service_ids, validDays=30)


def test_points_adjustment_records_the_staff_member_reason_and_result(owner, member):
    post_points(owner, member, 100)

    post_points(owner.create_clerk("adjustPoints", name="小周"), member, -30, "录错了")

    entry = get_ledger(owner, member)[-1]
    assert pick_fields(entry, "type", "pointsDelta", "points") == ("points", -30, 70)
    assert pick_fields(entry, "staffName", "reason") == ("小周", "录错了")


def test_points_adjustment_needs_the_permission(clerk, member):
    assert get_error(post_points(clerk, member, 10)) == (403, "permission_denied")


@pytest.mark.parametrize(("points_delta", "reason"), [(0, "生日赠送"), (10, " ")])
def test_points_adjustment_needs_a_change_and_a_reason(owner, member, points_delta, reason):
    assert get_error(post_points(owner, member, points_delta, reason)) == (422, "invalid_input")


def test_points_adjustment_cannot_go_below_zero(owner, member):
    assert get_error(post_points(owner, member, -1)) == (409, "insufficient_points")


def test_concurrent_repeats_of_a_points_adjustment_apply_once(owner, member):
    client_ref = generate_client_ref()

    responses = run_concurrently([lambda: post_points(owner, member, 50, clientRef=client_ref)] * 6)

    assert [response.json()["points"] for response in responses] == [50] * 6
    assert len(get_ledger(owner, member)) == 1


def test_client_ref_with_other_points_is_refused(owner, member):
    client_ref = generate_client_ref()
    post_points(owner, member, 50, clientRef=client_ref)

    assert get_error(post_points(owner, member, 60, clientRef=client_ref)) == (409, "client_ref_reused")


def test_opening_is_one_ledger_entry_of_its_own_type(owner, member):
    record_opening(owner, member, balanceCents=36000, bonusCents=6000, points=800)

    [entry] = get_ledger(owner, member)
    assert pick_fields(entry, "type", "amountCents", "bonusDeltaCents", "pointsDelta") == ("opening", 36000, 6000, 800)
    assert pick_fields(get_member(owner, member), "balanceCents", "bonusCents", "points") == (36000, 6000, 800)


def test_opening_is_not_takings(owner, member):
    record_opening(owner, member, balanceCents=36000)

    report = get_report(owner, "2027-01-10")

    assert pick_fields(report, "revenueCents", "topupCents") == (0, 0)


def test_repeated_opening_adds_its_balance_and_card_once(owner, member, visit_plan):
    card = {"planId": visit_plan["id"], "remainingVisits": 4}
    fields = {"clientRef": generate_client_ref(), "balanceCents": 5000, "card": card}

    record_opening(owner, member, **fields)
    record_opening(owner, member, **fields)

    assert pick_fields(get_member(owner, member), "balanceCents", "remainingVisits") == (5000, 4)


@pytest.mark.parametrize(("expires_at", "expected"), [(None, "2027-02-08"), ("2027-06-30", "2027-06-30")])
def test_opening_card_expires_on_the_given_day_or_by_its_plan(owner, member, visit_plan, expires_at, expected):
    record_opening(owner, member, card={"planId": visit_plan["id"], "remainingVisits": 4, "expiresAt": expires_at})

    [card] = get_member(owner, member)["cards"]
    assert pick_fields(card, "visits", "remainingVisits", "expiresAt") == (10, 4, expected)


def test_opening_with_more_visits_than_the_plan_changes_nothing(owner, member, visit_plan):
    card = {"planId": visit_plan["id"], "remainingVisits": 11}

    response = post_member_write(owner, member, "openings", balanceCents=5000, card=card)

    assert get_error(response) == (422, "invalid_input")
    assert get_ledger(owner, member) == []


@pytest.mark.parametrize("fields", [{}, {"balanceCents": 100, "bonusCents": 101}])
def test_empty_or_inconsistent_opening_is_refused(owner, member, fields):
    assert get_error(post_member_write(owner, member, "openings", **fields)) == (422, "invalid_input")


def patch_expiry(client, card_id, expires_at):
    return client.request("PATCH", f"/member-cards/{card_id}", {"expiresAt": expires_at})


@pytest.mark.parametrize("expires_at", ["2027-02-01", None])
def test_extension_makes_an_expired_card_active(owner, clock, member, expires_at):
    _, card_id = sell_card(owner, member, "discount", 1000, discountPct=5, validDays=1)
    clock.advance(timedelta(days=1))
    assert get_member(owner, member)["cards"][0]["status"] == "expired"

    card = patch_expiry(owner, card_id, expires_at).json()

    assert pick_fields(card, "status", "expiresAt") == ("active", expires_at)


@pytest.mark.parametrize("valid_days", [30, None])
def test_extension_cannot_shorten_a_card(owner, member, valid_days):
    _, card_id = sell_card(owner, member, "discount", 1000, discountPct=5, validDays=valid_days)

    assert get_error(patch_expiry(owner, card_id, "2027-02-07")) == (409, "card_not_extended")


def test_refunded_card_cannot_be_extended(owner, member):
    order, card_id = sell_card(owner, member, "discount", 1000, discountPct=5, validDays=30)
    refund_order(owner, order)

    assert get_error(patch_expiry(owner, card_id, "2027-06-30")) == (409, "card_cancelled")
