"""What the CLI's commands share."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import psycopg
import typer
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from aminote.database import create_database_engine
from aminote.errors import NotFoundError
from aminote.schemas import Schema
from aminote.settings import DatabaseSettings, EnvironmentSettings

SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        exit_with_error(f"Invalid environment variables. {'; '.join(problems)}.")


@contextmanager
def open_engine() -> Iterator[Engine]:
    """Exits with a one-line message if PostgreSQL is unreachable."""
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        yield engine
    except (OperationalError, psycopg.OperationalError) as error:
        exit_with_error(f"PostgreSQL at DATABASE_URL failed: {str(error).splitlines()[0]}")
    finally:
        engine.dispose()


@contextmanager
def open_transaction() -> Iterator[Session]:
    with open_engine() as engine, Session(engine) as session, session.begin():
        yield session


@contextmanager
def open_moderation_session() -> Iterator[Session]:
    try:
        with open_transaction() as session:
            yield session
    except NotFoundError as error:
        exit_with_error(str(error))


def print_record(record: Schema) -> None:
    # JSON escapes control characters, which a terminal would execute.
    typer.echo(json.dumps(record.model_dump(mode="json"), ensure_ascii=False))
