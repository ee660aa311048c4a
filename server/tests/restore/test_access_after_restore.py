import pytest
from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from aminote.metadata import metadata
from aminote.profiles.models import Profile
from aminote.restore.service import prepare_restored_database
from tests.support.records import create_write
from tests.support.responses import get_error


@pytest.fixture
def restore_backup(engine, user, caregiver):
    """The backup holds a profile with its owner and a caregiver."""
    with engine.connect() as connection:
        backup = {
            table: connection.execute(select(table)).mappings().all()
            for table in metadata.sorted_tables
        }

    def restore_backup():
        with Session(engine) as session, session.begin():
            for table in reversed(backup):
                session.execute(table.delete())
            for table, rows in backup.items():
                if rows:
                    session.execute(insert(table), rows)
            prepare_restored_database(session)

    return restore_backup


@pytest.fixture
def sign_in_again(make_user):
    return lambda member: make_user(member.email)


@pytest.fixture
def replay_receipts(client):
    def replay_receipts(*responses):
        receipts = [response.headers["Aminote-Receipt"] for response in responses]
        client.post("/receipts/replay", json={"receipts": receipts}).raise_for_status()

    return replay_receipts


def confirm_member(owner, profile_id, member, role="caregiver"):
    body = {"members": [{"userId": member.id, "role": role}]}
    owner.post(f"/profiles/{profile_id}/members/confirm", json=body).raise_for_status()


def test_sessions_end_without_erasing_the_phones(user, restore_backup):
    restore_backup()

    assert get_error(user.get("/sync")) == (401, "unauthenticated")


def test_replayed_deletion_erases_the_accounts_other_phone(
    user, sign_in_again, restore_backup, replay_receipts
):
    deletion = sign_in_again(user).delete("/account")
    restore_backup()

    replay_receipts(deletion)

    assert get_error(user.get("/account")) == (401, "session_revoked")


def test_invites_end(user, non_member, profile_id, session, sign_in_again):
    code = user.invite(profile_id, non_member.email)["code"]
    prepare_restored_database(session)
    session.commit()

    assert get_error(sign_in_again(non_member).accept_invite(code)) == (404, "invite_not_found")


def test_caregiver_waits_for_the_owner(user, caregiver, profile_id, restore_backup, sign_in_again):
    restore_backup()
    caregiver = sign_in_again(caregiver)
    roles_before = caregiver.get_roles()

    confirm_member(sign_in_again(user), profile_id, caregiver)

    assert (roles_before, caregiver.get_roles()) == ({}, {profile_id: "caregiver"})


def test_confirmation_of_a_narrower_role_restores_nothing(
    user, caregiver, profile_id, restore_backup, sign_in_again
):
    restore_backup()

    confirm_member(sign_in_again(user), profile_id, caregiver, role="sitter")

    assert sign_in_again(caregiver).get_roles() == {}


def test_replayed_removal_outranks_a_stale_confirmation(
    user, caregiver, profile_id, restore_backup, sign_in_again, replay_receipts
):
    removal = user.delete(f"/profiles/{profile_id}/members/{caregiver.id}")
    restore_backup()

    replay_receipts(removal)
    confirm_member(sign_in_again(user), profile_id, caregiver)

    assert sign_in_again(caregiver).get_roles() == {}


def test_replayed_removal_spares_a_later_membership(user, caregiver, profile_id, replay_receipts):
    removal = user.delete(f"/profiles/{profile_id}/members/{caregiver.id}")
    caregiver.join_profile(user, profile_id)

    replay_receipts(removal)

    assert caregiver.get_roles() == {profile_id: "caregiver"}


@pytest.mark.parametrize("url", ["/profiles/{}", "/account"])
def test_replayed_deletion_removes_the_profile_again(
    url, user, profile_id, restore_backup, sign_in_again, replay_receipts
):
    deletion = user.delete(url.format(profile_id))
    restore_backup()

    replay_receipts(deletion)

    assert sign_in_again(user).get_roles() == {}


def test_replayed_deletion_spares_a_later_account(user, sign_in_again, replay_receipts):
    deletion = user.delete("/account")
    user = sign_in_again(user)
    profile_id = user.create_profile()

    replay_receipts(deletion)

    assert user.get_roles() == {profile_id: "owner"}


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_transferred_profile_survives_its_earlier_owners_deletion(
    order, user, caregiver, profile_id, restore_backup, sign_in_again, replay_receipts
):
    user.offer_transfer(profile_id, caregiver)
    responses = [caregiver.accept_transfer(profile_id), user.delete("/account")]
    restore_backup()

    replay_receipts(*(responses[index] for index in order))

    assert sign_in_again(caregiver).get_roles() == {profile_id: "owner"}
    assert sign_in_again(user).get_roles() == {}


def test_replayed_transfer_spares_a_later_one(user, caregiver, profile_id, replay_receipts):
    user.offer_transfer(profile_id, caregiver)
    acceptance = caregiver.accept_transfer(profile_id)
    caregiver.offer_transfer(profile_id, user)
    user.accept_transfer(profile_id)

    replay_receipts(acceptance)

    assert user.get_roles() == {profile_id: "owner"}


def test_replayed_transfer_spares_a_profile_that_was_uploaded_again(
    user, caregiver, non_member, profile_id, session, replay_receipts
):
    user.offer_transfer(profile_id, caregiver)
    acceptance = caregiver.accept_transfer(profile_id)
    session.execute(delete(Profile))
    session.commit()
    non_member.save(create_write("profile", profile_id))

    replay_receipts(acceptance)

    assert caregiver.get_roles() == {}


def test_session_token_is_no_receipt(user, profile_id, client):
    client.post("/receipts/replay", json={"receipts": [user.token]}).raise_for_status()

    assert user.get_roles() == {profile_id: "owner"}
