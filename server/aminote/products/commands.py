from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from aminote.command_support import exit_with_error, open_moderation_session, print_record
from aminote.importing.command_support import EncodingOption, FileArgument, run_import
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import DEFAULT_ENCODING
from aminote.products import loading, search, suggestions, usda_loading

commands = typer.Typer(no_args_is_help=True, help="Packaged products for food search.")


@commands.command("import-usda")
def import_usda_directory(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False, metavar="DIRECTORY")],
) -> None:
    """Replace the USDA products with those of an extracted Branded Foods CSV download."""
    try:
        byte_count = usda_loading.get_progress_length(directory)
    except ImportFileError as error:
        exit_with_error(f"{directory}: {error}. Nothing was changed.")
    with run_import(directory, byte_count) as (session, on_progress):
        counts = usda_loading.import_usda_products(session, directory, on_progress)
    typer.echo(f"Imported {counts.stored_count} products.")
    typer.echo(f"Skipped {counts.older_version_count} older versions.")
    for reason, count in counts.exclusion_counts.items():
        typer.echo(f"Left out {count}: {reason}.")


@commands.command("import")
def import_products_file(
    path: FileArgument,
    encoding: EncodingOption = DEFAULT_ENCODING,
    replace: Annotated[
        bool, typer.Option("--replace", help="First remove the products of earlier files.")
    ] = False,
) -> None:
    """Add or update formulas and low-protein foods from CSV."""
    with run_import(path) as (session, on_progress):
        rows = loading.read_product_rows(path, encoding, on_progress)
        loading.store_operator_products(session, rows, replaces_all=replace)
    typer.echo(f"Imported {len(rows)} products.")
    if unknown_count := sum(row["contains_aspartame"] is None for row in rows):
        typer.echo(
            f"{unknown_count} have neither aspartame nor ingredients filled in, "
            "so a blank phenylalanine stays unknown."
        )


@commands.command("list")
def list_products(query: str) -> None:
    """Print the products that a search finds, one JSON object per line."""
    with open_moderation_session() as session:
        for product in search.find_products(session, query):
            print_record(product)


@commands.command("remove")
def remove_product(product_id: str) -> None:
    """Remove a product. Importing it again restores it."""
    with open_moderation_session() as session:
        name = loading.remove_product(session, product_id)
    typer.echo(f"Removed {name!r}.")


@commands.command("pending")
def list_pending_products() -> None:
    """Print the labels that await review, oldest first, one JSON object per line."""
    with open_moderation_session() as session:
        for product in suggestions.list_suggestions(session):
            print_record(product)


@commands.command("approve")
def approve_product(suggestion_id: UUID) -> None:
    """Publish a label, in place of any that was approved under the same brand and name."""
    with open_moderation_session() as session:
        product = suggestions.approve_suggestion(session, suggestion_id)
    typer.echo(f"Published {product.name!r}.")


@commands.command("reject")
def reject_product(suggestion_id: UUID) -> None:
    """Delete a suggested label."""
    with open_moderation_session() as session:
        name = suggestions.remove_suggestion(session, suggestion_id).data["name"]
    typer.echo(f"Rejected {name!r}.")
