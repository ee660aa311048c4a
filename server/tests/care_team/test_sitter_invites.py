from datetime import timedelta

import pytest

from aminote.care_team.members import delete_ended_memberships
from aminote.clock import get_current_time
from aminote.profiles.models import Membership
from tests.support.clock import advance_clock
from tests.support.responses import get_error


def create_terms(days, role="sitter"):
    return {"role": role, "accessEndsAt": (get_current_time() + timedelta(days=days)).isoformat()}


@pytest.fixture
def weekend_sitter(user, non_member, profile_id):
    non_member.join_profile(user, profile_id, **create_terms(days=2))
    return non_member


@pytest.mark.parametrize(
    "terms",
    [{"role": "owner"}, create_terms(days=-1), create_terms(days=9, role="caregiver")],
    ids=["owner", "ended", "caregiver with an end"],
)
def test_invalid_terms_are_refused(user, profile_id, terms):
    body = {"email": "school@example.org", **terms}

    response = user.post(f"/profiles/{profile_id}/invites", json=body)

    assert get_error(response) == (422, "invalid_input")


def test_access_lasts_until_the_end(weekend_sitter, profile_id):
    with advance_clock(days=1):
        assert weekend_sitter.get_roles() == {profile_id: "sitter"}
    with advance_clock(days=2):
        assert weekend_sitter.get_roles() == {}


def test_invite_expires_with_the_access_that_it_offers(user, non_member, profile_id):
    invite = user.invite(profile_id, non_member.email, **create_terms(days=2))

    with advance_clock(days=3):
        assert get_error(non_member.accept_invite(invite["code"])) == (409, "invite_expired")


def test_former_sitter_can_be_invited_again(user, weekend_sitter, profile_id):
    with advance_clock(days=3):
        weekend_sitter.join_profile(user, profile_id)

        assert weekend_sitter.get_roles() == {profile_id: "caregiver"}


def test_worker_deletes_only_ended_memberships(weekend_sitter, caregiver, session):
    with advance_clock(days=3):
        delete_ended_memberships(session)

    assert {row.role for row in session.query(Membership)} == {"owner", "caregiver"}


def test_repeated_acceptance_succeeds(user, non_member, profile_id):
    code = user.invite(profile_id, non_member.email)["code"]
    non_member.accept_invite(code)

    assert non_member.accept_invite(code).json()["profileId"] == profile_id
