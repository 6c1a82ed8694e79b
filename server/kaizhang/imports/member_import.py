from collections.abc import Mapping

from sqlalchemy import select

from kaizhang.access.transactions import StoreTransaction
from kaizhang.imports.cells import RowErrorCode
from kaizhang.imports.importing import Importer, ImportResult
from kaizhang.imports.member_format import MEMBER_FORMAT
from kaizhang.imports.rows import RowError
from kaizhang.imports.schemas import MemberImportOutput
from kaizhang.members.bulk_creation import ImportedMember, create_imported_members
from kaizhang.members.models import Member


def _find_conflicts(transaction: StoreTransaction, records: Mapping[int, ImportedMember]) -> list[RowError]:
    """A row is already in the store if its phone or card number is, or, lacking both, if its name is."""
    statement = select(Member.phone, Member.card_number, Member.code, Member.name)
    existing = transaction.session.execute(statement.where(Member.store_id == transaction.store.id)).all()
    phones = {member.phone for member in existing if member.phone}
    card_numbers = {member.card_number for member in existing if member.card_number}
    names = {member.name.casefold() for member in existing}
    # An export writes the member code as the card number of a member who has none.
    codes_with_names = {(member.code, member.name) for member in existing}
    conflicts = []
    for row, record in records.items():
        card_number = record.card_number or ""
        if record.phone and record.phone in phones:
            conflicts.append(RowError(row, "phone", RowErrorCode.ALREADY_EXISTS, record.phone))
        elif card_number in card_numbers or (card_number, record.name) in codes_with_names:
            conflicts.append(RowError(row, "cardNumber", RowErrorCode.ALREADY_EXISTS, card_number))
        elif not record.phone and not card_number and record.name.casefold() in names:
            conflicts.append(RowError(row, "name", RowErrorCode.ALREADY_EXISTS, record.name))
    return conflicts


def build_output(result: ImportResult[ImportedMember]) -> MemberImportOutput:
    records = result.accepted_records
    return MemberImportOutput(
        **dict(result.summary),
        total_balance_cents=sum(record.balance_cents for record in records),
        total_bonus_cents=sum(record.bonus_cents for record in records),
        total_debt_cents=sum(record.debt_cents for record in records),
        total_points=sum(record.points for record in records),
    )


IMPORTER = Importer(MEMBER_FORMAT, _find_conflicts, create_imported_members)
