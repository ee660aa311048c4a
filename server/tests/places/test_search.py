import pytest
from structlog.testing import capture_logs

from aminote.places.cities import normalize_city
from aminote.places.models import Place


@pytest.fixture
def add_place(session):
    def add_place(name, latitude=0, longitude=0, city="", place_type="store"):
        location = {"latitude": latitude, "longitude": longitude, "city_key": normalize_city(city)}
        details = {"name": name, "type": place_type, "city": city, "address": "", "notes": ""}
        session.add(Place(**location, **details, is_imported=True))
        session.commit()

    return add_place


def search_nearby(user, latitude, longitude, place_type=None):
    body = {"latitude": latitude, "longitude": longitude, "type": place_type}
    return user.post("/places/nearby", json=body)


def get_names(response):
    return [place["name"] for place in response.raise_for_status().json()]


def test_places_within_ten_kilometers_are_listed_nearest_first(add_place, user):
    add_place("East", 60, 10.179)
    add_place("North", 60.01, 10)
    add_place("Just outside", 60.09, 10)
    add_place("Corner of the bounding box", 60.08, 10.16)
    places = search_nearby(user, 60, 10).json()
    assert [(place["name"], place["distanceMeters"]) for place in places] == [
        ("North", 1112),
        ("East", 9952),
    ]


@pytest.mark.parametrize(
    ("origin", "location"),
    [
        ((-16.8, 179.99), (-16.8, -179.99)),
        ((-16.8, -179.99), (-16.8, 179.99)),
        ((89.98, 0), (89.98, 180)),
        ((-90, 0), (-90, 0)),
    ],
)
def test_search_crosses_the_antimeridian_and_the_poles(add_place, user, origin, location):
    add_place("Across", *location)
    assert get_names(search_nearby(user, *origin)) == ["Across"]


def test_both_searches_filter_by_type(add_place, user):
    add_place("Shop", city="Graz")
    add_place("Cafe", city="Graz", place_type="restaurant")
    assert get_names(search_nearby(user, 0, 0, "restaurant")) == ["Cafe"]
    assert get_names(user.get("/places?city=Graz&type=store")) == ["Shop"]


@pytest.mark.parametrize(("latitude", "longitude"), [(91, 0), (0, -181), ("NaN", 0)])
def test_impossible_coordinates_are_invalid_input(user, latitude, longitude):
    assert search_nearby(user, latitude, longitude).json()["code"] == "invalid_input"


@pytest.mark.parametrize("latitude", [47.8123, 147.8123])
def test_coordinates_are_not_logged(user, latitude):
    with capture_logs() as events:
        search_nearby(user, latitude, 13.0456)
    assert [event["route"] for event in events] == ["search_nearby_places"]
    assert "47.8123" not in str(events)


@pytest.mark.parametrize(
    ("city", "query"),
    [
        ("São Paulo", " SAO PAULO "),
        ("Zurich", "zürich"),
        ("Łódź", "lodz"),
        ("Gießen", "giessen"),
        ("St. Pölten", "st polten"),
        ("İzmir", "izmir"),
        ("Salzburg-Aigen", "Salzburg"),
        ("Αθήνα", "αθηνα"),
    ],
)
def test_city_search_ignores_case_accents_and_punctuation(add_place, user, city, query):
    add_place("Match", city=city)
    add_place("Other", city="Oslo")
    assert get_names(user.get("/places", params={"city": query})) == ["Match"]


@pytest.mark.parametrize(
    "query", ["San Jose, CA", "san jose,ca", "San Jose CA 95112", "San José, California, USA"]
)
def test_city_search_ignores_what_follows_the_city(add_place, user, query):
    add_place("Match", city="San Jose")
    add_place("Shorter name", city="San")
    add_place("Same first word", city="San Diego")
    assert get_names(user.get("/places", params={"city": query})) == ["Match"]


@pytest.mark.parametrize("query", ["", "%"])
def test_city_query_without_letters_matches_nothing(add_place, user, query):
    add_place("No city")
    assert get_names(user.get("/places", params={"city": query})) == []
