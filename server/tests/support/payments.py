"""Scan-to-pay through the API. With the fake providers, a code's last digit selects the outcome."""

from tests.support.orders import build_payment, create_order

SUCCEEDING_CODE = "130061098828009400"
FAILING_CODE = "130061098828009401"
PASSWORD_CODE = "130061098828009402"
UNCONFIRMED_CODE = "130061098828009403"
UNREACHABLE_CODE = "130061098828009404"


def create_pending_order(client, total_cents=1250):
    line = {"name": "苹果", "qty": "1", "unitPriceCents": total_cents}
    return create_order(client, line)


def build_scan(order, code=SUCCEEDING_CODE, **fields):
    return {**build_payment("wechat", order["totalCents"]), "code": code, **fields}


def request_payment(client, order, body):
    return client.request("POST", f"/orders/{order['id']}/payments", body)


def scan_code(client, code=SUCCEEDING_CODE, order=None, **fields):
    """Charge `code` for the total of `order`, or of a new order of ¥12.50, and return the payment."""
    order = order or create_pending_order(client)
    return client.post(f"/orders/{order['id']}/payments", build_scan(order, code, **fields))


def poll_payment(client, payment):
    return client.get(f"/payments/{payment['id']}")


def cancel_payment(client, payment):
    return client.post(f"/payments/{payment['id']}/cancel")


def get_payment_order(client, payment):
    return client.get(f"/orders/{payment['orderId']}")


def get_stored_payment(client, payment):
    """Read the payment through its order, which does not ask the provider."""
    return next(each for each in get_payment_order(client, payment)["payments"] if each["id"] == payment["id"])
