"""Configuration, read from environment variables. docs/configuration.md describes each one."""

from decimal import Decimal
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations and command-line tools need."""

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path = Path(".media")
    cors_origin_regex: str | None = None
    log_level: str = "INFO"
    jobs_enabled: bool = True

    fipe_url: str = "https://fipe.parallelum.com.br/api/v2"
    fipe_token: SecretStr | None = None
    fipe_daily_quota: int = Field(default=500, ge=0)

    kannel_url: str | None = None
    kannel_username: str = ""
    kannel_password: SecretStr = SecretStr("")
    kannel_sender: str | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = ""

    legal_entity_name: str = "Guidão"
    privacy_contact_email: str | None = None

    valhalla_url: str | None = None

    language_model_url: str | None = None
    language_model_name: str = ""
    language_model_api_key: SecretStr | None = None

    subscription_product_id: str = "premium_monthly"
    subscription_price_brl: Decimal = Decimal("19.90")
    apple_bundle_id: str = "br.com.guidao.app"
    apple_environment: Literal["Production", "Sandbox"] = "Production"
    apple_root_certificate_path: Path | None = None
    apple_api_url: str = "https://api.storekit.apple.com"
    apple_issuer_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_path: Path | None = None
    google_package_name: str = "br.com.guidao.app"
    google_service_account_path: Path | None = None
    google_api_url: str = "https://androidpublisher.googleapis.com"
    google_token_url: str = "https://oauth2.googleapis.com/token"
