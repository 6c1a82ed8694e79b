"""A store with rows of every kind, so that a generated request gets past the lookup of its ids."""

from tests.access.store_resources import StoreResources
from tests.support import orders
from tests.support.catalog import create_product
from tests.support.members import create_member, issue_coupon


def fill_store(owner):
    """Return the store's ids by the name of the path parameter or field that takes them."""
    resources = StoreResources(owner)
    owner.patch("/stores/current", {"externalPaymentsEnabled": True})
    product = {"id": resources.product_id}
    weighed_product = create_product(owner, 598, weighed=True, stock="50", categoryId=resources.category_id)
    service = create_product(owner, 3800, isService=True)
    member = create_member(owner)
    top_up = orders.top_up(owner, member, 100_000, 20_000)
    card_order, visit_card_id = orders.sell_visit_card(owner, member, service, 10)
    lines = [orders.build_line(product, "2"), orders.build_line(weighed_product, "0.5")]
    split_sale = orders.create_order(owner, *lines, member=member, paid={"stored_value": 1299, "on_account": 1000})
    pending_sales = [orders.create_order(owner, orders.build_line(product), member=member) for _ in range(3)]
    provider_payments = [
        orders.pay_order(owner, order, "wechat", 1000, last_digit=last_digit)
        for order, last_digit in zip(pending_sales, "03", strict=False)
    ]
    paid_orders = [top_up, card_order, split_sale]

    staff_ids = [resources.staff_id, owner.staff["id"]]
    product_ids = [product["id"], weighed_product["id"], service["id"]]
    card_ids = [resources.card_id, visit_card_id]
    return {
        "balance_return_id": [resources.balance_return_id],
        "card_id": card_ids,
        "category_id": [resources.category_id],
        "clerk_id": staff_ids,
        "coupon_id": [resources.coupon_id],
        "member_card_id": card_ids,
        "member_coupon_id": [issue_coupon(owner, member, 100)],
        "member_id": [member["id"], resources.member_id],
        "order_id": [resources.order_id, *get_ids(paid_orders + pending_sales)],
        "order_line_id": get_ids(split_sale["lines"]),
        "payment_id": get_ids(provider_payments + [each for order in paid_orders for each in order["payments"]]),
        "plan_id": [resources.plan_id, *get_ids(owner.get("/card-plans")["items"])],
        "product_id": product_ids,
        "service_product_id": product_ids,
        "service_staff_id": staff_ids,
        "staff_id": staff_ids,
        # Last, because it discounts every later sale.
        "campaign_id": [resources.campaign_id],
    }


def get_ids(rows):
    return [row["id"] for row in rows]
