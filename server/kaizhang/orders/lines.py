"""Builds a sale's lines from the request, copying each product's name, list price and cost."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from kaizhang.access.transactions import StaffTransaction
from kaizhang.catalog.models import Product
from kaizhang.catalog.products import load_products
from kaizhang.core.errors import NotFoundError
from kaizhang.core.models import generate_id
from kaizhang.core.schemas import MAX_AMOUNT_CENTS
from kaizhang.orders.errors import AmountLimitExceededError
from kaizhang.orders.input_schemas import OrderLineInput
from kaizhang.orders.models import Order, OrderLine
from kaizhang.orders.pricing import CartLine, CartPricing
from kaizhang.staff.models import Staff


def build_lines(transaction: StaffTransaction, line_inputs: Sequence[OrderLineInput]) -> list[OrderLine]:
    """Return one unpriced line for each input. A product or staff id of another store is not found."""
    products = load_products(transaction, {each.product_id for each in line_inputs if each.product_id})
    staff_by_id = _load_staff(transaction, {each.staff_id for each in line_inputs if each.staff_id})
    return [
        build_line(
            each,
            products[each.product_id] if each.product_id else None,
            staff_by_id[each.staff_id] if each.staff_id else None,
        )
        for each in line_inputs
    ]


def build_line(line_input: OrderLineInput, product: Product | None, staff: Staff | None) -> OrderLine:
    list_price_cents = product.price_cents if product else line_input.unit_price_cents
    return OrderLine(
        id=generate_id(),
        product=product,
        product_id=line_input.product_id,
        name=product.name if product else line_input.name or "",
        unit=product.unit if product else "",
        weighed=bool(product and product.weighed),
        is_service=bool(product and product.is_service),
        note=line_input.note or None,
        staff=staff,
        staff_id=line_input.staff_id,
        qty_thousandths=line_input.qty_thousandths,
        list_price_cents=list_price_cents,
        unit_price_cents=list_price_cents if line_input.unit_price_cents is None else line_input.unit_price_cents,
        unit_cost_cents=product.cost_cents if product else None,
    )


def build_cart_line(line: OrderLine, unit_price_cents: int) -> CartLine:
    return CartLine(
        qty_thousandths=line.qty_thousandths,
        unit_price_cents=unit_price_cents,
        category_id=line.product.category_id if line.product else None,
        uses_visit_card=line.member_card_id is not None,
    )


def attach_priced_lines(order: Order, lines: list[OrderLine], pricing: CartPricing) -> None:
    if pricing.subtotal_cents > MAX_AMOUNT_CENTS:
        raise AmountLimitExceededError(pricing.subtotal_cents)
    for position, line in enumerate(lines):
        line.store_id = order.store_id
        line.order_id = order.id
        line.position = position
        line.line_cents = pricing.line_cents[position]
        line.net_cents = pricing.net_cents[position]
    order.lines = lines
    order.subtotal_cents = pricing.subtotal_cents
    order.member_discount_cents = pricing.member_discount_cents
    order.campaign_discount_cents = pricing.campaign_discount_cents
    order.coupon_discount_cents = pricing.coupon_discount_cents
    order.manual_reduction_cents = pricing.manual_reduction_cents
    order.total_cents = pricing.total_cents


def _load_staff(transaction: StaffTransaction, staff_ids: Collection[UUID]) -> dict[UUID, Staff]:
    staff_by_id = {transaction.staff.id: transaction.staff}
    if other_ids := set(staff_ids) - staff_by_id.keys():
        statement = select(Staff).where(Staff.store_id == transaction.store.id, Staff.id.in_(other_ids))
        staff_by_id |= {staff.id: staff for staff in transaction.session.scalars(statement)}
    if missing_ids := other_ids - staff_by_id.keys():
        raise NotFoundError("Staff", min(missing_ids))
    return staff_by_id
