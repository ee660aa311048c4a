from typer.testing import CliRunner

from aminote.cli import cli


def run_command(*arguments):
    """Needs the `command_environment` fixture."""
    return CliRunner().invoke(
        cli, [str(argument) for argument in arguments], catch_exceptions=False
    )


def write_file(path, content):
    path.write_bytes(content if isinstance(content, bytes) else content.encode())
    return path
