"""The model's data. Like the rest of the model, it imports nothing from the server."""

from dataclasses import dataclass, field
from datetime import date, datetime
from fractions import Fraction

PROVIDER_METHODS = ("wechat", "alipay", "bestpay")
MEMBER_METHODS = ("on_account", "stored_value")


class RefusalError(Exception):
    """The rules refuse the request. The server may answer with any of `codes`."""

    def __init__(self, codes):
        super().__init__(codes)
        self.codes = codes


def refuse_if(**violations):
    """Each keyword is an error code, and its value says whether that rule is violated."""
    if codes := {code for code, is_violated in violations.items() if is_violated}:
        raise RefusalError(codes)


@dataclass(eq=False)
class Product:
    id: str
    price: int
    is_in_campaign: bool
    stock: Fraction | None


@dataclass(eq=False)
class Plan:
    id: str
    price: int
    bonus: int = 0
    discount_pct: int = 0
    visits: int | None = None
    valid_days: int | None = None


@dataclass(eq=False)
class Card:
    order: "Order"
    remaining_visits: int | None
    last_day: date
    is_cancelled: bool = False
    id: str | None = None


@dataclass(eq=False)
class Coupon:
    value: int
    is_percentage: bool
    min_spend: int
    last_day: date
    is_taken: bool = False
    id: str | None = None


@dataclass(eq=False)
class Member:
    id: str
    balance: int = 0
    bonus: int = 0
    debt: int = 0
    points: int = 0
    cards: list[Card] = field(default_factory=list)
    coupons: list[Coupon] = field(default_factory=list)
    pending_settlement: "Order | None" = None


@dataclass(eq=False)
class Line:
    product: Product
    qty: Fraction
    card: Card | None = None
    net: int = 0
    returned_qty: Fraction = Fraction(0)
    returned_amount: int = 0
    id: str | None = None


@dataclass(eq=False)
class Payment:
    method: str
    amount: int
    # "open", "paid" or "failed".
    state: str = "open"
    succeeds_later: bool = False
    bonus: int = 0
    refunded: int = 0
    reserved: int = 0
    id: str | None = None

    @property
    def refundable(self):
        return self.amount - self.refunded - self.reserved if self.state == "paid" else 0


@dataclass(eq=False)
class Order:
    kind: str
    member: Member | None
    created_at: datetime
    total: int = 0
    lines: list[Line] = field(default_factory=list)
    coupon: Coupon | None = None
    plan: Plan | None = None
    bonus: int = 0
    payments: list[Payment] = field(default_factory=list)
    status: str = "pending"
    points: int = 0
    card: Card | None = None
    id: str | None = None

    @property
    def due(self):
        return self.total - sum(payment.amount for payment in self.payments if payment.state != "failed")

    @property
    def refundable(self):
        return sum(payment.refundable for payment in self.payments)

    @property
    def refunded(self):
        return sum(payment.refunded for payment in self.payments)


@dataclass(eq=False)
class Refund:
    order: Order
    amount_by_payment: dict[Payment, int]
    qty_by_line: dict[Line, Fraction]
    amount_by_line: dict[Line, int]
    restock: bool

    @property
    def amount(self):
        return sum(self.amount_by_payment.values())

    @property
    def provider_methods(self):
        return {payment.method for payment in self.amount_by_payment if payment.method in PROVIDER_METHODS}
