from tests.support.api_client import get_error, pick_fields
from tests.support.catalog import create_product
from tests.support.members import (
    create_member,
    get_ledger,
    get_member,
    list_member_names,
    post_member_write,
    record_opening,
)
from tests.support.orders import build_line, create_order, create_sale, get_order, top_up
from tests.support.reports import get_report


def erase_member(client, member):
    return client.request("DELETE", f"/members/{member['id']}")


def test_erasure_removes_the_identity(owner):
    member = create_member(owner, birthday="1990-01-02", cardNumber="0012", licencePlate="沪A12345")

    erase_member(owner, member)

    identity = pick_fields(get_member(owner, member), "name", "phone", "birthday", "cardNumber", "licencePlate")
    assert identity == ("", None, None, None, None)


def test_erased_member_is_not_listed_or_found(owner, member):
    erase_member(owner, member)

    assert list_member_names(owner) == list_member_names(owner, search=member["code"]) == []


def test_erasure_removes_the_licence_plate_from_orders(owner, member):
    order = create_sale(owner, 3000, member=member, licencePlate="沪A12345", paid={"cash": 3000})

    erase_member(owner, member)

    assert (order["licencePlate"], get_order(owner, order)["licencePlate"]) == ("沪A12345", None)


def test_erasure_leaves_the_ledger_and_the_report_unchanged(owner, member):
    top_up(owner, member, 3000)
    create_sale(owner, 3000, member=member, paid={"stored_value": 3000})
    ledger, report = get_ledger(owner, member), get_report(owner)

    assert erase_member(owner, member).status_code == 204

    assert (get_ledger(owner, member), get_report(owner)) == (ledger, report)


def test_phone_of_an_erased_member_can_join_again(owner, member):
    erase_member(owner, member)

    assert create_member(owner, phone=member["phone"])["id"] != member["id"]


def test_repeated_erasure_succeeds(owner, member):
    assert [erase_member(owner, member).status_code for _ in range(2)] == [204, 204]


def test_member_with_a_balance_is_not_erased(owner, member):
    record_opening(owner, member, balanceCents=1)

    assert get_error(erase_member(owner, member)) == (409, "member_not_settled")


def test_member_with_a_debt_is_not_erased(owner, member):
    create_sale(owner, 100, member=member, paid={"on_account": 100})

    assert get_error(erase_member(owner, member)) == (409, "member_not_settled")


def test_member_with_a_pending_order_is_not_erased(owner, member):
    create_sale(owner, 100, member=member)

    assert get_error(erase_member(owner, member)) == (409, "member_has_open_order")


def test_erased_member_cannot_be_edited(owner, member):
    erase_member(owner, member)

    assert get_error(owner.request("PATCH", f"/members/{member['id']}", {"name": "王芳"})) == (409, "member_erased")


def test_erasure_removes_typed_reasons_from_the_ledger(owner, member):
    post_member_write(owner, member, "points-adjustments", pointsDelta=10, reason="王芳生日")

    erase_member(owner, member)

    assert pick_fields(get_ledger(owner, member)[0], "pointsDelta", "reason") == (10, None)


def test_erasure_removes_line_notes_from_that_members_orders_only(owner, member):
    line = build_line(create_product(owner, 3000), note="送到王芳家")
    orders = [create_order(owner, line, member=each, paid={"cash": 3000}) for each in (member, create_member(owner))]

    erase_member(owner, member)

    assert [get_order(owner, order)["lines"][0]["note"] for order in orders] == [None, "送到王芳家"]
