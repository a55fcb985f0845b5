"""Runs an import. A dry run does the same work, except for the writes at the end."""

from dataclasses import dataclass, field

from sqlalchemy import func, select

from quotaline.access.context import Context
from quotaline.core.errors import RuleError
from quotaline.customers.service import check_territory
from quotaline.events.signals import signal_company
from quotaline.imports.entities.contacts import ContactImporter
from quotaline.imports.entities.customers import CustomerImporter
from quotaline.imports.entities.leads import LeadImporter
from quotaline.imports.entities.opportunities import OpportunityImporter
from quotaline.imports.entities.products import ProductImporter
from quotaline.imports.entities.users import UserImporter
from quotaline.imports.files.synonyms import SYNONYMS_BY_ENTITY
from quotaline.imports.files.table import Table, read_table
from quotaline.imports.importer import Importer, ImportJob, ProgressTracker, Values, skip_tracking
from quotaline.imports.outcomes import DuplicateRowError, InvalidRowError, SkippedRowError, UndecidedRowError
from quotaline.imports.rows import Row, RowSource
from quotaline.imports.schemas import (
    ColumnMapping,
    ImportColumnRead,
    ImportEntity,
    ImportLayoutRead,
    ImportOptions,
    ImportRead,
    RowErrorRead,
)
from quotaline.territories.membership import lock_organization

MAX_LISTED_ROW_COUNT = 200
IMPORTER_BY_ENTITY: dict[ImportEntity, type[Importer]] = {
    ImportEntity.LEADS: LeadImporter,
    ImportEntity.USERS: UserImporter,
    ImportEntity.CUSTOMERS: CustomerImporter,
    ImportEntity.CONTACTS: ContactImporter,
    ImportEntity.PRODUCTS: ProductImporter,
    ImportEntity.OPPORTUNITIES: OpportunityImporter,
}


@dataclass
class CheckedRows:
    ready: list[Values] = field(default_factory=list)
    duplicate_row_numbers: list[int] = field(default_factory=list)
    first_errors: list[RowErrorRead] = field(default_factory=list)
    error_count: int = 0
    skipped_count: int = 0
    undecided_count: int = 0


def check_layout(entity: ImportEntity, table: Table) -> ImportLayoutRead:
    mapped_fields = {column.field for column in table.columns}
    required_fields = IMPORTER_BY_ENTITY[entity].required_fields
    layout = ImportLayoutRead(
        columns=[ImportColumnRead.model_validate(column) for column in table.columns],
        fields=list(SYNONYMS_BY_ENTITY[entity]),
        missing_fields=[fields[0] for fields in required_fields if mapped_fields.isdisjoint(fields)],
    )
    if layout.missing_fields:
        headers = ", ".join(repr(column.header) for column in table.columns[:10])
        detail = f"no column holds {' or '.join(layout.missing_fields)}; map one of the headers {headers}"
        error = RuleError("no_usable_column", detail)
        error.extra_fields |= layout.model_dump()
        raise error
    return layout


def lock_imports(context: Context, entity: ImportEntity) -> None:
    """Run one import at a time, so that each finds the previous one's records as duplicates."""
    lock_key = f"import:{context.company.id}:{entity is ImportEntity.LEADS}"
    context.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_key, 0))))
    if entity in (ImportEntity.USERS, ImportEntity.CUSTOMERS):
        lock_organization(context)


def check_rows(job: ImportJob, importer: Importer) -> CheckedRows:
    checked = CheckedRows()
    for table_row in job.track_progress(job.source.table.rows, "Checking rows"):
        row = Row(job.source, table_row)
        try:
            if table_row.has_extra_cells:
                raise InvalidRowError("extra_cells")
            checked.ready.append(importer.build_values(row))
        except InvalidRowError as error:
            checked.error_count += 1
            if checked.error_count <= MAX_LISTED_ROW_COUNT:
                checked.first_errors.append(
                    RowErrorRead(
                        row_number=table_row.number, code=error.code, field=error.field, value=error.value
                    )
                )
        except DuplicateRowError:
            checked.duplicate_row_numbers.append(table_row.number)
        except SkippedRowError:
            checked.skipped_count += 1
        except UndecidedRowError:
            checked.undecided_count += 1
            row.collect_questions()
    return checked


def check_no_undecided_rows(report: ImportRead) -> None:
    if report.undecided_count == 0:
        return
    causes = [
        f"column {question.header!r} is ambiguous ({question.sample!r} in row {question.row_number})"
        for question in report.questions
        if question.answer is None
    ] + [
        f"{group.unresolved_count} {group.kind} values are unmatched"
        for group in report.unmatched
        if group.unresolved_count
    ]
    raise RuleError("import_undecided", f"{'; '.join(causes)}; a dry run lists the choices")


def import_file(
    context: Context,
    entity: ImportEntity,
    data: bytes,
    mapping: ColumnMapping,
    options: ImportOptions,
    *,
    is_dry_run: bool,
    track_progress: ProgressTracker = skip_tracking,
) -> ImportRead:
    """Import the valid rows of `data` in the caller's transaction, and report on the others."""
    if entity is not ImportEntity.LEADS:
        context.require_admin(f"import {entity}")
    if options.territory_id:
        check_territory(context, options.territory_id)
    table = read_table(entity, data, mapping)
    layout = check_layout(entity, table)
    if not is_dry_run:
        lock_imports(context, entity)

    source = RowSource(table, options.formats, context.company.time_zone)
    job = ImportJob(context, options, source, track_progress)
    importer = IMPORTER_BY_ENTITY[entity](job)
    checked = check_rows(job, importer)
    related_counts = importer.count_related_records(checked.ready)
    report = ImportRead(
        **dict(layout),
        row_count=len(table.rows),
        created_count=len(checked.ready),
        duplicate_count=len(checked.duplicate_row_numbers),
        error_count=checked.error_count,
        skipped_count=checked.skipped_count,
        undecided_count=checked.undecided_count,
        row_errors=checked.first_errors,
        duplicate_row_numbers=checked.duplicate_row_numbers[:MAX_LISTED_ROW_COUNT],
        footer_row_number=table.footer_row_number,
        questions=source.list_questions(),
        unmatched=[resolver.describe_unmatched() for resolver in importer.resolvers if resolver.row_counts],
        related_counts={name: count for name, count in related_counts.items() if count},
    )
    if not is_dry_run:
        check_no_undecided_rows(report)
        if checked.ready:
            importer.save_rows(checked.ready)
            signal_company(context.session, context.company.id)
    return report
