from quotaline.cli import cli

cli(prog_name="python -m quotaline")
