"""Base models and field types of request and response bodies. The input limits are declared here."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from kaizhang.core.quantities import format_thousandths, parse_thousandths
from kaizhang.core.text import normalize_phone

MAX_AMOUNT_CENTS = 100_000_000
MAX_QUANTITY_THOUSANDTHS = 99_999_999
MAX_NAME_LENGTH = 100


class InputModel(BaseModel):
    """A request body or a set of query parameters."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True)


class PatchModel(InputModel):
    """A partial update. Declare fields as `T | None = None`; `get_changes` decides what null means."""

    def get_changes(self, nullable_fields: frozenset[str] = frozenset()) -> dict[str, Any]:
        """Return the fields that were sent. Null clears one of `nullable_fields` and leaves any other unchanged."""
        sent_values = {name: getattr(self, name) for name in self.model_fields_set}
        return {name: value for name, value in sent_values.items() if value is not None or name in nullable_fields}


class OutputModel(BaseModel):
    """A response body, built by keyword or with `model_validate(row)`."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorOutput(OutputModel):
    code: str
    message: str
    details: dict[str, Any]


def _parse_quantity(text: object) -> int:
    thousandths = parse_thousandths(text)
    if abs(thousandths) > MAX_QUANTITY_THOUSANDTHS:
        raise ValueError(f"must be at most {format_thousandths(MAX_QUANTITY_THOUSANDTHS)}")
    return thousandths


def _check_positive(thousandths: int) -> int:
    if thousandths <= 0:
        raise ValueError("must be greater than 0")
    return thousandths


def _read_output_quantity(value: object) -> int:
    """Accept a column's thousandths, or the string of a stored response."""
    return value if isinstance(value, int) else parse_thousandths(value)


DECIMAL_STRING_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]{1,12}(\.[0-9]{1,3})?$"})

Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
PositiveCents = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_CENTS)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Phone = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_phone)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))]

# Quantities are decimal strings in JSON and integer thousandths in Python: `qty_thousandths: ... = Field(alias="qty")`.
SignedQuantity = Annotated[
    int, BeforeValidator(_parse_quantity), PlainSerializer(format_thousandths), DECIMAL_STRING_SCHEMA
]
Quantity = Annotated[SignedQuantity, AfterValidator(_check_positive)]
QuantityOutput = Annotated[
    int, BeforeValidator(_read_output_quantity), PlainSerializer(format_thousandths), DECIMAL_STRING_SCHEMA
]
