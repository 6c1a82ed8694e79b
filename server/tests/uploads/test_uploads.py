import io

import pytest
from PIL import ExifTags, Image

from tests.support.api_client import get_error
from tests.support.catalog import create_product
from tests.support.images import encode_image


def post_photo(client, content):
    return client.request("POST", "/uploads", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_and_download(owner, content):
    return Image.open(io.BytesIO(owner.http.get(post_photo(owner, content).json()["url"]).content))


def test_photo_is_resized_to_800_pixels(owner):
    assert upload_and_download(owner, encode_image((4000, 3000))).size == (800, 600)


def test_exif_orientation_is_applied(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_download(owner, encode_image((1600, 1200), exif=exif)).size == (600, 800)


def test_metadata_is_removed(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "店主"

    assert dict(upload_and_download(owner, encode_image((100, 100), exif=exif)).getexif()) == {}


def test_transparency_is_kept(owner):
    assert upload_and_download(owner, encode_image((100, 100), "PNG", "RGBA")).getpixel((0, 0))[3] == 0


def test_uploaded_url_is_accepted_as_a_product_photo(owner):
    url = post_photo(owner, encode_image((100, 100))).json()["url"]

    assert create_product(owner, photoUrl=url)["photoUrl"] == url


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", encode_image((900, 900))[:1000]], ids=["empty", "pdf", "truncated"]
)
def test_file_that_is_not_a_complete_image_is_refused(owner, content):
    assert get_error(post_photo(owner, content)) == (422, "not_an_image")


@pytest.mark.parametrize("size", [(7100, 7100), (14000, 14000)])
def test_image_above_50_megapixels_is_refused(owner, size):
    assert get_error(post_photo(owner, encode_image(size, "PNG", "1"))) == (413, "too_many_pixels")


def test_file_above_15_megabytes_is_refused(owner):
    assert get_error(post_photo(owner, bytes(16 * 1024 * 1024))) == (413, "too_large")


def test_unknown_photo_is_not_found(owner, http):
    assert get_error(http.get(f"/uploads/{owner.store_id.hex}/{'0' * 32}.webp")) == (404, "not_found")
