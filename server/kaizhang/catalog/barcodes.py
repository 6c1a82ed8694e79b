import re
import unicodedata

from kaizhang.catalog.models import MAX_BARCODE_LENGTH

BARCODE_PATTERN = re.compile(rf"[!-~]{{1,{MAX_BARCODE_LENGTH}}}")
UPC_A_PATTERN = re.compile(r"[0-9]{12}")


def normalize_barcode(text: str) -> str:
    """Return the form in which a barcode is stored. Android scans UPC-A as 12 digits, and iOS as 13."""
    code = "".join(unicodedata.normalize("NFKC", text).split())
    if not BARCODE_PATTERN.fullmatch(code):
        raise ValueError(f"barcode must be 1 to {MAX_BARCODE_LENGTH} printable ASCII characters")
    return f"0{code}" if _is_upc_a(code) else code


def _is_upc_a(code: str) -> bool:
    if not UPC_A_PATTERN.fullmatch(code):
        return False
    digits = [int(digit) for digit in code]
    return (3 * sum(digits[0::2]) + sum(digits[1::2])) % 10 == 0
