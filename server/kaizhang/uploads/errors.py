from kaizhang.core.errors import InvalidInputError, TooLargeError


class NotAnImageError(InvalidInputError):
    code = "not_an_image"

    def __init__(self, formats: tuple[str, ...]) -> None:
        super().__init__(f"file is not a complete image in one of these formats: {', '.join(formats)}")


class TooManyPixelsError(TooLargeError):
    code = "too_many_pixels"

    def __init__(self, limit_megapixels: int) -> None:
        message = f"The image exceeds the limit of {limit_megapixels} megapixels"
        super().__init__(message, {"limitMegapixels": limit_megapixels})


class PhotoResourceLimitError(TooLargeError):
    code = "photo_resource_limit"

    def __init__(self, limit: str) -> None:
        super().__init__(f"Decoding the image exceeds the limit of {limit}")
