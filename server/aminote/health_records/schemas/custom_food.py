from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.health_records.enums import AminoAcid, Provenance
from aminote.health_records.schemas.composition import (
    TOLERANCE_FACTOR,
    Composition,
    NutrientValues,
    PortionList,
    Serving,
)
from aminote.schemas import Name, PositiveQuantity, Schema, ShortText

# Labels round anything under 0.5 g of protein a serving to 0.
ROUNDED_PROTEIN_GRAMS = 0.5


class FoodLabel(Schema):
    """The values as typed, for `basisGrams` of the food. A blank amino acid is null."""

    basis_grams: PositiveQuantity
    values: NutrientValues
    zero_protein: Literal["none", "trace"] | None


class CustomFoodData(Composition):
    name: Name
    brand: ShortText | None
    group: ShortText | None
    servings: Annotated[list[Serving], Field(max_length=limits.MAX_SERVINGS_PER_FOOD)]
    label: FoodLabel | None
    ingredients: PortionList
    finished_grams: PositiveQuantity | None

    @model_validator(mode="after")
    def check_entered_values(self) -> Self:
        # A mix has no entered values: the phone sums its ingredients, estimates included.
        if not self.ingredients:
            self._check_amino_acid_sum()
            self._check_estimates()
        return self

    def _check_amino_acid_sum(self) -> None:
        entered_values = self.label.values if self.label else self.per100g
        entered_milligrams = sum(
            getattr(entered_values, amino_acid) or 0
            for amino_acid in AminoAcid
            if (self.label or getattr(self.provenance, amino_acid) is Provenance.REPORTED)
            and not (self.contains_aspartame and amino_acid is AminoAcid.PHE)
        )
        protein_grams = entered_values.protein or ROUNDED_PROTEIN_GRAMS
        if entered_milligrams > protein_grams * 1000 * TOLERANCE_FACTOR:
            raise PydanticCustomError(
                "amino_acids_exceed_protein",
                "The sum of the entered amino acids must not exceed protein.",
            )

    def _check_estimates(self) -> None:
        estimated_amino_acids = {
            amino_acid
            for amino_acid in AminoAcid
            if getattr(self.provenance, amino_acid) is Provenance.ESTIMATED
        }
        if self.is_formula and estimated_amino_acids:
            raise PydanticCustomError(
                "formula_estimated", "A medical formula must have no estimated amino acid."
            )
        if self.contains_aspartame and AminoAcid.PHE in estimated_amino_acids:
            raise PydanticCustomError(
                "aspartame_estimated", "phe must not be estimated for a food with aspartame."
            )
