from alembic import context
from sqlalchemy import Connection

from aminote.command_support import open_engine
from aminote.metadata import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


# The `aminote` commands pass a connection; the `alembic` command uses DATABASE_URL.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_engine() as engine, engine.begin() as connection:
        run_migrations(connection)
