"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sms_codes",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("phone", sa.String(length=11), nullable=False),
        sa.Column("client_address", sa.String(length=64), nullable=False),
        sa.Column("code_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_sms_codes_client_address_created_at"), "sms_codes", ["client_address", "created_at"], unique=False
    )
    op.create_index(op.f("ix_sms_codes_created_at"), "sms_codes", ["created_at"], unique=False)
    op.create_index(op.f("ix_sms_codes_phone_created_at"), "sms_codes", ["phone", "created_at"], unique=False)
    op.create_table(
        "sms_limit_locks",
        sa.Column("subject", sa.String(length=64), nullable=False),
        sa.Column("locked_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("subject"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column(
            "industry",
            sa.Enum(
                "retail",
                "convenience",
                "restaurant",
                "salon",
                "produce",
                "auto",
                name="industry",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "edition", sa.Enum("standard", "industry", name="edition", native_enum=False, length=32), nullable=False
        ),
        sa.Column("points_per_yuan_thousandths", sa.BigInteger(), nullable=False),
        sa.Column("receipt_header", sa.String(length=200), nullable=False),
        sa.Column("receipt_footer", sa.String(length=200), nullable=False),
        sa.Column("prepayment_terms", sa.String(length=1000), nullable=False),
        sa.Column("auto_print", sa.Boolean(), nullable=False),
        sa.Column(
            "scale_label_layout",
            sa.Enum(
                "FFWWWWWNNNNNC",
                "FFWWWWWEEEEEC",
                "FFWWWWWEEEEENNNNNC",
                "FFWWWWWNNNNNEEEEEC",
                "FWWWWWWNNNNNC",
                "FWWWWWWEEEEEC",
                "FWWWWWWEEEEENNNNNC",
                "FWWWWWWNNNNNEEEEEC",
                name="scalelabellayout",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("scale_label_prefix", sa.String(length=2), nullable=False),
        sa.Column("external_payments_enabled", sa.Boolean(), nullable=False),
        sa.Column("report_email", sa.String(length=254), nullable=True),
        sa.Column("catalog_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("sort", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_categories_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "completed_requests",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("client_ref", sa.BINARY(16), nullable=False),
        sa.Column("request_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("result", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_completed_requests_store_id")),
        sa.PrimaryKeyConstraint("store_id", "client_ref"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "staff",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("phone", sa.String(length=11), nullable=True),
        sa.Column("active_phone", sa.String(length=11), nullable=True),
        sa.Column("role", sa.Enum("owner", "clerk", name="role", native_enum=False, length=32), nullable=False),
        sa.Column("permissions", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_staff_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("active_phone", name=op.f("uq_staff_active_phone")),
        sa.UniqueConstraint("store_id", "phone", name=op.f("uq_staff_store_id_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("category_id", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("pinyin_initials", sa.String(length=100), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("cost_cents", sa.BigInteger(), nullable=True),
        sa.Column("barcode", sa.String(length=64), nullable=True),
        sa.Column("plu", sa.BigInteger(), nullable=True),
        sa.Column("unit", sa.String(length=16), nullable=False),
        sa.Column("weighed", sa.Boolean(), nullable=False),
        sa.Column("is_service", sa.Boolean(), nullable=False),
        sa.Column("stock_thousandths", sa.BigInteger(), nullable=True),
        sa.Column("low_stock_threshold_thousandths", sa.BigInteger(), nullable=True),
        sa.Column("photo_url", sa.String(length=200), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_products_price_not_negative")),
        sa.ForeignKeyConstraint(["category_id"], ["categories.id"], name=op.f("fk_products_category_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_products_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "barcode", name=op.f("uq_products_store_id_barcode")),
        sa.UniqueConstraint("store_id", "plu", name=op.f("uq_products_store_id_plu")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_products_store_id_id"), "products", ["store_id", "id"], unique=False)
    op.create_index(op.f("ix_products_store_id_version_id"), "products", ["store_id", "version", "id"], unique=False)
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("phone", sa.String(length=11), nullable=False),
        sa.Column("staff_id", sa.BINARY(16), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_sign_ins_staff_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_sign_ins_expires_at"), "sign_ins", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sign_ins_phone"), "sign_ins", ["phone"], unique=False)
    op.create_table(
        "stock_entries",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "initial",
                "sale",
                "refund",
                "receipt",
                "count",
                "waste",
                "tracking_stopped",
                name="stockentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("change_thousandths", sa.BigInteger(), nullable=False),
        sa.Column("stock_thousandths", sa.BigInteger(), nullable=False),
        sa.Column("unit_cost_cents", sa.BigInteger(), nullable=True),
        sa.Column("reason", sa.String(length=200), nullable=True),
        sa.Column("order_id", sa.BINARY(16), nullable=True),
        sa.Column("staff_id", sa.BINARY(16), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_stock_entries_product_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_stock_entries_staff_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_entries_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_stock_entries_product_id_id"), "stock_entries", ["product_id", "id"], unique=False)
