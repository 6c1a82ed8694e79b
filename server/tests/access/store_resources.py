"""A store's rows, created when a route first names them."""

from functools import cached_property

from tests.support import orders
from tests.support.catalog import create_category, create_product
from tests.support.members import create_member, issue_coupon, return_balance_in_cash


class StoreResources:
    """Each `*_id` property fills the path parameter of that name."""

    method = "wechat"

    def __init__(self, owner):
        self._owner = owner

    def __getitem__(self, name):
        return getattr(self, name)

    @cached_property
    def _member(self):
        return create_member(self._owner)

    @cached_property
    def _order(self):
        return orders.create_sale(self._owner, 1000, paid={"cash": 1000})

    @property
    def member_id(self):
        return self._member["id"]

    @property
    def order_id(self):
        return self._order["id"]

    @property
    def payment_id(self):
        return self._order["payments"][0]["id"]

    @cached_property
    def product_id(self):
        return create_product(self._owner, 1000, stock="10")["id"]

    @cached_property
    def category_id(self):
        return create_category(self._owner)["id"]

    @cached_property
    def staff_id(self):
        return self._owner.create_clerk().staff["id"]

    @cached_property
    def plan_id(self):
        return orders.create_plan(self._owner, "stored_value", 10000)["id"]

    @cached_property
    def campaign_id(self):
        return orders.create_campaign(self._owner, "discount", discountPct=10)["id"]

    @cached_property
    def coupon_id(self):
        issue_coupon(self._owner, self._member, 100, pointsCost=1)
        return self._owner.get("/coupons")["items"][0]["id"]

    @cached_property
    def card_id(self):
        return orders.sell_card(self._owner, self._member, "discount", 1000, discountPct=5, validDays=30)[1]

    @cached_property
    def balance_return_id(self):
        orders.top_up(self._owner, self._member, 1000)
        return return_balance_in_cash(self._owner, self._member, 1000, 1000)["id"]
