from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aminote import limits
from aminote.health_records.enums import Meal
from aminote.schemas import Description, Name, Note, Schema

MAX_SERVINGS = 100
MAX_MINUTES = 7 * 24 * 60
MAX_STEPS = 50


class RecipeMotif(StrEnum):
    """The kind of dish, from which the app draws a card."""

    BOWL = auto()
    COOKIE = auto()
    DRINK = auto()
    FROZEN = auto()
    FRUIT = auto()
    NOODLES = auto()
    PANCAKES = auto()
    ROAST = auto()
    SALAD = auto()
    SKILLET = auto()
    SOUP = auto()
    STEW = auto()


class RecipeIngredient(Schema):
    food_id: Name
    """An ID in the food library."""
    grams: Annotated[
        float, Field(strict=True, ge=limits.MIN_PORTION_GRAMS, le=limits.MAX_PORTION_GRAMS)
    ]
    """The edible weight for the whole recipe."""
    text: Name
    """The line that a cook reads, such as "1 small onion, chopped"."""


class RecipeContent(Schema):
    title: Name
    description: Description
    meal: Meal
    motif: RecipeMotif
    minutes: Annotated[int, Field(strict=True, ge=1, le=MAX_MINUTES)]
    """Total time, including baking and chilling."""
    servings: Annotated[int, Field(strict=True, ge=1, le=MAX_SERVINGS)]
    ingredients: Annotated[
        list[RecipeIngredient], Field(min_length=1, max_length=limits.MAX_PORTIONS_PER_RECORD)
    ]
    steps: Annotated[list[Note], Field(min_length=1, max_length=MAX_STEPS)]


class RecipeEntry(RecipeContent):
    """A recipe as a collection file describes it."""

    id: Name
    """Unique within the collection and stable between its versions."""


class Recipe(RecipeContent):
    id: UUID
    credit: str
