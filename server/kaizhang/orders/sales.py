"""Prices a sale at the store's current prices, and takes its coupon and visits."""

from collections.abc import Sequence
from uuid import UUID

from kaizhang.access.transactions import StaffTransaction
from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT, divide_half_up
from kaizhang.marketing.campaigns import list_running_discounts
from kaizhang.marketing.models import Coupon, CouponKind
from kaizhang.members.cards import find_discount_pct, take_visits
from kaizhang.members.coupons import get_usable_coupon, redeem_coupon
from kaizhang.members.models import MemberCard
from kaizhang.orders.errors import ProductArchivedError
from kaizhang.orders.input_schemas import OrderInput, OrderLineInput
from kaizhang.orders.lines import attach_priced_lines, build_cart_line, build_line, build_lines
from kaizhang.orders.models import Order, OrderLine
from kaizhang.orders.pricing import CampaignDiscount, Cart, CouponDiscount, price_cart
from kaizhang.staff.models import Permission


def prepare_sale(transaction: StaffTransaction, order: Order, body: OrderInput) -> None:
    lines = build_lines(transaction, body.lines)
    _check_lines(transaction, lines)
    if body.manual_reduction_cents:
        transaction.require(Permission.EDIT_PRICE)
    if any(line_input.member_card_id for line_input in body.lines):
        lines = _apply_visit_cards(transaction, order, body.lines, lines)

    member_coupon = None
    if body.member_coupon_id:
        member_coupon = get_usable_coupon(transaction, order.get_member(), body.member_coupon_id)
    has_discount = order.member is not None and body.apply_member_discount
    order.member_discount_pct = find_discount_pct(order.get_member(), transaction.today) if has_discount else 0

    cart = Cart(
        lines=[build_cart_line(line, line.unit_price_cents) for line in lines],
        member_discount_pct=order.member_discount_pct,
        campaigns=load_campaign_discounts(transaction),
        coupon=_build_coupon_discount(member_coupon.coupon) if member_coupon else None,
        manual_reduction_cents=body.manual_reduction_cents,
    )
    attach_priced_lines(order, lines, price_cart(cart))

    if member_coupon:
        order.member_coupon_id, order.coupon_name = member_coupon.id, member_coupon.coupon.name
        redeem_coupon(
            transaction,
            member_coupon,
            order_id=order.id,
            order_number=order.number,
            order_total_cents=order.total_cents,
        )


def load_campaign_discounts(transaction: StaffTransaction) -> list[CampaignDiscount]:
    return [
        CampaignDiscount(params.discount_pct, frozenset(params.category_ids))
        for params in list_running_discounts(transaction, transaction.now)
    ]


def _check_lines(transaction: StaffTransaction, lines: Sequence[OrderLine]) -> None:
    for line in lines:
        if line.product is None or line.unit_price_cents != line.list_price_cents:
            transaction.require(Permission.EDIT_PRICE)
        if line.product and line.product.archived:
            raise ProductArchivedError(line.product.id, line.product.name)


def _build_coupon_discount(coupon: Coupon) -> CouponDiscount:
    return CouponDiscount(coupon.value, coupon.kind is CouponKind.PERCENT_OFF, coupon.min_spend_cents)


def _apply_visit_cards(
    transaction: StaffTransaction, order: Order, line_inputs: Sequence[OrderLineInput], lines: Sequence[OrderLine]
) -> list[OrderLine]:
    """Take the visits that the lines ask for. Units beyond a card's remaining visits become a paid line."""
    member = order.get_member()
    cards_by_id = {card.id: card for card in member.cards}
    used_cards: dict[UUID, MemberCard] = {}
    result: list[OrderLine] = []
    for line_input, line in zip(line_inputs, lines, strict=True):
        result.append(line)
        card_id = line_input.member_card_id
        if card_id is None or line.product_id is None:
            continue
        remaining_visits = (cards_by_id[card_id].remaining_visits or 0) if card_id in cards_by_id else 0
        if card_id in used_cards and remaining_visits == 0:
            continue

        # With no visit left, or on another member's card, asking for one visit raises the precise error.
        visit_count = max(1, min(line.qty_thousandths // THOUSANDTHS_PER_UNIT, remaining_visits))
        card = used_cards[card_id] = take_visits(member, card_id, line.product_id, visit_count, transaction.today)
        line.member_card_id, line.card_name = card.id, card.name
        line.visit_value_cents = divide_half_up(card.price_cents * visit_count, card.visits or 1)
        line.qty_thousandths = visit_count * THOUSANDTHS_PER_UNIT
        if line.qty_thousandths < line_input.qty_thousandths:
            paid_line = build_line(line_input, line.product, line.staff)
            paid_line.qty_thousandths -= line.qty_thousandths
            result.append(paid_line)

    for line in result:
        if line.member_card_id:
            line.remaining_visits = used_cards[line.member_card_id].remaining_visits
    transaction.publish("members")
    return result
