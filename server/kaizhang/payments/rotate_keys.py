"""Re-encrypts every store's credentials with the first of CREDENTIAL_KEYS: python -m kaizhang.payments.rotate_keys"""

import sys
from dataclasses import dataclass, field

from cryptography.fernet import InvalidToken
from sqlalchemy import select

from kaizhang.core.database import create_database_engine, create_session_factory
from kaizhang.payments.credential_encryption import create_cipher
from kaizhang.payments.models import PaymentAccount
from kaizhang.settings import Settings


@dataclass
class RotationResult:
    rotated_count: int = 0
    unreadable_accounts: list[str] = field(default_factory=list)


def rotate_keys(settings: Settings) -> RotationResult:
    """Safe while servers run, and safe to repeat: each account is locked and rewritten in its own transaction."""
    cipher = create_cipher(settings)
    engine = create_database_engine(settings.database_url, pool_size=1)
    session_factory = create_session_factory(engine)
    result = RotationResult()
    with session_factory() as session:
        account_keys = session.execute(select(PaymentAccount.store_id, PaymentAccount.method)).all()
    for store_id, method in account_keys:
        with session_factory.begin() as session:
            account = session.get(PaymentAccount, (store_id, method), with_for_update=True)
            if account is None:
                continue
            try:
                account.encrypted_credentials = cipher.rotate(account.encrypted_credentials).decode()
                result.rotated_count += 1
            except InvalidToken:
                result.unreadable_accounts.append(f"{store_id}/{method}")
    engine.dispose()
    return result


def main() -> None:
    result = rotate_keys(Settings())
    print(f"Re-encrypted {result.rotated_count} payment accounts")
    if result.unreadable_accounts:
        sys.exit(f"No key in CREDENTIAL_KEYS decrypts: {', '.join(result.unreadable_accounts)}")


if __name__ == "__main__":
    main()
