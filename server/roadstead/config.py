"""Settings read from environment variables."""

import sys
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError
from uvicorn.config import STARTUP_FAILURE

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / "data"
POSTGRESQL_SCHEMES = {"postgresql", "postgres", "postgresql+psycopg"}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 15
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    forecast_directory: Path | None = None
    imagery_directory: Path | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    contact_email: str | None = None

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Roadstead <no-reply@localhost>"

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, value: str) -> str:
        """Return the URL with the one scheme that both SQLAlchemy and libpq accept."""
        error = PydanticCustomError(
            "database_url", "Expected postgresql://user:password@host:port/database"
        )
        try:
            scheme = make_url(value).drivername
        except (ArgumentError, ValueError):
            raise error from None
        if scheme not in POSTGRESQL_SCHEMES:
            raise error
        return "postgresql" + value.removeprefix(scheme)

    @field_validator("smtp_sender")
    @classmethod
    def check_sender_address(cls, value: str) -> str:
        if "@" not in parseaddr(value)[1]:
            raise PydanticCustomError("smtp_sender", "Expected Name <address@example.com>")
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip() for origin in origins]


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        for item in error.errors():
            name = str(item["loc"][0]).upper()
            print(f"Environment variable {name}: {item['msg']}", file=sys.stderr)
        # With any other status, uvicorn would restart the worker indefinitely.
        sys.exit(STARTUP_FAILURE)


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
