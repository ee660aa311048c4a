from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from aminote.errors import NotFoundError
from aminote.importing.errors import ImportFileError
from aminote.importing.import_file import DEFAULT_ENCODING, ProgressCallback, open_text
from aminote.importing.loading import store_rows
from aminote.places.cities import normalize_city
from aminote.places.csv_file import read_csv_places
from aminote.places.geojson_file import read_geojson_places
from aminote.places.models import Place
from aminote.places.place_rows import PlaceRow

READERS_BY_SUFFIX = {
    ".csv": read_csv_places,
    ".tsv": read_csv_places,
    ".txt": read_csv_places,
    ".geojson": read_geojson_places,
    ".json": read_geojson_places,
}


class ImportOptions(NamedTuple):
    default_city: str = ""
    encoding: str = DEFAULT_ENCODING
    replaces_imported: bool = False


@dataclass
class PlaceCounts:
    stored_count: int = 0
    duplicate_count: int = 0
    missing_city_count: int = 0


def import_places(
    session: Session,
    path: Path,
    options: ImportOptions,
    on_progress: ProgressCallback | None = None,
) -> PlaceCounts:
    read_places = READERS_BY_SUFFIX.get(path.suffix.lower())
    if read_places is None:
        raise ImportFileError(f"the file name must end in one of {', '.join(READERS_BY_SUFFIX)}")
    if options.replaces_imported:
        session.execute(delete(Place).where(Place.is_imported))
    counts = PlaceCounts()
    with open_text(path, on_progress, options.encoding) as file_text:
        rows = convert_places(read_places(file_text), options.default_city, counts)
        counts.stored_count = store_rows(session, Place, rows)
    if not counts.stored_count:
        raise ImportFileError("the file has no places")
    session.execute(text(f"ANALYZE {Place.__tablename__}"))
    return counts


def convert_places(
    places: Iterable[PlaceRow], default_city: str, counts: PlaceCounts
) -> Iterator[dict[str, object]]:
    seen_ids: set[UUID] = set()
    for place in places:
        place_id = place.derive_id()
        if place_id in seen_ids:
            counts.duplicate_count += 1
            continue
        seen_ids.add(place_id)
        city = place.city or default_city
        counts.missing_city_count += not city
        yield place.model_dump() | {
            "id": place_id,
            "city": city,
            "city_key": normalize_city(city),
            "is_imported": True,
        }


def remove_place(session: Session, place_id: UUID) -> str:
    """Return the removed place's name."""
    name: str | None = session.scalar(
        delete(Place).where(Place.id == place_id).returning(Place.name)
    )
    if name is None:
        raise NotFoundError(f"No place has the ID {place_id}.")
    return name
