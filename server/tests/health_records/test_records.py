import json

import pytest

from aminote.health_records.registry import ENTITIES
from tests.support.records import create_write


@pytest.mark.parametrize("entity", ENTITIES.values(), ids=ENTITIES)
def test_table_has_a_column_for_each_field(entity):
    column_names = set(entity.model.__table__.columns.keys())

    assert column_names == {"profile_id", "id", *entity.schema.model_fields}


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("food_log", "grams", 0.1),
        ("food_log", "grams", 5000),
        ("target", "dailyLimit", 0),
        ("target", "dailyLimit", None),
        ("lab_result", "rangeLow", None),
        ("lab_result", "value", 0.046),
        ("lab_result", "value", 0.1 + 0.2),
        ("mood_entry", "note", "Zoë 🍌\n\"'\\u0000 %s"),
        ("mood_entry", "note", "n" * 2000),
        ("medication", "name", "n" * 200),
        ("symptom_entry", "symptoms", []),
        ("symptom_entry", "symptoms", ['a,"b"', "{c}", "NULL"]),
        ("prescription", "schedule", {"kind": "as_needed"}),
        ("prescription", "schedule", {"kind": "weekly", "weekdays": [0, 6], "times": ["23:59"]}),
    ],
)
def test_boundary_value_is_stored_exactly(user, profile_id, entity, field, value):
    user.save(create_write(entity, profile_id, **{field: value}))

    assert user.pull_entity(entity)[0]["data"][field] == value


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("food_log", "grams", 0.09),
        ("food_log", "grams", 5000.1),
        ("food_log", "grams", "50"),
        ("food_log", "grams", True),
        ("food_log", "grams", float("nan")),
        ("food_log", "localDate", "2027-02-30"),
        ("food_log", "loggedAt", "2027-03-01T08:00:00"),
        ("target", "dailyLimit", float("inf")),
        ("target", "dailyLimit", -1),
        ("mood_entry", "score", 6),
        ("mood_entry", "localTime", "24:00"),
        ("mood_entry", "note", "n" * 2001),
        ("mood_entry", "note", "a\0b"),
        ("mood_entry", "note", "\ud800"),
        ("medication", "name", "  "),
        ("medication", "name", "n" * 201),
        ("profile", "disorder", "pku"),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_invalid_value_is_refused_by_field(user, profile_id, entity, field, value):
    body = json.dumps({"writes": [create_write(entity, profile_id, **{field: value})]})

    response = user.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["results"][0]["fields"].keys() == {f"data.{field}"}


def test_reversed_lab_range_is_refused(user, profile_id):
    [result] = user.push(create_write("lab_result", profile_id, rangeLow=360, rangeHigh=120))

    assert result["fields"] == {"data": "range_reversed"}
