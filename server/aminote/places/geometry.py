import math
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_008.8


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def get_bounding_boxes(
    latitude: float, longitude: float, radius_meters: float
) -> list[BoundingBox]:
    """Return boxes in degrees that cover the circle: two where it crosses the antimeridian."""
    angular_radius = radius_meters / EARTH_RADIUS_METERS
    south = latitude - math.degrees(angular_radius)
    north = latitude + math.degrees(angular_radius)
    if south <= -90 or north >= 90:
        return [BoundingBox(-180, south, 180, north)]

    half_width = math.degrees(
        math.asin(min(1, math.sin(angular_radius) / math.cos(math.radians(latitude))))
    )
    west, east = longitude - half_width, longitude + half_width
    boxes = [BoundingBox(west, south, east, north)]
    if west <= -180:
        boxes.append(BoundingBox(west + 360, south, 180, north))
    if east >= 180:
        boxes.append(BoundingBox(-180, south, east - 360, north))
    return boxes
