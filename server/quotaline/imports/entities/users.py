from collections import defaultdict
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import select

from quotaline.access.records import count_edit
from quotaline.core.search import join_search_text
from quotaline.imports.importer import Importer, ImportJob, RelatedCounts, Values
from quotaline.imports.outcomes import DuplicateRowError, InvalidRowError
from quotaline.imports.rows import Row, check_text
from quotaline.imports.schemas import ImportField
from quotaline.imports.territories import TerritoryLookup
from quotaline.imports.text_fields import NAME, get_email, get_person_name
from quotaline.territories.models import Territory
from quotaline.users.invitations import queue_invitation
from quotaline.users.models import Role, User

ROLE_NAMES = {
    Role.REP: "rep, sales rep, sales representative, salesperson, sales, agent, user, vendedor, comercial",
    Role.MANAGER: "manager, sales manager, team lead, team leader, gerente, responsable",
    Role.ADMIN: "admin, administrator, system administrator, administrador",
}
ROLE_BY_NAME = {name: role for role, names in ROLE_NAMES.items() for name in names.split(", ")}


class UserImporter(Importer):
    required_fields: ClassVar[list[tuple[ImportField, ...]]] = [("name", "firstName", "lastName"), ("email",)]

    def __init__(self, job: ImportJob) -> None:
        super().__init__(job)
        context = job.context
        self.territories = TerritoryLookup(context)
        self.emails = set(
            context.session.scalars(select(User.email).where(User.company_id == context.company.id))
        )
        self.members_by_territory: defaultdict[Territory, dict[UUID, Role]] = defaultdict(dict)

    def build_values(self, row: Row) -> Values:
        email = get_email(row).lower()
        if not email:
            raise InvalidRowError("required", "email")
        if email in self.emails:
            raise DuplicateRowError
        name = check_text("name", get_person_name(row), NAME)
        role = row.get_choice("role", ROLE_BY_NAME, Role.REP)
        user_id = uuid4()
        for territory in self.territories.resolve_territories(row):
            self.members_by_territory[territory][user_id] = role
        self.emails.add(email)
        return {
            "id": user_id,
            "display_name": name,
            "email": email,
            "role": role.value,
            "search_text": join_search_text(name, email),
        }

    def count_related_records(self, rows: list[Values]) -> RelatedCounts:
        return {"territories": len(self.territories.new_territories)}

    def save_rows(self, rows: list[Values]) -> None:
        self.job.insert_rows(User, rows, active=True)
        for territory, role_by_user_id in self.members_by_territory.items():
            self.add_members(territory, role_by_user_id)
        self.territories.save_new_territories()
        for row in rows:
            queue_invitation(self.context, User(display_name=row["display_name"], email=row["email"]))

    def add_members(self, territory: Territory, role_by_user_id: dict[UUID, Role]) -> None:
        """The first manager of a territory without one manages it. Everyone else becomes a member."""
        manager_ids = (user_id for user_id, role in role_by_user_id.items() if role is Role.MANAGER)
        territory.manager_id = territory.manager_id or next(manager_ids, None)
        new_member_ids = [user_id for user_id in role_by_user_id if user_id != territory.manager_id]
        territory.member_ids = sorted([*territory.member_ids, *new_member_ids])
        if territory in self.context.session:
            count_edit(self.context, territory)
