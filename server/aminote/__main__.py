from aminote.cli import cli

cli(prog_name="aminote")
