"""Parses a recipe collection and checks its ingredients against the food library."""

from collections.abc import Set
from pathlib import Path
from typing import Annotated, NamedTuple, TextIO

from pydantic import Field, TypeAdapter, ValidationError

from aminote.importing.errors import ImportFileError, describe_validation_error
from aminote.importing.json_stream import read_json_members
from aminote.recipes.schemas import RecipeEntry
from aminote.schemas import Name

MAX_RECIPE_COUNT = 1000
CREDIT_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
FOOD_ROWS_ADAPTER = TypeAdapter(list[Annotated[list[object], Field(min_length=1)]])


class RecipeCollection(NamedTuple):
    credit: str
    recipes_by_line: list[tuple[int, RecipeEntry]]


def read_collection(text: TextIO) -> RecipeCollection:
    credit = ""
    recipes: list[tuple[int, RecipeEntry]] = []
    line_numbers_by_id: dict[str, int] = {}
    for name, value, line_number in read_json_members(text, "recipes"):
        try:
            if name == "credit":
                credit = CREDIT_ADAPTER.validate_python(value)
            if name != "recipes":
                continue
            recipe = RecipeEntry.model_validate(value)
        except ValidationError as error:
            reason = f"in {name}, {describe_validation_error(error)}"
            raise ImportFileError(reason, line_number) from error
        if recipe.id in line_numbers_by_id:
            reason = f"id {recipe.id!r} is already on line {line_numbers_by_id[recipe.id]}"
            raise ImportFileError(reason, line_number)
        if len(recipes) == MAX_RECIPE_COUNT:
            raise ImportFileError(f"more than {MAX_RECIPE_COUNT} recipes", line_number)
        line_numbers_by_id[recipe.id] = line_number
        recipes.append((line_number, recipe))
    if not credit or not recipes:
        raise ImportFileError('the root object needs "credit" and at least one of "recipes"')
    return RecipeCollection(credit, recipes)


def read_food_ids(food_library_path: Path) -> set[str]:
    """The library is a JSON array of rows, each of which starts with the food's ID."""
    try:
        rows = FOOD_ROWS_ADAPTER.validate_json(food_library_path.read_bytes())
    except ValidationError as error:
        raise ImportFileError(f"{food_library_path} is not the food library") from error
    return {str(row[0]) for row in rows}


def require_known_foods(collection: RecipeCollection, food_ids: Set[str]) -> None:
    problems = [
        f"line {line_number}: {recipe.title!r} uses {ingredient.food_id!r} for {ingredient.text!r}"
        for line_number, recipe in collection.recipes_by_line
        for ingredient in recipe.ingredients
        if ingredient.food_id not in food_ids
    ]
    if problems:
        raise ImportFileError("\n".join(["unknown food IDs", *problems]))
