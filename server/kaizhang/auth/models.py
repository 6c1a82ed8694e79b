from datetime import datetime
from uuid import UUID

from sqlalchemy import BINARY, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey


class SignIn(Base):
    """One phone's signed-in state. A token is valid only while its row exists."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(String(11), index=True)
    # Null until a new number has set up its store.
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.id"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SmsCode(Base):
    __tablename__ = "sms_codes"
    __table_args__ = (Index(None, "phone", "created_at"), Index(None, "client_address", "created_at"))

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(String(11))
    client_address: Mapped[str] = mapped_column(String(64))
    code_hash: Mapped[bytes] = mapped_column(BINARY(32))
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)


class SmsLimitLock(Base):
    """A row to lock while a phone's or an address's codes are counted."""

    __tablename__ = "sms_limit_locks"

    subject: Mapped[str] = mapped_column(String(64), primary_key=True)
    locked_at: Mapped[datetime]
