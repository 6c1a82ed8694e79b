from uuid import UUID

from sqlalchemy import select

from kaizhang.core.labels import Label
from kaizhang.exports.schemas import PeriodExportQuery
from kaizhang.exports.workbooks import LONG_TEXT, QUANTITY, TIMESTAMP, YUAN, Column, Sheet
from kaizhang.members.models import Member
from kaizhang.orders.labels import ORDER_KINDS, ORDER_STATUSES, PAYMENT_METHODS, PAYMENT_STATUSES
from kaizhang.orders.models import Order, OrderLine, Payment
from kaizhang.staff.models import Staff

REFERENCE_COLUMNS = [
    Column(Label("时间", "Time"), Order.sold_at, TIMESTAMP),
    Column(Label("订单号", "Order"), Order.number),
    Column(Label("订单状态", "Order status"), Order.status, value_labels=ORDER_STATUSES),
]
REFUNDED = Label("已退款(元)", "Refunded (CNY)")
ORDER_COLUMNS = [
    *REFERENCE_COLUMNS,
    Column(Label("类型", "Kind"), Order.kind, value_labels=ORDER_KINDS),
    Column(Label("原价(元)", "Subtotal (CNY)"), Order.subtotal_cents, YUAN),
    Column(Label("会员折扣(元)", "Member discount (CNY)"), Order.member_discount_cents, YUAN),
    Column(Label("活动优惠(元)", "Campaign (CNY)"), Order.campaign_discount_cents, YUAN),
    Column(Label("优惠券(元)", "Coupon (CNY)"), Order.coupon_discount_cents, YUAN),
    Column(Label("减价抹零(元)", "Manual reduction (CNY)"), Order.manual_reduction_cents, YUAN),
    Column(Label("应收(元)", "Total (CNY)"), Order.total_cents, YUAN),
    Column(REFUNDED, Order.refunded_cents, YUAN),
    Column(Label("收银员", "Clerk"), Staff.name),
    Column(Label("会员", "Member"), Member.name),
    Column(Label("卡项", "Plan"), Order.plan_name),
    Column(Label("桌号", "Table"), Order.table_no),
    Column(Label("车牌号", "Licence plate"), Order.licence_plate),
]
LINE_COLUMNS = [
    *REFERENCE_COLUMNS,
    Column(Label("商品", "Product"), OrderLine.name, LONG_TEXT),
    Column(Label("数量", "Quantity"), OrderLine.qty_thousandths, QUANTITY),
    Column(Label("单位", "Unit"), OrderLine.unit),
    Column(Label("单价(元)", "Unit price (CNY)"), OrderLine.unit_price_cents, YUAN),
    Column(Label("单位成本(元)", "Unit cost (CNY)"), OrderLine.unit_cost_cents, YUAN),
    Column(Label("优惠后金额(元)", "Net amount (CNY)"), OrderLine.net_cents, YUAN),
    Column(Label("已退数量", "Refunded quantity"), OrderLine.refunded_qty_thousandths, QUANTITY),
    Column(Label("次卡", "Visit card"), OrderLine.card_name),
    Column(Label("技师", "Served by"), Staff.name),
    Column(Label("备注", "Note"), OrderLine.note, LONG_TEXT),
]
PAYMENT_COLUMNS = [
    *REFERENCE_COLUMNS,
    Column(Label("收款方式", "Method"), Payment.method, value_labels=PAYMENT_METHODS),
    Column(Label("收款状态", "Payment status"), Payment.status, value_labels=PAYMENT_STATUSES),
    Column(Label("金额(元)", "Amount (CNY)"), Payment.amount_cents, YUAN),
    Column(REFUNDED, Payment.refunded_cents, YUAN),
    Column(Label("商户单号", "Merchant order number"), Payment.provider_order_number, LONG_TEXT),
    Column(Label("交易单号", "Provider transaction"), Payment.provider_txn_id, LONG_TEXT),
]


def build_order_sheets(store_id: UUID, query: PeriodExportQuery) -> list[Sheet]:
    conditions = [Order.store_id == store_id, *query.build_conditions(Order.sold_at)]
    orders = select(Order).where(*conditions).order_by(Order.sold_at, Order.id)
    lines = orders.join(Order.lines).outerjoin(OrderLine.staff).order_by(OrderLine.position)
    return [
        Sheet(Label("订单", "Orders"), ORDER_COLUMNS, orders.join(Order.clerk).outerjoin(Order.member)),
        Sheet(Label("商品明细", "Lines"), LINE_COLUMNS, lines),
        Sheet(Label("收款明细", "Payments"), PAYMENT_COLUMNS, orders.join(Order.payments).order_by(Payment.id)),
    ]
