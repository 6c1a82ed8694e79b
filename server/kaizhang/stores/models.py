from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey
from kaizhang.core.schemas import MAX_NAME_LENGTH


class Industry(StrEnum):
    RETAIL = auto()
    CONVENIENCE = auto()
    RESTAURANT = auto()
    SALON = auto()
    PRODUCE = auto()
    AUTO = auto()


class Edition(StrEnum):
    STANDARD = auto()
    INDUSTRY = auto()


class ScaleLabelLayout(StrEnum):
    """The digits of a label scale's barcode: F prefix, W product code, E amount, N weight, C check digit."""

    WEIGHT = "FFWWWWWNNNNNC"
    AMOUNT = "FFWWWWWEEEEEC"
    AMOUNT_THEN_WEIGHT = "FFWWWWWEEEEENNNNNC"
    WEIGHT_THEN_AMOUNT = "FFWWWWWNNNNNEEEEEC"
    LONG_CODE_WEIGHT = "FWWWWWWNNNNNC"
    LONG_CODE_AMOUNT = "FWWWWWWEEEEEC"
    LONG_CODE_AMOUNT_THEN_WEIGHT = "FWWWWWWEEEEENNNNNC"
    LONG_CODE_WEIGHT_THEN_AMOUNT = "FWWWWWWNNNNNEEEEEC"


class Store(Base):
    __tablename__ = "stores"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    industry: Mapped[Industry]
    edition: Mapped[Edition]
    points_per_yuan_thousandths: Mapped[int] = mapped_column(default=1000)
    receipt_header: Mapped[str] = mapped_column(String(200), default="")
    receipt_footer: Mapped[str] = mapped_column(String(200), default="")
    prepayment_terms: Mapped[str] = mapped_column(String(1000), default="")
    auto_print: Mapped[bool] = mapped_column(default=True)
    # Null until the owner chooses: a label's digits do not say whether they are a weight or an amount.
    scale_label_layout: Mapped[ScaleLabelLayout | None]
    scale_label_prefix: Mapped[str] = mapped_column(String(2), default="2")
    external_payments_enabled: Mapped[bool] = mapped_column(default=False)
    report_email: Mapped[str | None] = mapped_column(String(254))
    catalog_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # Once set, no transaction opens on the store, and `account_deletion/jobs.py` removes its rows.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True, deferred=True)
