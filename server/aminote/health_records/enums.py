from enum import StrEnum, auto
from typing import Literal

from typing_extensions import TypeAliasType


class Disorder(StrEnum):
    PKU = "PKU"
    HCU = "HCU"
    MSUD = "MSUD"
    TYR = "TYR"
    OA = "OA"
    UCD = "UCD"


class Relationship(StrEnum):
    SELF = auto()
    DEPENDENT = auto()


class AminoAcid(StrEnum):
    ILE = auto()
    LEU = auto()
    LYS = auto()
    MET = auto()
    PHE = auto()
    THR = auto()
    TRP = auto()
    TYR = auto()
    VAL = auto()


class TargetNutrient(StrEnum):
    KCAL = auto()
    PROTEIN = auto()
    ILE = auto()
    LEU = auto()
    LYS = auto()
    MET = auto()
    PHE = auto()
    THR = auto()
    TRP = auto()
    TYR = auto()
    VAL = auto()
    FORMULA_PROTEIN = auto()
    PHE_TYR = auto()
    FLUID = auto()


class ExchangeNutrient(StrEnum):
    PROTEIN = auto()
    ILE = auto()
    LEU = auto()
    LYS = auto()
    MET = auto()
    PHE = auto()
    THR = auto()
    TRP = auto()
    TYR = auto()
    VAL = auto()
    PHE_TYR = auto()


class DayLayout(StrEnum):
    MEALS = auto()
    TIMELINE = auto()


class TargetKind(StrEnum):
    LIMIT = auto()
    GOAL = auto()


# Not an enum: a log has ten of these, and Pydantic serializes a literal several times faster.
Provenance = TypeAliasType("Provenance", Literal["reported", "estimated", "unknown"])


class Meal(StrEnum):
    BREAKFAST = auto()
    LUNCH = auto()
    DINNER = auto()
    SNACK = auto()


class DoseStatus(StrEnum):
    TAKEN = auto()
    SKIPPED = auto()


class Comparator(StrEnum):
    BELOW = "<"
    ABOVE = ">"


class GrowthKind(StrEnum):
    WEIGHT = auto()
    LENGTH = auto()
    HEAD = auto()


class Sex(StrEnum):
    FEMALE = auto()
    MALE = auto()


class DeviceSampleKind(StrEnum):
    SLEEP_MIN = auto()
    REST_HR = auto()
    STEPS = auto()


class DeviceSampleSource(StrEnum):
    HEALTH_STORE = auto()
    TRACKER = auto()


class BreastSide(StrEnum):
    LEFT = auto()
    RIGHT = auto()
    BOTH = auto()
