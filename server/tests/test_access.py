"""Calls every route of the OpenAPI document. A new route is expected to be closed by default."""

import pytest

from tests.support.databases import read_tables
from tests.support.operations import create_parameters, parametrize_operations
from tests.support.records import create_child_writes
from tests.support.responses import get_error

PUBLIC_OPERATIONS = {"checkHealth", "requestCode", "signIn"}
CAREGIVER_OPERATIONS = {"listMembers", "getConsent"}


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
def test_stranger_gets_403(operation, stranger, send_request):
    assert get_error(send_request(stranger, operation)) == (403, "not_a_member")


@parametrize_operations(names_a_profile)
def test_caregiver_gets_403_unless_the_route_is_listed(operation, caregiver, send_request):
    response = send_request(caregiver, operation)

    if operation.id in CAREGIVER_OPERATIONS:
        assert response.status_code == 200
    else:
        assert get_error(response) == (403, "owner_required")


@parametrize_operations(names_a_profile)
def test_owner_is_admitted(operation, user, send_request):
    assert send_request(user, operation).status_code not in (401, 403, 422)


@parametrize_operations(lambda operation: not names_a_profile(operation))
def test_stranger_neither_reads_nor_changes_the_profile(
    operation, user, stranger, profile_id, send_request, engine, inbox
):
    def read_profile_rows():
        rows = (str(row) for table_rows in read_tables(engine).values() for row in table_rows)
        return {row for row in rows if profile_id in row or user.id in row}

    user.save(*create_child_writes(profile_id))
    expected_rows = read_profile_rows()

    response = send_request(stranger, operation)

    assert [text for text in (profile_id, user.email, "Mia") if text in response.text] == []
    assert read_profile_rows() == expected_rows
