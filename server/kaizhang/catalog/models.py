from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.schemas import MAX_NAME_LENGTH

MAX_BARCODE_LENGTH = 64
MAX_UNIT_LENGTH = 16
MAX_REASON_LENGTH = 200
MAX_PLU = 999_999

KILOGRAM_UNIT = "kg"
JIN_UNIT = "斤"
PIECE_UNIT = "件"
WEIGHT_UNITS = (KILOGRAM_UNIT, JIN_UNIT)


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    sort: Mapped[int]


class Product(Base):
    """Archived, never deleted: order lines and stock entries refer to it."""

    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("store_id", "barcode"),
        UniqueConstraint("store_id", "plu"),
        Index(None, "store_id", "version", "id"),
        Index(None, "store_id", "id"),
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
    )

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    pinyin_initials: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    price_cents: Mapped[int]
    cost_cents: Mapped[int | None]
    barcode: Mapped[str | None] = mapped_column(String(MAX_BARCODE_LENGTH))
    # The product code in the labels that a scale prints.
    plu: Mapped[int | None]
    unit: Mapped[str] = mapped_column(String(MAX_UNIT_LENGTH))
    weighed: Mapped[bool] = mapped_column(default=False)
    is_service: Mapped[bool] = mapped_column(default=False)
    # Null while stock is not tracked. Only `stock.py` changes it.
    stock_thousandths: Mapped[int | None]
    low_stock_threshold_thousandths: Mapped[int | None]
    photo_url: Mapped[str | None] = mapped_column(String(200))
    archived: Mapped[bool] = mapped_column(default=False)
    # The store's `catalog_version` at the last change of this row.
    version: Mapped[int]


class StockEntryType(StrEnum):
    INITIAL = auto()
    SALE = auto()
    REFUND = auto()
    RECEIPT = auto()
    COUNT = auto()
    WASTE = auto()
    TRACKING_STOPPED = auto()


class StockEntry(Base):
    """Append-only. The changes of a product sum to its stock, or to 0 while it is not tracked."""

    __tablename__ = "stock_entries"
    __table_args__ = (Index(None, "product_id", "id"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    type: Mapped[StockEntryType]
    change_thousandths: Mapped[int]
    # The stock after this entry.
    stock_thousandths: Mapped[int]
    unit_cost_cents: Mapped[int | None]
    reason: Mapped[str | None] = mapped_column(String(MAX_REASON_LENGTH))
    order_id: Mapped[UUID | None]
    # Null when a job completed the order or the refund.
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    created_at: Mapped[datetime]
