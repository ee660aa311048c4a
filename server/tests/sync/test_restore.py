import pytest
from sqlalchemy import delete, update
from typer.testing import CliRunner

from aminote.auth.models import User
from aminote.cli import cli
from aminote.profiles.models import Profile
from tests.support.records import create_write
from tests.support.responses import get_error


@pytest.fixture
def stale_page(user, profile_id, command_environment, make_user):
    """The last pull before the operator rotated the epoch. The user then signs in again."""
    page = user.pull()
    assert CliRunner().invoke(cli, ["rotate-epoch"]).exit_code == 0
    user.token = make_user(user.email).token
    return page


def test_cursor_of_an_earlier_epoch_is_refused(user, stale_page):
    response = user.get("/sync", params={"since": stale_page["cursor"]})

    assert get_error(response) == (409, "epoch_changed")


def test_push_of_an_earlier_epoch_applies_nothing(user, profile_id, stale_page):
    writes = [create_write("food_log", profile_id)]

    response = user.post("/sync", json={"epoch": stale_page["epoch"], "writes": writes})

    assert get_error(response) == (409, "epoch_changed")
    assert user.pull_entity("food_log") == []


def test_cursor_ahead_of_the_server_reveals_a_restore_without_rotation(user, profile_id, session):
    user.save(create_write("food_log", profile_id))
    cursor = user.pull()["cursor"]
    session.execute(update(Profile).values(sequence=1))
    session.commit()

    assert get_error(user.get("/sync", params={"since": cursor})) == (409, "epoch_changed")


def test_user_missing_from_the_backup_gets_the_same_id_again(user, make_user, session):
    session.execute(delete(User))
    session.commit()

    assert make_user(user.email).id == user.id


def restore_write(member, write, *, is_author):
    body = {"writes": [write], "authoredWriteIds": [write["writeId"]] if is_author else []}
    member.post("/sync", json=body).raise_for_status()


def test_restored_entry_has_no_author_until_its_author_uploads_it(user, caregiver, profile_id):
    write = create_write("med_dose", profile_id)
    restore_write(caregiver, write, is_author=False)
    page = caregiver.pull()

    restore_write(user, write, is_author=True)

    assert page["changes"][0] == write | {"enteredBy": None}
    assert caregiver.pull(page["cursor"])["changes"] == [write | {"enteredBy": user.id}]


def test_restore_cannot_replace_an_author(user, caregiver, profile_id):
    write = create_write("med_dose", profile_id)
    user.save(write)

    restore_write(caregiver, write, is_author=True)

    assert user.pull_entity("med_dose")[0]["enteredBy"] == user.id


def test_non_member_cannot_become_an_author(user, non_member, profile_id):
    write = create_write("med_dose", profile_id)
    restore_write(user, write, is_author=False)

    restore_write(non_member, write, is_author=True)

    assert user.pull_entity("med_dose")[0]["enteredBy"] is None
