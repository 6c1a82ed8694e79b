from kaizhang.core.labels import Label, Labels
from kaizhang.orders.models import OrderKind, OrderStatus, PaymentMethod, PaymentStatus

ORDER_KINDS: Labels = {
    OrderKind.SALE: Label("销售", "Sale"),
    OrderKind.TOPUP: Label("充值", "Top-up"),
    OrderKind.CARD: Label("办卡", "Card"),
    OrderKind.DEBT_SETTLEMENT: Label("还款", "Debt settlement"),
}
ORDER_STATUSES: Labels = {
    OrderStatus.PENDING: Label("待付款", "Unpaid"),
    OrderStatus.PAID: Label("已付款", "Paid"),
    OrderStatus.FAILED: Label("已取消", "Cancelled"),
    OrderStatus.PARTIALLY_REFUNDED: Label("部分退款", "Partly refunded"),
    OrderStatus.REFUNDED: Label("已退款", "Refunded"),
}
PAYMENT_METHODS: Labels = {
    PaymentMethod.WECHAT: Label("微信支付", "WeChat Pay"),
    PaymentMethod.ALIPAY: Label("支付宝", "Alipay"),
    PaymentMethod.BESTPAY: Label("翼支付", "Bestpay"),
    PaymentMethod.CASH: Label("现金", "Cash"),
    PaymentMethod.STORED_VALUE: Label("储值卡", "Stored value"),
    PaymentMethod.ON_ACCOUNT: Label("挂账", "On account"),
    PaymentMethod.EXTERNAL: Label("其他方式", "Other method"),
}
PAYMENT_STATUSES: Labels = {
    PaymentStatus.PENDING: Label("结果未知", "Result unknown"),
    PaymentStatus.USER_PAYING: Label("等待顾客确认", "Waiting for the customer"),
    PaymentStatus.SUCCEEDED: Label("成功", "Succeeded"),
    PaymentStatus.FAILED: Label("失败", "Failed"),
    PaymentStatus.REFUNDED: Label("已退款", "Refunded"),
}
