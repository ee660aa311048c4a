"""Creates and migrates the database."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import Connection, Engine

from aminote.database import CONNECT_TIMEOUT_SECONDS

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def create_database_if_missing(database_url: str) -> None:
    """Uses the `postgres` database only if it must: a hosted role often cannot connect to it."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        # libpq gives a connection failure no SQLSTATE, so the catalog tells whether it is missing.
        create_database(database_url)


def create_database(database_url: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                    sql.Identifier(database_name)
                )
            )


def create_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})


def migrate_database(engine: Engine, revision: str = "head") -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), revision)
