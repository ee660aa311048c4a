import pytest
from typer.testing import CliRunner

from aminote.cli import cli


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SMTP_HOST": settings.smtp_host,
        "MAIL_FROM": settings.mail_from,
    }
    return lambda *arguments, **overrides: CliRunner().invoke(
        cli, arguments, env=environment | overrides
    )


@pytest.mark.parametrize("signing_key", [None, "k" * 31])
def test_server_refuses_to_start_without_a_long_signing_key(run_command, signing_key):
    result = run_command("serve", SIGNING_KEY=signing_key)

    assert result.exit_code == 1
    assert result.output.startswith("Invalid environment variables. SIGNING_KEY:")
    assert "kkk" not in result.output


def test_database_failure_is_reported_in_one_line(run_command, settings):
    result = run_command(
        "migrate", DATABASE_URL=settings.database_url.replace("_test_", "_missing_")
    )

    assert result.exit_code == 1
    assert result.output.startswith("PostgreSQL at DATABASE_URL failed:")
    assert len(result.output.splitlines()) == 1


def test_export_to_a_missing_directory_names_the_path(run_command, tmp_path):
    output_path = tmp_path / "missing" / "dataset.csv"

    result = run_command("export-research", str(output_path))

    assert (result.exit_code, str(output_path) in result.output) == (1, True)
