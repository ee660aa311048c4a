from fastapi import APIRouter
from sqlalchemy import func, select

from aminote.auth.dependencies import CurrentCaller
from aminote.database import DatabaseSession
from aminote.recipes.models import RecipeRow
from aminote.recipes.schemas import Recipe

router = APIRouter(prefix="/recipes", tags=["recipes"])


@router.get("")
def list_recipes(session: DatabaseSession, _caller: CurrentCaller) -> list[Recipe]:
    """Every recipe, by title. The app caches the list, searches it and computes its nutrients."""
    rows = session.scalars(select(RecipeRow).order_by(func.lower(RecipeRow.title), RecipeRow.id))
    return [Recipe.model_validate(row) for row in rows]
