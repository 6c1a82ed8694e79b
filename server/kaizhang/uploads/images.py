import io
from typing import BinaryIO

from PIL import Image, ImageOps

from kaizhang.uploads.errors import NotAnImageError, TooManyPixelsError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP", "AVIF")
MAX_MEGAPIXELS = 50
MAX_EDGE_PIXELS = 800
WEBP_QUALITY = 82


def convert_photo(file: BinaryIO) -> bytes:
    """Return an upright WebP image of at most MAX_EDGE_PIXELS a side, without metadata such as the GPS position."""
    try:
        with Image.open(file, formats=INPUT_FORMATS) as original:
            if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError(MAX_MEGAPIXELS)
            original.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            photo = ImageOps.exif_transpose(original).convert("RGBA" if original.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(MAX_MEGAPIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow's decoders raise all three for corrupt data.
        raise NotAnImageError(INPUT_FORMATS) from error
    photo.info.clear()
    output = io.BytesIO()
    photo.save(output, "WEBP", quality=WEBP_QUALITY)
    return output.getvalue()
