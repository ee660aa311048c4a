import json

import pytest

from aminote import limits
from aminote.sync.compatibility import SCHEMA_VERSION_HEADER
from tests.support.databases import read_tables
from tests.support.records import create_deletion, create_edit, create_write
from tests.support.responses import get_error


def get_outcomes(results):
    return [result.get("code", result["outcome"]) for result in results]


@pytest.fixture
def write(profile_id):
    return create_write("food_log", profile_id)


def test_resent_batch_changes_nothing(user, write):
    user.save(write)
    cursor = user.pull()["cursor"]

    assert get_outcomes(user.push(write)) == ["applied"]
    assert user.pull(cursor)["changes"] == []


def add_base_write_id(edit, base):
    return edit | {"baseWriteId": base["writeId"]}


def test_edit_of_an_earlier_version_is_stale_and_gets_the_current_record(user, write):
    edit = create_edit(write, grams=60)
    user.save(write, add_base_write_id(edit, write))

    [result] = user.push(add_base_write_id(create_edit(edit, meal="dinner"), write))

    assert (result["outcome"], result["record"]) == ("stale", edit | {"enteredBy": user.id})


def test_edits_of_one_batch_build_on_each_other(user, write):
    first_edit = add_base_write_id(create_edit(write, grams=60), write)
    second_edit = add_base_write_id(create_edit(write, grams=70), first_edit)

    assert get_outcomes(user.push(write, first_edit, second_edit)) == ["applied"] * 3
    assert user.pull_entity("food_log")[0]["data"]["grams"] == 70


def test_greatest_timestamp_does_not_freeze_a_record(user, caregiver, profile_id):
    target = create_write("target", profile_id)
    caregiver.save(target | {"updatedAt": 2**53 - 1})

    assert get_outcomes(user.push(add_base_write_id(create_deletion(target), target))) == [
        "applied"
    ]


def test_history_is_pulled_as_it_was_pushed(user, write):
    revision = {"editId": write["writeId"], "userId": user.id, "madeAt": 5, "fields": ["grams"]}
    history = {"revisions": [revision], "conflicts": [], "dates": ["2026-03-09"]}
    user.save(write | {"history": history})

    assert user.pull_entity("food_log")[0]["history"] == history


def test_push_with_a_cursor_returns_the_changes_of_others(user, caregiver, profile_id, write):
    cursor = user.pull()["cursor"]
    other_write = create_write("mood_entry", profile_id)
    caregiver.save(other_write)

    page = user.post("/sync", json={"writes": [write], "since": cursor}).json()["page"]

    assert [change["id"] for change in page["changes"]] == [other_write["id"]]
    assert user.pull(page["cursor"])["changes"] == []


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_app_without_a_schema_version_is_asked_to_update(user, client, write, method):
    headers = {"Authorization": f"Bearer {user.token}"}

    response = client.request(method, "/sync", headers=headers, json={"writes": [write]})

    assert get_error(response) == (426, "update_required")
    assert user.pull_entity("food_log") == []


def test_app_that_is_newer_than_the_server_waits(user):
    response = user.get("/sync", headers={SCHEMA_VERSION_HEADER: str(limits.SCHEMA_VERSION + 1)})

    assert get_error(response) == (503, "service_unavailable")


def test_deleted_entry_stays_deleted_when_an_offline_phone_reconnects(user, write):
    user.save(create_deletion(write))

    [result] = user.push(write)

    assert (result["outcome"], result["record"]["data"]) == ("stale", None)


def test_deletion_removes_the_contents(user, write, engine):
    user.save(write)
    user.save(create_deletion(write))

    assert "Bananas" not in str(read_tables(engine))


def test_author_survives_another_members_edit_deletion_and_undo(user, caregiver, write):
    caregiver.save(write)
    deletion = create_deletion(create_edit(write))
    user.save(deletion)
    user.save(create_edit(deletion) | {"enteredBy": user.id})

    assert user.pull_entity("food_log")[0]["enteredBy"] == caregiver.id


def test_same_id_in_another_profile_is_another_record(user, non_member, write):
    user.save(write)

    non_member.save(create_deletion(write) | {"profileId": non_member.create_profile()})

    assert user.pull_entity("food_log")[0]["data"] == write["data"]


@pytest.mark.parametrize(
    "defect",
    [{"entity": "unknown"}, {"id": "7"}, {"profileId": None}, {"updatedAt": -1}, {"data": {}}],
)
def test_one_bad_write_does_not_block_the_rest(user, profile_id, write, defect):
    results = user.push(write | defect, create_write("mood_entry", profile_id))

    assert get_outcomes(results) == ["invalid_input", "applied"]


def test_lone_surrogate_refuses_only_its_write(user, profile_id, write):
    """A text that was cut inside an emoji ends in one, which pydantic's JSON parser rejects."""
    writes = [create_write("mood_entry", profile_id, note="\ud83d"), write]
    headers = {"Content-Type": "application/json"}

    response = user.post("/sync", content=json.dumps({"writes": writes}), headers=headers)

    assert [result["outcome"] for result in response.json()["results"]] == ["refused", "applied"]


def test_refusal_names_the_field_and_returns_the_servers_record(user, write):
    user.save(write)
    edit = create_edit(write, grams=5001)

    assert user.push(edit) == [
        {
            "writeId": edit["writeId"],
            "outcome": "refused",
            "status": 422,
            "code": "invalid_input",
            "fields": {"data.grams": "less_than_equal"},
            "record": write | {"enteredBy": user.id},
        }
    ]


@pytest.mark.parametrize("grams", [60, -1])
def test_non_members_write_is_refused_without_the_record(user, non_member, write, grams):
    user.save(write)

    [result] = non_member.push(create_edit(write, grams=grams))

    assert (result["outcome"], result["record"]) == ("refused", None)
    assert user.pull_entity("food_log")[0]["data"] == write["data"]


def test_write_without_a_write_id_fails_the_request(user, write):
    response = user.post("/sync", json={"writes": [write | {"writeId": None}]})

    assert response.json()["fields"] == {"writes.0.writeId": "uuid_type"}


def test_batch_above_the_limit_is_refused(user, write):
    response = user.post("/sync", json={"writes": [write] * (limits.MAX_WRITES_PER_BATCH + 1)})

    assert get_error(response) == (422, "invalid_input")
