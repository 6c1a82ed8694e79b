"""RSA keys as merchants supply them: PKCS#1 or PKCS#8, any line endings, with or without the PEM markers."""

import base64
import re

from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

MIN_KEY_BITS = 2048
MAX_KEY_BITS = 4096
PEM_DECORATION = re.compile(r"-----(?:BEGIN|END) [A-Z ]+-----|[\s\ufeff]")


def load_private_key(text: str) -> rsa.RSAPrivateKey:
    try:
        key = serialization.load_der_private_key(_decode_pem_body(text), password=None)
    except (ValueError, TypeError, UnsupportedAlgorithm) as error:
        raise ValueError("value is not an unencrypted private key in PKCS#1 or PKCS#8 form") from error
    if not isinstance(key, rsa.RSAPrivateKey) or not MIN_KEY_BITS <= key.key_size <= MAX_KEY_BITS:
        raise ValueError(f"private key must be RSA with {MIN_KEY_BITS} to {MAX_KEY_BITS} bits")
    return key


def load_public_key(text: str) -> rsa.RSAPublicKey:
    try:
        key = serialization.load_der_public_key(_decode_pem_body(text))
    except (ValueError, UnsupportedAlgorithm) as error:
        raise ValueError("value is not a public key in PKCS#1 or SubjectPublicKeyInfo form") from error
    if not isinstance(key, rsa.RSAPublicKey) or not MIN_KEY_BITS <= key.key_size <= MAX_KEY_BITS:
        raise ValueError(f"public key must be RSA with {MIN_KEY_BITS} to {MAX_KEY_BITS} bits")
    return key


def format_private_key(key: rsa.RSAPrivateKey, key_format: serialization.PrivateFormat) -> str:
    return key.private_bytes(serialization.Encoding.PEM, key_format, serialization.NoEncryption()).decode().strip()


def format_public_key(key: rsa.RSAPublicKey) -> str:
    key_format = serialization.PublicFormat.SubjectPublicKeyInfo
    return key.public_bytes(serialization.Encoding.PEM, key_format).decode().strip()


def _decode_pem_body(text: str) -> bytes:
    return base64.b64decode(PEM_DECORATION.sub("", text), validate=True)
