"""Configuration, read from environment variables or a .env file."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, Field, PostgresDsn, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: RedisDsn
    redis_namespace: str = Field(default="tagdeck", pattern=r"^[\w-]+$")
    secret_key: SecretStr = Field(min_length=32)
    image_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = []

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    session_lifetime_days: int = Field(default=365, ge=1)
    revision_keep_count: int = Field(default=50, ge=1)
    revision_keep_days: int = Field(default=30, ge=0)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value
