import re

import pytest

from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.concurrency import run_concurrently
from tests.support.members import create_member, get_member, list_member_names, record_opening
from tests.support.orders import build_line, create_order, create_sale, sell_card, sell_visit_card


def patch_member(client, member, **fields):
    return client.request("PATCH", f"/members/{member['id']}", fields)


def test_new_member_has_an_eight_digit_code_and_no_totals(clerk):
    member = create_member(clerk)

    assert re.fullmatch("[0-9]{8}", member["code"])
    assert pick_fields(member, "balanceCents", "points", "debtCents", "cards", "coupons") == (0, 0, 0, [], [])


def test_typed_identifiers_are_normalized(owner):
    member = create_member(owner, phone="+86 １３８-0013-6621", licencePlate="沪a·12345", cardNumber="vip 001")

    assert pick_fields(member, "phone", "licencePlate", "cardNumber") == ("13800136621", "沪A12345", "VIP001")
    assert member["maskedPhone"] == "138****6621"


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"name": "王" * 101}, {"phone": "12345"}, {"licencePlate": "-"}, {"cardNumber": "1" * 33}],
)
def test_invalid_member_is_refused(owner, fields):
    response = owner.request("POST", "/members", {"name": "王芳", "phone": "13800136621", **fields})

    assert get_error(response) == (422, "invalid_input")


def test_duplicate_phone_names_the_existing_member(owner, member):
    response = owner.request("POST", "/members", {"name": "李建国", "phone": member["phone"]})

    assert get_error(response) == (409, "duplicate_member_phone")
    assert response.json()["details"] == {"memberId": member["id"], "name": "王芳"}


def test_duplicate_card_number_is_refused(owner, member):
    create_member(owner, cardNumber="0012")

    assert get_error(patch_member(owner, member, cardNumber="0012")) == (409, "duplicate_card_number")


def test_two_stores_can_have_the_same_phone(member, other_owner):
    assert create_member(other_owner, phone=member["phone"])["phone"] == member["phone"]


def test_concurrent_additions_of_one_phone_create_one_member(owner):
    body = {"name": "王芳", "phone": "13800136621"}

    responses = run_concurrently([lambda: owner.request("POST", "/members", body)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_renamed_member_is_found_by_the_new_initials(owner, member):
    patch_member(owner, member, name="李建国")

    assert list_member_names(owner, search="ljg") == ["李建国"]


def test_null_clears_a_birthday_but_not_a_phone(owner):
    member = create_member(owner, phone="13800136621", birthday="1990-01-02")

    patch_member(owner, member, birthday=None, phone=None)

    assert pick_fields(get_member(owner, member), "birthday", "phone") == (None, "13800136621")


def test_clerk_changes_the_phone_of_a_member_without_balance_or_card(clerk, member):
    assert patch_member(clerk, member, phone="13900139000").json()["phone"] == "13900139000"


@pytest.mark.parametrize("fields", [{"phone": "13900139000"}, {"cardNumber": "0012"}])
def test_clerk_cannot_change_an_identifier_of_a_member_with_a_balance(owner, clerk, member, fields):
    record_opening(owner, member, balanceCents=100)

    assert get_error(patch_member(clerk, member, **fields)) == (403, "member_phone_change_denied")


def test_clerk_cannot_change_the_phone_of_a_member_with_a_card(owner, clerk, member):
    sell_card(owner, member, "discount", 1000, discountPct=5)

    assert get_error(patch_member(clerk, member, phone="13900139000")) == (403, "member_phone_change_denied")


def test_clerk_renames_a_member_with_a_balance_when_the_phone_is_sent_unchanged(owner, clerk, member):
    record_opening(owner, member, balanceCents=100)

    assert patch_member(clerk, member, name="王小芳", phone=member["phone"]).json()["name"] == "王小芳"


def test_owner_changes_the_phone_of_a_member_with_a_balance(owner, member):
    record_opening(owner, member, balanceCents=100)

    assert patch_member(owner, member, phone="13900139000").json()["phone"] == "13900139000"


def test_clerk_cannot_change_the_phone_while_a_pending_order_holds_the_balance(owner, clerk, member):
    record_opening(owner, member, balanceCents=3000)
    create_sale(owner, 4500, member=member, paid={"stored_value": 3000})

    assert get_error(patch_member(clerk, member, phone="13900139000")) == (403, "member_phone_change_denied")


def test_clerk_cannot_change_the_phone_while_a_pending_order_holds_the_last_visit(owner, clerk, member):
    haircut = create_product(owner, 3800)
    _, card_id = sell_visit_card(owner, member, haircut, visits=1)
    create_order(owner, build_line(haircut, "2", memberCardId=card_id), member=member)

    assert get_error(patch_member(clerk, member, phone="13900139000")) == (403, "member_phone_change_denied")
