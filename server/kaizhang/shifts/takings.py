"""What a staff member has taken and given back since a point in time."""

from collections import Counter
from datetime import datetime

from sqlalchemy import func, select

from kaizhang.access.transactions import StaffTransaction
from kaizhang.members.models import BalanceReturn
from kaizhang.orders.models import Payment, PaymentMethod
from kaizhang.refunds.models import RefundPart
from kaizhang.shifts.schemas import MethodTakingsOutput


def load_takings(transaction: StaffTransaction, after: datetime) -> list[MethodTakingsOutput]:
    paid = _sum_payments(transaction, after)
    refunded = _sum_refunds(transaction, after)
    paid_out = _sum_balance_returns(transaction, after)
    return [
        MethodTakingsOutput(
            method=method,
            paid_cents=paid[method],
            refunded_cents=refunded[method],
            payout_cents=paid_out[method],
            net_cents=paid[method] - refunded[method] - paid_out[method],
        )
        for method in PaymentMethod
        if paid[method] or refunded[method] or paid_out[method]
    ]


def _sum_payments(transaction: StaffTransaction, after: datetime) -> Counter[str]:
    rows = transaction.session.execute(
        select(Payment.method, func.sum(Payment.amount_cents))
        .where(Payment.staff_id == transaction.staff.id, Payment.succeeded_at > after)
        .group_by(Payment.method)
    )
    return Counter({method: int(cents) for method, cents in rows})


def _sum_refunds(transaction: StaffTransaction, after: datetime) -> Counter[str]:
    rows = transaction.session.execute(
        select(RefundPart.method, func.sum(RefundPart.amount_cents), func.sum(RefundPart.cash_cents))
        .where(RefundPart.staff_id == transaction.staff.id, RefundPart.succeeded_at > after)
        .group_by(RefundPart.method)
    )
    refunded: Counter[str] = Counter()
    for method, amount_cents, cash_cents in rows:
        # An on-account refund beyond the member's debt leaves the drawer as cash.
        refunded[method] += int(amount_cents - cash_cents)
        refunded[PaymentMethod.CASH] += int(cash_cents)
    return refunded


def _sum_balance_returns(transaction: StaffTransaction, after: datetime) -> Counter[str]:
    rows = transaction.session.execute(
        select(BalanceReturn.method, func.sum(BalanceReturn.payout_cents))
        .where(BalanceReturn.staff_id == transaction.staff.id, BalanceReturn.created_at > after)
        .group_by(BalanceReturn.method)
    )
    return Counter({method: int(cents) for method, cents in rows})
