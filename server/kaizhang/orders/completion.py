"""Marks an order paid. Only then do stock, points, a top-up's credit, a new card and the summaries change."""

from functools import partial

from kaizhang.access.transactions import StoreTransaction
from kaizhang.catalog.models import StockEntryType
from kaizhang.catalog.stock import StockChange, change_stock
from kaizhang.marketing.models import CardPlan
from kaizhang.members.cards import create_card
from kaizhang.members.ledger import append_entry
from kaizhang.members.models import LedgerEntryType, Member
from kaizhang.orders.models import Order, OrderKind, OrderStatus, Payment, PaymentStatus
from kaizhang.orders.order_summary import record_paid_order
from kaizhang.orders.points import calculate_points, earns_points
from kaizhang.orders.schemas import CardTerms


def record_payment_success(transaction: StoreTransaction, order: Order, payment: Payment) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.succeeded_at = transaction.now
    transaction.publish("orders", "payments", "shifts")
    complete_order_if_paid(transaction, order)


def complete_order_if_paid(transaction: StoreTransaction, order: Order) -> None:
    if order.status is not OrderStatus.PENDING or order.paid_cents < order.total_cents:
        return

    order.status = OrderStatus.PAID
    order.points_per_yuan_thousandths = transaction.store.points_per_yuan_thousandths
    if order.synced_at is None:
        order.sold_at, order.business_date = transaction.now, transaction.today
    if order.member:
        _update_member(transaction, order, order.member)

    stock_changes = [StockChange(line.product, -line.qty_thousandths) for line in order.lines if line.product]
    change_stock(transaction, stock_changes, StockEntryType.SALE, order_id=order.id)
    record_paid_order(transaction, order)


def _update_member(transaction: StoreTransaction, order: Order, member: Member) -> None:
    main_payment = max(order.paid_payments, key=lambda payment: payment.amount_cents, default=None)
    payment_method = main_payment.method if main_payment else None
    # A job can complete the order, so the staff member does not come from the transaction.
    staff_id = order.paid_payments[-1].staff_id if main_payment else order.clerk_id
    append_order_entry = partial(append_entry, transaction, member, order_id=order.id, staff_id=staff_id)

    if order.kind is OrderKind.TOPUP:
        append_order_entry(
            LedgerEntryType.TOPUP,
            balance_delta_cents=order.total_cents + order.topup_bonus_cents,
            bonus_delta_cents=order.topup_bonus_cents,
            payment_method=payment_method,
        )
    elif order.kind is OrderKind.DEBT_SETTLEMENT:
        append_order_entry(
            LedgerEntryType.DEBT_SETTLE, debt_delta_cents=-order.total_cents, payment_method=payment_method
        )
    elif order.kind is OrderKind.CARD:
        create_card(transaction, member, _rebuild_sold_plan(order), order.id)

    eligible_cents = sum(payment.amount_cents for payment in order.paid_payments if earns_points(order, payment))
    order.points_earned = calculate_points(order, eligible_cents)
    if order.points_earned:
        append_order_entry(LedgerEntryType.POINTS, points_delta=order.points_earned)

    member.last_visit_at = transaction.now
    order.member_balance_cents = member.balance_cents
    order.member_debt_cents = member.debt_cents
    order.member_points = member.points
    transaction.publish("members")


def _rebuild_sold_plan(order: Order) -> CardPlan:
    """Return the plan as it was when `order` was created. The object is never added to the session."""
    terms = CardTerms.model_validate(order.card_terms)
    return CardPlan(
        id=order.plan_id,
        name=order.plan_name,
        price_cents=order.total_cents,
        type=terms.type,
        discount_pct=terms.discount_pct,
        visits=terms.visits,
        service_product_ids=terms.service_product_ids,
        valid_days=terms.valid_days,
    )
