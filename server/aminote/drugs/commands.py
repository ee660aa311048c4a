import json

import typer

from aminote.drugs.ingredients import build_ingredient_table
from aminote.drugs.loading import import_drugs
from aminote.importing.command_support import FileArgument, run_import

commands = typer.Typer(no_args_is_help=True, help="The medication lookup.")


@commands.command("import")
def import_mappings_file(path: FileArgument) -> None:
    """Replace the imported drugs with those in DailyMed's rxnorm_mappings.txt."""
    with run_import(path) as (session, on_progress):
        drug_count = import_drugs(session, path, on_progress)
    typer.echo(f"Imported {drug_count} drugs.")


@commands.command("ingredients")
def print_ingredient_table() -> None:
    """Print the starter list's ingredients, for the app's assets/drugIngredients.json."""
    typer.echo(json.dumps(build_ingredient_table(), indent=2))
