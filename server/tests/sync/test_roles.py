"""Pushes and pulls every entity as every role."""

import json

import pytest

from aminote.clock import get_current_time
from tests.support.records import (
    RECORD_DATA,
    create_child_writes,
    create_deletion,
    create_edit,
    create_write,
)

SITTER_LOGS = {
    "food_log",
    "breastfeed",
    "skipped_feed",
    "skipped_plan",
    "med_dose",
    "symptom_entry",
    "check_in",
}
WITHHELD_FROM_SITTER = {
    "lab_result",
    "pending_sample",
    "sample_schedule",
    "growth_measurement",
    "growth_reference",
    "mood_entry",
    "device_sample",
    "diagnosis",
    "supply",
    "import_part",
}
MARKER = "withheld-marker"
OLD_DATE = "2020-01-01"

parametrize_entities = pytest.mark.parametrize("entity", RECORD_DATA)


def get_code(member, write):
    [result] = member.push(write)
    return result.get("code", result["outcome"])


def create_current_edit(write, **fields):
    return create_edit(write, **fields) | {"baseWriteId": write["writeId"]}


def create_current_deletion(write):
    return create_deletion(write) | {"baseWriteId": write["writeId"]}


def create_marked_write(entity, profile_id):
    """Types the marker into a text field. Where there is none, the record's ID stands for it."""
    text_fields = {"note", "label"} & RECORD_DATA[entity].keys()
    return create_write(entity, profile_id, **dict.fromkeys(text_fields, MARKER))


@parametrize_entities
def test_caregiver_edits_the_owners_record(entity, user, caregiver, profile_id):
    write = create_write(entity, profile_id)
    user.save(write)

    assert get_code(caregiver, create_current_edit(write)) == "applied"


@parametrize_entities
def test_sitter_creates_only_log_entries(entity, sitter, profile_id):
    expected_code = "applied" if entity in SITTER_LOGS else "permission_denied"

    assert get_code(sitter, create_write(entity, profile_id)) == expected_code


@parametrize_entities
def test_sitter_changes_no_record_of_another_member(entity, user, sitter, profile_id):
    write = create_write(entity, profile_id)
    user.save(write)
    expected_changes = user.pull()["changes"]

    results = sitter.push(create_current_edit(write), create_current_deletion(write))

    assert [result["status"] for result in results] == [403, 403]
    assert user.pull()["changes"] == expected_changes


@pytest.mark.parametrize("entity", sorted(SITTER_LOGS))
def test_sitter_edits_and_deletes_their_own_entry(entity, sitter, profile_id):
    write = create_write(entity, profile_id)
    edit = create_current_edit(write)

    results = sitter.push(write, edit, create_current_deletion(edit))

    assert [result["outcome"] for result in results] == ["applied"] * 3


def test_sitter_becomes_the_author_of_a_deleted_entrys_id(user, sitter, profile_id):
    deletion = create_deletion(create_write("food_log", profile_id))
    user.save(deletion)

    sitter.save(create_current_edit(deletion))

    assert user.pull_entity("food_log")[0]["enteredBy"] == sitter.id


def test_sitter_cannot_claim_an_entry_without_an_author(user, sitter, profile_id):
    write = create_write("med_dose", profile_id)
    user.post("/sync", json={"writes": [write], "authoredWriteIds": []})

    sitter.post("/sync", json={"writes": [write], "authoredWriteIds": [write["writeId"]]})

    assert user.pull_entity("med_dose")[0]["enteredBy"] is None


def test_sitter_receives_every_entity_that_is_not_withheld(user, sitter, profile_id):
    user.save(*create_child_writes(profile_id))

    entities = {change["entity"] for change in sitter.pull()["changes"]}

    assert entities == RECORD_DATA.keys() - WITHHELD_FROM_SITTER


@pytest.mark.parametrize("entity", sorted(WITHHELD_FROM_SITTER))
def test_marker_appears_in_no_response_to_a_sitter(entity, user, sitter, profile_id):
    cursor = sitter.pull()["cursor"]
    write = create_marked_write(entity, profile_id)
    user.save(write)
    log = create_write("food_log", profile_id)

    responses = [
        sitter.pull(),
        sitter.pull(cursor),
        sitter.post("/sync", json={"since": cursor, "writes": [log]}).json(),
        sitter.push(create_edit(write), create_edit(write) | {"data": {}}),
    ]

    assert [text for text in (MARKER, write["id"]) if text in json.dumps(responses)] == []


def test_sitter_receives_no_entry_from_before_joining(user, sitter, profile_id):
    cursor = sitter.pull()["cursor"]
    today = get_current_time().date().isoformat()
    old_log, new_log = (
        create_write("food_log", profile_id) | {"filedOn": date} for date in (OLD_DATE, today)
    )
    user.save(old_log, new_log)

    for page in (sitter.pull(), sitter.pull(cursor)):
        assert [change["id"] for change in page["changes"] if change["entity"] == "food_log"] == [
            new_log["id"]
        ]
        assert not page["hasMore"]


def test_sitter_learns_that_an_entry_moved_to_an_earlier_date(user, sitter, profile_id):
    today = get_current_time().date().isoformat()
    write = create_write("food_log", profile_id) | {"filedOn": today}
    user.save(write)
    cursor = sitter.pull()["cursor"]
    history = {"revisions": [], "conflicts": [], "dates": [today, OLD_DATE]}

    user.save(
        create_current_edit(write, localDate=OLD_DATE) | {"filedOn": OLD_DATE, "history": history}
    )

    assert [change["data"]["localDate"] for change in sitter.pull(cursor)["changes"]] == [OLD_DATE]
