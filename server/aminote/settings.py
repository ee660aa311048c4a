"""Settings, read from environment variables of the same name in upper case."""

import re
from email.headerregistry import Address
from typing import Annotated, Literal

from email_validator import validate_email
from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

NAMED_ADDRESS_PATTERN = re.compile(r'"?(?P<name>.*?)"?\s*<(?P<address>[^<>]+)>')


def parse_sender(text: str) -> Address:
    """Reads `address` or `name <address>`. Unlike in a header, the name needs no quotes."""
    match = NAMED_ADDRESS_PATTERN.fullmatch(text.strip())
    name, address = match.groups() if match else ("", text.strip())
    validated = validate_email(
        address, allow_smtputf8=False, check_deliverability=False, test_environment=True
    )
    return Address(name, validated.local_part, validated.ascii_domain)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    # Each open session can occupy one of the 40 threads that run synchronous routes.
    database_pool_size: int = Field(default=10, ge=1, le=30)


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    @field_validator("mail_from")
    @classmethod
    def check_sender(cls, value: str) -> str:
        parse_sender(value)
        return value


class ApiSettings(DatabaseSettings, MailSettings):
    signing_key: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []
    sign_in_codes_per_client_per_hour: PositiveInt = 60
    sign_in_codes_per_address_per_hour: PositiveInt = 6
    invite_failures_per_client_per_hour: PositiveInt = 60
    storage_bytes_per_account: PositiveInt = 3_000_000_000
    write_bytes_per_account_per_minute: int = Field(default=50_000_000, ge=10_000_000)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return [origin.strip() for origin in value.split(",")] if isinstance(value, str) else value


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.state.settings
    return settings


Settings = Annotated[ApiSettings, Depends(get_settings)]
