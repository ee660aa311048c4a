from datetime import date, timedelta
from uuid import uuid4

import pytest

from aminote.health_records.registry import ENTITIES
from aminote.sync.pages import PAGE_SIZE
from tests.support.records import create_deletion, create_edit, create_write


@pytest.mark.parametrize("entity", ENTITIES)
def test_record_is_pulled_exactly_as_it_was_pushed(user, profile_id, entity):
    write = create_edit(create_write(entity, profile_id))
    user.save(write)

    assert user.pull_entity(entity) == [write | {"enteredBy": user.id}]


def test_pull_returns_only_changes_after_the_cursor(user, profile_id):
    user.save(create_write("mood_entry", profile_id))
    cursor = user.pull()["cursor"]
    later_write = create_write("food_log", profile_id)
    user.save(later_write)

    assert [change["id"] for change in user.pull(cursor)["changes"]] == [later_write["id"]]


def test_deleted_record_is_pulled_as_a_tombstone(user, profile_id):
    write = create_write("food_log", profile_id)
    user.save(write)
    user.save(create_deletion(write))

    assert [change["data"] for change in user.pull_entity("food_log")] == [None]


def test_pages_cover_every_record_of_every_profile_once(user):
    expected_ids = []
    for _ in range(3):
        profile_id = user.create_profile()
        writes = [create_write("mood_entry", profile_id) for _ in range(PAGE_SIZE // 2)]
        user.save(*writes)
        expected_ids += [profile_id, *(write["id"] for write in writes)]

    first_page = user.pull()
    last_page = user.pull(first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    changes = first_page["changes"] + last_page["changes"]
    assert sorted(change["id"] for change in changes) == sorted(expected_ids)


@pytest.fixture
def dated_writes(user, profile_id):
    """One a day, oldest first, and more than a page."""
    writes = [
        create_write("mood_entry", profile_id) | {"filedOn": str(date(2025, 1, 1) + timedelta(day))}
        for day in range(PAGE_SIZE)
    ]
    user.save(*writes)
    return writes


def test_first_download_starts_with_undated_records_and_recent_days(user, profile_id, dated_writes):
    plan = create_write("emergency_plan", profile_id)
    user.save(plan)

    page = user.pull()

    first_ids = [change["id"] for change in page["changes"][:3]]
    assert first_ids == [plan["id"], profile_id, dated_writes[-1]["id"]]
    assert page["downloads"] == [{"profileId": profile_id, "completeFrom": "2025-01-04"}]


def test_edit_during_a_first_download_arrives_once(user, dated_writes):
    cursor = user.pull()["cursor"]
    edit = create_edit(dated_writes[0], score=1)
    user.save(edit)

    page = user.pull(cursor)

    assert [change["writeId"] for change in page["changes"]] == [edit["writeId"]]
    assert (page["downloads"], page["hasMore"]) == ([], False)


def test_pull_lists_profiles_with_the_role_and_members(user, caregiver, profile_id):
    [profile] = caregiver.pull()["profiles"]

    assert (profile["id"], profile["role"]) == (profile_id, "caregiver")
    assert [
        (member["userId"], member["email"], member["role"]) for member in profile["members"]
    ] == [
        (user.id, user.email, "owner"),
        (caregiver.id, caregiver.email, "caregiver"),
    ]


def test_newly_joined_profile_is_pulled_from_its_start(user, non_member, profile_id):
    cursor = non_member.pull()["cursor"]
    non_member.join_profile(user, profile_id)

    assert [change["id"] for change in non_member.pull(cursor)["changes"]] == [profile_id]


def test_another_users_cursor_reveals_nothing(user, non_member, profile_id):
    cursor = user.pull()["cursor"]
    user.save(create_write("food_log", profile_id))

    page = non_member.pull(cursor)

    assert (page["changes"], page["profiles"]) == ([], [])


@pytest.mark.parametrize("cursor", ["x", "ü", "AAAA", str(uuid4())])
def test_malformed_cursor_is_refused(user, cursor):
    response = user.get("/sync", params={"since": cursor})

    assert response.json()["fields"] == {"since": "cursor_parsing"}
