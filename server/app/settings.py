"""Configuration, read from environment variables. docs/configuration.md describes each one."""

from pathlib import Path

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
