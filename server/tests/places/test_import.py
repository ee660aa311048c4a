import json

import pytest
from sqlalchemy import select

from aminote.places.models import Place
from tests.support.imports import run_command, write_file

HEADER = "name,type,latitude,longitude,city,notes\n"
ROW = 'Café Grün,restaurant,47.8,-13.04,Graz,"Pasta, bread"\n'
EXPECTED_PLACE = ("Café Grün", "restaurant", 47.8, -13.04, "Graz", "Pasta, bread")


@pytest.fixture
def import_file(command_environment, tmp_path):
    return lambda content, *options, name="places.csv": run_command(
        "places", "import", write_file(tmp_path / name, content), *options
    )


@pytest.fixture
def import_features(import_file):
    def import_features(*features):
        lines = ",\n".join(json.dumps(feature) for feature in features)
        content = f'{{"type": "FeatureCollection", "features": [\n{lines}]}}'
        return import_file(content, name="places.geojson")

    return import_features


def create_feature(properties, geometry_type="Point"):
    geometry = {"type": geometry_type, "coordinates": [-13.04, 47.8]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def list_places(session):
    columns = (Place.name, Place.type, Place.latitude, Place.longitude, Place.city, Place.notes)
    return session.execute(select(*columns).order_by(Place.name)).all()


@pytest.mark.parametrize(
    "content",
    [
        HEADER + ROW,
        "\ufeff" + (HEADER + ROW).replace("\n", "\r\n"),
        "Name;TYPE;Lat;Lng;City;Notes\nCafé Grün;Restaurant;47,8;-13,04;Graz;Pasta, bread",
        "sep=,\nOur places,,\n\n" + HEADER + "\n,,,,,\n" + ROW + ",,,,,\n",
        HEADER + 'Café Grün , restaurant, "47,8", \u221213.04, Graz, "Pasta, bread",,',
        "id\tnotes\tcity\tlon\tlat\ttype\tname\n7\tPasta, bread\tGraz\t-13.04\t47.8\t"
        "restaurant\tCafé Grün",
    ],
    ids=["plain", "bom", "semicolons", "title and empty rows", "spaces", "tabs and other order"],
)
def test_spreadsheet_variants_give_the_same_place(import_file, session, content):
    import_file(content)
    assert list_places(session) == [EXPECTED_PLACE]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_another_encoding_is_read_when_named(import_file, session, encoding):
    import_file((HEADER + ROW).encode(encoding), "--encoding", encoding)
    assert list_places(session) == [EXPECTED_PLACE]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (HEADER + ROW + "Shop,store,97.1,13,Graz,", "line 3: latitude '97.1' is invalid"),
        (HEADER + ROW + "Shop,hotel,47,13,Graz,", "line 3: type 'hotel' is invalid"),
        (HEADER + ROW + ",store,47,13,Graz,", "line 3: name is missing"),
        (HEADER + ROW + "Shop,store,47,8,13,04,Graz,", "line 3: 8 values for 6 columns"),
        (HEADER + 'A,store,1,1,,"two\nlines"\nShop,store,NaN,1,,', "line 4: latitude"),
        (HEADER + ROW + '"Unclosed,store,47,13,Graz,\n', "line 3: invalid CSV"),
        ((HEADER + ROW).encode("cp1252"), "line 2: the text is not valid utf-8"),
        ("name;type;x;y\nShop;store;1;1", "lacks the columns latitude, longitude"),
        ("name,type,lat,lon,latitude\n", "more than one column holds latitude"),
        (HEADER, "has no places"),
    ],
)
def test_invalid_csv_is_named_and_nothing_changes(import_file, session, content, expected_message):
    assert expected_message in import_file(content).stderr
    assert list_places(session) == []


def test_abbreviated_headings_are_read(import_file):
    assert import_file("Name,Type,Lat,Long\nShop,store,47.8,13\n").exit_code == 0


def test_repeated_import_updates_a_place(import_file, session):
    import_file(HEADER + ROW + ROW)
    import_file(HEADER + ROW.replace("Pasta, bread", "Pizza"))
    assert [place.notes for place in list_places(session)] == ["Pizza"]


@pytest.mark.parametrize(("options", "expected_count"), [((), 2), (("--replace",), 1)])
def test_earlier_imports_stay_unless_replaced(import_file, session, options, expected_count):
    import_file(HEADER + ROW)
    import_file(HEADER + "Shop,store,1,1,,", *options)
    assert len(list_places(session)) == expected_count


def test_default_city_fills_only_empty_cities(import_file, session):
    import_file(HEADER + ROW + "Shop,store,1,1,,", "--default-city", "Linz")
    assert [place.city for place in list_places(session)] == ["Graz", "Linz"]


def test_geojson_gives_the_same_place_as_csv(import_features, session):
    properties = {"name": "Café Grün", "type": "restaurant", "city": "Graz"}
    import_features(create_feature(properties | {"notes": "Pasta, bread"}))
    assert list_places(session) == [EXPECTED_PLACE]


def test_openstreetmap_tags_give_type_address_and_credit_but_no_notes(import_features, session):
    tags = {"@id": "node/1", "name": "Bakery", "shop": "bakery", "diet:vegan": "yes"}
    import_features(create_feature(tags | {"addr:street": "Hauptplatz", "addr:housenumber": "3"}))
    place = session.scalars(select(Place)).one()
    assert (place.type, place.address, place.notes) == ("store", "Hauptplatz 3", "")
    assert place.attribution == "© OpenStreetMap contributors"


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (create_feature({"shop": "bakery"}), "line 3: name is missing"),
        (create_feature({"name": "Bench", "amenity": "bench"}), "line 3: type 'bench'"),
        (create_feature({"name": "Mall"}, "Polygon"), "line 3: geometry.type 'Polygon'"),
    ],
)
def test_invalid_feature_is_named_by_its_line(import_features, feature, expected_message):
    valid_feature = create_feature({"name": "Cafe", "amenity": "cafe"})
    assert expected_message in import_features(valid_feature, feature).stderr
