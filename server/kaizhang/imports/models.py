from sqlalchemy import BINARY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from kaizhang.core.models import Base, StoreId


class ImportedFile(Base):
    """The rows already taken from one file, which stay imported even if their records are edited or erased later."""

    __tablename__ = "imported_files"

    store_id: Mapped[StoreId] = mapped_column(primary_key=True)
    content_hash: Mapped[bytes] = mapped_column(BINARY(32), primary_key=True)
    row_numbers: Mapped[list[int]] = mapped_column(JSON)
