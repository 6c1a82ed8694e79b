import io
from pathlib import Path

from openpyxl import Workbook

from tests.support.api_client import read_body

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "imports" / "fixtures"


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def build_csv(*lines):
    return "\r\n".join(lines).encode()


def build_workbook(*sheets):
    """Each of `sheets` is a list of rows."""
    workbook = Workbook(write_only=True)
    for index, rows in enumerate(sheets):
        sheet = workbook.create_sheet(f"表{index + 1}")
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(client, kind, content, **params):
    return client.request("POST", f"/imports/{kind}", files={"file": ("export.dat", content)}, params=params)


def import_file(client, kind, content, **params):
    return read_body(post_import(client, kind, content, **params))
