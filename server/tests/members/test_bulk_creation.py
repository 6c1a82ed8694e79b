from datetime import date
from uuid import UUID

import pytest

from kaizhang.access.transactions import StaffTransaction, open_store_transaction
from kaizhang.members import codes
from kaizhang.members.bulk_creation import ImportedMember, create_imported_members
from kaizhang.staff.models import Staff
from tests.support.api_client import pick_fields
from tests.support.members import create_member, get_ledger
from tests.support.statements import record_statements


@pytest.fixture
def import_members(owner, runtime):
    def write_members(members):
        with open_store_transaction(runtime, owner.store_id) as base:
            staff = base.get_row(Staff, UUID(owner.staff["id"]))
            create_imported_members(StaffTransaction(**vars(base), staff=staff), members)

    return write_members


def test_imported_totals_are_one_opening_entry(owner, import_members):
    import_members([ImportedMember("王芳", "wf", balance_cents=36000, bonus_cents=6000, points=80, debt_cents=500)])

    [entry] = get_ledger(owner, owner.get("/members")["items"][0])
    deltas = pick_fields(entry, "balanceDeltaCents", "bonusDeltaCents", "pointsDelta", "debtDeltaCents")
    assert (entry["type"], deltas) == ("opening", (36000, 6000, 80, 500))


def test_imported_members_are_not_counted_as_new(owner, import_members):
    import_members([ImportedMember("王芳", "wf")])

    assert owner.get("/members/counts") == {"totalCount": 1, "joinedTodayCount": 0}


def test_members_with_different_blank_fields_take_two_inserts(runtime, import_members):
    birthdays = [None, date(1990, 1, 2)] * 10

    with record_statements(runtime) as statements:
        import_members([ImportedMember("王芳", "wf", birthday=birthday, points=1) for birthday in birthdays])

    assert sum(statement.startswith("INSERT") for statement in statements) == 2


def test_code_that_the_store_already_uses_is_drawn_again(owner, monkeypatch):
    random_values = iter([5, 5, 6])
    monkeypatch.setattr(codes, "randbelow", lambda _limit: next(random_values))

    assert [create_member(owner)["code"] for _ in range(2)] == ["10000005", "10000006"]
