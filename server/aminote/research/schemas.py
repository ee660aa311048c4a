from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from aminote.research.models import ConsentStatus, ResearchCategory
from aminote.schemas import Instant, Schema

FieldValue = str | bool | int | float | None


class ResearchField(StrEnum):
    """Every column of the dataset besides the pseudonym."""

    RECORD_TYPE = auto()
    DISORDER = auto()
    AGE_YEARS = auto()
    DAY_OFFSET = auto()
    FOOD_CODE = auto()
    MEAL = auto()
    GRAMS = auto()
    KCAL_PER_100G = auto()
    PROTEIN_PER_100G = auto()
    FORMULA_PROTEIN_PER_100G = auto()
    ILE_PER_100G = auto()
    LEU_PER_100G = auto()
    LYS_PER_100G = auto()
    MET_PER_100G = auto()
    PHE_PER_100G = auto()
    VAL_PER_100G = auto()
    THR_PER_100G = auto()
    TRP_PER_100G = auto()
    TYR_PER_100G = auto()
    ESTIMATED_NUTRIENTS = auto()
    NUTRIENT = auto()
    TARGET_KIND = auto()
    MOOD_SCORE = auto()
    SYMPTOM_CODES = auto()
    SEVERITY = auto()
    DRUG_LABEL_CODE = auto()
    DOSE_STATUS = auto()
    ANALYTE = auto()
    COMPARATOR = auto()
    METRIC = auto()
    VALUE = auto()
    UNIT = auto()


class ConsentActivation(Schema):
    """`isConfirmed` is true when the owner has just accepted the consent text.

    Without it, the request can only change the categories of an active consent.
    """

    status: Literal["active"]
    categories: Annotated[
        list[ResearchCategory], Field(min_length=1, max_length=len(ResearchCategory))
    ]
    is_confirmed: StrictBool


class ConsentWithdrawal(Schema):
    status: Literal["withdrawn"]


class Consent(Schema):
    status: ConsentStatus
    categories: list[ResearchCategory]
    updated_at: Instant | None
    contributed_count: int


class ContributionResult(Schema):
    """If `hasMore` is true, repeat the request."""

    added_count: int
    has_more: bool


class SampleField(Schema):
    name: ResearchField
    value: FieldValue


class CategoryPreview(Schema):
    """`samples` holds the latest entry of each record type, as the dataset would hold it."""

    category: ResearchCategory
    entry_count: int
    contributed_count: int
    samples: list[list[SampleField]]
