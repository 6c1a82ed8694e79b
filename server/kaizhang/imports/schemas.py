from typing import Annotated
from uuid import UUID

from pydantic import Field, Json, WithJsonSchema

from kaizhang.core.schemas import InputModel, OutputModel, QuantityOutput
from kaizhang.imports.cells import RowErrorCode

ColumnMapping = Annotated[Json[dict[str, int]], WithJsonSchema({"type": "string"})]


class ImportQuery(InputModel):
    dry_run: bool = False
    mapping: ColumnMapping | None = Field(
        None, description="A JSON object from field name to 0-based column index. Replaces the match by header names."
    )
    client_ref: UUID | None = None


class ImportColumn(OutputModel):
    header: str
    samples: list[str]


class ImportLayout(OutputModel):
    sheet_name: str | None
    header_row: int
    columns: list[ImportColumn]
    mapping: dict[str, int]


class ImportRowError(OutputModel):
    row: int
    column: str = Field(description="The column's header in the file.")
    field: str
    code: RowErrorCode
    value: str


class ImportSummary(OutputModel):
    """The control totals of the subclasses cover the accepted rows."""

    layout: ImportLayout
    row_count: int = Field(description="Data rows in the file: accepted, already in the store, or invalid.")
    accepted_row_count: int
    existing_row_count: int
    invalid_row_count: int
    error_count: int
    errors: list[ImportRowError] = Field(description="The first errors; those of invalid rows come first.")


class ProductImportOutput(ImportSummary):
    category_count: int
    total_price_cents: int
    total_stock_thousandths: QuantityOutput = Field(alias="totalStock")


class MemberImportOutput(ImportSummary):
    total_balance_cents: int
    total_bonus_cents: int
    total_debt_cents: int
    total_points: int


class AcceptedRows(OutputModel):
    """What is stored for a `clientRef`. The full result quotes cells, which can hold personal data."""

    row_numbers: list[int]
