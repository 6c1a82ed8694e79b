"""Add the indexes that rank top products"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        ALTER TABLE daily_product_totals
        ADD INDEX ix_daily_product_totals_store_id_business_date_net_cents (store_id, business_date, net_cents),
        ADD INDEX ix_daily_product_totals_product_sums (product_id, business_date, net_cents, qty_thousandths)
    """)
