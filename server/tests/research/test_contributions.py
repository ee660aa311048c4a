import csv
import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from aminote.cli import cli
from aminote.health_records.registry import ENTITIES
from tests.support.databases import read_tables
from tests.support.fuzzing import list_paths, replace_at_path
from tests.support.records import (
    MEDICATION_ID,
    create_child_writes,
    create_deletion,
    create_edit,
    create_write,
)
from tests.support.research import (
    activate_consent,
    contribute_entries,
    get_consent,
    withdraw_consent,
)

MARKER = "MARKER"


@pytest.fixture(autouse=True)
def _activate_consent(user, profile_id):
    activate_consent(user, profile_id).raise_for_status()


@pytest.fixture
def export_text(command_environment, tmp_path):
    def export_dataset():
        output_path = tmp_path / "dataset.csv"
        assert CliRunner().invoke(cli, ["export-research", str(output_path)]).exit_code == 0
        return output_path.read_text(encoding="utf-8")

    return export_dataset


@pytest.fixture
def contribute_and_export(user, profile_id, export_text):
    """Returns the exported rows without their empty cells."""

    def contribute_and_export():
        contribute_entries(user, profile_id).raise_for_status()
        rows = csv.DictReader(export_text().splitlines())
        return [{column: cell for column, cell in row.items() if cell} for row in rows]

    return contribute_and_export


def fill_text_fields(write):
    """Puts the marker in every field that the entity's schema lets hold free text."""
    data = write["data"]
    for path in list_paths(data):
        candidate = replace_at_path(data, path, MARKER)
        try:
            ENTITIES[write["entity"]].schema.model_validate(candidate)
        except ValueError:
            continue
        data = candidate
    return create_edit(write, **data)


def test_no_text_email_id_or_date_reaches_the_store_or_the_export(
    user, profile_id, engine, export_text
):
    user.patch("/account", json={"displayName": MARKER})
    writes = [create_write("profile", profile_id), *create_child_writes(profile_id)]
    user.save(*map(fill_text_fields, writes))
    assert str(user.pull()).count(MARKER) > 30

    assert contribute_entries(user, profile_id).json()["addedCount"] == 7

    identifiers = [MARKER, user.email, user.id, MEDICATION_ID, *(write["id"] for write in writes)]
    for text in (str(read_tables(engine)["research_records"]), export_text()):
        assert [identifier for identifier in identifiers if identifier in text] == []
        assert re.search(r"\b\d{4}-\d\d-\d\d\b|\d\d:\d\d", text) is None


def test_lab_result_is_exported_as_coded_values(user, profile_id, contribute_and_export):
    user.save(create_write("lab_result", profile_id))

    [row] = contribute_and_export()

    assert row == {
        "pseudonym": row["pseudonym"],
        "day_offset": row["day_offset"],
        "record_type": "lab_result",
        "disorder": "PKU",
        "age_years": "6",
        "analyte": "phenylalanine",
        "comparator": ">",
        "value": "420.0",
        "unit": "µmol/L",
    }


def test_day_offsets_keep_the_distance_between_entries(user, profile_id, contribute_and_export):
    user.save(
        *(
            create_write("mood_entry", profile_id, localDate=date)
            for date in ("2026-03-09", "2026-02-27")
        )
    )

    earlier, later = contribute_and_export()

    assert int(later["day_offset"]) - int(earlier["day_offset"]) == 10


def test_custom_foods_id_is_not_shared(user, profile_id, contribute_and_export):
    user.save(create_write("food_log", profile_id, foodId=str(uuid4())))

    assert "food_code" not in contribute_and_export()[0]


def test_dose_names_its_drug_by_the_public_label_code(user, profile_id, contribute_and_export):
    label_set_id = str(uuid4())
    medication = create_write("medication", profile_id, labelSetId=label_set_id)
    user.save(medication, create_write("med_dose", profile_id, medicationId=medication["id"]))

    assert contribute_and_export()[0]["drug_label_code"] == label_set_id


def test_edit_replaces_the_contribution(user, profile_id, contribute_and_export):
    write = create_write("mood_entry", profile_id, score=1)
    user.save(write)
    contribute_entries(user, profile_id)

    user.save(create_edit(write, score=5))

    assert [row["mood_score"] for row in contribute_and_export()] == ["5"]


def test_corrected_birth_date_updates_earlier_contributions(
    user, profile_id, contribute_and_export
):
    user.save(create_write("mood_entry", profile_id))
    contribute_entries(user, profile_id)

    user.save(create_edit(create_write("profile", profile_id), birthDate="1920-01-01"))

    assert [row["age_years"] for row in contribute_and_export()] == ["90"]


def test_deleting_an_entry_deletes_its_contribution_even_after_withdrawal(
    user, caregiver, profile_id, engine
):
    write = create_write("mood_entry", profile_id)
    user.save(write)
    contribute_entries(user, profile_id)
    withdraw_consent(user, profile_id)

    caregiver.save(create_deletion(write))

    assert "research_records" not in read_tables(engine)


def test_deleting_the_profile_deletes_its_contributions(user, profile_id, engine):
    user.save(create_write("mood_entry", profile_id))
    contribute_entries(user, profile_id)

    user.delete(f"/profiles/{profile_id}")

    assert "research_records" not in read_tables(engine)


def test_long_history_is_contributed_in_batches_once(user, profile_id, monkeypatch):
    monkeypatch.setattr("aminote.research.contributions.BATCH_SIZE", 4)
    user.save(*(create_write("mood_entry", profile_id) for _ in range(5)))

    results = [contribute_entries(user, profile_id).json() for _ in range(3)]

    assert [tuple(result.values()) for result in results] == [(3, True), (2, False), (0, False)]
    assert get_consent(user, profile_id)["contributedCount"] == 5


def test_preview_shows_exactly_what_is_stored(user, profile_id, engine):
    user.save(*create_child_writes(profile_id))
    previews = user.get("/research/preview", params={"profileId": profile_id}).json()

    contribute_entries(user, profile_id)

    samples = [
        {field["name"]: field["value"] for field in sample}
        for preview in previews
        for sample in preview["samples"]
    ]
    stored = [
        row.fields | {"day_offset": row.day_offset}
        for row in read_tables(engine)["research_records"]
    ]
    assert len(samples) == len(stored)
    assert [sample for sample in samples if sample not in stored] == []


def test_preview_counts_entries_and_contributions(user, profile_id):
    user.save(create_write("food_log", profile_id))
    contribute_entries(user, profile_id)
    user.save(create_write("target", profile_id))

    diet, *_ = user.get("/research/preview", params={"profileId": profile_id}).json()

    assert (diet["category"], diet["entryCount"], diet["contributedCount"]) == ("diet", 2, 1)
