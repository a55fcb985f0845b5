from datetime import UTC, datetime

import click
from sqlalchemy import update

from quotaline.companies.models import Company
from quotaline.core.clock import get_current_time
from quotaline.core.database import open_transaction

# The seconds since then fit in a 32-bit version until 2094.
VERSION_EPOCH = datetime(2026, 1, 1, tzinfo=UTC)


@click.command()
def finish_restore() -> None:
    """Keep new edits from repeating the version numbers that a restore or a failover lost."""
    # Time rises faster than any record's version, so this also exceeds the versions since an earlier restore.
    version_floor = int((get_current_time() - VERSION_EPOCH).total_seconds())
    with open_transaction() as session:
        session.execute(update(Company).values(version_floor=version_floor))
    click.echo(f"New versions start above {version_floor}.")
