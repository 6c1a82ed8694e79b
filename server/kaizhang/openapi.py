"""Prints the OpenAPI description: `python -m kaizhang.openapi`."""

import json
import sys
from typing import Any

from kaizhang.app import create_api
from kaizhang.core.errors import ApiError


def _collect_error_codes(error_type: type[ApiError]) -> set[str]:
    own_codes = {error_type.code} if "code" in vars(error_type) else set()
    return own_codes.union(*map(_collect_error_codes, error_type.__subclasses__()))


def build_description() -> dict[str, Any]:
    description = create_api().openapi()
    # The app's tests require a translation for each of these.
    description["x-error-codes"] = sorted(_collect_error_codes(ApiError))
    return description


if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_description(), indent=2) + "\n")
