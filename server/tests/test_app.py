import io
import json
import logging
from contextlib import redirect_stderr

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from aminote.app import create_app
from aminote.logs import configure_logging
from tests.support.records import create_write
from tests.support.responses import get_error

ORIGIN = "https://app.example.org"


@pytest.fixture
def read_logs():
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging("info")
    yield stream.getvalue
    logging.basicConfig(handlers=[logging.NullHandler()], force=True)


def test_response_forbids_caching(user):
    assert user.get("/sync").headers["Cache-Control"] == "no-store"


def test_unknown_route_and_method_have_codes(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


def test_cors_is_closed_by_default(client):
    assert (
        "access-control-allow-origin"
        not in client.get("/health", headers={"Origin": ORIGIN}).headers
    )


def test_cors_admits_a_configured_origin(settings, engine):
    with TestClient(create_app(settings.model_copy(update={"cors_origins": [ORIGIN]}))) as client:
        response = client.get("/health", headers={"Origin": ORIGIN})

    assert response.headers["access-control-allow-origin"] == ORIGIN


def test_unavailable_database_is_503(settings):
    url = make_url(settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing").render_as_string(hide_password=False)

    with TestClient(
        create_app(settings.model_copy(update={"database_url": missing_url}))
    ) as client:
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_write_is_not_acknowledged_when_its_commit_fails(user, profile_id, monkeypatch):
    def terminate_connection(session):
        session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with monkeypatch.context() as patch:
        patch.setattr("sqlalchemy.orm.Session.commit", terminate_connection)
        response = user.post("/sync", json={"writes": [create_write("food_log", profile_id)]})

    assert get_error(response) == (503, "service_unavailable")
    assert user.pull_entity("food_log") == []


def test_access_log_holds_the_route_name_and_no_request_data(user, read_logs):
    user.get("/drugs", params={"query": "sapropterin"})

    [entry] = [
        entry for entry in map(json.loads, read_logs().splitlines()) if entry["event"] == "request"
    ]
    assert entry.keys() == {"event", "level", "timestamp", "route", "status", "duration_ms"}
    assert entry["route"] == "search_drugs"


def test_logged_exception_omits_its_message(read_logs):
    note = "private note"
    try:
        raise ValueError(note)
    except ValueError:
        logging.getLogger("uvicorn.error").exception("Exception in ASGI application")

    output = read_logs()
    assert json.loads(output)["error_type"] == "ValueError"
    assert note not in output
