from sqlalchemy import func, or_, select, true

from kaizhang.access.transactions import StaffTransaction
from kaizhang.account_deletion.schemas import DeletionPreviewOutput
from kaizhang.members.models import Member, MemberCard


def build_deletion_preview(transaction: StaffTransaction) -> DeletionPreviewOutput:
    if not transaction.staff.is_owner:
        return DeletionPreviewOutput(deletes_store=False)
    members = select().where(Member.store_id == transaction.store.id)
    balance_cents, funded_member_count = transaction.session.execute(
        members.where(Member.has_balance == true()).add_columns(func.sum(Member.balance_cents), func.count())
    ).one()
    debt_cents = transaction.session.scalar(
        members.where(Member.debt_cents > 0).add_columns(func.sum(Member.debt_cents))
    )
    remaining_visit_count = transaction.session.scalar(
        select(func.sum(MemberCard.remaining_visits))
        .join(Member)
        .where(
            MemberCard.store_id == transaction.store.id,
            Member.erased_at.is_(None),
            ~MemberCard.cancelled,
            or_(MemberCard.expires_at.is_(None), MemberCard.expires_at >= transaction.today),
        )
    )
    return DeletionPreviewOutput(
        deletes_store=True,
        outstanding_balance_cents=balance_cents or 0,
        funded_member_count=funded_member_count,
        outstanding_debt_cents=debt_cents or 0,
        remaining_visit_count=remaining_visit_count or 0,
    )
