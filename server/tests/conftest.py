"""Tests run against a throwaway database on the PostgreSQL server at DATABASE_URL."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from aminote.app import create_app
from aminote.database import create_database_engine
from aminote.metadata import metadata
from aminote.provisioning import migrate_database
from aminote.settings import ApiSettings
from tests.support.databases import create_temporary_database
from tests.support.mail_server import run_mail_server
from tests.support.users import create_user


@pytest.fixture(scope="session")
def mail_server():
    with run_mail_server() as server:
        yield server


@pytest.fixture(scope="session")
def settings(mail_server):
    with create_temporary_database() as database_url:
        yield ApiSettings(
            database_url=database_url,
            signing_key="signing-key-for-tests-of-32-bytes",
            smtp_host="127.0.0.1",
            smtp_port=mail_server.port,
            smtp_security="none",
            smtp_username=None,
            mail_from="Aminote <hello@example.org>",
            cors_origins=[],
            sign_in_codes_per_client_per_hour=60,
            sign_in_codes_per_address_per_hour=6,
            invite_failures_per_client_per_hour=60,
        )


@pytest.fixture(scope="session")
def migrated_engine(settings):
    engine = create_database_engine(settings)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """Every table is empty when a test starts."""
    tables = [table for table in reversed(metadata.sorted_tables) if table.name != "installation"]
    with migrated_engine.begin() as connection:
        connection.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    return migrated_engine


@pytest.fixture
def session(engine):
    """The API sees this session's writes after `session.commit()`."""
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture(scope="session")
def running_client(settings, migrated_engine):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def client(running_client, engine):
    """A signed-out client."""
    return running_client


@pytest.fixture
def inbox(mail_server):
    mail_server.reset()
    yield mail_server
    mail_server.reset()


@pytest.fixture
def make_user(client, engine, settings):
    return lambda email: create_user(client, engine, settings, email)


@pytest.fixture
def user(make_user):
    return make_user("owner@example.org")


@pytest.fixture
def non_member(make_user):
    return make_user("non-member@example.org")


@pytest.fixture
def profile_id(user):
    """A child's profile that `user` owns."""
    return user.create_profile()


@pytest.fixture
def caregiver(make_user, user, profile_id):
    caregiver = make_user("caregiver@example.org")
    caregiver.join_profile(user, profile_id)
    return caregiver


@pytest.fixture
def sitter(make_user, user, profile_id):
    sitter = make_user("sitter@example.org")
    sitter.join_profile(user, profile_id, role="sitter")
    return sitter


@pytest.fixture
def command_environment(monkeypatch, settings, engine):
    """Points the CLI at the test database."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
