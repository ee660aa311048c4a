from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from aminote.care_team.members import remove_member
from aminote.profiles.access import ProfileAccess, lock_profiles
from aminote.profiles.models import Role
from tests.support.concurrency import wait_for_blocked_query
from tests.support.records import create_write
from tests.support.responses import get_error


def test_removed_caregiver_can_neither_read_nor_write(user, caregiver, profile_id):
    user.delete(f"/profiles/{profile_id}/members/{caregiver.id}").raise_for_status()

    assert caregiver.pull()["changes"] == []
    assert caregiver.push(create_write("food_log", profile_id))[0]["code"] == "not_a_member"


def test_caregiver_leaves_and_their_entries_stay(user, caregiver, profile_id):
    caregiver.save(create_write("food_log", profile_id))

    caregiver.delete(f"/profiles/{profile_id}/members/{caregiver.id}").raise_for_status()

    assert caregiver.pull()["profiles"] == []
    assert len(user.pull_entity("food_log")) == 1


def test_former_member_stays_named_until_their_account_is_deleted(user, caregiver, profile_id):
    caregiver.patch("/account", json={"displayName": "Grandma"}).raise_for_status()
    user.delete(f"/profiles/{profile_id}/members/{caregiver.id}").raise_for_status()
    expected = [{"userId": caregiver.id, "name": "Grandma"}]
    assert user.pull()["profiles"][0]["formerMembers"] == expected

    caregiver.delete("/account").raise_for_status()

    assert user.pull()["profiles"][0]["formerMembers"] == []


def test_owner_cannot_leave(user, profile_id):
    response = user.delete(f"/profiles/{profile_id}/members/{user.id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_removing_a_non_member_is_404(user, non_member, profile_id):
    response = user.delete(f"/profiles/{profile_id}/members/{non_member.id}")

    assert get_error(response) == (404, "not_found")


def test_rejoined_caregiver_pulls_the_profile_from_its_start(user, caregiver, profile_id):
    cursor = caregiver.pull()["cursor"]
    user.delete(f"/profiles/{profile_id}/members/{caregiver.id}")
    cursor = caregiver.pull(cursor)["cursor"]

    caregiver.join_profile(user, profile_id)

    assert [change["id"] for change in caregiver.pull(cursor)["changes"]] == [profile_id]


def test_push_that_waits_behind_a_removal_is_refused(user, caregiver, profile_id, session, engine):
    access = ProfileAccess(UUID(profile_id), UUID(user.id), Role.OWNER)
    lock_profiles(session, [access.profile_id])
    remove_member(session, access, UUID(caregiver.id))

    with ThreadPoolExecutor() as executor, session:
        push = executor.submit(caregiver.push, create_write("food_log", profile_id))
        wait_for_blocked_query(engine)
        session.commit()

    assert push.result()[0]["code"] == "not_a_member"
