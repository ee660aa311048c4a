from typing import Annotated, Literal, Self

from pydantic import Field, StrictBool, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.health_records.enums import AminoAcid, Provenance
from aminote.health_records.schemas.composition import (
    AMINO_ACID_NAMES,
    TOLERANCE_FACTOR,
    Composition,
    NutrientValues,
    PortionList,
    Serving,
)
from aminote.schemas import Name, PositiveQuantity, Quantity, Schema, ShortText

MILLIGRAMS_PER_GRAM = 1000
MAX_AMOUNTS_PER_GRAM = {"kcal": limits.MAX_KCAL_PER_GRAM, "protein": 1} | dict.fromkeys(
    AMINO_ACID_NAMES, MILLIGRAMS_PER_GRAM
)


def check_amino_acid_sum(
    values: NutrientValues, amino_acids: set[AminoAcid], protein_grams: float
) -> None:
    milligrams = sum(getattr(values, amino_acid) or 0 for amino_acid in amino_acids)
    if milligrams > protein_grams * MILLIGRAMS_PER_GRAM * TOLERANCE_FACTOR:
        raise PydanticCustomError(
            "amino_acids_exceed_protein",
            "The sum of the entered amino acids must not exceed protein.",
        )


class FoodLabel(Schema):
    """The values as typed, for `basisGrams` of the food. A blank amino acid is null."""

    basis_grams: PositiveQuantity
    values: NutrientValues
    zero_protein: Literal["none", "trace"] | None
    basis_unit: Literal["g", "mL"] = "g"
    bounded_nutrients: Annotated[
        list[AminoAcid | Literal["protein"]],
        Field(
            max_length=len(AMINO_ACID_NAMES) + 1,
            description='Typed as "<N" or "trace". `values` holds half of the bound.',
        ),
    ] = Field(default=[])

    def get_max_protein(self) -> float:
        if "protein" in self.bounded_nutrients:
            return 2 * self.values.protein
        return self.values.protein or limits.LABEL_ROUNDED_PROTEIN_GRAMS

    @model_validator(mode="after")
    def check_values_fit_weight(self) -> Self:
        for name, max_amount in MAX_AMOUNTS_PER_GRAM.items():
            if (getattr(self.values, name) or 0) > max_amount * self.basis_grams * TOLERANCE_FACTOR:
                raise PydanticCustomError(
                    "value_exceeds_weight", "A value exceeds what basisGrams of any food can hold."
                )
        return self


class ServingRename(Schema):
    """A portion that was saved in `formerLabel` is logged again in the serving `label`."""

    former_label: ShortText
    label: ShortText


class CustomFoodData(Composition):
    name: Name
    brand: ShortText | None
    group: ShortText | None
    servings: Annotated[list[Serving], Field(max_length=limits.MAX_SERVINGS_PER_FOOD)]
    label: FoodLabel | None
    ingredients: PortionList
    finished_grams: PositiveQuantity | None
    finished_milliliters: PositiveQuantity | None = None
    serving_renames: Annotated[
        list[ServingRename], Field(max_length=limits.MAX_SERVINGS_PER_FOOD)
    ] = Field(default=[])

    @model_validator(mode="after")
    def check_entered_values(self) -> Self:
        # A mix has no entered values: the phone sums its ingredients, estimates included.
        if not self.ingredients:
            self._check_amino_acid_sums()
            self._check_estimates()
        return self

    def _check_amino_acid_sums(self) -> None:
        checked_amino_acids = set(AminoAcid)
        if self.contains_aspartame:
            checked_amino_acids.remove(AminoAcid.PHE)

        if self.label is None:
            protein_per_100g = self.per100g.protein or limits.LABEL_ROUNDED_PROTEIN_GRAMS
        else:
            label_protein = self.label.get_max_protein()
            check_amino_acid_sum(self.label.values, checked_amino_acids, label_protein)
            protein_per_100g = label_protein * 100 / self.label.basis_grams
        reported_amino_acids = checked_amino_acids & self._get_amino_acids("reported")
        check_amino_acid_sum(self.per100g, reported_amino_acids, protein_per_100g)

    def _get_amino_acids(self, provenance: Provenance) -> set[AminoAcid]:
        return {name for name in AminoAcid if getattr(self.provenance, name) == provenance}

    def _check_estimates(self) -> None:
        estimated_amino_acids = self._get_amino_acids("estimated")
        if self.label:
            estimated_amino_acids.difference_update(self.label.bounded_nutrients)
        if self.is_formula and estimated_amino_acids:
            raise PydanticCustomError(
                "formula_estimated", "A medical formula must have no estimated amino acid."
            )
        if self.contains_aspartame and AminoAcid.PHE in estimated_amino_acids:
            raise PydanticCustomError(
                "aspartame_estimated", "phe must not be estimated for a food with aspartame."
            )


class TypedValueData(Schema):
    """Milligrams per 100 g that a food lacks, valid while the food has the other three fields."""

    food_id: Name
    nutrient: AminoAcid
    milligrams: Quantity
    protein: Quantity
    is_formula: StrictBool
    contains_aspartame: StrictBool
