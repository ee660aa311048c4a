from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from aminote.health_records.enums import AminoAcid
from aminote.health_records.schemas.composition import Serving
from aminote.health_records.schemas.custom_food import FoodLabel, check_amino_acid_sum
from aminote.products.models import ProductOrigin
from aminote.schemas import Name, Schema, ShortText


class ProductLabel(Schema):
    """What a package says. A liquid's `basisGrams` and serving are in milliliters."""

    name: Name
    brand: ShortText | None
    label: FoodLabel
    serving: Serving | None
    is_formula: StrictBool
    contains_aspartame: StrictBool | None = Field(
        description="Null if the ingredients are unknown."
    )


class ProductLabelInput(ProductLabel):
    @model_validator(mode="after")
    def check_amino_acids(self) -> Self:
        amino_acids = set(AminoAcid) - ({AminoAcid.PHE} if self.contains_aspartame else set())
        check_amino_acid_sum(self.label.values, amino_acids, self.label.get_max_protein())
        return self


class ProductResult(ProductLabel):
    id: str
    origin: ProductOrigin
    added_amino_acids: list[AminoAcid] = Field(description="Listed among the ingredients.")
    is_prepared: bool = Field(description="The values may be for the dry or the prepared product.")
    source: str
    source_date: date


class ProductSearchResult(Schema):
    products: list[ProductResult]
    is_catalog_empty: bool


class PendingProduct(ProductLabel):
    id: UUID
