"""The `python -m quotaline` commands. Each lives in `commands/` and is listed at the end of this file."""

from collections.abc import Callable
from typing import Any

import click
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import OperationalError, ProgrammingError

from quotaline.commands import companies, imports, processes, reporting, restore
from quotaline.core.errors import ApiError
from quotaline.core.settings import Settings
from quotaline.discovery import load_models


def format_option_name(field_name: str) -> str:
    return f"--{to_snake(field_name).replace('_', '-')}"


def format_validation_error(error: ValidationError) -> str:
    format_name: Callable[[str], str] = str.upper if error.title == Settings.__name__ else format_option_name
    return "; ".join(
        f"{format_name(str(problem['loc'][0]))}: {problem['msg'].removeprefix('Value error, ')}"
        for problem in error.errors()
    )


class ErrorReportingGroup(click.Group):
    """Reports an operator's mistake in one line, without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ValidationError as error:
            raise click.ClickException(format_validation_error(error)) from error
        except ApiError as error:
            raise click.ClickException(error.detail) from error
        except OperationalError as error:
            reason = str(error.orig).splitlines()[0]
            raise click.ClickException(f"the database at DATABASE_URL is unavailable: {reason}") from error
        except ProgrammingError as error:
            if isinstance(error.orig, UndefinedTable):
                raise click.ClickException("a table is missing; run `alembic upgrade head`") from error
            raise


@click.group(cls=ErrorReportingGroup)
def cli() -> None:
    """Operate a Quotaline server. Settings come from the environment."""
    load_models()


cli.add_command(processes.run_worker)
cli.add_command(processes.run_beat)
cli.add_command(companies.create_company)
cli.add_command(companies.update_company)
cli.add_command(companies.grant_admin)
cli.add_command(imports.import_file)
cli.add_command(reporting.create_reporting_role)
cli.add_command(reporting.drop_reporting_role)
cli.add_command(restore.finish_restore)
