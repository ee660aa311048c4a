from itertools import permutations
from uuid import uuid4

import pytest

from aminote import limits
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


def test_older_write_is_superseded_with_the_servers_record(user, write):
    edit = create_edit(write, grams=60)
    user.save(edit)

    [result] = user.push(write)

    assert (result["outcome"], result["record"]) == ("superseded", edit | {"enteredBy": user.id})


def test_equal_stamps_resolve_by_write_id_in_any_order(user, profile_id):
    for scores in permutations([1, 2, 3]):
        record = {"id": str(uuid4())}
        for score in scores:
            write_id = f"{score * 5:x}0000000-0000-4000-8000-000000000000"
            write = create_write("mood_entry", profile_id, score=score)
            user.push(write | record | {"writeId": write_id})

    assert [change["data"]["score"] for change in user.pull_entity("mood_entry")] == [3] * 6


def test_latest_of_several_writes_to_a_record_in_one_batch_wins(user, write):
    first_edit = create_edit(write, grams=60)
    second_edit = create_edit(first_edit, grams=70)

    assert get_outcomes(user.push(write, second_edit, first_edit)) == [
        "applied",
        "applied",
        "superseded",
    ]
    assert user.pull_entity("food_log")[0]["data"]["grams"] == 70


def test_deleted_entry_stays_deleted_when_an_offline_phone_reconnects(user, write):
    user.save(create_deletion(write))

    [result] = user.push(write)

    assert (result["outcome"], result["record"]["data"]) == ("superseded", None)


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
