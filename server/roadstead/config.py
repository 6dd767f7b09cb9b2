"""Settings read from environment variables."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / "data"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 15
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    forecast_directory: Path | None = None
    imagery_directory: Path | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    contact_email: str | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Roadstead <no-reply@localhost>"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        origins = value.split(",") if isinstance(value, str) else value
        return [origin.strip() for origin in origins]


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
