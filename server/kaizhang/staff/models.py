from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey, StoreId
from kaizhang.core.schemas import MAX_NAME_LENGTH


class Role(StrEnum):
    OWNER = auto()
    CLERK = auto()


class Permission(StrEnum):
    REFUND = "refund"
    EDIT_PRICE = "editPrice"
    VIEW_REPORTS = "viewReports"
    ADJUST_POINTS = "adjustPoints"


class Staff(Base):
    __tablename__ = "staff"
    __table_args__ = (UniqueConstraint("phone", "store_id"),)

    id: Mapped[PrimaryKey]
    store_id: Mapped[StoreId]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # Null once a clerk has deleted their account. The row stays, because orders refer to it.
    phone: Mapped[str | None] = mapped_column(String(11))
    # Equals `phone` while active and is null otherwise, so that a phone is active in one store at a time.
    active_phone: Mapped[str | None] = mapped_column(String(11), unique=True)
    role: Mapped[Role]
    permissions: Mapped[list[str]] = mapped_column(JSON)
    created_at: Mapped[datetime]

    @property
    def active(self) -> bool:
        return self.active_phone is not None

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER

    def has_permission(self, permission: Permission) -> bool:
        return self.is_owner or permission in self.permissions
