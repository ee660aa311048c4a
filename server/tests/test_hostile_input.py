"""No input causes a 500. The test client raises any exception that the app does not handle."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from aminote import limits
from aminote.health_records.registry import ENTITIES
from aminote.rate_limits import RateLimitCounter
from tests.support.fuzzing import (
    HOSTILE_VALUES,
    hostile_texts,
    hostile_values,
    list_paths,
    replace_at_path,
)
from tests.support.operations import create_parameters, parametrize_operations
from tests.support.records import create_write
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
property_settings = settings(max_examples=25, suppress_health_check=list(HealthCheck))


def assert_is_handled(response):
    assert response.status_code < 500
    assert response.status_code < 400 or response.json().keys() == {"code", "message", "fields"}


@pytest.fixture
def parameters(user, profile_id):
    return create_parameters(user, profile_id)


@parametrize_operations(lambda operation: operation.parameter_names)
def test_nul_character_in_a_parameter_is_refused(operation, user, profile_id, parameters):
    for name in operation.parameter_names:
        hostile_parameters = parameters | {name: "ab\0cd"}
        response = operation.send(user, hostile_parameters, operation.create_body(profile_id))
        assert get_error(response) == (422, "invalid_input")


@parametrize_operations(lambda operation: operation.parameter_names)
@property_settings
@given(data=st.data())
def test_hostile_parameter_is_handled(operation, user, profile_id, parameters, data):
    hostile_parameter = {
        data.draw(st.sampled_from(operation.parameter_names)): data.draw(hostile_texts)
    }

    assert_is_handled(
        operation.send(user, parameters | hostile_parameter, operation.create_body(profile_id))
    )


@parametrize_operations(lambda operation: operation.has_body)
@settings(property_settings, max_examples=60)
@given(data=st.data())
def test_hostile_body_is_handled(operation, user, profile_id, parameters, engine, inbox, data):
    with engine.begin() as connection:
        connection.execute(delete(RateLimitCounter))
    body = operation.create_body(profile_id)
    path = data.draw(st.sampled_from(list_paths(body)))

    assert_is_handled(
        operation.send(user, parameters, replace_at_path(body, path, data.draw(hostile_values)))
    )


@pytest.mark.parametrize("entity", ENTITIES)
def test_any_hostile_value_in_any_field_is_answered_and_can_be_pulled(user, profile_id, entity):
    all_paths = list_paths(create_write(entity, profile_id))
    paths = [path for path in all_paths if path not in [(), ("writeId",)]]

    for value in HOSTILE_VALUES:
        writes = [replace_at_path(create_write(entity, profile_id), path, value) for path in paths]
        response = user.post("/sync", content=json.dumps({"writes": writes}), headers=JSON_HEADERS)
        assert len(response.json()["results"]) == len(writes)
    assert user.get("/sync").status_code == 200


@parametrize_operations(lambda operation: operation.has_body)
def test_malformed_json_is_invalid_input(operation, user, caregiver, parameters):
    caller = caregiver if operation.id == "acceptTransfer" else user
    url = f"{operation.path.format(**parameters)}?profileId={parameters['profileId']}"

    for content in (b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000):
        response = caller.request(operation.method, url, content=content, headers=JSON_HEADERS)
        assert get_error(response) == (422, "invalid_input")


@parametrize_operations(lambda operation: operation.has_body)
def test_oversized_body_is_refused(operation, user, parameters):
    response = operation.send(user, parameters, "x" * limits.MAX_REQUEST_BYTES)

    assert get_error(response) == (413, "request_too_large")


def test_oversized_body_without_a_declared_length_is_refused(user):
    chunks = iter([b" " * limits.MAX_REQUEST_BYTES, b"{}"])

    response = user.post("/sync", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")
