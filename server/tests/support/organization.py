"""A company with territories and signed-in users, which most tests start from."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from quotaline.auth.sessions import create_session_token
from quotaline.companies.models import Company
from quotaline.core.database import open_transaction
from quotaline.core.encryption import encrypt_text
from quotaline.stages.defaults import build_default_stages
from quotaline.territories.models import Territory
from quotaline.users.models import Role, User


@dataclass
class Actor:
    """A signed-in user who calls the API."""

    client: TestClient
    id: str
    company_id: str
    email: str
    token: str

    def request(self, method, path, *, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=all_headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params or None)

    def post(self, path, body=None, **options):
        return self.request("POST", path, json=body, **options)

    def put(self, path, body=None, **options):
        return self.request("PUT", path, json=body, **options)

    def patch(self, path, body, **options):
        return self.request("PATCH", path, json=body, **options)

    def delete(self, path, **params):
        return self.request("DELETE", path, params=params or None)

    def create(self, collection, **fields):
        """Create a record through the API and return its JSON."""
        response = self.post(f"/{collection}", fields)
        assert response.status_code == 201, response.text
        return response.json()

    def update(self, collection, record, **changes):
        """Edit `record` through the API and return the response."""
        return self.patch(f"/{collection}/{record['id']}", {"version": record["version"], **changes})

    def read(self, collection, record):
        response = self.get(f"/{collection}/{record['id']}")
        assert response.status_code == 200, response.text
        return response.json()

    def list(self, collection, **params):
        response = self.get(f"/{collection}", **params)
        assert response.status_code == 200, response.text
        return response.json()["items"]


@dataclass
class Organization:
    """North (managed by `manager`) holds North-A (`rep`, `colleague`). South has `south_rep`."""

    company_id: str
    admin: Actor
    manager: Actor
    rep: Actor
    colleague: Actor
    south_rep: Actor
    north_id: str
    north_a_id: str
    south_id: str
    stage_ids: dict[str, str]


def insert_rows(*rows):
    """Insert model instances in order, and return the first."""
    with open_transaction() as session:
        for row in rows:
            session.add(row)
            session.flush()
    return rows[0]


def create_actor(client, company_id, display_name, role=Role.REP):
    email = f"{display_name.split()[0].lower()}@example.com"
    with open_transaction() as session:
        user = User(company_id=UUID(str(company_id)), display_name=display_name, email=email, role=role)
        session.add(user)
        session.flush()
        token = create_session_token(session, user.id)
    return Actor(client, str(user.id), str(company_id), email, token)


def create_organization(client, slug="acme", time_zone="America/New_York", currency="USD"):
    company = Company(
        id=uuid4(),
        name=slug.title(),
        slug=slug,
        time_zone=time_zone,
        currency=currency,
        phone_region="US",
        oidc_issuer="https://login.example.com",
        oidc_client_id="quotaline",
        encrypted_oidc_client_secret=encrypt_text("client-secret"),
    )
    stages = build_default_stages(company.id)
    insert_rows(company, *stages)
    admin = create_actor(client, company.id, "Alex Silva", Role.ADMIN)
    manager = create_actor(client, company.id, "Dana Kim", Role.MANAGER)
    rep = create_actor(client, company.id, "Maya Chen")
    colleague = create_actor(client, company.id, "Tom Okafor")
    south_rep = create_actor(client, company.id, "Ravi Nair")
    north = Territory(id=uuid4(), company_id=company.id, name="North", manager_id=UUID(manager.id))
    north_a = Territory(
        company_id=company.id,
        name="North-A",
        parent_id=north.id,
        member_ids=[UUID(rep.id), UUID(colleague.id)],
    )
    south = Territory(company_id=company.id, name="South", member_ids=[UUID(south_rep.id)])
    insert_rows(north, north_a, south)
    return Organization(
        company_id=str(company.id),
        admin=admin,
        manager=manager,
        rep=rep,
        colleague=colleague,
        south_rep=south_rep,
        north_id=str(north.id),
        north_a_id=str(north_a.id),
        south_id=str(south.id),
        stage_ids={stage.name: str(stage.id) for stage in stages},
    )
