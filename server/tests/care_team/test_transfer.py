import pytest

from aminote import limits
from tests.support.research import activate_consent, contribute_entries, get_consent
from tests.support.responses import get_error


@pytest.fixture
def recipient(user, caregiver, profile_id):
    user.offer_transfer(profile_id, caregiver).raise_for_status()
    return caregiver


def test_offer_changes_no_role(user, recipient, profile_id):
    assert (user.get_roles(), recipient.get_roles()) == (
        {profile_id: "owner"},
        {profile_id: "caregiver"},
    )


def test_acceptance_exchanges_the_roles(user, recipient, profile_id):
    recipient.accept_transfer(profile_id).raise_for_status()

    assert (user.get_roles(), recipient.get_roles()) == (
        {profile_id: "caregiver"},
        {profile_id: "owner"},
    )


def test_profile_outlives_the_earlier_owners_account(user, recipient, profile_id):
    recipient.accept_transfer(profile_id)

    user.delete("/account").raise_for_status()

    assert recipient.get_roles() == {profile_id: "owner"}


@pytest.mark.parametrize("member_name", ["user", "recipient"])
def test_cancelled_offer_cannot_be_accepted(member_name, recipient, profile_id, request):
    request.getfixturevalue(member_name).delete(f"/profiles/{profile_id}/transfer")

    assert get_error(recipient.accept_transfer(profile_id)) == (409, "transfer_not_offered")


def test_later_offer_replaces_the_earlier(user, recipient, non_member, profile_id):
    non_member.join_profile(user, profile_id)

    user.offer_transfer(profile_id, non_member)

    assert get_error(recipient.accept_transfer(profile_id)) == (409, "transfer_not_offered")


@pytest.mark.parametrize("recipient_name", ["user", "sitter", "non_member"])
def test_only_a_caregiver_can_be_offered_the_profile(recipient_name, user, profile_id, request):
    response = user.offer_transfer(profile_id, request.getfixturevalue(recipient_name))

    assert get_error(response) == (422, "invalid_input")


def test_child_under_13_cannot_own_their_profile(recipient, profile_id):
    assert get_error(recipient.accept_transfer(profile_id, "self")) == (422, "guardian_required")


def test_teenager_takes_over_their_own_care(user, non_member):
    profile_id = user.create_profile(birthDate="2010-01-01")
    non_member.join_profile(user, profile_id)
    user.offer_transfer(profile_id, non_member)
    cursor = user.pull()["cursor"]

    non_member.accept_transfer(profile_id, "self").raise_for_status()

    [change] = user.pull(cursor)["changes"]
    assert change["data"]["relationship"] == "self"


def test_new_owner_must_confirm_research_consent_again(user, recipient, profile_id):
    activate_consent(user, profile_id).raise_for_status()

    recipient.accept_transfer(profile_id)

    assert get_consent(recipient, profile_id)["status"] == "withdrawn"
    assert get_error(contribute_entries(recipient, profile_id)) == (409, "consent_required")
    response = activate_consent(recipient, profile_id, is_confirmed=False)
    assert get_error(response) == (409, "consent_required")


def test_recipient_at_the_profile_limit_cannot_accept(recipient, profile_id, monkeypatch):
    monkeypatch.setattr(limits, "MAX_OWNED_PROFILES", 1)
    recipient.create_profile()

    assert get_error(recipient.accept_transfer(profile_id)) == (409, "profile_limit_reached")
