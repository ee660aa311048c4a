import math

from sqlalchemy import ColumnElement, Double, exists, func, or_, select, true
from sqlalchemy.orm import Session

from aminote.limits import MAX_PLACE_RESULTS, NEARBY_RADIUS_METERS
from aminote.places.cities import list_leading_city_keys, normalize_city
from aminote.places.geometry import EARTH_RADIUS_METERS, BoundingBox, get_bounding_boxes
from aminote.places.models import Place, PlaceType
from aminote.places.schemas import NearbyPlace, NearbyQuery, PlaceResult
from aminote.word_search.prefixes import build_prefix_filter


def find_nearby_places(session: Session, query: NearbyQuery) -> list[NearbyPlace]:
    """The index narrows the search to a bounding box; the exact distance trims its corners."""
    boxes = get_bounding_boxes(query.latitude, query.longitude, NEARBY_RADIUS_METERS)
    distance = build_distance(query.latitude, query.longitude)
    rows = session.execute(
        select(Place.__table__, func.round(distance).label("distance_meters"))
        .where(
            or_(*map(build_box_filter, boxes)),
            distance <= NEARBY_RADIUS_METERS,
            build_type_filter(query.type),
        )
        .order_by(distance, Place.name)
        .limit(MAX_PLACE_RESULTS)
    )
    return [NearbyPlace.model_validate(row) for row in rows]


def find_city_places(
    session: Session, city: str, place_type: PlaceType | None
) -> list[PlaceResult]:
    city_key = normalize_city(city)
    if not city_key:
        return []
    city_filter = build_prefix_filter(Place.city_key, city_key)
    if not session.scalar(select(exists().where(city_filter))):
        # A state, a country or a postal code follows the city. The longest full name wins.
        is_leading_city = Place.city_key.in_(list_leading_city_keys(city))
        city_filter = Place.city_key.in_(select(func.max(Place.city_key)).where(is_leading_city))
    places = session.scalars(
        select(Place)
        .where(city_filter, build_type_filter(place_type))
        .order_by(Place.city_key, func.lower(Place.name), Place.id)
        .limit(MAX_PLACE_RESULTS)
    )
    return [PlaceResult.model_validate(place) for place in places]


def build_type_filter(place_type: PlaceType | None) -> ColumnElement[bool]:
    return true() if place_type is None else Place.type == place_type


def build_box_filter(box: BoundingBox) -> ColumnElement[bool]:
    return func.point(Place.longitude, Place.latitude).bool_op("<@")(
        func.box(func.point(box.west, box.south), func.point(box.east, box.north))
    )


def build_distance(latitude: float, longitude: float) -> ColumnElement[float]:
    """The great-circle distance in meters, by the haversine formula."""
    latitude_term = func.power(func.sind((Place.latitude - latitude) * 0.5), 2)
    longitude_term = func.power(func.sind((Place.longitude - longitude) * 0.5), 2)
    cosines = func.cosd(Place.latitude) * math.cos(math.radians(latitude))
    half_angle = func.asin(
        func.sqrt(func.least(1, latitude_term + cosines * longitude_term)), type_=Double
    )
    return half_angle * (2 * EARTH_RADIUS_METERS)
