from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy import delete
from sqlalchemy.orm import Session

from aminote.importing.import_file import ProgressCallback, open_text
from aminote.importing.loading import claim_bundled_load, mark_as_imported, store_rows
from aminote.recipes.collection_file import (
    RecipeCollection,
    read_collection,
    read_food_ids,
    require_known_foods,
)
from aminote.recipes.models import RecipeRow

BUNDLED_RECIPES_PATH = Path(__file__).parent / "data" / "aminote_recipes.json"
RECIPE_ID_NAMESPACE = UUID("7c1d2a64-3f0e-4d0b-8f55-2b9e6c4a91d3")


def load_bundled_recipes(session: Session) -> None:
    with open_text(BUNDLED_RECIPES_PATH) as text:
        collection = read_collection(text)
    if claim_bundled_load(session, get_dataset_name(collection), [BUNDLED_RECIPES_PATH]):
        replace_collection(session, collection)


def import_recipes(
    session: Session,
    path: Path,
    food_library_path: Path,
    on_progress: ProgressCallback | None = None,
) -> int:
    """Replace the recipes that have the file's credit. Return the number stored."""
    with open_text(path, on_progress) as text:
        collection = read_collection(text)
    require_known_foods(collection, read_food_ids(food_library_path))
    mark_as_imported(session, get_dataset_name(collection))
    return replace_collection(session, collection)


def remove_collection(session: Session, credit: str) -> int:
    """Return the number of recipes removed."""
    statement = delete(RecipeRow).where(RecipeRow.credit == credit).returning(RecipeRow.id)
    return len(session.scalars(statement).all())


def get_dataset_name(collection: RecipeCollection) -> str:
    return f"recipes:{collection.credit}"


def replace_collection(session: Session, collection: RecipeCollection) -> int:
    remove_collection(session, collection.credit)
    collection_id = uuid5(RECIPE_ID_NAMESPACE, collection.credit)
    rows = (
        recipe.model_dump() | {"id": uuid5(collection_id, recipe.id), "credit": collection.credit}
        for _line_number, recipe in collection.recipes_by_line
    )
    return store_rows(session, RecipeRow, rows)
