"""Calls every route of the OpenAPI document. A new route is expected to be closed by default."""

from datetime import timedelta

import pytest

from aminote.clock import get_current_time
from tests.support.clock import advance_clock
from tests.support.databases import read_tables
from tests.support.operations import create_parameters, parametrize_operations
from tests.support.records import create_child_writes
from tests.support.responses import get_error

PUBLIC_OPERATIONS = {"checkHealth", "requestCode", "signIn", "replayReceipts"}
# Of the operations that name a profile. A member can also remove themself and decline an offer.
PERMITTED_OPERATIONS = {
    "caregiver": {"listMembers", "getConsent", "acceptTransfer"},
    "sitter": {"listMembers"},
}


def names_a_profile(operation):
    return "profileId" in operation.parameter_names


@pytest.fixture
def send_request(user, profile_id):
    parameters = create_parameters(user, profile_id)
    return lambda caller, operation: operation.send(
        caller, parameters, operation.create_body(profile_id)
    )


@parametrize_operations(lambda operation: operation.id not in PUBLIC_OPERATIONS)
def test_signed_out_caller_gets_401(operation, client, send_request):
    assert get_error(send_request(client, operation)) == (401, "unauthenticated")


@parametrize_operations(names_a_profile)
def test_non_member_gets_403(operation, non_member, send_request):
    assert get_error(send_request(non_member, operation)) == (403, "not_a_member")


@pytest.mark.parametrize("role", PERMITTED_OPERATIONS)
@parametrize_operations(names_a_profile)
def test_member_gets_403_unless_the_route_is_listed(operation, role, send_request, request):
    response = send_request(request.getfixturevalue(role), operation)

    assert (response.status_code != 403) == (operation.id in PERMITTED_OPERATIONS[role])


@parametrize_operations(
    lambda operation: names_a_profile(operation) and operation.id != "acceptTransfer"
)
def test_owner_is_admitted(operation, user, send_request):
    assert send_request(user, operation).status_code not in (401, 403)


@parametrize_operations(names_a_profile)
def test_sitter_gets_403_after_the_end_date(operation, user, non_member, profile_id, send_request):
    ends_at = get_current_time() + timedelta(hours=1)
    non_member.join_profile(user, profile_id, role="sitter", accessEndsAt=ends_at.isoformat())

    with advance_clock(hours=1):
        assert get_error(send_request(non_member, operation)) == (403, "not_a_member")


@parametrize_operations(lambda operation: not names_a_profile(operation))
def test_non_member_neither_reads_nor_changes_the_profile(
    operation, user, non_member, profile_id, send_request, engine, inbox
):
    def read_profile_rows():
        rows = (str(row) for table_rows in read_tables(engine).values() for row in table_rows)
        return {row for row in rows if profile_id in row or user.id in row}

    user.save(*create_child_writes(profile_id))
    expected_rows = read_profile_rows()

    response = send_request(non_member, operation)

    assert [text for text in (profile_id, user.email, "Mia") if text in response.text] == []
    assert read_profile_rows() == expected_rows
