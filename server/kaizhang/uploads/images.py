import io
import multiprocessing
from functools import partial

from PIL import Image, ImageOps

from kaizhang.core.child_processes import ResourceLimitError, ResourceLimits, run_in_child_process
from kaizhang.uploads.errors import NotAnImageError, PhotoResourceLimitError, TooManyPixelsError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP", "AVIF")
MAX_MEGAPIXELS = 50
MAX_EDGE_PIXELS = 800
WEBP_QUALITY = 82
# Decoding 50 megapixels takes 400 MB for a PNG and 800 MB for a WebP.
DECODER_LIMITS = ResourceLimits(memory_megabytes=1024, timeout_seconds=30)


def convert_photo_in_child_process(content: bytes) -> bytes:
    try:
        # A new interpreter imports little more than Pillow, and no process stays resident between photos.
        return run_in_child_process(
            partial(convert_photo, content), multiprocessing.get_context("spawn"), DECODER_LIMITS
        )
    except ResourceLimitError as error:
        raise PhotoResourceLimitError(str(error)) from error


def convert_photo(content: bytes) -> bytes:
    """Return an upright WebP image of at most MAX_EDGE_PIXELS a side, without metadata such as the GPS position."""
    try:
        with Image.open(io.BytesIO(content), formats=INPUT_FORMATS) as original:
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
