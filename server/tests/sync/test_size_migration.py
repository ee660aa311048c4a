from pathlib import Path

import pytest
from sqlalchemy import text

from aminote import limits
from aminote.database import create_database_engine
from aminote.provisioning import migrate_database
from tests.support.databases import create_temporary_database

RELEASE_SQL_PATH = Path(__file__).parents[1] / "fixtures/releases/1.0.0.sql"
STORE_TINY_SERVING = """
    UPDATE food_logs SET serving = '{"label": "0.00000001", "grams": 5e-324, "quantity": 0.5}'
"""


@pytest.fixture(scope="module")
def upgraded_connection(settings):
    with create_temporary_database() as database_url:
        engine = create_database_engine(settings.model_copy(update={"database_url": database_url}))
        migrate_database(engine, "0003")
        with engine.begin() as connection:
            connection.exec_driver_sql(RELEASE_SQL_PATH.read_text("utf-8"))
            connection.exec_driver_sql(STORE_TINY_SERVING)
        migrate_database(engine)
        with engine.connect() as connection:
            yield connection
        engine.dispose()


def test_tiny_divisor_is_raised_to_the_minimum(upgraded_connection):
    serving = upgraded_connection.scalar(text("SELECT serving FROM food_logs"))

    assert serving == {"label": "0.00000001", "grams": limits.MIN_QUANTITY, "quantity": 0.5}


def test_stored_records_count_toward_the_quota(upgraded_connection):
    profile_bytes, data_bytes = upgraded_connection.execute(
        text(
            "SELECT (SELECT sum(byte_count) FROM profiles),"
            " (SELECT sum(octet_length(snapshot::text)) FROM food_logs)"
        )
    ).one()

    assert profile_bytes > data_bytes > 0
