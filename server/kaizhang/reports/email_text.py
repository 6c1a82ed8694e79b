"""The text of the daily report email."""

from datetime import date

from kaizhang.core.quantities import format_thousandths, format_yuan
from kaizhang.orders.models import PaymentMethod
from kaizhang.reports.schemas import ReportOutput

METHOD_NAMES = {
    PaymentMethod.WECHAT: "微信支付",
    PaymentMethod.ALIPAY: "支付宝",
    PaymentMethod.BESTPAY: "翼支付",
    PaymentMethod.CASH: "现金",
    PaymentMethod.STORED_VALUE: "储值卡",
    PaymentMethod.ON_ACCOUNT: "挂账",
    PaymentMethod.EXTERNAL: "其他方式",
}


def format_email_subject(store_name: str, business_date: date) -> str:
    return f"{store_name} {business_date.month}月{business_date.day}日营业日报"


def format_email_body(report: ReportOutput) -> str:
    lines = [
        format_amount_line("营业额", report.revenue_cents),
        *(format_amount_line(f"  {METHOD_NAMES[row.method]}", row.amount_cents) for row in report.revenue_by_method),
        f"订单数：{report.order_count}",
        format_amount_line("客单价", report.average_ticket_cents),
        format_amount_line("退款", report.refund_cents),
        format_amount_line("优惠", report.discount_cents),
        "",
        format_amount_line("实收款", report.received_cents),
        *(format_amount_line(f"  {METHOD_NAMES[row.method]}", row.amount_cents) for row in report.received_by_method),
        "",
        format_amount_line("会员充值", report.topup_cents),
        f"新增会员：{report.new_member_count}",
        format_amount_line("未收欠款", report.outstanding_debt_cents),
        "",
        *(
            format_amount_line(f"{row.name} × {format_thousandths(row.qty_thousandths)}{row.unit}", row.amount_cents)
            for row in report.top_products
        ),
        "",
        "不想再收到日报，可在开张收银的“更多 › 店铺设置”里清空日报邮箱。",
    ]
    return "\n".join(lines)


def format_amount_line(label: str, cents: int) -> str:
    return f"{label}：{format_yuan(cents)} 元"
