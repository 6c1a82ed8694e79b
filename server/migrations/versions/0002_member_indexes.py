"""Add the columns and indexes of member search and of the sum of balances"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # One statement copies the table once, and an interrupted upgrade can be run again.
    op.execute("""
        ALTER TABLE members
        ADD name_length BIGINT GENERATED ALWAYS AS (char_length(name)) STORED,
        ADD name_middle VARCHAR(100) GENERATED ALWAYS AS (substr(name, 2, char_length(name) - 2)) STORED,
        ADD has_balance BOOL GENERATED ALWAYS AS (balance_cents > 0) STORED,
        ADD INDEX ix_members_store_id_has_balance_balance_cents (store_id, has_balance, balance_cents),
        ADD INDEX ix_members_store_id_debt_cents (store_id, debt_cents),
        ADD INDEX ix_members_store_id_name_length_name_middle_last_active_at
            (store_id, name_length, name_middle, last_active_at),
        ADD INDEX ix_members_store_id_name_last_active_at (store_id, name, last_active_at),
        ADD INDEX ix_members_store_id_reversed_name_last_active_at (store_id, reversed_name, last_active_at),
        ADD INDEX ix_members_store_id_pinyin_initials_last_active_at (store_id, pinyin_initials, last_active_at),
        DROP INDEX ix_members_store_id_debt_cents_balance_cents,
        DROP INDEX ix_members_store_id_name,
        DROP INDEX ix_members_store_id_reversed_name,
        DROP INDEX ix_members_store_id_pinyin_initials
    """)
