from collections.abc import Iterator, Mapping
from dataclasses import dataclass


@dataclass(frozen=True)
class Discrepancy:
    subject: str
    field: str
    stored: object
    expected: object

    def __str__(self) -> str:
        return f"{self.subject}: {self.field} is {self.stored}, expected {self.expected}"


def compare_fields(subject: str, values_by_field: Mapping[str, tuple[object, object]]) -> Iterator[Discrepancy]:
    """`values_by_field` maps each field to its stored and its expected value."""
    for field, (stored, expected) in values_by_field.items():
        if stored != expected:
            yield Discrepancy(subject, field, stored, expected)
