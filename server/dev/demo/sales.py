"""Seeded random sales for a demo store."""

from dataclasses import dataclass
from random import Random

from dev.demo.client import DemoClient, Resource
from dev.demo.stores import DemoStore
from kaizhang.core.quantities import format_thousandths
from kaizhang.stores.models import Industry

PAYMENT_CODE_PREFIXES = {"wechat": "13", "alipay": "28"}
METHOD_WEIGHTS = {"wechat": 5, "alipay": 2, "cash": 3}
MEMBER_SALE_RATE = 0.3
MEMBER_BENEFIT_RATE = 0.5
REFUND_RATE = 0.02
# The third member buys on account.
DEBTOR_INDEX = 2


@dataclass(frozen=True)
class SaleGenerator:
    store: DemoStore
    owner: DemoClient
    clerk: DemoClient
    products: list[Resource]
    members: list[Resource]
    random: Random

    def create_sale(self) -> None:
        cashier = self.random.choice([self.owner, self.clerk, self.clerk])
        member = self._choose_member()
        lines = [
            self._build_line(product, member)
            for product in self.random.sample(self.products, self.random.randint(1, 3))
        ]
        order = cashier.post(
            "/orders",
            lines=lines,
            memberId=member["id"] if member else None,
            memberCouponId=self._choose_coupon(member, lines),
            **(self.store.order_fields or {}),
        )
        if order["dueCents"] == 0:
            return
        method = self._choose_method(member, order["dueCents"])
        code = self._generate_code(method)
        cashier.post(f"/orders/{order['id']}/payments", method=method, amountCents=order["dueCents"], code=code)
        if self.random.random() < REFUND_RATE:
            line = order["lines"][0]
            self.owner.post(
                f"/orders/{order['id']}/refunds", lines=[{"orderLineId": line["id"], "qty": line["qty"]}], restock=True
            )

    def _choose_member(self) -> Resource | None:
        if self.random.random() >= MEMBER_SALE_RATE:
            return None
        return self.owner.send_request("GET", f"/members/{self.random.choice(self.members)['id']}")

    def _build_line(self, product: Resource, member: Resource | None) -> Resource:
        has_performer = product["isService"] and self.store.industry in (Industry.SALON, Industry.AUTO)
        line = {"productId": product["id"], "qty": "1", "staffId": self.clerk.staff_id if has_performer else None}
        if product["weighed"]:
            return {**line, "qty": format_thousandths(self.random.randint(300, 2200))}
        for card in member["cards"] if member else []:
            if card["status"] == "active" and product["id"] in card["serviceProductIds"]:
                return {**line, "memberCardId": card["id"]}
        return line

    def _choose_coupon(self, member: Resource | None, lines: list[Resource]) -> str | None:
        """The first member keeps their coupon, so that there is one to try."""
        if member is None or member["id"] == self.members[0]["id"] or self.random.random() >= MEMBER_BENEFIT_RATE:
            return None
        prices = {product["id"]: product["priceCents"] for product in self.products if not product["weighed"]}
        lowest_subtotal = sum(prices.get(line["productId"], 0) for line in lines if "memberCardId" not in line)
        usable = (
            each
            for each in member["coupons"]
            if each["status"] == "issued" and each["minSpendCents"] <= lowest_subtotal
        )
        return next((coupon["id"] for coupon in usable), None)

    def _choose_method(self, member: Resource | None, due_cents: int) -> str:
        if member and member["balanceCents"] >= due_cents:
            return "stored_value"
        if member and member["id"] == self.members[DEBTOR_INDEX]["id"]:
            return "on_account"
        return self.random.choices(list(METHOD_WEIGHTS), list(METHOD_WEIGHTS.values()))[0]

    def _generate_code(self, method: str) -> str | None:
        """The fake providers accept a code that ends in 0."""
        prefix = PAYMENT_CODE_PREFIXES.get(method)
        return prefix and f"{prefix}{self.random.randrange(10**15):015d}0"
