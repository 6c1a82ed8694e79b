from datetime import datetime
from typing import Any

from sqlalchemy import BINARY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, PrimaryKey, StoreId


class CompletedRequest(Base):
    """The result of a write that has no row of its own to hold its `clientRef`."""

    __tablename__ = "completed_requests"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    client_ref: Mapped[PrimaryKey]
    request_hash: Mapped[bytes] = mapped_column(BINARY(32))
    result: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[datetime]
