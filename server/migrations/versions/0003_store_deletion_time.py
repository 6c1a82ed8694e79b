"""Record when a store was deleted"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("stores", sa.Column("deleted_at", mysql.DATETIME(fsp=6)))
    op.create_index("ix_stores_deleted_at", "stores", ["deleted_at"])
