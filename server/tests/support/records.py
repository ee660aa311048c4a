"""A valid record of every entity, in the wire format."""

from uuid import uuid4

DATE = "2026-03-09"
INSTANT = "2026-03-09T07:30:00.000Z"
MOMENT = {"at": INSTANT, "localDate": DATE, "localTime": "08:30"}
MEDICATION_ID = "6f1c1c0e-6f0b-4a53-9d0e-3a5d1f6b7c21"

VALUES = {
    "kcal": 89,
    "protein": 1.09,
    "ile": 28,
    "leu": 68,
    "lys": 50,
    "thr": 28,
    "trp": 9,
    "tyr": 9,
    "met": 8,
    "phe": 49,
    "val": 47,
}
COMPOSITION = {
    "per100g": VALUES,
    "provenance": {nutrient: "reported" for nutrient in VALUES if nutrient != "kcal"},
    "formulaProtein": 0,
    "isFormula": False,
    "containsAspartame": False,
    "density": None,
    "isWeightNominal": False,
}
PORTION = {
    "foodId": "09040",
    "grams": 118,
    "serving": {"label": "1 medium", "grams": 118, "quantity": 1},
    "snapshot": {**COMPOSITION, "name": "Bananas", "description": "raw", "isCounted": True},
}

STAGE = {
    "name": "No protein",
    "createdAt": INSTANT,
    "targets": [{"nutrient": "leu", "dailyLimit": 0, "kind": "limit", "includesFormula": False}],
    "feeds": [{"id": MEDICATION_ID, "portion": PORTION, "times": ["08:00", "11:00"]}],
    "instructions": "Call the clinic",
}

RECORD_DATA = {
    "profile": {
        "displayName": "Mia",
        "birthDate": "2019-05-04",
        "disorder": "PKU",
        "subtype": None,
        "relationship": "dependent",
    },
    "target": {
        "nutrient": "phe",
        "dailyLimit": 300,
        "kind": "limit",
        "includesFormula": False,
        "dailyMinimum": 200,
        "isInitial": True,
        "effectiveFrom": DATE,
    },
    "exchange_unit": {"nutrient": "phe", "milligrams": 50},
    "custom_food": {
        **COMPOSITION,
        "name": "Banana bread",
        "brand": "Homemade",
        "group": "1800",
        "servings": [{"label": "1 slice", "grams": 40}],
        "label": {
            "basisGrams": 100,
            "values": VALUES,
            "zeroProtein": None,
            "basisUnit": "g",
            "boundedNutrients": [],
        },
        "ingredients": [],
        "finishedGrams": None,
        "finishedMilliliters": None,
        "servingRenames": [],
    },
    "favorite_food": {"foodId": "09040"},
    "uncounted_food": {"foodId": "09040"},
    "counted_food": {"foodId": "09040"},
    "diet_settings": {
        "dayLayout": "timeline",
        "freeFoodRule": {
            "maxProtein": 0.5,
            "maxProduce": {"aminoAcid": "phe", "milligrams": 75},
            "exceptions": ["potato"],
        },
    },
    "planned_entry": {"portion": PORTION, "meal": "lunch", "localDate": DATE, "plannedAt": INSTANT},
    "skipped_plan": {"plannedEntryId": "2f0f6c1e-7a55-4d0b-8c3e-5b1d9e4a7c20", "localDate": DATE},
    "custom_serving": {"foodId": "09040", "label": "Half", "grams": 59},
    "saved_meal": {"name": "School snack", "portions": [PORTION]},
    "food_log": {
        **PORTION,
        "meal": "breakfast",
        "loggedAt": INSTANT,
        "localDate": DATE,
        "eatenAt": INSTANT,
        "localTime": "08:30",
        "feedOccurrence": {"planId": MEDICATION_ID, "date": DATE, "time": "08:00"},
        "plannedEntryId": None,
    },
    "import_part": {
        "importId": "0b6f3a52-7c1d-4e0a-8f53-2d9c1b7a4e10",
        "fileName": "diary.csv",
        "importedAt": "2027-01-10T08:00:00.000Z",
        "localDate": "2027-01-10",
        "recordEntity": "food_log",
        "recordIds": ["5d0c9f0e-3b7a-4c61-9a2e-7e4b8c1d6f21"],
    },
    "breastfeed": {"minutes": 15, "side": "left", **MOMENT},
    "typed_value": {
        "foodId": "14146",
        "nutrient": "phe",
        "milligrams": 30,
        "protein": 0.1,
        "isFormula": False,
        "containsAspartame": True,
    },
    "mood_entry": {"score": 4, "note": "Cheerful", **MOMENT},
    "symptom_entry": {
        "symptoms": ["headache"],
        "otherSymptom": "Itchy ears",
        "severity": 2,
        "note": "After school",
        **MOMENT,
    },
    "medication": {
        "name": "Sapropterin",
        "labelSetId": None,
        "note": "With food",
        "genericName": None,
    },
    "prescription": {
        "medicationId": MEDICATION_ID,
        "effectiveFrom": DATE,
        "effectiveTime": "00:00",
        "dose": 200,
        "unit": "mg",
        "isActive": True,
        "schedule": {"kind": "interval", "intervalDays": 2, "startDate": DATE, "times": ["08:00"]},
        "endDate": DATE,
        "changedTerms": ["amount", "endDate"],
        "basisIds": [MEDICATION_ID],
        "enteredAt": INSTANT,
    },
    "formula_plan": {
        "planId": MEDICATION_ID,
        "portion": PORTION,
        "effectiveFrom": DATE,
        "effectiveTime": "00:00",
        "isActive": True,
        "schedule": {"kind": "weekly", "weekdays": [1, 3], "times": ["08:00"]},
        "endDate": None,
        "changedTerms": None,
        "basisIds": None,
        "enteredAt": INSTANT,
    },
    "skipped_feed": {"planId": MEDICATION_ID, "localDate": DATE, "localTime": "08:00"},
    "supply": {
        "itemId": MEDICATION_ID,
        "packageCount": 96,
        "packageName": "tablet",
        "packageAmount": 100,
        "unit": "mg",
        "countedOn": DATE,
        "countedTime": "07:00",
        "reorderDays": 7,
    },
    "med_dose": {
        "medicationId": MEDICATION_ID,
        "medicationName": "Sapropterin",
        "status": "taken",
        "amount": 200,
        "unit": "mg",
        "takenAt": INSTANT,
        "localDate": DATE,
        "localTime": "08:30",
        "scheduledOccurrence": {"date": DATE, "time": "08:00"},
    },
    "lab_result": {
        "analyte": "phenylalanine",
        "value": 420,
        "comparator": ">",
        "unit": "µmol/L",
        "collectedAt": DATE,
        "rangeLow": 120,
        "rangeHigh": 360,
        "note": "Fasting",
        "collectedTime": "07:15",
        "enteredAt": INSTANT,
    },
    "pending_sample": {"collectedAt": DATE, "collectedTime": "07:15", "note": "Mailed"},
    "sample_schedule": {"startDate": DATE, "intervalDays": 7, "time": "07:00"},
    "growth_measurement": {"kind": "weight", "value": 21.4, "measuredOn": DATE},
    "growth_reference": {"sex": "female"},
    "diagnosis": {"code": "E70.0", "label": "Classical phenylketonuria", "diagnosedOn": DATE},
    "emergency_plan": {
        "contacts": [{"label": "Clinic", "phone": "555 0100"}],
        "instructions": "Call the clinic",
        "allergies": "Penicillin",
    },
    "sick_day_stage": STAGE,
    "sick_day_event": {"kind": "start", "stage": {**STAGE, "id": MEDICATION_ID}, **MOMENT},
    "check_in": {
        "temperature": {"value": 38.4, "unit": "°C"},
        "vomitCount": 1,
        "urineKetones": "small",
        "bloodKetones": 0.8,
        "glucose": {"value": 72, "unit": "mg/dL"},
        "alertness": "drowsy",
        "note": "Sipping",
        **MOMENT,
    },
    "device_sample": {"kind": "steps", "value": 9000, "localDate": DATE, "source": "tracker"},
}


def create_write(entity, profile_id, **fields):
    return {
        "writeId": str(uuid4()),
        "entity": entity,
        "profileId": profile_id,
        "id": profile_id if entity == "profile" else str(uuid4()),
        "updatedAt": 1000,
        "history": None,
        "data": RECORD_DATA[entity] | fields,
    }


def create_child_writes(profile_id):
    """One write for every entity except the profile."""
    return [create_write(entity, profile_id) for entity in RECORD_DATA if entity != "profile"]


def create_edit(write, **fields):
    later_stamp = {"writeId": str(uuid4()), "updatedAt": write["updatedAt"] + 1}
    return write | later_stamp | {"data": (write["data"] or RECORD_DATA[write["entity"]]) | fields}


def create_deletion(write):
    return create_edit(write) | {"data": None}
