import pytest
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, Encoding, PrivateFormat, PublicFormat

from kaizhang.payments.keys import load_private_key, load_public_key
from tests.payments.gateways.rsa_keys import KeyPair, get_key_pair

TEXT_FORMS = {
    "pem": lambda pem: pem,
    "windows_file": lambda pem: "\ufeff" + pem.replace("\n", "\r\n"),
    "single_line": lambda pem: pem.replace("\n", " "),
    "without_markers": lambda pem: "".join(pem.splitlines()[1:-1]),
}


@pytest.mark.parametrize("text_form", TEXT_FORMS)
@pytest.mark.parametrize("key_format", [PrivateFormat.PKCS8, PrivateFormat.TraditionalOpenSSL])
def test_private_key_loads_in_every_form(key_format, text_form):
    pair = get_key_pair("merchant")

    key = load_private_key(TEXT_FORMS[text_form](pair.format_private_key(key_format)))

    assert key.private_numbers() == pair.key.private_numbers()


@pytest.mark.parametrize("text_form", TEXT_FORMS)
@pytest.mark.parametrize("key_format", [PublicFormat.SubjectPublicKeyInfo, PublicFormat.PKCS1])
def test_public_key_loads_in_every_form(key_format, text_form):
    pair = get_key_pair("provider")

    assert load_public_key(TEXT_FORMS[text_form](pair.format_public_key(key_format))) == pair.key.public_key()


def test_public_key_is_refused_as_a_private_key():
    with pytest.raises(ValueError, match="not an unencrypted private key"):
        load_private_key(get_key_pair("merchant").public_pem)


def test_password_protected_private_key_is_refused():
    pem = get_key_pair("merchant").key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, BestAvailableEncryption(b"1"))

    with pytest.raises(ValueError, match="not an unencrypted private key"):
        load_private_key(pem.decode())


def test_1024_bit_key_is_refused():
    with pytest.raises(ValueError, match="2048 to 4096 bits"):
        load_private_key(KeyPair(key_size=1024).private_pem)
