"""Record when a store was deleted"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("ALTER TABLE stores ADD deleted_at DATETIME(6), ADD INDEX ix_stores_deleted_at (deleted_at)")
