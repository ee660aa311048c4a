from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from aminote import limits
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_tables
from tests.support.records import create_child_writes, create_deletion, create_edit, create_write


def create_profile_write(**fields):
    return create_write("profile", str(uuid4()), **fields)


def push_write(user, write):
    """Returns the refusal's code, or else the outcome."""
    [result] = user.push(write)
    return result.get("code", result["outcome"])


def test_records_may_precede_their_new_profile_in_a_batch(user):
    profile_write = create_profile_write()

    user.save(create_write("target", profile_write["id"]), profile_write)

    assert [profile["role"] for profile in user.pull()["profiles"]] == ["owner"]


# At this instant it is already 2 March in Kiribati, and 1 March in most of the world.
@time_machine.travel(datetime(2027, 3, 1, 10, 30, tzinfo=UTC))
@pytest.mark.parametrize(
    ("birth_date", "relationship", "expected_outcome"),
    [
        ("2019-03-01", "self", "guardian_required"),
        ("2019-03-01", "dependent", "applied"),
        ("2014-03-02", "self", "applied"),
        ("2014-03-03", "self", "guardian_required"),
        ("2027-03-02", "dependent", "applied"),
        ("2027-03-03", "dependent", "invalid_input"),
    ],
)
def test_birth_date_is_judged_by_the_latest_time_zone(
    make_user, birth_date, relationship, expected_outcome
):
    write = create_profile_write(birthDate=birth_date, relationship=relationship)

    assert push_write(make_user("parent@example.org"), write) == expected_outcome


def test_guardian_rule_applies_to_edits(user, profile_id):
    edit = create_edit(create_write("profile", profile_id), relationship="self")

    assert push_write(user, edit) == "guardian_required"


def test_refused_profile_is_not_created(user, engine):
    user.push(create_profile_write(relationship="self"))

    assert "profiles" not in read_tables(engine)


def test_profile_record_must_have_the_profiles_id(user):
    assert push_write(user, create_profile_write() | {"id": str(uuid4())}) == "invalid_input"


def test_non_member_cannot_take_over_an_existing_profile(non_member, profile_id):
    assert (
        push_write(non_member, create_edit(create_write("profile", profile_id))) == "not_a_member"
    )


def test_sync_cannot_delete_a_profile(user, caregiver, profile_id):
    deletion = create_deletion(create_write("profile", profile_id))

    assert push_write(caregiver, deletion) == "owner_required"
    assert push_write(user, deletion) == "invalid_input"


def test_two_users_who_create_one_id_at_once_get_one_owner(user, non_member):
    write = create_profile_write()

    outcomes = run_concurrently(
        partial(push_write, user, write), partial(push_write, non_member, write)
    )

    assert sorted(outcomes) == ["applied", "not_a_member"]


def test_owned_profile_limit_holds_under_concurrent_creation(user):
    user.save(*(create_profile_write() for _ in range(limits.MAX_OWNED_PROFILES - 1)))

    outcomes = run_concurrently(
        *(partial(push_write, user, create_profile_write()) for _ in range(3))
    )

    assert sorted(outcomes) == ["applied", "profile_limit_reached", "profile_limit_reached"]


def test_deleted_profile_leaves_no_trace(user, caregiver, profile_id, engine):
    user.save(*create_child_writes(profile_id))

    user.delete(f"/profiles/{profile_id}").raise_for_status()

    assert caregiver.pull()["profiles"] == []
    assert profile_id not in str(read_tables(engine))


def test_deleted_profiles_id_is_never_accepted_again(user, profile_id):
    user.delete(f"/profiles/{profile_id}")

    assert push_write(user, create_write("profile", profile_id)) == "not_a_member"
