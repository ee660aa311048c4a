import gzip

import pytest

from tests.support.imports import run_command
from tests.support.products import search_products, write_usda_directory

pytestmark = pytest.mark.usefixtures("command_environment")


@pytest.fixture
def import_products(tmp_path):
    return lambda *overrides: run_command(
        "products", "import-usda", write_usda_directory(tmp_path, *overrides)
    )


@pytest.fixture
def import_product(import_products, user):
    def import_and_find(**fields):
        import_products(fields)
        [product] = search_products(user, "test")
        return product

    return import_and_find


def test_values_are_stored_for_the_serving_that_the_label_rounded(import_product):
    product = import_product()
    label = product["label"]
    assert (label["basisGrams"], label["values"]["protein"], label["values"]["kcal"]) == (
        30,
        3,
        120,
    )
    assert (product["source"], product["sourceDate"]) == ("USDA FoodData Central", "2023-01-05")


@pytest.mark.parametrize(
    ("unit", "expected"), [("GRM", "g"), ("GM", "g"), ("ml", "mL"), ("MLT", "mL")]
)
def test_serving_units_are_normalized(import_product, unit, expected):
    assert import_product(serving_size_unit=unit)["label"]["basisUnit"] == expected


@pytest.mark.parametrize("unit", ["MG", "IU", ""])
def test_wrong_serving_unit_leaves_values_per_100_g(import_product, unit):
    product = import_product(serving_size_unit=unit)
    assert (product["serving"], product["label"]["basisGrams"]) == (None, 100)


@pytest.mark.parametrize(
    ("ingredients", "has_aspartame", "added_amino_acids"),
    [
        ("WATER, ASPARTAME*, CITRIC ACID", True, []),
        ("Water, sweetener (E951)", True, []),
        ("GUM BASE. PHENYLKETONURICS: CONTAINS PHENYLALANINE", True, ["phe"]),
        ("WATER, L-PHENYLALANINE, L-ISOLEUCINE", False, ["ile", "phe"]),
        ("WATER, BCAAS", False, ["ile", "leu", "val"]),
        ("ASPARAGUS, MAGNESIUM ASPARTATE, RASPBERRIES", False, []),
        (" ", None, []),
    ],
)
def test_ingredients_reveal_amino_acids(
    import_product, ingredients, has_aspartame, added_amino_acids
):
    product = import_product(ingredients=ingredients)
    assert product["containsAspartame"] == has_aspartame
    assert product["addedAminoAcids"] == added_amino_acids


@pytest.mark.parametrize(
    ("grams", "ingredients", "expected"),
    [(0.5, "WHEY", 150), (0, "WHEY", None), (50, "WHEY", None), (0.5, "ASPARTAME", None)],
    ids=["reported", "zero", "above protein", "beside aspartame"],
)
def test_phenylalanine_is_kept_in_milligrams_if_credible(
    import_product, grams, ingredients, expected
):
    product = import_product(amounts={1003: 10, 1217: grams}, ingredients=ingredients)
    assert product["label"]["values"]["phe"] == expected


def test_prepared_product_is_flagged_and_has_no_serving(import_product):
    product = import_product(preparation_state_code="PREPARED")
    assert (product["isPrepared"], product["serving"]) == (True, None)


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"amounts": {1008: 100}}, "no protein value"),
        ({"amounts": {1003: 101}}, "impossible protein"),
        ({"amounts": {1003: -1}}, "impossible protein"),
        ({"amounts": {1003: 1, 1008: 951}}, "impossible energy"),
        (
            {"amounts": {1003: 0}, "serving_size_unit": "IU"},
            "protein 0 without a usable serving size",
        ),
        ({"amounts": {1003: 0}, "serving_size": "0.25"}, "protein 0 without a usable serving size"),
        ({"discontinued_date": "2023-02-01"}, "discontinued"),
    ],
)
def test_implausible_product_is_left_out_and_counted(import_products, user, fields, reason):
    result = import_products({}, fields)
    assert f"Left out 1: {reason}." in result.stdout
    assert len(search_products(user, "test")) == 1


def test_newest_version_wins_across_zero_padding_and_date_ties(import_products, user):
    import_products(
        {"fdc_id": 7, "gtin_upc": "00036800321960", "description": "Test newest"},
        {"fdc_id": 9, "gtin_upc": "036800321960", "publication_date": "2021-01-01"},
        {"fdc_id": 5, "gtin_upc": "36800321960"},
    )
    assert [product["name"] for product in search_products(user, "test")] == ["Test newest"]


def test_older_version_does_not_stand_in_for_an_implausible_newest_one(import_products, user):
    import_products(
        {"description": "Other"}, {"gtin_upc": "123456"}, {"gtin_upc": "123456", "amounts": {}}
    )
    assert search_products(user, "123456") == []


def test_repeated_import_keeps_updates_and_removes(import_products, user):
    import_products({"description": "Test kept"}, {}, {"description": "Test removed"})
    import_products({"description": "Test kept"}, {"description": "Test updated"})
    names = {product["name"] for product in search_products(user, "test")}
    assert names == {"Test kept", "Test updated"}


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"amounts": {1003: "high"}}, "food_nutrient.csv: line 2: amount 'high'"),
        (
            {"publication_date": "03/04/2023"},
            "food.csv: line 2: publication_date '03/04/2023' is ambiguous",
        ),
        (
            {"gtin_upc": "3.68E+10"},
            "branded_food.csv: line 2: barcode '3.68E+10' has lost its digits",
        ),
        ({"amounts": {}}, "no product with a plausible protein value"),
    ],
)
def test_bad_file_changes_nothing(import_products, user, fields, message):
    import_products({})
    result = import_products(fields)
    assert (result.exit_code, message in result.stderr) == (1, True)
    assert len(search_products(user, "test")) == 1


def test_missing_file_is_named(tmp_path):
    assert "food.csv is missing" in run_command("products", "import-usda", tmp_path).stderr


def test_gzipped_files_are_read(tmp_path):
    for path in list(write_usda_directory(tmp_path, {}).iterdir()):
        path.with_name(f"{path.name}.gz").write_bytes(gzip.compress(path.read_bytes()))
        path.unlink()
    assert "Imported 1 products." in run_command("products", "import-usda", tmp_path).stdout
