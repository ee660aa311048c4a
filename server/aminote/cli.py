import json
from enum import StrEnum, auto

import typer
import uvicorn

from aminote import installation
from aminote.app import create_app, create_openapi_document
from aminote.command_support import load_settings, open_engine, open_transaction
from aminote.logs import configure_logging
from aminote.provisioning import create_database_if_missing, migrate_database
from aminote.settings import ApiSettings, DatabaseSettings, MailSettings
from aminote.worker import run_worker

MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a closing connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


class LogLevel(StrEnum):
    INFO = auto()
    WARNING = auto()
    ERROR = auto()


@cli.command("prepare-database")
def prepare_database() -> None:
    """Create the database if it is missing, migrate it and load the bundled reference data."""
    with open_engine() as engine:
        create_database_if_missing(load_settings(DatabaseSettings).database_url)
        migrate_database(engine)


@cli.command("migrate")
def apply_migrations() -> None:
    """Migrate an existing database to the latest revision."""
    with open_engine() as engine:
        migrate_database(engine)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, log_level: LogLevel = LogLevel.INFO
) -> None:
    """Run one API process."""
    settings = load_settings(ApiSettings)
    configure_logging(log_level)
    uvicorn.run(
        create_app(settings),
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def start_worker(log_level: LogLevel = LogLevel.INFO) -> None:
    """Send invite emails, and expire invites, sign-in codes and sessions."""
    settings = load_settings(MailSettings)
    configure_logging(log_level)
    with open_engine() as engine:
        run_worker(engine, settings)


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))


@cli.command("rotate-epoch")
def rotate_epoch() -> None:
    """Make every phone upload its records again. Run after a restore, before the API starts."""
    with open_transaction() as session:
        epoch = installation.rotate_epoch(session)
    typer.echo(f"The sync epoch is now {epoch}.")
