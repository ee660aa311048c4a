from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aminote.database import Base
from aminote.health_records.enums import Meal
from aminote.recipes.schemas import RecipeMotif


class RecipeRow(Base):
    __tablename__ = "recipes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    credit: Mapped[str]
    """The collection's author, which also identifies the collection."""
    title: Mapped[str]
    description: Mapped[str]
    meal: Mapped[Meal]
    motif: Mapped[RecipeMotif]
    minutes: Mapped[int]
    servings: Mapped[int]
    ingredients: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    steps: Mapped[list[str]] = mapped_column(ARRAY(Text))
