"""The declarative base and the column types that all tables share."""

import enum
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, ClassVar
from uuid import UUID

from sqlalchemy import BINARY, BigInteger, Dialect, Enum, ForeignKey, MetaData, Table, TypeDecorator, event
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.sql.schema import ScalarElementColumnDefault
from uuid_utils.compat import uuid7


def generate_id() -> UUID:
    """Return a time-ordered id. Pass it to the constructor: SQLAlchemy batches only rows whose ids are known."""
    return uuid7()


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    @property
    def python_type(self) -> type[UUID]:
        return UUID

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class UtcDateTime(TypeDecorator[datetime]):
    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        UUID: BinaryUuid,
        datetime: UtcDateTime,
        int: BigInteger,
        enum.Enum: Enum(
            enum.Enum, native_enum=False, length=32, values_callable=lambda members: [each.value for each in members]
        ),
    }


@event.listens_for(Base, "init", propagate=True)
def _apply_column_defaults(instance: Base, _arguments: object, values: dict[str, object]) -> None:
    """SQLAlchemy would leave these attributes None until a flush."""
    for name, default in _get_column_defaults(type(instance)).items():
        values.setdefault(name, default)


@cache
def _get_column_defaults(model: type[Base]) -> dict[str, object]:
    columns = model.__table__.columns
    return {
        column.key: column.default.arg for column in columns if isinstance(column.default, ScalarElementColumnDefault)
    }


@event.listens_for(Table, "after_parent_attach")
def _set_character_set(table: Table, metadata: MetaData) -> None:
    """Server defaults differ, and utf8mb3 rejects names such as 𠮷. MySQL and MariaDB both have this collation."""
    if metadata is Base.metadata:
        table.dialect_kwargs["mysql_charset"] = "utf8mb4"
        table.dialect_kwargs["mysql_collate"] = "utf8mb4_unicode_520_ci"


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True)]
StoreId = Annotated[UUID, mapped_column(ForeignKey("stores.id"))]
