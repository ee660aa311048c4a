import re
from functools import partial

import pytest

from aminote import limits
from tests.support.clock import advance_clock
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


@pytest.fixture
def invite(user, non_member, profile_id):
    return user.invite(profile_id, non_member.email)


def get_invites_path(profile_id):
    return f"/profiles/{profile_id}/invites"


def add_caregivers(make_user, owner, profile_id, count):
    for index in range(count):
        make_user(f"caregiver{index}@example.org").join_profile(owner, profile_id)


def test_owner_sees_the_pending_invite_with_its_unambiguous_code(user, invite, profile_id):
    assert user.get(get_invites_path(profile_id)).json() == [invite]
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", invite["code"])


def test_accepting_makes_the_user_a_caregiver(non_member, invite, profile_id):
    response = non_member.accept_invite(invite["code"])

    assert response.json() == {"profileId": profile_id, "displayName": "Mia"}
    assert [profile["role"] for profile in non_member.pull()["profiles"]] == ["caregiver"]


def test_code_is_accepted_in_any_case_and_with_separators(non_member, invite):
    code = invite["code"].lower()

    assert non_member.accept_invite(f" {code[:4]}-{code[4:]} ").status_code == 200


def test_code_works_once_when_two_accept_at_once(make_user, invite):
    users = [make_user("a@example.org"), make_user("b@example.org")]

    responses = run_concurrently(*(partial(user.accept_invite, invite["code"]) for user in users))

    assert {response.json().get("code") for response in responses} == {None, "invite_used"}


def test_code_works_on_the_seventh_day(non_member, invite):
    with advance_clock(days=6, hours=23):
        assert non_member.accept_invite(invite["code"]).status_code == 200


def test_expired_invite_is_409(user, non_member, invite, profile_id):
    with advance_clock(days=7, seconds=1):
        assert get_error(non_member.accept_invite(invite["code"])) == (409, "invite_expired")
        assert user.get(get_invites_path(profile_id)).json()[0]["status"] == "expired"


def test_revoked_invite_is_409(user, non_member, invite, profile_id):
    user.delete(f"{get_invites_path(profile_id)}/{invite['id']}").raise_for_status()

    assert get_error(non_member.accept_invite(invite["code"])) == (409, "invite_revoked")


def test_resending_a_pending_invite_keeps_its_code(user, invite, profile_id):
    assert (
        user.post(f"{get_invites_path(profile_id)}/{invite['id']}/resend").json()["code"]
        == invite["code"]
    )


def test_resending_an_expired_invite_replaces_its_code(user, non_member, invite, profile_id):
    with advance_clock(days=8):
        resent_invite = user.post(f"{get_invites_path(profile_id)}/{invite['id']}/resend").json()

        assert get_error(non_member.accept_invite(invite["code"])) == (404, "invite_not_found")
        assert non_member.accept_invite(resent_invite["code"]).status_code == 200


def test_invite_cannot_be_reached_through_another_profile(non_member, invite):
    response = non_member.post(
        f"/profiles/{non_member.create_profile()}/invites/{invite['id']}/resend"
    )

    assert get_error(response) == (404, "invite_not_found")


def test_pending_address_cannot_be_invited_twice(user, invite, profile_id):
    response = user.post(get_invites_path(profile_id), json={"email": invite["email"].upper()})

    assert get_error(response) == (409, "already_invited")


def test_member_cannot_be_invited(user, caregiver, profile_id):
    response = user.post(get_invites_path(profile_id), json={"email": caregiver.email})

    assert get_error(response) == (409, "already_member")


def test_member_who_enters_a_code_does_not_use_it_up(user, non_member, invite):
    assert get_error(user.accept_invite(invite["code"])) == (409, "already_member")
    assert non_member.accept_invite(invite["code"]).status_code == 200


def test_joining_with_another_code_revokes_the_spare_one(user, non_member, invite, profile_id):
    non_member.accept_invite(user.invite(profile_id, "other@example.org")["code"])
    user.delete(f"/profiles/{profile_id}/members/{non_member.id}")

    assert get_error(non_member.accept_invite(invite["code"])) == (409, "invite_revoked")


def test_member_limit_holds_when_several_accept_at_once(make_user, user, profile_id):
    add_caregivers(make_user, user, profile_id, limits.MAX_MEMBERS_PER_PROFILE - 2)
    invitees = [make_user(f"invitee{index}@example.org") for index in range(3)]
    codes = [user.invite(profile_id, invitee.email)["code"] for invitee in invitees]

    responses = run_concurrently(
        *(
            partial(invitee.accept_invite, code)
            for invitee, code in zip(invitees, codes, strict=True)
        )
    )

    assert [response.json().get("code") for response in responses].count(
        "member_limit_reached"
    ) == 2
    assert len(user.pull()["profiles"][0]["members"]) == limits.MAX_MEMBERS_PER_PROFILE


def test_full_care_team_cannot_invite(make_user, user, profile_id):
    add_caregivers(make_user, user, profile_id, limits.MAX_MEMBERS_PER_PROFILE - 1)

    response = user.post(get_invites_path(profile_id), json={"email": "eleventh@example.org"})

    assert get_error(response) == (409, "member_limit_reached")


def test_shared_profile_limit_refuses_one_more(user, caregiver, monkeypatch):
    monkeypatch.setattr(limits, "MAX_SHARED_PROFILES", 1)
    code = user.invite(user.create_profile(), caregiver.email)["code"]

    assert get_error(caregiver.accept_invite(code)) == (409, "profile_limit_reached")


def test_address_can_be_invited_again_after_expiry(user, non_member, invite, profile_id):
    with advance_clock(days=8):
        code = user.invite(profile_id, non_member.email)["code"]

        assert non_member.accept_invite(code).status_code == 200


def test_guessing_codes_is_rate_limited(non_member, invite):
    for _ in range(10):
        non_member.accept_invite("00000000")

    assert get_error(non_member.accept_invite(invite["code"])) == (429, "rate_limited")


def test_invite_emails_are_rate_limited(user, invite, profile_id):
    responses = [
        user.post(f"{get_invites_path(profile_id)}/{invite['id']}/resend") for _ in range(50)
    ]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
