"""The nutrient values that foods, portions and logs share."""

from typing import Annotated, Self

from pydantic import Field, StrictBool, model_validator
from pydantic_core import PydanticCustomError

from aminote import limits
from aminote.health_records.enums import AminoAcid, Provenance
from aminote.schemas import Description, Name, PositiveQuantity, Quantity, Schema, ShortText

# Absorbs floating-point error in values that the phone scaled or summed.
TOLERANCE_FACTOR = 1 + 1e-6

# Iterating a tuple of strings is several times faster than iterating the enum.
AMINO_ACID_NAMES = tuple(amino_acid.value for amino_acid in AminoAcid)


class NutrientValues(Schema):
    """Protein is in grams and includes formula protein. Amino acids are in milligrams."""

    kcal: Quantity | None
    protein: Quantity
    ile: Quantity | None
    leu: Quantity | None
    lys: Quantity | None
    met: Quantity | None
    phe: Quantity | None
    val: Quantity | None
    thr: Quantity | None = None
    trp: Quantity | None = None
    tyr: Quantity | None = None


class NutrientProvenance(Schema):
    protein: Provenance
    ile: Provenance
    leu: Provenance
    lys: Provenance
    met: Provenance
    phe: Provenance
    val: Provenance
    thr: Provenance = "unknown"
    trp: Provenance = "unknown"
    tyr: Provenance = "unknown"


class Composition(Schema):
    per100g: NutrientValues = Field(alias="per100g")
    provenance: NutrientProvenance
    formula_protein: Quantity
    is_formula: StrictBool
    contains_aspartame: StrictBool
    density: PositiveQuantity | None = Field(None, description="Grams per mL; null for a solid.")
    is_weight_nominal: StrictBool = Field(
        False, description="The values are known per mL or per serving; grams only scale them."
    )

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        values, provenance = vars(self.per100g), vars(self.provenance)
        for name in AMINO_ACID_NAMES:
            if (values[name] is None) != (provenance[name] == "unknown"):
                raise PydanticCustomError(
                    "provenance_mismatch",
                    "An amino acid must be null exactly when its provenance is unknown.",
                )
        if self.formula_protein > self.per100g.protein * TOLERANCE_FACTOR:
            raise PydanticCustomError(
                "formula_protein_exceeds_protein", "formulaProtein must not exceed protein."
            )
        return self


class FoodSnapshot(Composition):
    name: Name
    description: Description
    is_counted: StrictBool


class Serving(Schema):
    label: ShortText
    grams: PositiveQuantity


class ServingAmount(Serving):
    quantity: PositiveQuantity


class Portion(Schema):
    food_id: Name
    grams: Annotated[
        float, Field(strict=True, ge=limits.MIN_PORTION_GRAMS, le=limits.MAX_PORTION_GRAMS)
    ]
    serving: ServingAmount | None
    snapshot: FoodSnapshot


PortionList = Annotated[
    list[Portion], Field(max_length=limits.MAX_PORTIONS_PER_RECORD, fail_fast=True)
]
