"""Pure cart pricing. `contracts/pricing.json` keeps it equal to the app's implementation."""

from collections.abc import Collection, Hashable, Sequence
from dataclasses import dataclass

from kaizhang.core.quantities import THOUSANDTHS_PER_UNIT, divide_half_up
from kaizhang.orders.errors import CouponMinSpendNotMetError


@dataclass(frozen=True)
class CartLine:
    qty_thousandths: int
    unit_price_cents: int
    category_id: Hashable | None = None
    uses_visit_card: bool = False


@dataclass(frozen=True)
class CampaignDiscount:
    discount_pct: int
    category_ids: Collection[Hashable] = ()

    def covers_line(self, line: CartLine) -> bool:
        return not self.category_ids or line.category_id in self.category_ids


@dataclass(frozen=True)
class CouponDiscount:
    value: int
    is_percentage: bool
    min_spend_cents: int


@dataclass(frozen=True)
class Cart:
    lines: Sequence[CartLine]
    member_discount_pct: int = 0
    campaigns: Sequence[CampaignDiscount] = ()
    coupon: CouponDiscount | None = None
    manual_reduction_cents: int = 0


@dataclass(frozen=True)
class CartPricing:
    line_cents: list[int]
    net_cents: list[int]
    member_discount_cents: int = 0
    campaign_discount_cents: int = 0
    coupon_discount_cents: int = 0
    manual_reduction_cents: int = 0

    @property
    def subtotal_cents(self) -> int:
        return sum(self.line_cents)

    @property
    def total_cents(self) -> int:
        return sum(self.net_cents)


def price_cart(cart: Cart) -> CartPricing:
    """Apply the member discount, campaign, coupon and manual reduction, each to what the previous stage left."""
    line_cents = [calculate_line_cents(line) for line in cart.lines]
    subtotal_cents = sum(line_cents)
    if cart.coupon and subtotal_cents < cart.coupon.min_spend_cents:
        raise CouponMinSpendNotMetError(subtotal_cents=subtotal_cents, min_spend_cents=cart.coupon.min_spend_cents)

    member_shares = _allocate_percentage(cart.member_discount_pct, line_cents)
    net_cents = _subtract_shares(line_cents, member_shares)
    campaign_shares = _allocate_best_campaign(cart, net_cents)
    net_cents = _subtract_shares(net_cents, campaign_shares)
    coupon_shares = _allocate_coupon(cart.coupon, net_cents)
    net_cents = _subtract_shares(net_cents, coupon_shares)
    manual_shares = allocate_cents(cart.manual_reduction_cents, net_cents)

    return CartPricing(
        line_cents=line_cents,
        net_cents=_subtract_shares(net_cents, manual_shares),
        member_discount_cents=sum(member_shares),
        campaign_discount_cents=sum(campaign_shares),
        coupon_discount_cents=sum(coupon_shares),
        manual_reduction_cents=sum(manual_shares),
    )


def calculate_line_cents(line: CartLine) -> int:
    if line.uses_visit_card:
        return 0
    return divide_half_up(line.qty_thousandths * line.unit_price_cents, THOUSANDTHS_PER_UNIT)


def allocate_cents(amount_cents: int, weights_cents: Sequence[int]) -> list[int]:
    """Split `amount_cents`, capped at the sum of `weights_cents`, by largest remainder; ties go to the lower index."""
    total_cents = sum(weights_cents)
    amount_cents = min(amount_cents, total_cents)
    if amount_cents == 0:
        return [0] * len(weights_cents)

    shares = [amount_cents * weight // total_cents for weight in weights_cents]
    remainders = [amount_cents * weight % total_cents for weight in weights_cents]
    indexes_by_remainder = sorted(range(len(shares)), key=lambda index: (-remainders[index], index))
    for index in indexes_by_remainder[: amount_cents - sum(shares)]:
        shares[index] += 1
    return shares


def _allocate_percentage(discount_pct: int, amounts_cents: Sequence[int]) -> list[int]:
    return allocate_cents(divide_half_up(sum(amounts_cents) * discount_pct, 100), amounts_cents)


def _allocate_best_campaign(cart: Cart, net_cents: Sequence[int]) -> list[int]:
    candidates = (
        _allocate_percentage(
            campaign.discount_pct,
            [cents if campaign.covers_line(line) else 0 for line, cents in zip(cart.lines, net_cents, strict=True)],
        )
        for campaign in cart.campaigns
    )
    return max(candidates, key=sum, default=[0] * len(net_cents))


def _allocate_coupon(coupon: CouponDiscount | None, net_cents: Sequence[int]) -> list[int]:
    if coupon is None:
        return [0] * len(net_cents)
    if coupon.is_percentage:
        return _allocate_percentage(coupon.value, net_cents)
    return allocate_cents(coupon.value, net_cents)


def _subtract_shares(amounts_cents: Sequence[int], shares_cents: Sequence[int]) -> list[int]:
    return [amount - share for amount, share in zip(amounts_cents, shares_cents, strict=True)]
