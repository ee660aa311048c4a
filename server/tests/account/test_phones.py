import pytest

from aminote.worker import remove_expired_rows
from tests.support.clock import advance_clock
from tests.support.responses import get_error


@pytest.fixture
def other_phone(user, make_user):
    return make_user(user.email)


def get_other_session_id(user):
    [session] = [row for row in user.get("/account/sessions").json() if not row["isCurrent"]]
    return session["id"]


def test_list_holds_only_the_callers_phones(user, other_phone, non_member):
    phones = user.get("/account/sessions").json()

    assert sorted(phone["isCurrent"] for phone in phones) == [False, True]


def test_phone_that_is_signed_out_remotely_is_told_to_erase_its_data(user, other_phone):
    user.delete(f"/account/sessions/{get_other_session_id(user)}").raise_for_status()

    assert get_error(other_phone.get("/sync")) == (401, "session_revoked")
    assert user.get("/sync").status_code == 200


def test_another_users_phone_cannot_be_signed_out(user, other_phone, non_member):
    response = non_member.delete(f"/account/sessions/{get_other_session_id(user)}")

    assert get_error(response) == (404, "not_found")
    assert other_phone.get("/sync").status_code == 200


def test_phone_of_a_deleted_account_is_told_to_erase_its_data(user, other_phone):
    user.delete("/account").raise_for_status()

    assert get_error(other_phone.get("/sync")) == (401, "session_revoked")


def test_phone_whose_session_expired_keeps_its_data(user):
    with advance_clock(days=91):
        assert get_error(user.get("/sync")) == (401, "unauthenticated")


def test_deletion_reaches_a_phone_whose_session_had_expired(user, make_user, engine):
    with advance_clock(days=91):
        remove_expired_rows(engine)
        assert get_error(user.get("/account")) == (401, "unauthenticated")

        make_user(user.email).delete("/account").raise_for_status()

        assert get_error(user.get("/account")) == (401, "session_revoked")
