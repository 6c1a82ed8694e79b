from datetime import timedelta

import pytest

from kaizhang.members import text_search
from tests.support.api_client import pick_fields
from tests.support.catalog import create_product
from tests.support.members import create_member, list_member_names, record_opening
from tests.support.orders import create_sale, sell_card, sell_visit_card
from tests.support.statements import record_statements


@pytest.fixture
def searched_member(owner):
    create_member(owner, "李建国", phone="13900130472")
    return create_member(owner, "陈思雨", phone="18600133358", cardNumber="VIP0012", licencePlate="沪A88K21")


@pytest.mark.parametrize(
    "search",
    [
        "陈思雨",
        "陈",
        "思雨",
        "思",
        "csy",
        "CS",
        "3358",
        "３３５８",
        "133358",
        "+86 186-0013-3358",
        "vip0012",
        "沪a·88k21",
        "8k21",
    ],
)
def test_search_finds_the_member(owner, searched_member, search):
    assert list_member_names(owner, search=search) == ["陈思雨"]


def test_search_finds_the_member_code(owner, searched_member):
    assert list_member_names(owner, search=searched_member["code"]) == ["陈思雨"]


@pytest.mark.parametrize("search", ["358", "1860", "%", "_", "\\", "张"])
def test_search_finds_nobody(owner, searched_member, search):
    assert list_member_names(owner, search=search) == []


def test_search_leaves_out_other_stores(other_owner, searched_member):
    assert list_member_names(other_owner, search="3358") == []


@pytest.mark.parametrize(("member_filter", "expected_name"), [("has_balance", "王芳"), ("has_debt", "李建国")])
def test_amount_filter_selects_its_members(owner, member_filter, expected_name):
    record_opening(owner, create_member(owner, "王芳"), balanceCents=3000)
    create_sale(owner, 8600, member=create_member(owner, "李建国"), paid={"on_account": 8600})
    create_member(owner, "赵磊")

    assert list_member_names(owner, filter=member_filter) == [expected_name]


def test_birthday_filter_selects_the_current_month_of_any_year(owner):
    create_member(owner, "王芳", birthday="1985-01-31")
    create_member(owner, "李建国", birthday="1985-02-01")

    assert list_member_names(owner, filter="birthday_this_month") == ["王芳"]


def test_inactive_filter_counts_30_days_from_the_last_visit_or_from_joining(owner, clock):
    clock.advance(timedelta(days=-31))
    create_member(owner, "王芳")
    returning_member = create_member(owner, "李建国")
    clock.advance(timedelta(days=31))
    create_sale(owner, 100, member=returning_member, paid={"cash": 100})
    create_member(owner, "赵磊")

    assert list_member_names(owner, filter="inactive") == ["王芳"]


def test_joined_dates_are_inclusive(owner, clock):
    for name in ("王芳", "李建国", "赵磊"):
        create_member(owner, name)
        clock.advance(timedelta(days=1))

    assert list_member_names(owner, joinedFrom="2027-01-11", joinedTo="2027-01-11") == ["李建国"]


def test_most_recent_visitor_comes_first(owner, clock, member):
    create_member(owner, "李建国")
    clock.advance(timedelta(hours=1))
    create_sale(owner, 100, member=member, paid={"cash": 100})

    assert list_member_names(owner) == ["王芳", "李建国"]


def test_cursor_continues_a_search(owner):
    for name in ("王一", "王二", "王三"):
        create_member(owner, name)

    first_page = owner.get("/members", search="王", limit=2)

    assert [member["name"] for member in first_page["items"]] == ["王三", "王二"]
    assert list_member_names(owner, search="王", limit=2, cursor=first_page["nextCursor"]) == ["王一"]


def test_list_shows_the_best_discount_and_all_remaining_visits(owner, member):
    sell_card(owner, member, "discount", 1000, discountPct=5)
    sell_card(owner, member, "discount", 2000, discountPct=12)
    sell_visit_card(owner, member, create_product(owner, 3800), visits=6)

    assert pick_fields(owner.get("/members")["items"][0], "discountPct", "remainingVisits") == (12, 6)


def test_list_takes_four_statements_for_any_number_of_members(owner, runtime):
    for _ in range(5):
        create_member(owner)

    with record_statements(runtime) as statements:
        owner.get("/members")

    assert len(statements) == 4


def test_counts_separate_the_members_who_joined_today(owner, clock, member):
    clock.advance(timedelta(days=1))
    create_member(owner)

    assert owner.get("/members/counts") == {"totalCount": 2, "joinedTodayCount": 1}


@pytest.mark.parametrize("search", ["王", "𠮷"])
def test_search_finds_a_name_with_a_four_byte_character(owner, search):
    create_member(owner, "王𠮷")
    create_member(owner, "王芳𠮷")

    assert list_member_names(owner, search=search) == ["王芳𠮷", "王𠮷"]


@pytest.mark.parametrize("search", ["小", "小明"])
def test_search_finds_the_text_in_any_part_of_a_name(owner, search):
    names = ["小明", "李小明", "王小明妈", "三栋小明妈妈"]
    for name in [*names, "王大明"]:
        create_member(owner, name)

    assert list_member_names(owner, search=search) == names[::-1]


def test_cursor_continues_a_search_that_matches_in_several_ways(owner):
    for name in ("王一", "小王", "老王家", "王四", "阿王"):
        create_member(owner, name)
    first_page = owner.get("/members", search="王", limit=2)

    assert list_member_names(owner, search="王", limit=2, cursor=first_page["nextCursor"]) == ["老王家", "小王"]


def test_filter_applies_before_a_search_is_cut_to_one_page(owner):
    record_opening(owner, create_member(owner, "王一"), balanceCents=3000)
    for name in ("王二", "王三", "王四"):
        create_member(owner, name)

    assert list_member_names(owner, search="王", filter="has_balance", limit=1) == ["王一"]


@pytest.mark.parametrize("search", ["%", "_", "\ufe0f"])
def test_wildcard_or_invisible_character_matches_the_middle_of_no_name(owner, search):
    create_member(owner, "王小明妈妈")
    create_member(owner, "张 三")

    assert list_member_names(owner, search=search) == []


@pytest.mark.parametrize(("search", "expected_names"), [("王", ["小王", "王二", "王一"]), ("w", ["王二", "王一"])])
def test_common_first_character_finds_the_same_members(owner, other_owner, monkeypatch, search, expected_names):
    monkeypatch.setattr(text_search, "MAX_SORTED_MATCH_COUNT", 1)
    for name in ("王一", "王二", "李三", "小王"):
        create_member(owner, name)
    create_member(other_owner, "王五")

    assert list_member_names(owner, search=search) == expected_names
