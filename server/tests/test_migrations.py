import json
from operator import itemgetter
from pathlib import Path
from uuid import uuid4

import pytest
import time_machine
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import CheckConstraint, inspect

from aminote.app import create_app
from aminote.database import create_database_engine
from aminote.metadata import metadata
from aminote.provisioning import create_alembic_config, migrate_database
from tests.support.databases import create_temporary_database
from tests.support.research import get_consent
from tests.support.users import SignedInUser

# Each release adds a pair of files and never edits an earlier one: NAME.sql holds the rows of a
# database, and NAME.json holds its revision and what a signed-in phone pulled from it.
FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures/releases").glob("*.json"))


def select_released_fields(value, released_value):
    """Returns `value` without the keys, at any depth, that `released_value` lacks."""
    if isinstance(value, dict) and isinstance(released_value, dict):
        return {
            key: select_released_fields(value[key], field) for key, field in released_value.items()
        }
    if isinstance(value, list) and isinstance(released_value, list):
        return [select_released_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


def test_migrations_from_empty_match_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        command.check(create_alembic_config(connection))


def test_migrations_create_every_check_constraint_of_the_models(migrated_engine):
    """`alembic check` does not compare check constraints."""
    constraints = inspect(migrated_engine).get_multi_check_constraints()

    assert {table_name: len(constraints[None, table_name]) for table_name in metadata.tables} == {
        table_name: sum(isinstance(constraint, CheckConstraint) for constraint in table.constraints)
        for table_name, table in metadata.tables.items()
    }


@pytest.fixture(params=FIXTURE_PATHS, ids=lambda path: path.stem)
def upgraded_release(settings, request):
    """Yields a release's fixture, and its user on a server with the migrated database."""
    release = json.loads(request.param.read_bytes())
    with create_temporary_database() as database_url:
        release_settings = settings.model_copy(update={"database_url": database_url})
        engine = create_database_engine(release_settings)
        migrate_database(engine, release["revision"])
        with engine.begin() as connection:
            connection.exec_driver_sql(request.param.with_suffix(".sql").read_text("utf-8"))
        migrate_database(engine)
        engine.dispose()

        with (
            time_machine.travel(release["savedAt"]),
            TestClient(create_app(release_settings)) as client,
        ):
            yield release, SignedInUser(client, **release["user"])


def test_database_of_an_earlier_release_still_opens(upgraded_release):
    release, user = upgraded_release

    page = user.pull()
    consent = get_consent(user, page["profiles"][0]["id"])
    incremental_page = user.pull(release["cursor"])

    # A first download is ordered by date, and the release's was not.
    page["changes"].sort(key=itemgetter("writeId"))
    released_changes = sorted(release["changes"], key=itemgetter("writeId"))
    expected = {"changes": released_changes, "profiles": release["profiles"]}
    assert select_released_fields(page, expected) == expected
    assert (consent, incremental_page["changes"]) == (release["consent"], [])


def test_every_record_of_an_earlier_release_can_be_saved_again(upgraded_release):
    _release, user = upgraded_release
    changes = user.pull()["changes"]
    writes = [
        change | {"baseWriteId": change["writeId"], "writeId": str(uuid4())} for change in changes
    ]

    results = user.push(*writes)

    assert {result["outcome"] for result in results} == {"applied"}
    assert {change["id"]: change["data"] for change in user.pull()["changes"]} == {
        change["id"]: change["data"] for change in changes
    }
