from kaizhang.core.errors import InvalidInputError, TooLargeError


class ImportFileUnreadableError(InvalidInputError):
    code = "import_file_unreadable"

    def __init__(self, cause: str) -> None:
        super().__init__(f"file is not a readable .xlsx, .xls or CSV file: {cause}")


class ImportFilePasswordProtectedError(InvalidInputError):
    code = "import_file_password_protected"

    def __init__(self) -> None:
        super().__init__("file is a password-protected workbook")


class ImportFileEmptyError(InvalidInputError):
    code = "import_file_empty"

    def __init__(self) -> None:
        super().__init__("file has no data row below a header row")


class ImportColumnsMissingError(InvalidInputError):
    code = "import_columns_missing"

    def __init__(self, missing_fields: list[str], layout: dict[str, object]) -> None:
        message = f"No column of file is mapped to the required fields {missing_fields}; name them in `mapping`"
        super().__init__(message, {"missingFields": missing_fields, "layout": layout})


class ImportMappingInvalidError(InvalidInputError):
    code = "import_mapping_invalid"

    def __init__(self, field: str, column_index: int) -> None:
        super().__init__(f"mapping has an unknown field or column index: {field!r} = {column_index}")


class ImportRowLimitError(TooLargeError):
    code = "import_row_limit"

    def __init__(self, limit: int) -> None:
        super().__init__(f"file exceeds the limit of {limit} rows", {"limit": limit})


class ImportResourceLimitError(TooLargeError):
    code = "import_resource_limit"

    def __init__(self, limit: str) -> None:
        super().__init__(f"Reading file exceeds the limit of {limit}")
