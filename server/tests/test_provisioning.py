import psycopg

from aminote.provisioning import create_database_if_missing
from tests.support.databases import create_temporary_database


def test_existing_database_needs_no_access_to_the_postgres_database(monkeypatch):
    connect = psycopg.connect
    connected_names = []

    def record_connection(*arguments, **options):
        connection = connect(*arguments, **options)
        connected_names.append(connection.info.dbname)
        return connection

    with create_temporary_database() as database_url, monkeypatch.context() as patch:
        patch.setattr(psycopg, "connect", record_connection)
        create_database_if_missing(database_url)

    assert connected_names == [database_url.rpartition("/")[2]]
