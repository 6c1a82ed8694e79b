from uuid import UUID

from sqlalchemy import func, select

from kaizhang.core.labels import Label
from kaizhang.exports.labels import LEDGER_ENTRY_TYPES
from kaizhang.exports.schemas import PeriodExportQuery
from kaizhang.exports.workbooks import DATE, INTEGER, LONG_TEXT, TIMESTAMP, YUAN, Column, Sheet
from kaizhang.members.models import LedgerEntry, Member, MemberCard
from kaizhang.orders.models import Order
from kaizhang.staff.models import Staff

IDENTITY_COLUMNS = [
    Column(Label("姓名", "Name"), Member.name),
    Column(Label("手机号", "Phone"), Member.phone),
    Column(Label("会员码", "Member code"), Member.code),
]
MEMBER_COLUMNS = [
    *IDENTITY_COLUMNS,
    # After an import into another store, the code that the customer already has still finds the member.
    Column(Label("卡号", "Card number"), func.coalesce(Member.card_number, Member.code)),
    Column(Label("余额(元)", "Balance (CNY)"), Member.balance_cents, YUAN),
    Column(Label("其中赠送(元)", "Of which bonus (CNY)"), Member.bonus_cents, YUAN),
    Column(Label("欠款(元)", "Debt (CNY)"), Member.debt_cents, YUAN),
    Column(Label("积分", "Points"), Member.points, INTEGER),
    Column(Label("生日", "Birthday"), Member.birthday, DATE),
    Column(Label("车牌号", "Licence plate"), Member.licence_plate),
    Column(Label("加入时间", "Joined"), Member.created_at, TIMESTAMP),
]
CARD_COLUMNS = [
    *IDENTITY_COLUMNS,
    Column(Label("卡名称", "Card"), MemberCard.name, LONG_TEXT),
    Column(Label("售价(元)", "Price (CNY)"), MemberCard.price_cents, YUAN),
    Column(Label("优惠比例(%)", "Discount (% off)"), MemberCard.discount_pct, INTEGER),
    Column(Label("总次数", "Visits"), MemberCard.visits, INTEGER),
    Column(Label("剩余次数", "Remaining visits"), MemberCard.remaining_visits, INTEGER),
    Column(Label("有效期至", "Valid until"), MemberCard.expires_at, DATE),
]
LEDGER_COLUMNS = [
    Column(Label("时间", "Time"), LedgerEntry.created_at, TIMESTAMP),
    *IDENTITY_COLUMNS,
    Column(Label("类型", "Type"), LedgerEntry.type, value_labels=LEDGER_ENTRY_TYPES),
    Column(Label("余额变动(元)", "Balance change (CNY)"), LedgerEntry.balance_delta_cents, YUAN),
    Column(Label("其中赠送变动(元)", "Bonus change (CNY)"), LedgerEntry.bonus_delta_cents, YUAN),
    Column(Label("欠款变动(元)", "Debt change (CNY)"), LedgerEntry.debt_delta_cents, YUAN),
    Column(Label("积分变动", "Points change"), LedgerEntry.points_delta, INTEGER),
    Column(Label("变动后余额(元)", "Balance after (CNY)"), LedgerEntry.balance_cents, YUAN),
    Column(Label("变动后欠款(元)", "Debt after (CNY)"), LedgerEntry.debt_cents, YUAN),
    Column(Label("变动后积分", "Points after"), LedgerEntry.points, INTEGER),
    Column(Label("订单号", "Order"), Order.number),
    Column(Label("经手人", "Staff"), Staff.name),
    Column(Label("原因", "Reason"), LedgerEntry.reason, LONG_TEXT),
]


def build_member_sheets(store_id: UUID) -> list[Sheet]:
    members = select(Member).where(Member.store_id == store_id, Member.erased_at.is_(None)).order_by(Member.id)
    cards = members.join(MemberCard).where(~MemberCard.cancelled).order_by(MemberCard.id)
    return [
        Sheet(Label("会员", "Members"), MEMBER_COLUMNS, members),
        Sheet(Label("次卡和折扣卡", "Cards"), CARD_COLUMNS, cards),
    ]


def build_ledger_sheets(store_id: UUID, query: PeriodExportQuery) -> list[Sheet]:
    entries = (
        select(LedgerEntry)
        .join(LedgerEntry.member)
        .outerjoin(LedgerEntry.staff)
        .outerjoin(Order, Order.id == LedgerEntry.order_id)
        .where(LedgerEntry.store_id == store_id, *query.build_conditions(LedgerEntry.created_at))
        .order_by(LedgerEntry.id)
    )
    return [Sheet(Label("会员流水", "Member ledger"), LEDGER_COLUMNS, entries)]
