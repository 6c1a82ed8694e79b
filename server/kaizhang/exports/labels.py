"""The texts of exported workbooks that stand for stored values."""

from kaizhang.core.labels import Label, Labels
from kaizhang.members.models import LedgerEntryType

YES_NO: Labels = {True: Label("是", "Yes"), False: Label("否", "No")}
ARCHIVED: Labels = {True: Label("下架", "Archived"), False: Label("在售", "Active")}

LEDGER_ENTRY_TYPES: Labels = {
    LedgerEntryType.TOPUP: Label("充值", "Top-up"),
    LedgerEntryType.SPEND: Label("消费", "Spend"),
    LedgerEntryType.REFUND: Label("退款", "Refund"),
    LedgerEntryType.DEBT: Label("挂账", "On account"),
    LedgerEntryType.DEBT_SETTLE: Label("还款", "Debt settlement"),
    LedgerEntryType.POINTS: Label("积分", "Points"),
    LedgerEntryType.OPENING: Label("老卡转入", "Opening"),
    LedgerEntryType.BALANCE_RETURN: Label("退余额", "Balance return"),
}
