"""Settings that the application needs, whichever entry point builds it."""

from pathlib import Path
from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 12


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    database_pool_size: int = Field(10, ge=1)
    database_timeout_seconds: int = Field(120, ge=1)
    # Signs tokens and keys the hashes of SMS codes.
    token_secret: SecretStr
    # Only verifies tokens, so that `token_secret` can be replaced without signing every phone out.
    secondary_token_secret: SecretStr | None = None
    # Fernet keys for payment credentials, comma-separated in the environment. The first encrypts; all decrypt.
    credential_keys: Annotated[list[SecretStr], NoDecode, Field(min_length=1)]
    upload_directory: Path
    sms_hourly_limit_per_address: int = Field(20, ge=1)

    @property
    def accepted_token_secrets(self) -> list[SecretStr]:
        return [secret for secret in (self.token_secret, self.secondary_token_secret) if secret is not None]

    @field_validator("token_secret", "secondary_token_secret")
    @classmethod
    def check_secret_strength(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is None:
            return None
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError(f"must be a random string of at least {MIN_SECRET_LENGTH} characters")
        return secret

    @field_validator("credential_keys", mode="before")
    @classmethod
    def split_keys(cls, keys: object) -> object:
        return [key.strip() for key in keys.split(",")] if isinstance(keys, str) else keys

    @field_validator("credential_keys")
    @classmethod
    def check_key_format(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys
