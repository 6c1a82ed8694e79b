"""Cash sales uploaded from a phone's queue. The cash has been taken, so they are recorded as charged."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.clock import get_business_date
from kaizhang.orders.completion import complete_order_if_paid
from kaizhang.orders.errors import InconsistentAmountsError
from kaizhang.orders.input_schemas import OrderInput, PaymentAmountInput
from kaizhang.orders.lines import attach_priced_lines, build_cart_line, build_lines
from kaizhang.orders.local_payments import pay_locally
from kaizhang.orders.models import Order, OrderLine, PaymentMethod, ReviewReason
from kaizhang.orders.pricing import Cart, CartPricing, price_cart
from kaizhang.orders.sales import load_campaign_discounts
from kaizhang.staff.models import Permission, Staff


def record_queued_sale(transaction: StaffTransaction, order: Order, body: OrderInput, sold_at: datetime) -> None:
    if body.clerk_id:
        order.clerk = transaction.get_row(Staff, body.clerk_id)
        order.clerk_id = body.clerk_id
    order.uploader_id = transaction.staff.id
    order.synced_at = transaction.now
    order.sold_at = min(sold_at, transaction.now).astimezone(transaction.now.tzinfo)
    order.business_date = get_business_date(order.sold_at)

    lines = build_lines(transaction, body.lines)
    for line, line_input in zip(lines, body.lines, strict=True):
        line.name = line_input.name or line.name
    attach_priced_lines(order, lines, _read_charged_pricing(lines, body))
    order.review_reasons = _find_review_reasons(transaction, order) or None
    order.needs_review = bool(order.review_reasons)

    clerk_transaction = replace(transaction, staff=order.clerk)
    for payment_input in _read_cash_payments(body, order.total_cents):
        pay_locally(clerk_transaction, order, payment_input)
    complete_order_if_paid(clerk_transaction, order)


def _read_charged_pricing(lines: Sequence[OrderLine], body: OrderInput) -> CartPricing:
    cart_lines = [build_cart_line(line, line.unit_price_cents) for line in lines]
    pricing = price_cart(Cart(cart_lines, manual_reduction_cents=body.manual_reduction_cents))
    if any(line_input.net_cents is not None for line_input in body.lines):
        pricing = _apply_net_amounts(pricing, body)
    if body.total_cents is not None and body.total_cents != pricing.total_cents:
        raise InconsistentAmountsError(f"totalCents is {body.total_cents}, but the lines sum to {pricing.total_cents}")
    return pricing


def _apply_net_amounts(pricing: CartPricing, body: OrderInput) -> CartPricing:
    net_amounts = []
    for index, (line_input, line_cents) in enumerate(zip(body.lines, pricing.line_cents, strict=True)):
        net_cents = line_cents if line_input.net_cents is None else line_input.net_cents
        if net_cents > line_cents:
            raise InconsistentAmountsError(f"lines.{index}.netCents {net_cents} exceeds the line's amount {line_cents}")
        net_amounts.append(net_cents)

    # Without a member, any discount beyond the manual reduction came from a campaign.
    discount_cents = pricing.subtotal_cents - sum(net_amounts)
    if pricing.manual_reduction_cents > discount_cents:
        raise InconsistentAmountsError(
            f"manualReductionCents {body.manual_reduction_cents} exceeds the lines' discount {discount_cents}"
        )
    campaign_discount_cents = discount_cents - pricing.manual_reduction_cents
    return replace(pricing, net_cents=net_amounts, campaign_discount_cents=campaign_discount_cents)


def _read_cash_payments(body: OrderInput, total_cents: int) -> list[PaymentAmountInput]:
    payments = body.payments or [PaymentAmountInput(method=PaymentMethod.CASH, amount_cents=total_cents)]
    paid_cents = sum(payment.amount_cents for payment in payments)
    if paid_cents != total_cents:
        raise InconsistentAmountsError(f"The payments sum to {paid_cents}, but the total is {total_cents}")
    return [payment for payment in payments if payment.amount_cents]


def _find_review_reasons(transaction: StaffTransaction, order: Order) -> list[ReviewReason]:
    reasons = []
    if not transaction.staff.has_permission(Permission.EDIT_PRICE) and not _matches_current_prices(transaction, order):
        reasons.append(ReviewReason.PRICE_DIFFERS)
    if order.clerk_id != order.uploader_id:
        reasons.append(ReviewReason.OTHER_CLERK)
    if order.business_date < transaction.today:
        reasons.append(ReviewReason.EARLIER_DAY)
    return reasons


def _matches_current_prices(transaction: StaffTransaction, order: Order) -> bool:
    # A typed amount has no current price to match.
    if any(line.product is None for line in order.lines):
        return False
    cart_lines = [build_cart_line(line, line.list_price_cents) for line in order.lines]
    return price_cart(Cart(cart_lines, campaigns=load_campaign_discounts(transaction))).total_cents == order.total_cents
