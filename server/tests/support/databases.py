import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, select

from aminote.metadata import metadata
from aminote.provisioning import create_database_if_missing

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres:postgres@localhost:5432/aminote")


@contextmanager
def create_temporary_database():
    """Yields the URL of an empty database."""
    name = f"aminote_test_{uuid4().hex}"
    database_url = make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with psycopg.connect(SERVER_URL, dbname="postgres", autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def read_tables(engine):
    """Returns the rows of every table that has any, by table name."""
    with engine.connect() as connection:
        rows = {name: connection.execute(select(t)).all() for name, t in metadata.tables.items()}
    return {name: table_rows for name, table_rows in rows.items() if table_rows}
