"""Settings for development and tests. The secrets are public, and the production entry has no default for them."""

import base64
from pathlib import Path

from pydantic import SecretStr

from kaizhang.settings import Settings


def create_dev_settings(database_url: str, upload_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        token_secret=SecretStr("development-only-token-secret-0123456789"),
        credential_keys=[SecretStr(base64.urlsafe_b64encode(b"development-only-credential-key!").decode())],
        upload_directory=upload_directory,
        sms_hourly_limit_per_address=1_000_000,
    )
