"""Builds members and coupons through the API."""

from tests.support.api_client import generate_client_ref, generate_phone, read_body

COUPON_TERMS = {
    "name": "新年满减券",
    "kind": "amount_off",
    "value": 1000,
    "minSpendCents": 5000,
    "validFrom": "2027-01-01",
    "validTo": "2027-01-31",
    "totalQty": 10,
}


def create_member(client, name="王芳", **fields):
    return client.post("/members", {"name": name, "phone": generate_phone(), **fields})


def list_member_names(client, **query):
    return [member["name"] for member in client.get("/members", **query)["items"]]


def post_member_write(client, member, action, **fields):
    """`action` is the last segment of the path, such as `openings`."""
    return client.request("POST", f"/members/{member['id']}/{action}", {"clientRef": generate_client_ref(), **fields})


def record_opening(owner, member, **fields):
    return read_body(post_member_write(owner, member, "openings", **fields))


def create_coupon(owner, **fields):
    return owner.post("/coupons", COUPON_TERMS | fields)


def post_issue(client, coupon, *members, **fields):
    recipients = {"memberIds": [member["id"] for member in members]} if members else {}
    body = {"clientRef": generate_client_ref(), **recipients, **fields}
    return client.request("POST", f"/coupons/{coupon['id']}/issues", body)


def get_coupon(client, coupon):
    return client.get(f"/coupons/{coupon['id']}")


def get_member(client, member):
    return client.get(f"/members/{member['id']}")


def get_ledger(client, member):
    """Return the member's entries, oldest first."""
    return client.get(f"/members/{member['id']}/ledger")["items"][::-1]


def issue_coupon(owner, member, value, **fields):
    """Give `member` a new coupon, by default without a minimum spend, and return the id of the member's coupon."""
    coupon = create_coupon(owner, **{"value": value, "minSpendCents": 0, **fields})
    read_body(post_issue(owner, coupon, member))
    return next(each["id"] for each in get_member(owner, member)["coupons"] if each["couponId"] == coupon["id"])


def return_balance_in_cash(owner, member, balance_cents, payout_cents):
    body = {"balanceCents": balance_cents, "payoutCents": payout_cents, "method": "cash"}
    return read_body(post_member_write(owner, member, "balance-returns", **body))
