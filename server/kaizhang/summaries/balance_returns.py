"""A returned balance is money paid out. It was never revenue, so revenue does not change."""

from uuid import UUID

from kaizhang.access.transactions import StaffTransaction
from kaizhang.summaries.changes import SummaryChanges, apply_changes
from kaizhang.summaries.models import Metric


def summarize_balance_return(payout_cents: int, method: str, staff_id: UUID) -> SummaryChanges:
    changes = SummaryChanges()
    changes.add_total(Metric.BALANCE_PAYOUT, payout_cents)
    changes.add_received(-payout_cents, method, staff_id)
    return changes


def record_balance_return(transaction: StaffTransaction, payout_cents: int, method: str) -> None:
    apply_changes(transaction, transaction.today, summarize_balance_return(payout_cents, method, transaction.staff.id))
