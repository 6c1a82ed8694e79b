from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BINARY, JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.staff.models import Staff

MAX_NOTE_LENGTH = 200


class Shift(Base):
    """A handover: what one staff member took after `started_at`, up to and including `ended_at`."""

    __tablename__ = "shifts"
    __table_args__ = (UniqueConstraint("client_ref", "store_id"), Index(None, "staff_id", "ended_at"))

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff.id"))
    client_ref: Mapped[UUID]
    request_hash: Mapped[bytes] = mapped_column(BINARY(32))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    # A list of `MethodTakingsOutput`.
    takings: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    opening_cash_cents: Mapped[int]
    expected_cash_cents: Mapped[int]
    counted_cash_cents: Mapped[int]
    note: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))

    staff: Mapped[Staff] = relationship(lazy="raise")

    @property
    def staff_name(self) -> str:
        return self.staff.name

    @property
    def difference_cents(self) -> int:
        return self.counted_cash_cents - self.expected_cash_cents
