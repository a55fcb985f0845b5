"""One valid request for every route, and who may make it.

A value that starts with `@` names a record of the region that the request is about; see `regions.py`.
"""

from dataclasses import dataclass, field

from tests.api.regions import PNG_BYTES

ADMIN = frozenset({"admin"})
NORTH_MANAGERS = ADMIN | {"manager"}
MANAGERS = NORTH_MANAGERS | {"south_manager"}
OWNER_AND_MANAGERS = NORTH_MANAGERS | {"rep"}
NORTH = OWNER_AND_MANAGERS | {"colleague"}
EVERYONE = NORTH | MANAGERS | {"south_rep"}
# Sign-in and inbound leads have credentials of their own, which their own tests cover.
PUBLIC = frozenset({"anonymous"})


@dataclass(frozen=True)
class Case:
    allowed: frozenset[str]
    # The values of the path's parameters, in order.
    path: str = ""
    body: dict | None = None
    query: dict = field(default_factory=dict)
    files: dict | None = None
    # What an allowed caller gets in place of a success, because no outside system is connected.
    refusal_code: str | None = None


def build_crud_cases(collection, record, *, readers, writers, create, update, creators=None, deleters=None):
    return {
        f"GET /{collection}": Case(EVERYONE),
        f"GET /{collection}/{{id}}": Case(readers, record),
        f"POST /{collection}": Case(creators or writers, body=create),
        f"PATCH /{collection}/{{id}}": Case(writers, record, {"version": 1, **update}),
        f"DELETE /{collection}/{{id}}": Case(deleters or writers, record, query={"version": 1}),
    }


UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
LINE_ITEMS = [{"productId": "@product", "quantity": "2"}]
PEOPLE = {"managerId": "@manager", "memberIds": ["@rep"]}
REASSIGNMENT = {"entity": "customers", "recordIds": ["@customer"], "ownerId": "@colleague"}
CSV_FILE = {"file": ("import.csv", b"Name,Email\nOmar Haddad,omar@example.com\n")}

CASES = {
    **build_crud_cases(
        "customers",
        "@unused_customer",
        readers=NORTH,
        writers=NORTH,
        deleters=NORTH_MANAGERS,
        creators=OWNER_AND_MANAGERS,
        create={"name": "New", "ownerId": "@rep", "territoryId": "@territory"},
        update={"name": "New", "ownerId": "@rep", "territoryId": "@territory"},
    ),
    **build_crud_cases(
        "contacts",
        "@contact",
        readers=NORTH,
        writers=NORTH,
        create={"name": "New", "customerId": "@customer"},
        update={"name": "New"},
    ),
    **build_crud_cases(
        "documents",
        "@document",
        readers=NORTH,
        writers=NORTH,
        create={"title": "New", "url": "https://example.com", "opportunityId": "@opportunity"},
        update={"title": "New"},
    ),
    **build_crud_cases(
        "leads",
        "@lead",
        readers=OWNER_AND_MANAGERS,
        writers=OWNER_AND_MANAGERS,
        create={"name": "New", "ownerId": "@rep"},
        update={"name": "New", "ownerId": "@rep"},
    ),
    **build_crud_cases(
        "opportunities",
        "@opportunity",
        readers=NORTH,
        writers=OWNER_AND_MANAGERS,
        create={
            "title": "New",
            "customerId": "@customer",
            "ownerId": "@rep",
            "stageId": "@stage",
            "lineItems": LINE_ITEMS,
        },
        update={"ownerId": "@rep", "stageId": "@stage", "lineItems": LINE_ITEMS},
    ),
    **build_crud_cases(
        "activities",
        "@visit",
        readers=NORTH,
        writers=OWNER_AND_MANAGERS,
        create={"type": "visit", "subject": "New", "ownerId": "@rep", "customerId": "@customer"},
        update={"ownerId": "@rep", "leadId": "@lead", "opportunityId": "@opportunity"},
    ),
    **build_crud_cases(
        "comments",
        "@comment",
        readers=NORTH,
        writers=frozenset({"rep"}),
        creators=NORTH,
        create={"activityId": "@visit", "text": "New", "mentions": ["@rep"]},
        update={"text": "New", "mentions": ["@colleague"]},
    ),
    **build_crud_cases(
        "products",
        "@product",
        readers=EVERYONE,
        writers=MANAGERS,
        create={"code": "NEW", "name": "New", "unitPrice": "1"},
        update={"name": "New"},
    ),
    **build_crud_cases(
        "stages",
        "@unused_stage",
        readers=EVERYONE,
        writers=ADMIN,
        create={"name": "New", "defaultProbability": 10},
        update={"name": "New"},
    ),
    **build_crud_cases(
        "territories",
        "@unused_territory",
        readers=EVERYONE,
        writers=ADMIN,
        create={"name": "New", "parentId": "@territory", **PEOPLE},
        update={"parentId": "@territory", **PEOPLE},
    ),
    **build_crud_cases(
        "targets",
        "@target",
        readers=NORTH,
        writers=NORTH_MANAGERS,
        create={
            "territoryId": "@territory",
            "ownerUserId": "@rep",
            "parentTargetId": "@target",
            "periodType": "year",
            "periodStart": "2027-01-01",
            "amount": "1",
        },
        update={"amount": "5"},
    ),
    "GET /customers/{id}/overview": Case(NORTH, "@customer"),
    "GET /customers/{id}/summary": Case(NORTH, "@customer"),
    "POST /customers/{id}/merge": Case(
        NORTH_MANAGERS, "@customer", {"version": 1, "duplicateId": "@unused_customer", "duplicateVersion": 1}
    ),
    "GET /duplicates/customers": Case(EVERYONE, query={"phone": "202 555 0101"}),
    "GET /duplicates/leads": Case(EVERYONE, query={"email": "lead@example.com"}),
    "GET /history": Case(OWNER_AND_MANAGERS, query={"entity": "leads", "recordId": "@lead"}),
    "GET /leads/counts": Case(EVERYONE),
    "GET /leads/{id}/matching-customers": Case(OWNER_AND_MANAGERS, "@lead"),
    "POST /leads/{id}/convert": Case(
        OWNER_AND_MANAGERS,
        "@lead",
        {"version": 1, "linkCustomerId": "@customer", "opportunity": {"title": "New", "stageId": "@stage"}},
    ),
    "GET /leads/{id}/routing": Case(OWNER_AND_MANAGERS, "@lead", refusal_code="routing_not_pending"),
    "POST /leads/{id}/routing": Case(NORTH_MANAGERS, "@lead", refusal_code="integration_disabled"),
    "GET /opportunities/stage-totals": Case(EVERYONE),
    "POST /opportunities/{id}/compose-link": Case(NORTH, "@opportunity", {}),
    "GET /stage-changes": Case(EVERYONE),
    "GET /stage-changes/{id}": Case(NORTH, "@stage_change"),
    "GET /activities/{id}/mentionable-users": Case(NORTH, "@visit"),
    "POST /activities/{id}/photos": Case(
        OWNER_AND_MANAGERS, "@visit", files={"file": ("photo.png", PNG_BYTES)}
    ),
    "GET /activities/{id}/photos/{photoId}": Case(NORTH, "@visit @photo"),
    # Deleting a photo that the visit lacks succeeds and changes nothing.
    "DELETE /activities/{id}/photos/{photoId}": Case(OWNER_AND_MANAGERS, f"@visit {UNKNOWN_ID}"),
    "GET /feed": Case(EVERYONE),
    "GET /pinned-items": Case(EVERYONE),
    "GET /notifications": Case(EVERYONE),
    "GET /notifications/{id}": Case(frozenset({"rep"}), "@notification"),
    "PATCH /notifications/{id}": Case(
        frozenset({"rep"}), "@notification", {"version": 1, "readAt": "2027-01-01T00:00:00Z"}
    ),
    "POST /notifications/read": Case(EVERYONE, body={"ids": [UNKNOWN_ID]}),
    "PUT /targets/{id}/children": Case(
        NORTH_MANAGERS, "@target", {"version": 1, "children": [{"ownerUserId": "@rep", "amount": "1"}]}
    ),
    "POST /targets/{id}/copy": Case(NORTH_MANAGERS, "@target", {"periodStart": "2028-01-01"}),
    "GET /targets/{id}/progress": Case(NORTH, "@target"),
    "GET /dashboard": Case(EVERYONE),
    "GET /dashboard/opportunities": Case(EVERYONE, query={"figure": "open"}),
    "GET /dashboard/uncommented-visits": Case(EVERYONE),
    "GET /dashboard/at-risk-customers": Case(EVERYONE),
    "POST /reassignments/preview": Case(NORTH_MANAGERS, body=REASSIGNMENT),
    "POST /reassignments": Case(NORTH_MANAGERS, body=REASSIGNMENT),
    "GET /users/{id}/handover": Case(NORTH_MANAGERS, "@rep", query={"ownerId": "@colleague"}),
    "POST /users/{id}/handover": Case(NORTH_MANAGERS, "@rep", {"ownerId": "@colleague"}),
    "GET /territories/customer-counts": Case(EVERYONE),
    "POST /territories/{id}/move-customers": Case(
        ADMIN, "@territory", {"destinationId": "@unused_territory"}
    ),
    "GET /users": Case(EVERYONE),
    "GET /users/{id}": Case(EVERYONE, "@rep"),
    "POST /users": Case(
        ADMIN, body={"displayName": "New", "email": "new@example.com", "territoryIds": ["@territory"]}
    ),
    "PATCH /users/{id}": Case(ADMIN, "@rep", {"version": 1, "territoryIds": ["@unused_territory"]}),
    "POST /users/{id}/invitation": Case(ADMIN, "@rep", refusal_code="mail_not_configured"),
    "POST /imports/{entity}": Case(ADMIN, "customers", files=CSV_FILE),
    **{
        f"GET /exports/{entity}": Case(MANAGERS)
        for entity in ("leads", "customers", "contacts", "opportunities", "activities")
    },
    "GET /me": Case(EVERYONE),
    "PATCH /me": Case(EVERYONE, body={"language": "es"}),
    "GET /sync": Case(EVERYONE),
    "GET /company": Case(EVERYONE),
    "GET /company/options": Case(EVERYONE),
    "PATCH /company": Case(ADMIN, body={"version": 1, "name": "New"}),
    "GET /integrations": Case(ADMIN),
    "GET /integrations/features": Case(EVERYONE),
    "GET /integrations/{kind}": Case(ADMIN, "workflow"),
    "PUT /integrations/{kind}": Case(ADMIN, "workflow", {"enabled": False}),
    "POST /integrations/{kind}/test": Case(ADMIN, "workflow"),
    "GET /integrations/workflow/inbound-token": Case(ADMIN),
    "POST /integrations/workflow/inbound-token": Case(ADMIN, body={"ownerId": "@rep"}),
    "PATCH /integrations/workflow/inbound-token": Case(ADMIN, body={"ownerId": "@rep"}),
    "DELETE /integrations/workflow/inbound-token": Case(ADMIN),
    "GET /integrations/office/files": Case(EVERYONE, refusal_code="integration_disabled"),
    "GET /integrations/analytics/link": Case(MANAGERS, refusal_code="integration_disabled"),
    "DELETE /auth/session": Case(EVERYONE | {"deactivated"}),
    "GET /health": Case(PUBLIC),
    "GET /auth/company": Case(PUBLIC),
    "GET /auth/authorize": Case(
        PUBLIC, query={"redirectUri": "unlisted://", "codeChallenge": "a" * 43, "state": "a"}
    ),
    "GET /auth/callback": Case(PUBLIC, query={"state": "a"}),
    "POST /auth/session": Case(PUBLIC, body={"code": "a", "codeVerifier": "a" * 43}),
    "POST /inbound/leads": Case(PUBLIC, body={"name": "New"}),
}
