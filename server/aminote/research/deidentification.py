"""The allow-list: a value reaches the research store only if a function here selects it.

Fields that can hold typed text pass only when they equal a code in `vocabulary.json`.
"""

import json
import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Any, NamedTuple
from uuid import UUID

from aminote.health_records.enums import AminoAcid, Disorder
from aminote.profiles.age_rules import get_age_in_years
from aminote.research.models import ResearchCategory
from aminote.research.schemas import FieldValue, ResearchField

VOCABULARY: dict[str, list[str]] = json.loads(
    Path(__file__).with_name("vocabulary.json").read_bytes()
)
USDA_FOOD_CODE = re.compile("[0-9]{5}")
# Higher ages are rare enough to identify a person.
MAX_AGE_YEARS = 90

Record = Mapping[str, Any]
Fields = dict[ResearchField, FieldValue]


@dataclass(frozen=True)
class Subject:
    disorder: Disorder
    birth_date: date
    reference_date: date
    label_set_ids: Mapping[UUID, UUID | None]
    """Each medication's public drug label, by medication ID."""


def get_known_code(vocabulary_name: str, text: str) -> str | None:
    return text if text in VOCABULARY[vocabulary_name] else None


def select_food_fields(log: Record, _subject: Subject) -> Fields:
    snapshot = log["snapshot"]
    values = snapshot["per100g"]
    return {
        ResearchField.FOOD_CODE: log["food_id"]
        if USDA_FOOD_CODE.fullmatch(log["food_id"])
        else None,
        ResearchField.MEAL: log["meal"],
        ResearchField.GRAMS: log["grams"],
        ResearchField.KCAL_PER_100G: values["kcal"],
        ResearchField.PROTEIN_PER_100G: values["protein"],
        ResearchField.FORMULA_PROTEIN_PER_100G: snapshot["formula_protein"],
        # A snapshot stored before an amino acid was added has no key for it.
        **{ResearchField(f"{name}_per_100g"): values.get(name) for name in AminoAcid},
        ResearchField.ESTIMATED_NUTRIENTS: " ".join(
            nutrient
            for nutrient, provenance in snapshot["provenance"].items()
            if provenance == "estimated"
        ),
    }


def select_target_fields(target: Record, _subject: Subject) -> Fields:
    return {
        ResearchField.NUTRIENT: target["nutrient"],
        ResearchField.TARGET_KIND: target["kind"],
        ResearchField.VALUE: target["daily_limit"],
    }


def select_mood_fields(entry: Record, _subject: Subject) -> Fields:
    return {ResearchField.MOOD_SCORE: entry["score"]}


def select_symptom_fields(entry: Record, _subject: Subject) -> Fields:
    codes = [code for code in VOCABULARY["symptoms"] if code in entry["symptoms"]]
    return {ResearchField.SYMPTOM_CODES: " ".join(codes), ResearchField.SEVERITY: entry["severity"]}


def select_dose_fields(dose: Record, subject: Subject) -> Fields:
    label_set_id = subject.label_set_ids.get(dose["medication_id"])
    return {
        ResearchField.DRUG_LABEL_CODE: str(label_set_id) if label_set_id else None,
        ResearchField.DOSE_STATUS: dose["status"],
        ResearchField.VALUE: dose["amount"],
        ResearchField.UNIT: get_known_code("doseUnits", dose["unit"]),
    }


def select_lab_fields(result: Record, _subject: Subject) -> Fields:
    return {
        ResearchField.ANALYTE: get_known_code("analytes", result["analyte"]),
        ResearchField.COMPARATOR: result["comparator"],
        ResearchField.VALUE: result["value"],
        ResearchField.UNIT: get_known_code("labUnits", result["unit"]),
    }


def select_device_fields(sample: Record, _subject: Subject) -> Fields:
    return {ResearchField.METRIC: sample["kind"], ResearchField.VALUE: sample["value"]}


class SharedEntity(NamedTuple):
    category: ResearchCategory
    date_column: str
    select_fields: Callable[[Record, Subject], Fields]


SHARED_ENTITIES = {
    "food_log": SharedEntity(ResearchCategory.DIET, "local_date", select_food_fields),
    "target": SharedEntity(ResearchCategory.DIET, "effective_from", select_target_fields),
    "mood_entry": SharedEntity(ResearchCategory.WELLBEING, "local_date", select_mood_fields),
    "symptom_entry": SharedEntity(ResearchCategory.WELLBEING, "local_date", select_symptom_fields),
    "med_dose": SharedEntity(ResearchCategory.MEDICATIONS, "local_date", select_dose_fields),
    "lab_result": SharedEntity(ResearchCategory.LABS, "collected_at", select_lab_fields),
    "device_sample": SharedEntity(ResearchCategory.ACTIVITY, "local_date", select_device_fields),
}


def get_shared_entities(categories: list[str]) -> list[str]:
    return [entity for entity, shared in SHARED_ENTITIES.items() if shared.category in categories]


def deidentify_record(entity: str, record: Record, subject: Subject) -> Fields:
    shared_entity = SHARED_ENTITIES[entity]
    record_date: date = record[shared_entity.date_column]
    age_years = get_age_in_years(subject.birth_date, record_date)
    return {
        ResearchField.RECORD_TYPE: entity,
        ResearchField.DISORDER: subject.disorder,
        ResearchField.AGE_YEARS: min(max(age_years, 0), MAX_AGE_YEARS),
        ResearchField.DAY_OFFSET: (record_date - subject.reference_date).days,
        **shared_entity.select_fields(record, subject),
    }
