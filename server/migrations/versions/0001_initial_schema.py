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
        "campaigns",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("topup_bonus", "discount", name="campaignkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("params", sa.JSON(), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_campaigns_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_campaigns_store_id_ends_at"), "campaigns", ["store_id", "ends_at"], unique=False)
    op.create_table(
        "card_plans",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum("stored_value", "discount", "visit", name="cardplantype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("bonus_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_pct", sa.BigInteger(), nullable=True),
        sa.Column("visits", sa.BigInteger(), nullable=True),
        sa.Column("service_product_ids", sa.JSON(), nullable=False),
        sa.Column("valid_days", sa.BigInteger(), nullable=True),
        sa.Column("retired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_card_plans_store_id")),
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
        "coupons",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("amount_off", "percent_off", name="couponkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("min_spend_cents", sa.BigInteger(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("total_qty", sa.BigInteger(), nullable=False),
        sa.Column("points_cost", sa.BigInteger(), nullable=True),
        sa.Column("stopped", sa.Boolean(), nullable=False),
        sa.Column("issued_count", sa.BigInteger(), nullable=False),
        sa.Column("redeemed_count", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("issued_count <= total_qty", name=op.f("ck_coupons_issued_within_total")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_coupons_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "daily_product_totals",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column("qty_thousandths", sa.BigInteger(), nullable=False),
        sa.Column("net_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_daily_product_totals_store_id")),
        sa.PrimaryKeyConstraint("store_id", "business_date", "product_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "daily_totals",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "revenue",
                "hourly_revenue",
                "clerk_revenue",
                "clerk_order_count",
                "clerk_external",
                "service_value",
                "service_qty",
                "received",
                "refund",
                "discount",
                "coupon_count",
                "coupon_discount",
                "topup",
                "topup_bonus",
                "bonus_spend",
                "settlement",
                "balance_payout",
                "cost",
                "uncosted_line_count",
                name="metric",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("dimension", sa.String(length=36), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_daily_totals_store_id")),
        sa.PrimaryKeyConstraint("store_id", "business_date", "metric", "dimension"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "members",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("pinyin_initials", sa.String(length=100), nullable=False),
        sa.Column("phone", sa.String(length=11), nullable=True),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("code", sa.String(length=8), nullable=False),
        sa.Column("card_number", sa.String(length=32), nullable=True),
        sa.Column("licence_plate", sa.String(length=16), nullable=True),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("bonus_cents", sa.BigInteger(), nullable=False),
        sa.Column("debt_cents", sa.BigInteger(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("joined_on", sa.Date(), nullable=True),
        sa.Column("last_visit_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("erased_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reversed_name", sa.String(length=100), sa.Computed("reverse(name)", persisted=True), nullable=True),
        sa.Column("reversed_phone", sa.String(length=11), sa.Computed("reverse(phone)", persisted=True), nullable=True),
        sa.Column(
            "reversed_licence_plate",
            sa.String(length=16),
            sa.Computed("reverse(licence_plate)", persisted=True),
            nullable=True,
        ),
        sa.Column("birth_month", sa.BigInteger(), sa.Computed("month(birthday)", persisted=True), nullable=True),
        sa.Column(
            "last_active_at",
            mysql.DATETIME(fsp=6),
            sa.Computed("coalesce(last_visit_at, created_at)", persisted=True),
            nullable=True,
        ),
        sa.CheckConstraint(
            "bonus_cents >= 0 AND bonus_cents <= balance_cents", name=op.f("ck_members_bonus_within_balance")
        ),
        sa.CheckConstraint("debt_cents >= 0", name=op.f("ck_members_debt_not_negative")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_members_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "card_number", name=op.f("uq_members_store_id_card_number")),
        sa.UniqueConstraint("store_id", "code", name=op.f("uq_members_store_id_code")),
        sa.UniqueConstraint("store_id", "reversed_phone", name=op.f("uq_members_store_id_reversed_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_members_store_id_birth_month_last_active_at"),
        "members",
        ["store_id", "birth_month", "last_active_at"],
        unique=False,
    )
    op.create_index(op.f("ix_members_store_id_debt_cents"), "members", ["store_id", "debt_cents"], unique=False)
    op.create_index(
        op.f("ix_members_store_id_erased_at_last_active_at"),
        "members",
        ["store_id", "erased_at", "last_active_at"],
        unique=False,
    )
    op.create_index(op.f("ix_members_store_id_joined_on"), "members", ["store_id", "joined_on"], unique=False)
    op.create_index(op.f("ix_members_store_id_name"), "members", ["store_id", "name"], unique=False)
    op.create_index(
        op.f("ix_members_store_id_pinyin_initials"), "members", ["store_id", "pinyin_initials"], unique=False
    )
    op.create_index(
        op.f("ix_members_store_id_reversed_licence_plate"),
        "members",
        ["store_id", "reversed_licence_plate"],
        unique=False,
    )
    op.create_index(op.f("ix_members_store_id_reversed_name"), "members", ["store_id", "reversed_name"], unique=False)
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
        "balance_returns",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("staff_id", sa.BINARY(16), nullable=False),
        sa.Column("number", sa.String(length=8), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("bonus_cents", sa.BigInteger(), nullable=False),
        sa.Column("payout_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "method", sa.Enum("cash", "external", name="payoutmethod", native_enum=False, length=32), nullable=False
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_balance_returns_member_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_balance_returns_staff_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_balance_returns_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_balance_returns_store_id_created_at"), "balance_returns", ["store_id", "created_at"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("staff_id", sa.BINARY(16), nullable=True),
        sa.Column("order_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "spend",
                "refund",
                "debt",
                "debt_settle",
                "points",
                "opening",
                "balance_return",
                name="ledgerentrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("balance_delta_cents", sa.BigInteger(), nullable=False),
        sa.Column("bonus_delta_cents", sa.BigInteger(), nullable=False),
        sa.Column("debt_delta_cents", sa.BigInteger(), nullable=False),
        sa.Column("points_delta", sa.BigInteger(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("bonus_cents", sa.BigInteger(), nullable=False),
        sa.Column("debt_cents", sa.BigInteger(), nullable=False),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("payment_method", sa.String(length=32), nullable=True),
        sa.Column("reason", sa.String(length=200), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_ledger_entries_member_id")),
        sa.ForeignKeyConstraint(["staff_id"], ["staff.id"], name=op.f("fk_ledger_entries_staff_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_ledger_entries_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "member_cards",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("plan_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "type",
            sa.Enum("stored_value", "discount", "visit", name="cardplantype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("discount_pct", sa.BigInteger(), nullable=True),
        sa.Column("visits", sa.BigInteger(), nullable=True),
        sa.Column("remaining_visits", sa.BigInteger(), nullable=True),
        sa.Column("service_product_ids", sa.JSON(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("remaining_visits >= 0", name=op.f("ck_member_cards_visits_not_negative")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_member_cards_member_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["card_plans.id"], name=op.f("fk_member_cards_plan_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_member_cards_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "member_coupons",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("coupon_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("redeemed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("redeemed_order_id", sa.BINARY(16), nullable=True),
        sa.Column("redeemed_order_number", sa.String(length=8), nullable=True),
        sa.Column("redeemed_order_total_cents", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["coupon_id"], ["coupons.id"], name=op.f("fk_member_coupons_coupon_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_member_coupons_member_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_member_coupons_store_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_member_coupons_coupon_id_redeemed_at"), "member_coupons", ["coupon_id", "redeemed_at"], unique=False
    )
    op.create_index(
        op.f("ix_member_coupons_store_id_redeemed_at"), "member_coupons", ["store_id", "redeemed_at"], unique=False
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
