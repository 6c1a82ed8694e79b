"""The text of the daily report email."""

from datetime import date

from kaizhang.core.quantities import format_thousandths, format_yuan
from kaizhang.orders.labels import PAYMENT_METHODS
from kaizhang.reports.schemas import MethodAmountOutput, ReportOutput


def format_email_subject(store_name: str, business_date: date) -> str:
    return f"{store_name} {business_date.month}月{business_date.day}日营业日报"


def format_email_body(report: ReportOutput) -> str:
    lines = [
        _format_amount_line("营业额", report.revenue_cents),
        *map(_format_method_line, report.revenue_by_method),
        f"订单数：{report.order_count}",
        _format_amount_line("客单价", report.average_ticket_cents),
        _format_amount_line("退款", report.refund_cents),
        _format_amount_line("优惠", report.discount_cents),
        "",
        _format_amount_line("实收款", report.received_cents),
        *map(_format_method_line, report.received_by_method),
        "",
        _format_amount_line("会员充值", report.topup_cents),
        f"新增会员：{report.new_member_count}",
        _format_amount_line("未收欠款", report.outstanding_debt_cents),
        "",
        *(
            _format_amount_line(f"{row.name} × {format_thousandths(row.qty_thousandths)}{row.unit}", row.amount_cents)
            for row in report.top_products
        ),
        "",
        "不想再收到日报，可在开张收银的“更多 › 店铺设置”里清空日报邮箱。",
    ]
    return "\n".join(lines)


def _format_amount_line(label: str, cents: int) -> str:
    return f"{label}：{format_yuan(cents)} 元"


def _format_method_line(row: MethodAmountOutput) -> str:
    return _format_amount_line(f"  {PAYMENT_METHODS[row.method].chinese}", row.amount_cents)
