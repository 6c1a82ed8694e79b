import re

from kaizhang.core.text import normalize_code
from kaizhang.payments.errors import PaymentCodeMismatchError, UnsupportedPaymentCodeError
from kaizhang.payments.provider import ProviderMethod

CODE_PATTERNS = {
    ProviderMethod.WECHAT: re.compile(r"1[0-5][0-9]{16}"),
    ProviderMethod.ALIPAY: re.compile(r"(2[5-9]|30)[0-9]{14,22}"),
    ProviderMethod.BESTPAY: re.compile(r"51[0-9]{14,28}"),
}


def parse_payment_code(text: str | None, method: ProviderMethod) -> str:
    """Return the normalized code, which must belong to `method`."""
    code = normalize_code(text or "")
    code_method = next((each for each, pattern in CODE_PATTERNS.items() if pattern.fullmatch(code)), None)
    if code_method is None:
        raise UnsupportedPaymentCodeError
    if code_method is not method:
        raise PaymentCodeMismatchError(method, code_method)
    return code
