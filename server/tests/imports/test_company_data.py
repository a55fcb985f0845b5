"""Users, customers, contacts and products."""

import pytest
from sqlalchemy import select

from quotaline.contacts.models import Contact
from quotaline.core.database import open_transaction
from quotaline.customers.models import Customer
from quotaline.leads.models import Lead
from quotaline.opportunities.models import Opportunity
from quotaline.products.models import Product
from quotaline.users.models import User
from tests.support.imports import import_file, list_errors, list_imported, preview_file, send_file

USERS = (
    "Name,Email,Role,Territory\n"
    "Ana Ruiz,Ana@example.com,Sales Manager,Central\n"
    "Ben Cole,ben@example.com,,Central/Team A\n"
)
FILE_BY_ENTITY = {
    "users": USERS,
    "customers": "Account,Sector,Phone,Address\nIbérica,Packaging,+34 600 555 019,Calle Mayor 1\n",
    "contacts": "Name,Company,Job title,Email,Phone\nInês Duarte,Borealis,COO,i@example.com,202 555 0101\n",
    "products": "Product,Price,Description\nGate reader,450,Lector de portón\n",
}


def find_record(actor, entity, name):
    return actor.list(entity, query=name)[0]


@pytest.mark.parametrize("entity", [*FILE_BY_ENTITY, "opportunities"])
def test_manager_cannot_import_company_data(org, entity):
    assert send_file(org.manager, entity, "Name\nBorealis\n").status_code == 403


@pytest.mark.parametrize("entity", FILE_BY_ENTITY)
def test_second_import_adds_nothing(org, entity):
    reports = [
        import_file(org.admin, entity, FILE_BY_ENTITY[entity], bulkActions={"customer": "create"})
        for _ in range(2)
    ]
    assert (reports[1]["createdCount"], reports[1]["duplicateCount"]) == (0, reports[0]["createdCount"])


def test_search_text_equals_what_each_model_builds(org):
    files = FILE_BY_ENTITY | {
        "leads": FILE_BY_ENTITY["contacts"],
        "opportunities": "Account,Stage,Product,Amount\nBorealis,Discovery,Sensor,5\n",
    }
    for entity, content in files.items():
        import_file(org.admin, entity, content, bulkActions={"customer": "create", "product": "create"})
    with open_transaction() as session:
        for model in (User, Customer, Contact, Product, Lead, Opportunity):
            records = session.scalars(select(model)).all()
            assert records
            assert all(record.search_text == record.build_search_text() for record in records), model


def test_user_path_creates_the_missing_territories(org):
    assert import_file(org.admin, "users", USERS)["relatedCounts"] == {"territories": 2}
    team = find_record(org.admin, "territories", "Team A")
    assert team["parentId"] == find_record(org.admin, "territories", "Central")["id"]
    assert team["memberIds"] == [find_record(org.admin, "users", "Ben")["id"]]


def test_imported_manager_manages_a_territory_without_one(org):
    import_file(org.admin, "users", USERS)
    manager_id = find_record(org.admin, "territories", "Central")["managerId"]
    assert manager_id == find_record(org.admin, "users", "ana@example.com")["id"]


def test_dry_run_changes_no_territory(org):
    territories = org.admin.list("territories")
    preview_file(org.admin, "users", USERS + "Cy Park,cy@example.com,rep,South\n")
    assert org.admin.list("territories") == territories


def test_user_joins_existing_territories_by_name_or_path(org):
    import_file(org.admin, "users", "Name,Email,Territory\nCy Park,cy@example.com,north-a; South\n")
    territory_ids = find_record(org.admin, "users", "Cy Park")["territoryIds"]
    assert set(territory_ids) == {org.north_a_id, org.south_id}


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("Cy Park,,rep,East", "required"),
        ("Cy Park,cy@example.com,wizard,East", "unknown_choice"),
        ("Cy Park,cy@example.com,rep," + "/".join("abcdefghijklm"), "invalid_territory"),
    ],
)
def test_invalid_user_creates_no_territory(org, line, expected_code):
    report = import_file(org.admin, "users", f"Name,Email,Role,Territory\n{line}\n")
    assert (list_errors(report), report["relatedCounts"]) == ([(2, expected_code)], {})


def test_customer_takes_owner_and_territory_from_columns(org):
    content = "Name,Owner,Territory\nAlder,maya chen,North\nBorealis,ravi@example.com,North/North-A\n"
    import_file(org.admin, "customers", content)
    assert list_imported(org.admin, "customers", "ownerId", "territoryId") == [
        (org.rep.id, org.north_id),
        (org.south_rep.id, org.north_a_id),
    ]


def test_customer_takes_the_default_owner_and_territory(org):
    import_file(org.admin, "customers", "Name,Owner\nAlder,\n", ownerId=org.rep.id, territoryId=org.south_id)
    assert list_imported(org.admin, "customers", "ownerId", "territoryId") == [(org.rep.id, org.south_id)]


def test_customer_without_a_territory_column_takes_its_owners_territory(org):
    import_file(org.admin, "customers", "Name,Owner\nAlder,Maya Chen\n")
    assert list_imported(org.admin, "customers", "territoryId") == [(org.north_a_id,)]


@pytest.mark.parametrize(
    "content",
    [
        "Name,Billing Street,Billing City,Billing Zip/Postal Code\nAlder,18 Quay Road,Boston,02110\n",
        'Name,Address,City,Zip\nAlder,"18 Quay Road, Boston, 02110",Boston,02110\n',
    ],
)
def test_address_columns_are_joined(org, content):
    import_file(org.admin, "customers", content)
    assert list_imported(org.admin, "customers", "address") == [("18 Quay Road, Boston, 02110",)]


def test_another_companys_territory_is_no_default(org, other_org):
    assert (
        send_file(org.admin, "customers", "Name\nAlder\n", territoryId=other_org.north_id).status_code == 404
    )


def test_equal_names_with_different_external_ids_are_separate_customers(org):
    assert import_file(org.admin, "customers", "ID,Name\n1,Alder\n2,Alder\n2,Renamed\n")["createdCount"] == 2


def test_external_id_written_as_a_float_is_the_same_id(org):
    assert import_file(org.admin, "customers", "ID,Name\n11,Alder\n11.0,Renamed\n")["duplicateCount"] == 1


def test_external_id_that_lost_digits_is_reported(org):
    assert list_errors(preview_file(org.admin, "customers", "ID,Name\n1.2E+15,Alder\n")) == [
        (2, "digits_lost")
    ]


def test_contact_finds_its_customer_by_external_id(org):
    import_file(org.admin, "customers", "ID,Name\n1,Alder\n2,Alder\n")
    import_file(org.admin, "contacts", "Name,Company,Account ID\nLena,Alder,2\n")
    assert (
        list_imported(org.admin, "contacts", "customerId") == list_imported(org.admin, "customers", "id")[1:]
    )


def test_name_shared_by_two_customers_is_unmatched(org):
    import_file(org.admin, "customers", "ID,Name\n1,Alder\n2,Alder\n")
    assert preview_file(org.admin, "contacts", "Name,Company\nLena,Alder\n")["undecidedCount"] == 1


def test_product_without_a_code_gets_an_unused_one(org):
    import_file(org.admin, "products", "Name,SKU,Price\nSensor,,10\nReader,p-0001,20\n")
    assert list_imported(org.admin, "products", "code") == [("P-0002",), ("p-0001",)]


def test_product_takes_the_currency_in_its_price_header(org):
    import_file(org.admin, "products", 'Name,Price (EUR)\nSensor,"1.200,50"\n')
    assert list_imported(org.admin, "products", "unitPrice", "currency") == [("1200.50", "EUR")]
