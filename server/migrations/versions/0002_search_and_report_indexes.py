"""Add the indexes of member search and of top products"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "members", sa.Column("name_length", sa.BigInteger(), sa.Computed("char_length(name)", persisted=True))
    )
    name_middle = sa.Computed("substr(name, 2, char_length(name) - 2)", persisted=True)
    op.add_column("members", sa.Column("name_middle", sa.String(100), name_middle))
    op.create_index(
        "ix_members_store_id_name_length_name_middle_last_active_at",
        "members",
        ["store_id", "name_length", "name_middle", "last_active_at"],
    )
    for column in ("name", "reversed_name", "pinyin_initials"):
        op.create_index(
            f"ix_members_store_id_{column}_last_active_at", "members", ["store_id", column, "last_active_at"]
        )
        op.drop_index(f"ix_members_store_id_{column}", "members")

    op.create_index(
        "ix_daily_product_totals_store_id_business_date_net_cents",
        "daily_product_totals",
        ["store_id", "business_date", "net_cents"],
    )
    op.create_index(
        "ix_daily_product_totals_product_sums",
        "daily_product_totals",
        ["product_id", "business_date", "net_cents", "qty_thousandths"],
    )
