"""Creates imported members and their opening ledger entries with two bulk inserts."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from sqlalchemy import insert

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.models import generate_id
from kaizhang.members.codes import generate_codes
from kaizhang.members.models import LedgerEntry, LedgerEntryType, Member


class ImportedMember(NamedTuple):
    """`card_number` and `licence_plate` are in the form of `schemas.normalize_identifier`."""

    name: str
    pinyin_initials: str
    phone: str | None = None
    card_number: str | None = None
    birthday: date | None = None
    licence_plate: str | None = None
    # Includes `bonus_cents`.
    balance_cents: int = 0
    bonus_cents: int = 0
    points: int = 0
    debt_cents: int = 0


def create_imported_members(transaction: StaffTransaction, members: Sequence[ImportedMember]) -> None:
    """The caller has left out the members whose phone or card number the store already has."""
    member_rows = []
    entry_rows = []
    shared_values = {"store_id": transaction.store.id, "created_at": transaction.now}
    for member, code in zip(members, generate_codes(transaction, len(members)), strict=True):
        member_id = generate_id()
        member_rows.append({"id": member_id, "code": code, **shared_values, **member._asdict()})
        if member.balance_cents or member.points or member.debt_cents:
            references = {"member_id": member_id, "staff_id": transaction.staff.id}
            entry_rows.append({**references, **shared_values, **_build_opening_values(member)})
    for model, rows in ((Member, member_rows), (LedgerEntry, entry_rows)):
        if rows:
            # Through the session, the ORM would split the rows into a statement for each run of equal null columns.
            transaction.session.connection().execute(insert(model), rows)
    transaction.publish("members", "reports")


def _build_opening_values(member: ImportedMember) -> dict[str, object]:
    """A new member's first entry changes each total from 0, so its deltas equal the resulting totals."""
    return {
        "id": generate_id(),
        "type": LedgerEntryType.OPENING,
        "balance_delta_cents": member.balance_cents,
        "bonus_delta_cents": member.bonus_cents,
        "debt_delta_cents": member.debt_cents,
        "points_delta": member.points,
        "balance_cents": member.balance_cents,
        "bonus_cents": member.bonus_cents,
        "debt_cents": member.debt_cents,
        "points": member.points,
    }
