"""Each input limit, against a production process whose memory is capped."""

import io
import re
import struct
import zipfile
import zlib

import pytest
from PIL import Image

from kaizhang.core.units import MEGABYTE
from tests.support import orders
from tests.support.imports import build_csv, build_workbook, post_import
from tests.support.production_server import run_production_server

# The app's request timeout.
MAX_RESPONSE_SECONDS = 15
TYPED_LINE = {"qty": "1", "unitPriceCents": 100}


@pytest.fixture(scope="module")
def server(production_database_url, tmp_path_factory):
    with run_production_server(production_database_url, tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.fixture(scope="module")
def owner(server):
    owner = server.register_owner()
    # The first import starts the fork server, which is not part of any limit's response time.
    assert post_import(owner, "products", build_csv("name,price", "Tea,1")).is_success
    return owner


def build_png_chunk(chunk_type, content):
    return struct.pack(">I", len(content)) + chunk_type + content + struct.pack(">I", zlib.crc32(chunk_type + content))


def build_transparent_png(width, height):
    """Compress row by row, so that the test does not hold the decoded image."""
    compressor = zlib.compressobj(1)
    pixels = b"".join(compressor.compress(bytes(1 + 4 * width)) for _ in range(height)) + compressor.flush()
    chunks = [(b"IHDR", struct.pack(">IIBBBBB", width, height, 8, 6, 0, 0, 0)), (b"IDAT", pixels), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(build_png_chunk(*chunk) for chunk in chunks)


def build_compressed_workbook(repeated_xml, expanded_megabytes):
    """Return a small workbook whose worksheet has `expanded_megabytes` of `repeated_xml` after its header row."""
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_workbook([["name", "price"]]))) as template,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as workbook,
    ):
        for name in template.namelist():
            head, end_tag, tail = template.read(name).partition(b"</sheetData>")
            with workbook.open(name, "w") as part:
                part.write(head)
                for _ in range(expanded_megabytes if end_tag else 0):
                    part.write(repeated_xml * (MEGABYTE // len(repeated_xml)))
                part.write(end_tag + tail)
    return output.getvalue()


def post_product(owner, **fields):
    return owner.request("POST", "/products", {"name": "苹果", "priceCents": 100, **fields})


def post_photo(owner, content):
    return owner.request("POST", "/uploads", files={"file": ("photo.png", content)})


def post_products_file(owner, content):
    return post_import(owner, "products", content)


REFUSALS = {
    "amount": (lambda owner: post_product(owner, priceCents=100_000_001), 422, "100000000"),
    "order total": (lambda owner: orders.post_order(owner, {"qty": "2", "unitPriceCents": 10**8}), 422, "100000000"),
    "quantity": (lambda owner: orders.post_order(owner, TYPED_LINE | {"qty": "100000"}), 422, "99999.999"),
    "line count": (lambda owner: orders.post_order(owner, *[TYPED_LINE] * 501), 422, "500"),
    "name": (lambda owner: post_product(owner, name="果" * 101), 422, "100 characters"),
    "report range": (lambda owner: owner.request("GET", "/reports/summary?from=2026-01-01&to=2027-01-02"), 422, "366"),
    "JSON body": (lambda owner: post_product(owner, name="a" * MEGABYTE), 413, "1 MB"),
    "chunked body": (
        lambda owner: owner.request("POST", "/products", content=iter([bytes(MEGABYTE)] * 1024)),
        413,
        "1 MB",
    ),
    "photo size": (lambda owner: post_photo(owner, bytes(16 * MEGABYTE)), 413, "15 MB"),
    "photo pixels": (lambda owner: post_photo(owner, build_transparent_png(7100, 7100)), 413, "50 megapixels"),
    "import size": (lambda owner: post_products_file(owner, bytes(21 * MEGABYTE)), 413, "20 MB"),
    "CSV rows": (lambda owner: post_products_file(owner, b"name,price\n" + b"a,1\n" * 5_000_000), 413, "50000 rows"),
    "workbook rows": (
        lambda owner: post_products_file(owner, build_compressed_workbook(b"<row><c><v>1</v></c></row>", 2)),
        413,
        "50000 rows",
    ),
    "compressed workbook": (
        lambda owner: post_products_file(owner, build_compressed_workbook(b"<row></row>", 257)),
        413,
        "256 MB",
    ),
}


@pytest.mark.parametrize("name", REFUSALS)
def test_input_past_a_limit_is_refused_promptly_with_the_limit(owner, name):
    send_request, expected_status, limit_text = REFUSALS[name]

    response = send_request(owner)

    assert response.status_code == expected_status
    assert limit_text in response.json()["message"]
    assert response.elapsed.total_seconds() < MAX_RESPONSE_SECONDS
    assert owner.get("/health") == {"status": "ok"}


def test_order_at_the_limits_is_accepted(owner):
    line = {"name": "𠮷" * 100, "note": "𠮷" * 100, "qty": "1", "unitPriceCents": 200_000}

    assert orders.create_order(owner, *[line] * 500, paid={"cash": 100_000_000})["status"] == "paid"


def test_photo_at_the_pixel_limit_is_accepted(owner):
    url = post_photo(owner, build_transparent_png(7000, 7000)).json()["url"]

    assert Image.open(io.BytesIO(owner.http.get(url).content)).size == (800, 800)


def test_log_holds_no_secret(server, owner):
    phone, sms_code = owner.staff["phone"], server.webhook_requests[0][1]["code"]
    order = orders.create_order(owner, TYPED_LINE)
    payment = orders.build_payment("wechat", 100)
    # The store has no payment account, so no provider is called.
    owner.request("POST", f"/orders/{order['id']}/payments", payment)
    for secret in (phone, owner.token, payment["code"]):
        owner.request("GET", f"/members/{secret}?search={secret}")

    log_text = server.log_path.read_text()

    keys = [server.environment[name] for name in ("TOKEN_SECRET", "CREDENTIAL_KEYS", "SMS_WEBHOOK_SECRET")]
    assert "POST '/auth/sms/verify' 200" in log_text
    assert [secret for secret in (phone, owner.token, payment["code"], *keys) if secret in log_text] == []
    assert not re.search(rf"\b{sms_code}\b", log_text)
