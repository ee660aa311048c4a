"""Parses places from a GeoJSON FeatureCollection, with Aminote's or OpenStreetMap's properties."""

from collections.abc import Iterator, Mapping
from typing import Annotated, Literal, TextIO

from pydantic import BaseModel, Field, ValidationError

from aminote.importing.errors import ImportFileError, describe_validation_error
from aminote.importing.json_stream import read_json_members
from aminote.places.place_rows import PlaceRow, parse_place_row

RESTAURANT_AMENITIES = ("restaurant", "cafe", "fast_food", "food_court", "ice_cream", "bar", "pub")
STORE_AMENITIES = ("marketplace", "pharmacy")
OPENSTREETMAP_ATTRIBUTION = "© OpenStreetMap contributors"


class PointGeometry(BaseModel):
    type: Literal["Point"]
    coordinates: Annotated[list[float], Field(min_length=2)]


class Feature(BaseModel):
    geometry: PointGeometry
    properties: dict[str, object]


def read_geojson_places(text: TextIO) -> Iterator[PlaceRow]:
    for member in read_json_members(text, "features"):
        if member.name != "features":
            continue
        try:
            feature = Feature.model_validate(member.value)
        except ValidationError as error:
            raise ImportFileError(describe_validation_error(error), member.line_number) from error
        yield parse_place_row(get_feature_values(feature), member.line_number)


def get_feature_values(feature: Feature) -> dict[str, object]:
    properties = {name.lower(): value for name, value in feature.properties.items()}
    street_parts = (properties.get("addr:street"), properties.get("addr:housenumber"))
    return {
        "name": properties.get("name"),
        "type": get_place_type(properties),
        "longitude": feature.geometry.coordinates[0],
        "latitude": feature.geometry.coordinates[1],
        "city": properties.get("city") or properties.get("addr:city"),
        "address": properties.get("address")
        or " ".join(str(part) for part in street_parts if part),
        # Diet tags are left out: vegan or gluten-free food is not necessarily low in protein.
        "notes": properties.get("notes"),
        # Overpass exports name each element in "@id". The data's license requires this credit.
        "attribution": OPENSTREETMAP_ATTRIBUTION if "@id" in properties else None,
    }


def get_place_type(properties: Mapping[str, object]) -> object:
    amenity = properties.get("amenity")
    if amenity in RESTAURANT_AMENITIES:
        return "restaurant"
    if amenity in STORE_AMENITIES or properties.get("shop"):
        return "store"
    return properties.get("type") or amenity
