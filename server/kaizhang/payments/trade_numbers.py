import secrets

# 30 alphanumeric characters fit every provider: Bestpay allows at most 30, of even length.
ORDER_NUMBER_BYTES = 15


def generate_order_number() -> str:
    return secrets.token_hex(ORDER_NUMBER_BYTES).upper()
