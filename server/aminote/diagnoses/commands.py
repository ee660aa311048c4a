import typer

from aminote.diagnoses.article_loading import import_topics
from aminote.diagnoses.code_loading import import_codes
from aminote.importing.command_support import FileArgument, run_import

commands = typer.Typer(no_args_is_help=True, help="ICD-10-CM codes and consumer health text.")


@commands.command("import-codes")
def import_codes_file(path: FileArgument) -> None:
    """Replace every code with those in CDC's ICD-10-CM codes file or order file."""
    with run_import(path) as (session, on_progress):
        code_count = import_codes(session, path, on_progress)
    typer.echo(f"Imported {code_count} codes.")


@commands.command("import-topics")
def import_topics_file(path: FileArgument) -> None:
    """Replace the official articles with those in MedlinePlus's health topics XML."""
    with run_import(path) as (session, on_progress):
        counts = import_topics(session, path, on_progress)
    typer.echo(
        f"Imported {counts.stored_count} of {counts.read_count} English topics. "
        "Topics that match no ICD-10-CM code are skipped."
    )
