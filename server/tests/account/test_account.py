from functools import partial

import pytest

from aminote.health_records.registry import ENTITIES
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_tables
from tests.support.records import create_child_writes, create_write
from tests.support.research import activate_consent, contribute_entries

# These hold a random epoch, and digests from which no address or ID can be read.
ANONYMOUS_TABLES = {"revoked_sessions", "installation", "deleted_profiles", "rate_limit_counters"}


def test_care_team_sees_the_new_display_name(user, caregiver, profile_id):
    caregiver.patch("/account", json={"displayName": " Grandma "}).raise_for_status()

    assert user.get(f"/profiles/{profile_id}/members").json()[1]["displayName"] == "Grandma"


@pytest.mark.parametrize("display_name", [" ", "a" * 201, "a\0"])
def test_invalid_display_name_is_refused_by_field(user, display_name):
    response = user.patch("/account", json={"displayName": display_name})

    assert response.json()["fields"].keys() == {"displayName"}


def test_deletion_empties_every_table(client, inbox, user, profile_id, engine):
    user.save(*create_child_writes(profile_id))
    user.invite(profile_id, "grandma@example.org")
    activate_consent(user, profile_id)
    contribute_entries(user, profile_id)
    client.post("/auth/code", json={"email": user.email})
    assert read_tables(engine).keys() >= {
        *(entity.model.__tablename__ for entity in ENTITIES.values()),
        *("invites", "research_records", "sign_in_challenges"),
    }

    user.delete("/account").raise_for_status()

    tables = read_tables(engine)
    assert tables.keys() <= ANONYMOUS_TABLES
    assert [text for text in (user.id, user.email, profile_id) if text in str(tables)] == []


def test_caregivers_deletion_keeps_their_entries_and_nothing_of_them(
    user, caregiver, profile_id, engine
):
    caregiver.save(create_write("food_log", profile_id))
    user.invite(user.create_profile(), caregiver.email)

    caregiver.delete("/account").raise_for_status()

    assert [change["enteredBy"] for change in user.pull_entity("food_log")] == [None]
    assert [
        text for text in (caregiver.id, caregiver.email) if text in str(read_tables(engine))
    ] == []


def test_deletion_ends_the_sessions_of_other_phones(user, make_user):
    second_phone = make_user(user.email)

    user.delete("/account")

    assert second_phone.get("/sync").status_code == 401


@pytest.mark.parametrize("round_index", range(5))
def test_deletion_during_pushes_neither_fails_nor_leaves_rows(
    user, caregiver, profile_id, engine, round_index
):
    def push_records(member):
        return member.post("/sync", json={"writes": create_child_writes(profile_id)})

    responses = run_concurrently(
        partial(push_records, user),
        partial(push_records, caregiver),
        partial(user.delete, "/account"),
        partial(caregiver.delete, "/account"),
    )

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert read_tables(engine).keys() <= ANONYMOUS_TABLES


def test_deletion_removes_the_user_from_edit_histories(user, caregiver, profile_id):
    write = create_write("food_log", profile_id)
    revision = {"editId": write["writeId"], "userId": caregiver.id, "madeAt": 5, "fields": None}
    user.save(write | {"history": {"revisions": [revision], "conflicts": [], "dates": []}})

    caregiver.delete("/account").raise_for_status()

    assert user.pull_entity("food_log")[0]["history"]["revisions"] == [revision | {"userId": None}]
