"""Invented products, in the API's format and in USDA's."""

import csv

from aminote.health_records.enums import AminoAcid

PRODUCT_LABEL = {
    "name": "Test loaf",
    "brand": "Sample Co",
    "label": {
        "basisGrams": 30,
        "basisUnit": "g",
        "values": dict.fromkeys(AminoAcid) | {"kcal": 70, "protein": 0.2, "phe": 8},
        "boundedNutrients": [],
        "zeroProtein": None,
    },
    "serving": {"label": "1 slice", "grams": 30},
    "isFormula": False,
    "containsAspartame": False,
}
USDA_PRODUCT = {
    "description": "TEST CRACKERS",
    "publication_date": "2023-01-05",
    "brand_owner": "Sample Holdings",
    "brand_name": "SAMPLE CO",
    "ingredients": "WHEAT FLOUR, SALT",
    "serving_size": "30.0",
    "serving_size_unit": "g",
    "household_serving_fulltext": "5 crackers",
    "discontinued_date": "",
    "preparation_state_code": "",
    "amounts": {1003: 10, 1008: 400, 1004: 9},
}


def write_usda_directory(directory, *overrides):
    """Writes one product version for each dictionary, with every field quoted as USDA does."""
    products = [
        {"fdc_id": 100 + index, "gtin_upc": f"0100000{index:05}", **USDA_PRODUCT, **fields}
        for index, fields in enumerate(overrides)
    ]
    food_columns = ["fdc_id", "description", "publication_date"]
    branded_columns = [key for key in products[0] if key not in (*food_columns[1:], "amounts")]
    nutrients = [
        {"id": 1, "fdc_id": product["fdc_id"], "nutrient_id": nutrient_id, "amount": amount}
        for product in products
        for nutrient_id, amount in product["amounts"].items()
    ]
    for name, columns, rows in [
        ("food.csv", food_columns, products),
        ("branded_food.csv", branded_columns, products),
        ("food_nutrient.csv", ["id", "fdc_id", "nutrient_id", "amount"], nutrients),
    ]:
        with (directory / name).open("w", newline="") as file:
            writer = csv.DictWriter(file, columns, extrasaction="ignore", quoting=csv.QUOTE_ALL)
            writer.writeheader()
            writer.writerows(rows)
    return directory


def search_products(user, query):
    return user.get("/products", params={"query": query}).json()["products"]
