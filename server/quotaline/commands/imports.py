from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import get_args

import click
from sqlalchemy import select
from sqlalchemy.orm import Session
from tqdm import tqdm

from quotaline.access.context import Context
from quotaline.commands.companies import slug_option
from quotaline.companies.models import Company
from quotaline.core.body_limit import get_body_limit
from quotaline.core.database import open_transaction
from quotaline.history.recording import set_history_actor
from quotaline.imports import service
from quotaline.imports.importer import ItemT
from quotaline.imports.schemas import (
    BulkAction,
    ImportEntity,
    ImportField,
    ImportOptions,
    ImportRead,
    ReferenceKind,
    ValueFormat,
)
from quotaline.territories.models import Territory
from quotaline.territories.paths import format_paths
from quotaline.users.models import User

KIND_CHOICE = click.Choice(get_args(ReferenceKind))

Pairs = tuple[tuple[str, str], ...]


def show_progress(items: Sequence[ItemT], label: str) -> Iterable[ItemT]:
    # `disable=None` hides the bar when standard error is not a terminal.
    return tqdm(items, desc=label, unit="row", disable=None)


def load_user(session: Session, company: Company, email: str) -> User:
    statement = select(User).where(User.company_id == company.id, User.email == email.lower(), User.active)
    if user := session.scalar(statement):
        return user
    raise click.ClickException(f"{company.slug} has no active user {email}")


def load_context(session: Session, slug: str, email: str) -> Context:
    company = session.scalar(select(Company).where(Company.slug == slug))
    if company is None:
        raise click.ClickException(f"no company has the slug {slug}")
    return Context(session, load_user(session, company, email), company)


def find_territory_id(context: Context, path: str) -> str:
    territories = context.session.scalars(select(Territory).where(Territory.company_id == context.company.id))
    for territory_id, territory_path in format_paths(territories).items():
        if territory_path.lower() == path.lower():
            return str(territory_id)
    raise click.ClickException(f"no territory has the path {path}")


def describe_report(report: ImportRead, is_dry_run: bool) -> Iterable[str]:
    yield from (f"Column {column.header!r}: {column.field or 'not imported'}" for column in report.columns)
    for error in report.row_errors:
        yield f"Row {error.row_number}: {error.code} {error.field or ''} {error.value!r}"
    for question in report.questions:
        if question.answer is None:
            choices = " or ".join(f"{choice.format} ({choice.value})" for choice in question.choices)
            yield f"{question.sample!r} is ambiguous: pass --format {question.header!r} with {choices}"
    for group in report.unmatched:
        for value in group.values:
            if not value.is_resolved:
                hint = f", perhaps {value.suggestion.name!r}" if value.suggestion else ""
                yield f"Unmatched {group.kind} {value.value!r} in {value.row_count} rows{hint}"
    if report.footer_row_number:
        yield f"The text from row {report.footer_row_number} on is below the table and is ignored."
    verb = "Would create" if is_dry_run else "Created"
    yield from (f"{verb} {count} {name}." for name, count in report.related_counts.items())
    yield (
        f"{verb} {report.created_count} of {report.row_count} rows: {report.duplicate_count} duplicate, "
        f"{report.error_count} faulty, {report.skipped_count} skipped, {report.undecided_count} undecided."
    )


@click.command()
@click.argument("entity", type=click.Choice([entity.value for entity in ImportEntity]))
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@slug_option
@click.option("--user", "user_email", required=True, help="The email of the user who imports.")
@click.option("--dry-run", is_flag=True, help="Report what would happen, and write nothing.")
@click.option("--owner", "owner_email", help="The email of the owner of rows that name none.")
@click.option("--territory", "territory_path", help="The path of the territory of customers that name none.")
@click.option(
    "--map",
    "mapping",
    type=(str, click.Choice([*get_args(ImportField), ""])),
    multiple=True,
    metavar="HEADER FIELD",
    help="Use '' to ignore.",
)
@click.option(
    "--format",
    "formats",
    type=(str, click.Choice(get_args(ValueFormat))),
    multiple=True,
    metavar="HEADER FORMAT",
    help="Such as dayFirst.",
)
@click.option(
    "--match",
    "matches",
    type=(KIND_CHOICE, str, str),
    multiple=True,
    metavar="KIND VALUE NAME",
    help="Map an unmatched owner, customer, stage or product to a record.",
)
@click.option(
    "--unmatched",
    "bulk_actions",
    type=(KIND_CHOICE, click.Choice(get_args(BulkAction))),
    multiple=True,
    metavar="KIND ACTION",
    help="skip, create or omit the remaining unmatched values of a kind.",
)
def import_file(
    entity: str,
    path: Path,
    slug: str,
    user_email: str,
    dry_run: bool,
    owner_email: str | None,
    territory_path: str | None,
    mapping: tuple[tuple[str, ImportField], ...],
    formats: Pairs,
    matches: tuple[tuple[str, str, str], ...],
    bulk_actions: Pairs,
) -> None:
    """Import a CSV, TXT or XLSX file, with the rules and limits of the app's import."""
    byte_limit, limit_error = get_body_limit(f"/imports/{entity}")
    if path.stat().st_size > byte_limit:
        raise limit_error
    with open_transaction() as session:
        context = load_context(session, slug, user_email)
        set_history_actor(session, context.user.id)
        options = {
            "owner_id": owner_email and load_user(session, context.company, owner_email).id,
            "territory_id": territory_path and find_territory_id(context, territory_path),
            "formats": dict(formats),
            "bulk_actions": dict(bulk_actions),
            "resolutions": [
                {"kind": kind, "value": value, "action": "map", "target": name}
                for kind, value, name in matches
            ],
        }
        report = service.import_file(
            context,
            ImportEntity(entity),
            path.read_bytes(),
            dict(mapping),
            ImportOptions.model_validate(options),
            is_dry_run=dry_run,
            track_progress=show_progress,
        )
    click.echo("\n".join(describe_report(report, dry_run)))
