import logging

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import TypeAdapter

from kaizhang.payments.models import PaymentAccount
from kaizhang.payments.provider import Credentials
from kaizhang.settings import Settings

logger = logging.getLogger(__name__)

CREDENTIALS_ADAPTER: TypeAdapter[Credentials] = TypeAdapter(Credentials)


def create_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet(Fernet(key.get_secret_value()) for key in settings.credential_keys)


def encrypt_credentials(settings: Settings, credentials: Credentials) -> str:
    return create_cipher(settings).encrypt(CREDENTIALS_ADAPTER.dump_json(credentials)).decode()


def decrypt_credentials(settings: Settings, account: PaymentAccount) -> Credentials | None:
    """Return None if the key is lost, so that the method shows as not configured and the owner can enter it again."""
    try:
        return CREDENTIALS_ADAPTER.validate_json(create_cipher(settings).decrypt(account.encrypted_credentials))
    except InvalidToken:
        logger.error("No key in CREDENTIAL_KEYS decrypts the %s account of store %s", account.method, account.store_id)
        return None
