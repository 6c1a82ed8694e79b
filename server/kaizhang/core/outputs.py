from typing import TypeVar

from kaizhang.core.schemas import OutputModel

Output = TypeVar("Output", bound=OutputModel)


def build_output(output_type: type[Output], row: object, **computed_fields: object) -> Output:
    """Like `output_type.model_validate(row)`, for an output with fields that `row` cannot compute by itself."""
    row_fields = {name: getattr(row, name) for name in output_type.model_fields if name not in computed_fields}
    return output_type.model_validate(row_fields | computed_fields)
