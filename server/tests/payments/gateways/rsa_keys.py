"""Signing that is independent of both provider SDKs, with keys generated once per test run."""

import base64
from functools import cache

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat, PublicFormat


class KeyPair:
    def __init__(self, key_size=2048):
        self.key = rsa.generate_private_key(public_exponent=65537, key_size=key_size)
        self.private_pem = self.format_private_key(PrivateFormat.PKCS8)
        self.public_pem = self.format_public_key(PublicFormat.SubjectPublicKeyInfo)

    def format_private_key(self, key_format):
        return self.key.private_bytes(Encoding.PEM, key_format, NoEncryption()).decode().strip()

    def format_public_key(self, key_format):
        return self.key.public_key().public_bytes(Encoding.PEM, key_format).decode().strip()

    def sign_text(self, text):
        return base64.b64encode(self.key.sign(text.encode(), padding.PKCS1v15(), hashes.SHA256())).decode()

    def is_valid_signature(self, text, signature):
        try:
            self.key.public_key().verify(
                base64.b64decode(signature), text.encode(), padding.PKCS1v15(), hashes.SHA256()
            )
        except InvalidSignature:
            return False
        return True


@cache
def get_key_pair(holder):
    """Return the same pair for the same `holder`: "merchant", "provider" or "unrelated"."""
    return KeyPair()
