"""Settings, read from environment variables of the same names in upper case."""

from pydantic import Field, HttpUrl, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # A validation error is printed at startup, so it must not repeat a secret.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    trusted_proxy_count: NonNegativeInt = 0

    # Rate limits. The module that enforces each one defines its window.
    codes_per_email_limit: PositiveInt = 5
    failures_per_email_limit: PositiveInt = 20
    sign_in_requests_per_address_limit: PositiveInt = 100
    invitations_per_user_limit: PositiveInt = 20
    receipts_per_user_limit: PositiveInt = 60
