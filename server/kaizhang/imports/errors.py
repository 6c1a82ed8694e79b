from kaizhang.core.errors import ApiError, InvalidInputError, TooLargeError


class ImportFileError(ApiError):
    """Base class of errors that the parser process sends back to the server process."""

    def __reduce__(self) -> tuple[object, ...]:
        # By default, pickle would call the subclass's constructor with `message` as its only argument.
        return restore_error, (type(self), self.message, self.details)


def restore_error(error_type: type[ImportFileError], message: str, details: dict[str, object]) -> ImportFileError:
    error = error_type.__new__(error_type)
    ApiError.__init__(error, message, details)
    return error


class ImportFileUnreadableError(ImportFileError, InvalidInputError):
    code = "import_file_unreadable"

    def __init__(self, cause: str) -> None:
        super().__init__(f"file is not a readable .xlsx, .xls or CSV file: {cause}")


class ImportFilePasswordProtectedError(ImportFileError, InvalidInputError):
    code = "import_file_password_protected"

    def __init__(self) -> None:
        super().__init__("file is a password-protected workbook")


class ImportFileEmptyError(ImportFileError, InvalidInputError):
    code = "import_file_empty"

    def __init__(self) -> None:
        super().__init__("file has no data row below a header row")


class ImportColumnsMissingError(ImportFileError, InvalidInputError):
    code = "import_columns_missing"

    def __init__(self, missing_fields: list[str], layout: dict[str, object]) -> None:
        message = f"No column of file is mapped to the required fields {missing_fields}; name them in `mapping`"
        super().__init__(message, {"missingFields": missing_fields, "layout": layout})


class ImportMappingInvalidError(ImportFileError, InvalidInputError):
    code = "import_mapping_invalid"

    def __init__(self, field: str, column_index: int) -> None:
        super().__init__(f"mapping has an unknown field or column index: {field!r} = {column_index}")


class ImportRowLimitError(ImportFileError, TooLargeError):
    code = "import_row_limit"

    def __init__(self, limit: int) -> None:
        super().__init__(f"file exceeds the limit of {limit} rows", {"limit": limit})


class ImportMemoryLimitError(TooLargeError):
    code = "import_memory_limit"

    def __init__(self, limit_megabytes: int) -> None:
        super().__init__(f"Reading file exceeds the memory limit of {limit_megabytes} MB")
