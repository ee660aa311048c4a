from collections.abc import Mapping
from typing import Annotated
from uuid import UUID, uuid5

from pydantic import BeforeValidator, ConfigDict, ValidationError

from aminote.importing.errors import ImportFileError, describe_validation_error
from aminote.places.models import PlaceType
from aminote.places.schemas import Latitude, Longitude
from aminote.schemas import Name, Note, Schema, ShortText

PLACE_ID_NAMESPACE = UUID("0d6f5a0e-6a0b-4a59-9a53-5a1d3c7e2b41")


def normalize_type(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


class PlaceRow(Schema):
    """A place as an import file describes it."""

    model_config = ConfigDict(coerce_numbers_to_str=True)

    name: Name
    type: Annotated[PlaceType, BeforeValidator(normalize_type)]
    latitude: Latitude
    longitude: Longitude
    city: ShortText = ""
    address: ShortText = ""
    notes: Note = ""
    attribution: str | None = None

    def derive_id(self) -> UUID:
        """The same name within about 10 m is the same place, so a repeated import updates it."""
        key = f"{self.name.casefold()}|{self.latitude:.4f}|{self.longitude:.4f}"
        return uuid5(PLACE_ID_NAMESPACE, key)


def parse_place_row(values: Mapping[str, object], line_number: int) -> PlaceRow:
    try:
        return PlaceRow.model_validate(
            {field: value for field, value in values.items() if value not in (None, "")}
        )
    except ValidationError as error:
        raise ImportFileError(describe_validation_error(error), line_number) from error
