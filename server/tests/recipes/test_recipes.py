import json
from collections import Counter
from pathlib import Path

import pytest

from aminote.recipes.loading import BUNDLED_RECIPES_PATH, load_bundled_recipes
from tests.support.imports import run_command, write_file

FOOD_LIBRARY_PATH = Path(__file__).parents[3] / "assets" / "foodLibrary" / "foods.json"
PROTEIN_INDEX = 8
APPLE = {"foodId": "09003", "grams": 180, "text": "1 apple"}
RECIPE = {
    "id": "baked-apple",
    "title": "Baked apple",
    "description": "",
    "meal": "snack",
    "motif": "fruit",
    "minutes": 30,
    "servings": 1,
    "ingredients": [APPLE],
    "steps": ["Bake it."],
}


@pytest.fixture
def import_collection(command_environment, tmp_path):
    def import_collection(*recipes, credit="Partner", food_library=FOOD_LIBRARY_PATH):
        lines = ",\n".join(json.dumps(recipe) for recipe in recipes)
        path = write_file(tmp_path / "r.json", f'{{"credit": "{credit}", "recipes": [\n{lines}]}}')
        return run_command("recipes", "import", path, "--food-library", food_library)

    return import_collection


@pytest.fixture
def load_bundle(session):
    def load_bundle():
        load_bundled_recipes(session)
        session.commit()

    return load_bundle


def list_recipes(user):
    return user.get("/recipes").raise_for_status().json()


def test_bundle_has_six_recipes_for_each_meal_credited_to_aminote(load_bundle, user):
    load_bundle()
    counts = Counter((recipe["credit"], recipe["meal"]) for recipe in list_recipes(user))
    assert counts == {("Aminote", meal): 6 for meal in ("breakfast", "lunch", "dinner", "snack")}


def test_bundled_recipes_use_library_foods_and_stay_under_three_grams_of_protein():
    protein_by_id = {
        row[0]: row[PROTEIN_INDEX] for row in json.loads(FOOD_LIBRARY_PATH.read_bytes())
    }
    for recipe in json.loads(BUNDLED_RECIPES_PATH.read_bytes())["recipes"]:
        protein = sum(
            protein_by_id[item["foodId"]] * item["grams"] / 100 for item in recipe["ingredients"]
        )
        assert protein / recipe["servings"] < 3, recipe["id"]


def test_imported_recipe_is_served_with_its_credit(import_collection, user):
    import_collection(RECIPE)
    [recipe] = list_recipes(user)
    assert recipe == RECIPE | {"id": recipe["id"], "credit": "Partner"}


def test_repeated_import_keeps_ids_and_drops_missing_recipes(import_collection, user):
    import_collection(RECIPE, RECIPE | {"id": "second", "title": "Second"})
    first_id = list_recipes(user)[0]["id"]
    import_collection(RECIPE | {"title": "Renamed"})
    assert [(item["id"], item["title"]) for item in list_recipes(user)] == [(first_id, "Renamed")]


def test_collections_are_independent(import_collection, user):
    import_collection(RECIPE)
    import_collection(RECIPE, credit="Other")
    run_command("recipes", "remove", "Partner")
    assert [recipe["credit"] for recipe in list_recipes(user)] == ["Other"]


def test_bundle_never_overwrites_an_import(import_collection, load_bundle, user):
    import_collection(RECIPE, credit="Aminote")
    load_bundle()
    assert len(list_recipes(user)) == 1


@pytest.mark.parametrize(
    ("change", "expected_message"),
    [
        (
            {"ingredients": [APPLE | {"foodId": "9003"}]},
            "line 3: 'Baked apple' uses '9003' for '1 apple'",
        ),
        ({"ingredients": [APPLE | {"grams": -1}]}, "line 3: in recipes, ingredients.0.grams -1"),
        ({"servings": 0}, "line 3: in recipes, servings 0"),
        ({"id": RECIPE["id"]}, "line 3: id 'baked-apple' is already on line 2"),
    ],
)
def test_invalid_recipe_is_named_and_nothing_changes(
    import_collection, user, change, expected_message
):
    assert expected_message in import_collection(RECIPE, RECIPE | {"id": "second"} | change).stderr
    assert list_recipes(user) == []


def test_another_file_is_not_accepted_as_the_food_library(import_collection):
    result = import_collection(RECIPE, food_library=BUNDLED_RECIPES_PATH)
    assert "is not the food library" in result.stderr
