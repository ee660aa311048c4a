from aminote.health_records.registry import ENTITIES
from aminote.research.deidentification import SHARED_ENTITIES
from aminote.research.models import ResearchCategory
from tests.support.databases import read_tables
from tests.support.records import create_child_writes, create_write
from tests.support.research import activate_consent, contribute_entries

# What the consent text names. Sharing more needs a new category, which starts switched off.
CONSENTED_ENTITIES = {
    "food_log": ResearchCategory.DIET,
    "target": ResearchCategory.DIET,
    "mood_entry": ResearchCategory.WELLBEING,
    "symptom_entry": ResearchCategory.WELLBEING,
    "med_dose": ResearchCategory.MEDICATIONS,
    "lab_result": ResearchCategory.LABS,
    "device_sample": ResearchCategory.ACTIVITY,
}


def contribute_fields(user, profile_id, engine, writes):
    activate_consent(user, profile_id).raise_for_status()
    user.save(*writes)
    contribute_entries(user, profile_id).raise_for_status()
    return [row.fields for row in read_tables(engine)["research_records"]]


def test_each_shared_entity_has_the_category_that_the_consent_text_names():
    categories = {entity: shared.category for entity, shared in SHARED_ENTITIES.items()}

    assert categories == CONSENTED_ENTITIES


def test_no_other_entity_is_contributed_with_every_category_chosen(user, profile_id, engine):
    writes = create_child_writes(profile_id)
    assert {write["entity"] for write in writes} == set(ENTITIES) - {"profile"}

    records = contribute_fields(user, profile_id, engine, writes)

    assert sorted(fields["record_type"] for fields in records) == sorted(CONSENTED_ENTITIES)


def test_times_and_links_of_an_entry_do_not_change_its_contribution(user, profile_id, engine):
    writes = [
        create_write("lab_result", profile_id, collectedTime="07:15"),
        create_write("lab_result", profile_id, collectedTime=None, enteredAt=None),
        create_write("food_log", profile_id),
        create_write(
            "food_log",
            profile_id,
            eatenAt="2026-03-09T18:45:00.000Z",
            localTime="19:45",
            feedOccurrence={"planId": profile_id, "date": "2026-03-09", "time": "19:00"},
            plannedEntryId=profile_id,
        ),
    ]

    records = contribute_fields(user, profile_id, engine, writes)

    assert len(records) == 4
    assert len({str(sorted(fields.items())) for fields in records}) == 2


def test_subtype_is_not_contributed(user, profile_id, engine):
    writes = [
        create_write("profile", profile_id, disorder="OA", subtype="ga1", birthDate="2019-05-04"),
        create_write("lab_result", profile_id),
    ]

    [fields] = contribute_fields(user, profile_id, engine, writes)

    assert fields["disorder"] == "OA"
    assert "ga1" not in fields.values()
