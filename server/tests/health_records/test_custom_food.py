import json
from pathlib import Path

import pytest
from pydantic import ValidationError

from aminote.health_records.enums import AminoAcid
from aminote.health_records.schemas.custom_food import CustomFoodData
from tests.support.records import COMPOSITION, PORTION, RECORD_DATA, VALUES

# The app's form runs the same cases.
CASES_PATH = Path(__file__).parents[3] / "__tests__/fixtures/customFoodCases.json"
CASES = json.loads(CASES_PATH.read_bytes())


def get_violations(**fields):
    try:
        CustomFoodData.model_validate(RECORD_DATA["custom_food"] | fields)
    except ValidationError as error:
        return [violation["type"] for violation in error.errors()]
    return []


def override_provenance(**provenance):
    return COMPOSITION["provenance"] | provenance


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_label_is_evaluated_as_in_the_app(case):
    label = {"basisGrams": case["basisGrams"], "values": case["values"], "zeroProtein": None}

    violations = get_violations(
        label=label,
        containsAspartame=case["containsAspartame"],
        per100g=VALUES | dict.fromkeys(AminoAcid),
        provenance=override_provenance(**dict.fromkeys(AminoAcid, "unknown")),
    )

    assert (violations == []) == case["isValid"]


@pytest.mark.parametrize("label", [None, RECORD_DATA["custom_food"]["label"]])
def test_values_per_100_g_are_checked_with_or_without_a_label(label):
    assert get_violations(label=label, per100g=VALUES | {"phe": 1000}) == [
        "amino_acids_exceed_protein"
    ]


def test_rounded_protein_of_a_small_serving_scales_to_100_g():
    label_values = {"kcal": 4, "protein": 0} | dict.fromkeys(AminoAcid, 50)
    per100g = {"kcal": 400, "protein": 0} | dict.fromkeys(AminoAcid, 5000)
    label = {"basisGrams": 1, "values": label_values, "zeroProtein": None}

    assert get_violations(label=label, per100g=per100g) == []


def test_estimates_do_not_count_toward_the_sum():
    provenance = override_provenance(phe="estimated")

    assert get_violations(label=None, per100g=VALUES | {"phe": 1000}, provenance=provenance) == []


def test_mix_is_not_checked_like_a_label():
    violations = get_violations(
        label=None,
        ingredients=[PORTION],
        containsAspartame=True,
        per100g=VALUES | {"leu": 5000},
        provenance=override_provenance(phe="estimated"),
    )

    assert violations == []


@pytest.mark.parametrize(
    ("fields", "expected_violation"),
    [
        (
            {"isFormula": True, "provenance": override_provenance(leu="estimated")},
            "formula_estimated",
        ),
        (
            {"containsAspartame": True, "provenance": override_provenance(phe="estimated")},
            "aspartame_estimated",
        ),
        ({"provenance": override_provenance(phe="unknown")}, "provenance_mismatch"),
        ({"per100g": VALUES | {"phe": None}}, "provenance_mismatch"),
        ({"formulaProtein": 1.1}, "formula_protein_exceeds_protein"),
    ],
)
def test_inconsistent_food_is_refused(fields, expected_violation):
    assert get_violations(**fields) == [expected_violation]


@pytest.mark.parametrize("name", ["thr", "trp", "tyr"])
def test_amino_acid_that_a_stored_food_lacks_is_unknown(name):
    stored_fields = {
        field: {key: value for key, value in COMPOSITION[field].items() if key != name}
        for field in ("per100g", "provenance")
    }

    food = CustomFoodData.model_validate(RECORD_DATA["custom_food"] | stored_fields)

    assert (getattr(food.per100g, name), getattr(food.provenance, name)) == (None, "unknown")


@pytest.mark.parametrize(
    ("bounded_nutrients", "expected"), [(["phe"], []), ([], ["formula_estimated"])]
)
def test_formula_has_an_estimate_only_from_a_bound_on_its_label(bounded_nutrients, expected):
    label = RECORD_DATA["custom_food"]["label"] | {"boundedNutrients": bounded_nutrients}
    provenance = override_provenance(phe="estimated")

    assert get_violations(label=label, provenance=provenance, isFormula=True) == expected


def test_calories_may_be_unknown():
    assert get_violations(label=None, per100g=VALUES | {"kcal": None}) == []
