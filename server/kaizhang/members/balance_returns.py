"""Closing a member's balance and paying out its paid part."""

from uuid import UUID

from kaizhang.access.transactions import StaffTransaction, StoreTransaction
from kaizhang.core.outputs import build_output
from kaizhang.core.text import format_receipt_number
from kaizhang.members.errors import BalanceChangedError, PayoutExceedsPaidBalanceError
from kaizhang.members.ledger import append_entry
from kaizhang.members.lookup import get_member
from kaizhang.members.models import BalanceReturn, LedgerEntryType, Member
from kaizhang.members.schemas import BalanceReturnInput, BalanceReturnOutput
from kaizhang.staff.models import Staff
from kaizhang.summaries.balance_returns import record_balance_return


def return_balance(transaction: StaffTransaction, member_id: UUID, body: BalanceReturnInput) -> BalanceReturn:
    member = get_member(transaction, member_id)
    balance_cents, bonus_cents = member.balance_cents, member.bonus_cents
    if body.balance_cents != balance_cents:
        raise BalanceChangedError(balance_cents, body.balance_cents)
    if body.payout_cents > balance_cents - bonus_cents:
        raise PayoutExceedsPaidBalanceError(body.payout_cents, balance_cents - bonus_cents)
    entry = append_entry(
        transaction,
        member,
        LedgerEntryType.BALANCE_RETURN,
        balance_delta_cents=-balance_cents,
        bonus_delta_cents=-bonus_cents,
        payment_method=body.method,
    )
    balance_return = BalanceReturn(
        id=entry.id,
        store_id=member.store_id,
        member_id=member.id,
        staff_id=transaction.staff.id,
        number=format_receipt_number(body.client_ref),
        balance_cents=balance_cents,
        bonus_cents=bonus_cents,
        payout_cents=body.payout_cents,
        method=body.method,
        created_at=transaction.now,
    )
    transaction.session.add(balance_return)
    record_balance_return(transaction, body.payout_cents, body.method)
    return balance_return


def load_return_output(transaction: StoreTransaction, balance_return_id: UUID) -> BalanceReturnOutput:
    balance_return = transaction.get_row(BalanceReturn, balance_return_id)
    member = transaction.get_row(Member, balance_return.member_id)
    return build_output(
        BalanceReturnOutput,
        balance_return,
        member_name=member.name,
        masked_phone=member.masked_phone,
        staff_name=transaction.get_row(Staff, balance_return.staff_id).name,
        refundable_cents=balance_return.balance_cents - balance_return.bonus_cents,
    )
