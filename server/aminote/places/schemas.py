from typing import Annotated
from uuid import UUID

from pydantic import Field

from aminote.places.models import PlaceType
from aminote.schemas import Name, Note, Schema, ShortText

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class NearbyQuery(Schema):
    latitude: Latitude
    longitude: Longitude
    type: PlaceType | None


class PlaceResult(Schema):
    id: UUID
    name: str
    type: PlaceType
    city: str
    address: str
    notes: str
    latitude: float
    longitude: float
    attribution: str | None
    """A credit that the data's license requires the app to show."""


class NearbyPlace(PlaceResult):
    distance_meters: int


class PlaceSuggestionData(Schema):
    name: Name
    type: PlaceType
    city: Name
    address: ShortText
    notes: Note


class PendingPlace(PlaceSuggestionData):
    id: UUID
