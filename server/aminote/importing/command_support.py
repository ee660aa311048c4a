from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from aminote.command_support import exit_with_error, open_transaction
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import ProgressCallback
from aminote.importing.loading import lock_reference_data


def check_encoding(encoding: str) -> str:
    try:
        "".encode(encoding)
    except LookupError:
        raise typer.BadParameter(f"unknown text encoding {encoding!r}") from None
    return encoding


EncodingOption = Annotated[
    str, typer.Option(help="Such as cp1252 or utf-16.", callback=check_encoding)
]
FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, metavar="FILE")]


@contextmanager
def run_import(
    path: Path, byte_count: int | None = None
) -> Iterator[tuple[Session, ProgressCallback]]:
    """One transaction and a progress bar. An invalid file rolls back and exits with status 1."""
    try:
        with (
            open_transaction() as session,
            typer.progressbar(
                length=byte_count or path.stat().st_size,
                label=f"Importing {path.name}",
                file=typer.get_text_stream("stderr"),
            ) as progress_bar,
        ):
            lock_reference_data(session)
            yield session, progress_bar.update
    except ImportFileError as error:
        exit_with_error(f"{path.name}: {error}. Nothing was changed.")
