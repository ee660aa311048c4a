import gc
import json
from enum import StrEnum, auto
from pathlib import Path

import typer
import uvicorn

from aminote.app import create_app, create_openapi_document
from aminote.command_support import exit_with_error, load_settings, open_engine, open_transaction
from aminote.diagnoses.commands import commands as diagnoses_commands
from aminote.drugs.commands import commands as drugs_commands
from aminote.logs import configure_logging
from aminote.places.commands import commands as places_commands
from aminote.products.commands import commands as products_commands
from aminote.provisioning import create_database_if_missing, migrate_database
from aminote.recipes.commands import commands as recipes_commands
from aminote.reference_data import load_bundled_data
from aminote.research.export import write_dataset_csv
from aminote.restore.service import prepare_restored_database
from aminote.settings import ApiSettings, DatabaseSettings, MailSettings
from aminote.worker import run_worker

MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than a reverse proxy's usual 60 s, so that the proxy never reuses a closing connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
GC_ALLOCATION_THRESHOLD = 50_000

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(drugs_commands, name="drugs")
cli.add_typer(diagnoses_commands, name="diagnoses")
cli.add_typer(places_commands, name="places")
cli.add_typer(products_commands, name="products")
cli.add_typer(recipes_commands, name="recipes")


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
    with open_transaction() as session:
        load_bundled_data(session)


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
    app = create_app(settings)
    # With the defaults, a large batch triggers many collections, some over all start-up objects.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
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
    """After a restore: end sessions, invites and consent, and make phones upload again."""
    with open_transaction() as session:
        epoch = prepare_restored_database(session)
    typer.echo(f"The sync epoch is now {epoch}.")


@cli.command("export-research")
def export_research(output_path: Path) -> None:
    """Write the de-identified research dataset to a CSV file."""
    try:
        with (
            open_transaction() as session,
            output_path.open("w", encoding="utf-8", newline="") as output,
        ):
            row_count = write_dataset_csv(session, output)
    except OSError as error:
        exit_with_error(f"Cannot write {output_path}: {error.strerror}.")
    typer.echo(f"Wrote {row_count} records to {output_path}.")
