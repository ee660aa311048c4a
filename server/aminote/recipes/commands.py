from pathlib import Path
from typing import Annotated

import typer

from aminote.command_support import exit_with_error, open_transaction
from aminote.importing.command_support import FileArgument, run_import
from aminote.recipes.loading import import_recipes, remove_collection

commands = typer.Typer(no_args_is_help=True, help="Recipe collections.")


@commands.command("import")
def import_collection_file(
    path: FileArgument,
    food_library: Annotated[
        Path,
        typer.Option(exists=True, dir_okay=False, help="The app's assets/foodLibrary/foods.json."),
    ],
) -> None:
    """Add a collection from JSON, replacing any recipes with the same credit."""
    with run_import(path) as (session, on_progress):
        recipe_count = import_recipes(session, path, food_library, on_progress)
    typer.echo(f"Imported {recipe_count} recipes.")


@commands.command("remove")
def remove_recipes(credit: str) -> None:
    """Remove every recipe with this credit."""
    with open_transaction() as session:
        recipe_count = remove_collection(session, credit)
    if not recipe_count:
        exit_with_error(f"No recipe has the credit {credit!r}.")
    typer.echo(f"Removed {recipe_count} recipes.")
