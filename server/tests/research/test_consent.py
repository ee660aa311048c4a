from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from typer.testing import CliRunner

from aminote.cli import cli
from aminote.profiles.access import ProfileAccess, lock_profiles
from aminote.profiles.models import Role
from aminote.research import consent
from aminote.research.schemas import ConsentActivation
from tests.support.concurrency import wait_for_blocked_query
from tests.support.databases import read_tables
from tests.support.records import create_child_writes, create_write
from tests.support.research import (
    activate_consent,
    contribute_entries,
    get_consent,
    withdraw_consent,
)
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def _save_entries(user, profile_id):
    user.save(*create_child_writes(profile_id))


@pytest.fixture
def contributed(user, profile_id):
    activate_consent(user, profile_id)
    contribute_entries(user, profile_id).raise_for_status()


def get_record_types(engine):
    return sorted(
        row.fields["record_type"] for row in read_tables(engine).get("research_records", [])
    )


def test_nothing_is_stored_without_consent(user, profile_id, engine):
    assert get_consent(user, profile_id)["status"] == "none"
    assert get_error(contribute_entries(user, profile_id)) == (409, "consent_required")
    assert get_record_types(engine) == []


def test_activation_requires_confirmation(user, profile_id):
    response = activate_consent(user, profile_id, is_confirmed=False)

    assert get_error(response) == (409, "consent_required")
    assert get_consent(user, profile_id)["status"] == "none"


def test_activation_requires_a_category(user, profile_id):
    assert get_error(activate_consent(user, profile_id, [])) == (422, "invalid_input")


def test_only_selected_categories_are_stored(user, profile_id, engine):
    activate_consent(user, profile_id, ["diet", "labs"])

    contribute_entries(user, profile_id)

    assert get_record_types(engine) == ["food_log", "lab_result", "target"]


def test_changing_categories_deletes_the_old_and_adds_past_entries_of_the_new(
    user, profile_id, engine
):
    activate_consent(user, profile_id, ["diet"])
    contribute_entries(user, profile_id)

    activate_consent(user, profile_id, ["activity"], is_confirmed=False)
    contribute_entries(user, profile_id)

    assert get_record_types(engine) == ["device_sample"]


def test_withdrawal_keeps_earlier_records_and_stores_no_more(user, profile_id, contributed):
    before = withdraw_consent(user, profile_id).json()
    user.save(create_write("food_log", profile_id))

    assert get_error(contribute_entries(user, profile_id)) == (409, "consent_required")
    assert get_consent(user, profile_id) == before
    assert (before["status"], before["contributedCount"]) == ("withdrawn", 7)


def test_reactivation_requires_a_new_confirmation(user, profile_id, contributed):
    withdraw_consent(user, profile_id)

    assert activate_consent(user, profile_id, is_confirmed=False).status_code == 409
    assert activate_consent(user, profile_id).json()["status"] == "active"


def test_deleting_the_data_withdraws_consent(user, profile_id, contributed, engine):
    response = user.delete("/research/data", params={"profileId": profile_id})

    assert (response.json()["status"], get_record_types(engine)) == ("withdrawn", [])


def test_pseudonym_changes_after_deletion(user, profile_id, contributed, engine):
    old_pseudonym = read_tables(engine)["research_records"][0].pseudonym
    user.delete("/research/data", params={"profileId": profile_id})

    activate_consent(user, profile_id)
    contribute_entries(user, profile_id)

    assert read_tables(engine)["research_records"][0].pseudonym != old_pseudonym


def test_restore_cannot_bring_back_consent_or_deleted_data(
    user, profile_id, contributed, command_environment, make_user
):
    CliRunner().invoke(cli, ["rotate-epoch"])

    restored_consent = get_consent(make_user(user.email), profile_id)
    assert (restored_consent["status"], restored_consent["contributedCount"]) == ("withdrawn", 0)


def withdraw(session, access):
    consent.withdraw_consent(session, access.profile_id)


def select_only_labs(session, access):
    request = ConsentActivation(status="active", categories=["labs"], is_confirmed=False)
    consent.activate_consent(session, access, request)


@pytest.mark.parametrize(
    ("change_consent", "expected_types"), [(withdraw, []), (select_only_labs, ["lab_result"])]
)
def test_contribution_that_races_a_change_of_consent_obeys_it(
    user, profile_id, session, engine, change_consent, expected_types
):
    activate_consent(user, profile_id)
    access = ProfileAccess(UUID(profile_id), UUID(user.id), Role.OWNER)
    lock_profiles(session, [access.profile_id])
    change_consent(session, access)

    with ThreadPoolExecutor() as executor, session:
        executor.submit(contribute_entries, user, profile_id)
        wait_for_blocked_query(engine)
        session.commit()

    assert get_record_types(engine) == expected_types
