import csv
import io

import pytest

from tests.support.imports import import_file, list_imported
from tests.support.rows import insert_activity, insert_opportunity

ENTITIES = ["leads", "customers", "contacts", "opportunities", "activities"]
CUSTOMER_FIELDS = ("name", "lifecycle", "industry", "phone", "address")
OPPORTUNITY_FIELDS = (
    "title",
    "customerName",
    "amount",
    "currency",
    "probability",
    "expectedClose",
    "closedAt",
    "lostReason",
)


def export_file(actor, entity, **params):
    response = actor.get(f"/exports/{entity}", **params)
    assert response.status_code == 200, response.text
    return response.content


def export_rows(actor, entity, **params):
    return list(csv.DictReader(io.StringIO(export_file(actor, entity, **params).decode("utf-8-sig"))))


def create_record_of_each_entity(org, owner, name):
    customer = owner.create("customers", name=name)
    owner.create("leads", name=name)
    owner.create("contacts", name=name, customerId=customer["id"])
    opportunity = insert_opportunity(org, owner, customer, title=name)
    insert_activity(owner, subject=name, opportunity_id=opportunity.id)


@pytest.mark.parametrize("entity", ENTITIES)
def test_rep_cannot_export(org, entity):
    assert org.rep.get(f"/exports/{entity}").status_code == 403


@pytest.mark.parametrize("entity", ENTITIES)
def test_export_holds_only_what_the_manager_can_read(org, other_org, entity):
    create_record_of_each_entity(org, org.rep, "Visible")
    create_record_of_each_entity(org, org.south_rep, "Hidden")
    create_record_of_each_entity(other_org, other_org.rep, "Hidden")
    (row,) = export_rows(org.manager, entity)
    assert "Visible" in row.values()


@pytest.mark.parametrize("entity", ENTITIES)
def test_export_applies_the_lists_filters(org, entity):
    create_record_of_each_entity(org, org.rep, "Alder")
    create_record_of_each_entity(org, org.rep, "Borealis")
    create_record_of_each_entity(org, org.colleague, "Borealis")
    assert len(export_rows(org.admin, entity, ownerId=org.rep.id, query="boreal")) == 1


def test_export_is_not_truncated_at_a_page_or_a_batch(org):
    import_file(org.rep, "leads", "Name\n" + "".join(f"Lead {number}\n" for number in range(1500)))
    assert [row["Name"] for row in export_rows(org.admin, "leads")] == [f"Lead {n}" for n in range(1500)]


def test_export_starts_with_a_byte_order_mark_and_ends_lines_with_crlf(org):
    content = export_file(org.admin, "leads")
    assert content.startswith(b'\xef\xbb\xbf"Name",') and content.endswith(b"\r\n")


@pytest.mark.parametrize(
    "text", ["=1+1", "+1 202 555 0101", "-2+3", "@SUM(A1)", "03023125101", "8613800000001"]
)
def test_cell_that_a_spreadsheet_would_evaluate_stays_text(org, text):
    org.rep.create("leads", name=text)
    assert export_rows(org.admin, "leads")[0]["Name"] == f"'{text}"


def test_decimal_comma_comes_with_semicolons(org):
    customer = org.rep.create("customers", name="Alder")
    org.rep.create("opportunities", customerId=customer["id"], title="Fleet", amount="1200.50")
    assert b';"1200,50";' in export_file(org.admin, "opportunities", decimalMark="comma")


@pytest.fixture
def source_company(org):
    territory = org.admin.create("territories", name="Iberia / Islands", parentId=org.north_id)
    customers = [
        org.admin.create(
            "customers",
            name='Ibérica "Sur", S.L.',
            phone="+34 600 555 019",
            address="Calle Mayor 1\n28013 Madrid",
            industry="=Packaging",
            ownerId=org.rep.id,
            territoryId=territory["id"],
        ),
        org.rep.create("customers", name="华东机械", phone="02155501010", lifecycle="churned"),
        org.rep.create("customers", name="华东机械", lifecycle="at_risk"),
    ]
    product = org.admin.create("products", code="GR-1", name="Gate reader", unitPrice="450.25")
    opportunities = [
        {"stageId": org.stage_ids["Won"], "lineItems": [{"productId": product["id"], "quantity": "2.5"}]},
        {
            "stageId": org.stage_ids["Lost"],
            "lostReason": "- Price\n- Timing",
            "currency": "JPY",
            "amount": "1200",
        },
        {"probability": 35, "expectedClose": "2099-04-03"},
    ]
    for index, (customer, opportunity) in enumerate(zip(customers, opportunities, strict=True)):
        occurred_at = f"2025-03-0{index + 1}T03:59:59.123456Z"
        org.admin.create(
            "opportunities", customerId=customer["id"], title="Año", occurredAt=occurred_at, **opportunity
        )
        org.admin.create("contacts", customerId=customer["id"], name="Inês", phone="+351 21 555 0101")
    org.rep.create("leads", name="José", company="Ibérica", phone="+34 600", notes="Line 1\nLine 2")
    return org


def describe_company(admin):
    customer_ids = [id_ for (id_,) in list_imported(admin, "customers", "id")]
    return {
        "customers": list_imported(admin, "customers", *CUSTOMER_FIELDS),
        "opportunities": list_imported(admin, "opportunities", *OPPORTUNITY_FIELDS),
        "opportunityCustomers": [
            customer_ids.index(id_) for (id_,) in list_imported(admin, "opportunities", "customerId")
        ],
        "contacts": list_imported(admin, "contacts", "name", "phone"),
        "leads": list_imported(admin, "leads", "name", "company", "phone", "notes"),
        "customerLinks": [(row["Owner"], row["Territory"]) for row in export_rows(admin, "customers")],
        "opportunityLinks": [
            (row["Owner"], row["Stage"], row["Line items"]) for row in export_rows(admin, "opportunities")
        ],
    }


@pytest.mark.parametrize("decimal_mark", ["point", "comma"])
def test_export_imported_into_another_company_gives_the_same_records(source_company, other_org, decimal_mark):
    for entity in ENTITIES[:4]:
        content = export_file(source_company.admin, entity, decimalMark=decimal_mark)
        import_file(other_org.admin, entity, content, bulkActions={"product": "create"})
    assert describe_company(other_org.admin) == describe_company(source_company.admin)


def test_export_imported_into_its_own_company_adds_nothing(source_company):
    admin = source_company.admin
    reports = [import_file(admin, entity, export_file(admin, entity)) for entity in ENTITIES[:4]]
    assert [report["duplicateCount"] for report in reports] == [report["rowCount"] for report in reports]
