"""Who may call each route, with a well-formed request for it. `{name}` in a value is a `StoreResources` property."""

from dataclasses import dataclass

from tests.support.api_client import generate_phone
from tests.support.images import encode_image

PUBLIC, STAFF, OWNER = "public", "staff", "owner"


@dataclass(frozen=True)
class Route:
    # PUBLIC, STAFF, OWNER, or the permission that a clerk needs.
    requirement: str
    body: dict | None = None
    query: dict | None = None
    file: tuple | None = None


REF = {"clientRef": "7f3a9c21-0000-4000-8000-000000000000"}
NAME = {"name": "名称"}
PHONE = {"phone": generate_phone}
COUPON = {
    "kind": "amount_off",
    "value": 1,
    "minSpendCents": 0,
    "totalQty": 1,
    "validFrom": "2027-01-01",
    "validTo": "2027-02-01",
}
CAMPAIGN = {
    "kind": "discount",
    "params": {"discountPct": 5},
    "startsAt": "2027-01-01T00:00:00Z",
    "endsAt": "2027-02-01T00:00:00Z",
}
KEYS = {"privateKey": "not a key", "publicKey": "not a key"}
WECHAT_IDS = {
    "merchantId": "19000001",
    "appId": "wx12345678",
    "certificateSerialNumber": "A" * 40,
    "publicKeyId": "PUB_KEY_ID_1",
    "apiV3Key": "k" * 32,
}
LINES = {"lines": [{"productId": "{product_id}", "qty": "1"}]}

ROUTES = {
    "GET /health": Route(PUBLIC),
    "POST /auth/sms/request": Route(PUBLIC, PHONE),
    "POST /auth/sms/verify": Route(PUBLIC, {**PHONE, "code": "000000"}),
    "GET /auth/session": Route(STAFF),
    "POST /auth/renew": Route(STAFF),
    "POST /auth/sign-out": Route(STAFF),
    "GET /account/deletion": Route(STAFF),
    "POST /account/deletion": Route(STAFF, {"code": "000000"}),
    "POST /stores": Route(STAFF, {**NAME, "industry": "retail"}),
    "GET /stores/current": Route(STAFF),
    "PATCH /stores/current": Route(OWNER, NAME),
    "GET /staff": Route(OWNER),
    "POST /staff": Route(OWNER, {**NAME, **PHONE}),
    "GET /staff/names": Route(STAFF),
    "PATCH /staff/{staff_id}": Route(OWNER, NAME),
    "POST /staff/leave": Route(STAFF),
    "GET /catalog": Route(STAFF),
    "GET /categories": Route(STAFF),
    "POST /categories": Route(OWNER, NAME),
    "PUT /category-order": Route(OWNER, {"categoryIds": []}),
    "PATCH /categories/{category_id}": Route(OWNER, NAME),
    "DELETE /categories/{category_id}": Route(OWNER),
    "GET /products": Route(STAFF),
    "POST /products": Route(OWNER, {**NAME, "priceCents": 100, "categoryId": "{category_id}"}),
    "GET /products/{product_id}": Route(STAFF),
    "PATCH /products/{product_id}": Route(OWNER, NAME),
    "GET /products/{product_id}/stock-entries": Route(OWNER),
    "POST /stock-adjustments": Route(OWNER, {**REF, **LINES, "type": "receipt"}),
    "POST /uploads": Route(OWNER, file=("photo.jpg", encode_image((8, 8)))),
    "POST /imports/products": Route(OWNER, file=("products.csv", b"name,price\nTea,1\n")),
    "POST /imports/members": Route(OWNER, file=("members.csv", b"name,phone\nLin,13800138000\n")),
    "GET /exports/products": Route(OWNER),
    "GET /exports/members": Route(OWNER),
    "GET /exports/ledger": Route(OWNER),
    "GET /exports/orders": Route(OWNER),
    "GET /card-plans": Route(STAFF),
    "POST /card-plans": Route(
        OWNER, {**NAME, "type": "visit", "priceCents": 100, "visits": 1, "serviceProductIds": ["{product_id}"]}
    ),
    "PATCH /card-plans/{plan_id}": Route(OWNER, NAME),
    "GET /coupons": Route(STAFF),
    "POST /coupons": Route(OWNER, {**NAME, **COUPON}),
    "GET /coupons/{coupon_id}": Route(STAFF),
    "PATCH /coupons/{coupon_id}": Route(OWNER, NAME),
    "POST /coupons/{coupon_id}/issues": Route(OWNER, {**REF, "memberIds": ["{member_id}"]}),
    "GET /coupons/{coupon_id}/issues": Route(OWNER),
    "GET /coupons/{coupon_id}/recipient-count": Route(OWNER, query={"filter": "all"}),
    "GET /coupon-sales": Route(OWNER),
    "GET /campaigns": Route(STAFF),
    "POST /campaigns": Route(OWNER, {**NAME, **CAMPAIGN}),
    "PATCH /campaigns/{campaign_id}": Route(OWNER, NAME),
    "GET /members": Route(STAFF),
    "POST /members": Route(STAFF, {**NAME, **PHONE}),
    "GET /members/counts": Route(STAFF),
    "GET /members/{member_id}": Route(STAFF),
    "PATCH /members/{member_id}": Route(STAFF, NAME),
    "DELETE /members/{member_id}": Route(OWNER),
    "GET /members/{member_id}/ledger": Route(STAFF),
    "POST /members/{member_id}/coupon-exchanges": Route(STAFF, {**REF, "couponId": "{coupon_id}"}),
    "POST /members/{member_id}/points-adjustments": Route("adjustPoints", {**REF, "pointsDelta": 1, "reason": "补发"}),
    "POST /members/{member_id}/openings": Route(OWNER, {**REF, "points": 1}),
    "POST /members/{member_id}/balance-returns": Route(
        OWNER, {**REF, "balanceCents": 1, "payoutCents": 1, "method": "cash"}
    ),
    "GET /balance-returns/{balance_return_id}": Route(STAFF),
    "PATCH /member-cards/{card_id}": Route(OWNER, {"expiresAt": "2028-01-01"}),
    "GET /orders": Route(STAFF),
    "POST /orders": Route(STAFF, {**REF, **LINES}),
    "GET /orders/attention": Route(STAFF),
    "POST /orders/review": Route(OWNER),
    "GET /orders/{order_id}": Route(STAFF),
    "POST /orders/{order_id}/review": Route(OWNER),
    "POST /orders/{order_id}/cancel": Route(STAFF),
    "POST /orders/{order_id}/payments": Route(STAFF, {"method": "cash", "amountCents": 1}),
    "POST /orders/{order_id}/refunds": Route("refund", REF),
    "GET /orders/{order_id}/refunds": Route(STAFF),
    "POST /orders/{order_id}/refunds/preview": Route("refund", {}),
    "GET /payments/unresolved": Route(OWNER),
    "GET /payments/{payment_id}": Route(STAFF),
    "POST /payments/{payment_id}/cancel": Route(STAFF),
    "POST /payments/{payment_id}/close": Route(OWNER, {"reason": "已核对"}),
    "POST /payments/{payment_id}/refund": Route("refund", {"amountCents": 1}),
    "GET /payment-accounts": Route(STAFF),
    "PUT /payment-accounts/wechat": Route(OWNER, {**KEYS, **WECHAT_IDS}),
    "PUT /payment-accounts/alipay": Route(OWNER, {**KEYS, "appId": "2021000000000001"}),
    "DELETE /payment-accounts/{method}": Route(OWNER),
    "GET /reports/summary": Route("viewReports", query={"from": "2027-01-10", "to": "2027-01-10"}),
    "GET /shifts/current": Route(STAFF),
    "POST /shifts": Route(STAFF, {**REF, "openingCashCents": 0, "countedCashCents": 0}),
    "GET /shifts": Route(STAFF),
}
