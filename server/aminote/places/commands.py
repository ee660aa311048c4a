import math
from typing import Annotated
from uuid import UUID

import typer

from aminote.command_support import open_moderation_session, print_record
from aminote.importing.command_support import EncodingOption, FileArgument, run_import
from aminote.importing.import_file import DEFAULT_ENCODING
from aminote.places import loading, search, suggestions
from aminote.places.schemas import PendingPlace

commands = typer.Typer(no_args_is_help=True, help="Stores and restaurants for Nearby.")


def check_coordinate(degrees: float) -> float:
    """NaN passes the option's range check, since every comparison with it is false."""
    if math.isnan(degrees):
        raise typer.BadParameter("nan is not a number of degrees")
    return degrees


@commands.command("import")
def import_places_file(
    path: FileArgument,
    default_city: Annotated[str, typer.Option(help="For places that name no city.")] = "",
    encoding: EncodingOption = DEFAULT_ENCODING,
    replace: Annotated[
        bool, typer.Option("--replace", help="First remove all imported places.")
    ] = False,
) -> None:
    """Add or update places from CSV or GeoJSON."""
    options = loading.ImportOptions(default_city, encoding, replace)
    with run_import(path) as (session, on_progress):
        counts = loading.import_places(session, path, options, on_progress)
    typer.echo(f"Imported {counts.stored_count} places.")
    if counts.duplicate_count:
        typer.echo(f"Skipped {counts.duplicate_count} that repeat a name and location.")
    if counts.missing_city_count:
        typer.echo(
            f"City search cannot find {counts.missing_city_count} that name no city. "
            "Import again with --default-city."
        )


@commands.command("list")
def list_city_places(city: str) -> None:
    """Print the places that city search finds, one JSON object per line."""
    with open_moderation_session() as session:
        for place in search.find_city_places(session, city, None):
            print_record(place)


@commands.command("remove")
def remove_place(place_id: UUID) -> None:
    """Remove a published place."""
    with open_moderation_session() as session:
        name = loading.remove_place(session, place_id)
    typer.echo(f"Removed {name!r}.")


@commands.command("pending")
def list_pending_suggestions() -> None:
    """Print the suggestions that await review, oldest first, one JSON object per line."""
    with open_moderation_session() as session:
        for suggestion in suggestions.list_all_suggestions(session):
            print_record(PendingPlace.model_validate(suggestion))


@commands.command("approve")
def approve_suggestion(
    suggestion_id: UUID,
    latitude: Annotated[float, typer.Option(min=-90, max=90, callback=check_coordinate)],
    longitude: Annotated[float, typer.Option(min=-180, max=180, callback=check_coordinate)],
) -> None:
    """Publish a suggestion at the coordinates of its address."""
    with open_moderation_session() as session:
        name = suggestions.approve_suggestion(session, suggestion_id, latitude, longitude).name
    typer.echo(f"Published {name!r}.")


@commands.command("reject")
def reject_suggestion(suggestion_id: UUID) -> None:
    """Delete a suggestion."""
    with open_moderation_session() as session:
        name = suggestions.remove_suggestion(session, suggestion_id).name
    typer.echo(f"Rejected {name!r}.")
