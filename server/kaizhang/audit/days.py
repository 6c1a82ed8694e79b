"""Audits one day's orders and summaries. Going day by day bounds the memory that a large store needs."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_, select, union
from sqlalchemy.orm import Session, selectinload

from kaizhang.audit.discrepancies import Discrepancy, compare_fields
from kaizhang.audit.orders import audit_order
from kaizhang.core.clock import get_business_date
from kaizhang.core.periods import build_period_condition
from kaizhang.members.models import BalanceReturn
from kaizhang.orders.models import Order, OrderLine
from kaizhang.orders.order_summary import summarize_order
from kaizhang.refunds.models import Refund
from kaizhang.refunds.queries import SELECT_REFUNDS
from kaizhang.refunds.refund_summary import summarize_refund
from kaizhang.summaries.balance_returns import summarize_balance_return
from kaizhang.summaries.changes import SummaryChanges
from kaizhang.summaries.models import DailyProductTotal, DailyTotal


def list_active_days(session: Session, store_id: UUID) -> list[date]:
    models = (Order, Refund, DailyTotal, DailyProductTotal)
    statement = union(*(select(model.business_date).where(model.store_id == store_id) for model in models))
    return_times = session.scalars(select(BalanceReturn.created_at).where(BalanceReturn.store_id == store_id)).all()
    return sorted({*filter(None, session.scalars(statement)), *map(get_business_date, return_times)})


def audit_day(session: Session, store_id: UUID, day: date) -> Iterator[Discrepancy]:
    is_sold_on_day = and_(Order.store_id == store_id, build_period_condition(Order.sold_at, day, day))
    options = (selectinload(Order.lines).joinedload(OrderLine.product), selectinload(Order.payments))
    orders = session.scalars(select(Order).where(is_sold_on_day).options(*options)).all()
    refunds_by_order_id = defaultdict(list)
    for refund in session.scalars(SELECT_REFUNDS.join(Refund.order).where(is_sold_on_day)):
        refunds_by_order_id[refund.order_id].append(refund)
    for order in orders:
        yield from compare_fields(f"order {order.id}", {"business_date": (order.business_date, day)})
        yield from audit_order(order, refunds_by_order_id[order.id])

    expected: Counter[str] = Counter()
    for changes in _summarize_day(session, store_id, day, orders):
        expected.update(_flatten_changes(changes))
    stored = _flatten_changes(_load_summaries(session, store_id, day))
    yield from compare_fields(
        f"summary {day}", {key: (stored[key], expected[key]) for key in sorted({*stored, *expected})}
    )


def _summarize_day(session: Session, store_id: UUID, day: date, orders: Sequence[Order]) -> Iterator[SummaryChanges]:
    yield from (summarize_order(order) for order in orders if order.was_paid)
    for refund in session.scalars(SELECT_REFUNDS.where(Refund.store_id == store_id, Refund.business_date == day)):
        if refund.succeeded_at:
            yield summarize_refund(refund.order, refund, refund.succeeded_at)
    is_returned_on_day = and_(
        BalanceReturn.store_id == store_id, build_period_condition(BalanceReturn.created_at, day, day)
    )
    for balance_return in session.scalars(select(BalanceReturn).where(is_returned_on_day)):
        yield summarize_balance_return(balance_return.payout_cents, balance_return.method, balance_return.staff_id)


def _load_summaries(session: Session, store_id: UUID, day: date) -> SummaryChanges:
    stored = SummaryChanges()
    for total in session.scalars(select(DailyTotal).filter_by(store_id=store_id, business_date=day)):
        stored.add_total(total.metric, total.value, total.dimension)
    for product in session.scalars(select(DailyProductTotal).filter_by(store_id=store_id, business_date=day)):
        stored.add_product(product.product_id, product.qty_thousandths, product.net_cents)
    return stored


def _flatten_changes(changes: SummaryChanges) -> Counter[str]:
    return Counter(
        {f"{metric} {dimension}".rstrip(): value for (metric, dimension), value in changes.totals.items()}
        | {f"qty_thousandths {product_id}": qty for product_id, qty in changes.product_qty_thousandths.items()}
        | {f"net_cents {product_id}": cents for product_id, cents in changes.product_net_cents.items()}
    )
