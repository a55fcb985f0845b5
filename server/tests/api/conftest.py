from types import SimpleNamespace

import pytest
from sqlalchemy import delete
from sqlalchemy.orm import Session

from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from tests.api.regions import create_company_records, create_region
from tests.support.organization import Actor, create_organization


@pytest.fixture(scope="module")
def dataset(client):
    org, other_org = create_organization(client), create_organization(client, slug="globex")
    company_ids = create_company_records(org)
    north_actors, north_ids = create_region(client, org, "North")
    south_actors, south_ids = create_region(client, org, "South")
    _, foreign_ids = create_region(client, other_org, "Foreign")
    org.admin.post("/integrations/workflow/inbound-token", {"ownerId": org.rep.id})
    org.admin.update("users", {"id": org.manager.id, "version": 1}, active=False)
    yield SimpleNamespace(
        actors={
            **north_actors,
            "admin": org.admin,
            "south_rep": south_actors["rep"],
            "south_manager": south_actors["manager"],
            "other_company": other_org.admin,
            "deactivated": org.manager,
            "anonymous": Actor(client, "", "", "", "invalid"),
        },
        north_ids=north_ids | company_ids,
        south_ids=south_ids | company_ids,
        foreign_ids=foreign_ids | create_company_records(other_org),
    )
    with open_transaction() as session:
        session.execute(delete(Company))


@pytest.fixture(autouse=True)
def delete_companies(dataset, monkeypatch):
    """Replaces the clean-up: every request is rolled back, so a module's tests share one data set."""

    def flush_and_roll_back(session):
        session.flush()
        session.rollback()

    monkeypatch.setattr(Session, "commit", flush_and_roll_back)
