"""Development defaults. An environment variable overrides each of them."""

from pydantic import SecretStr

from app.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/guidao_dev"


class DevelopmentSettings(Settings):
    database_url: SecretStr = SecretStr(DEFAULT_DATABASE_URL)
    jwt_secret: SecretStr = SecretStr("development-secret-that-protects-nothing")
    cors_origin_regex: str | None = r"http://[^/]+"

    # Hosts that end in ".fake" are answered by dev.fakes.
    fipe_url: str = "http://fipe.fake"
    kannel_url: str | None = "http://kannel.fake"
    valhalla_url: str | None = "http://valhalla.fake"
    language_model_url: str | None = "http://language_model.fake/v1"
    language_model_name: str = "fake"
