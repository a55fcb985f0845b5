import pytest


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis Logistics")


@pytest.fixture
def contact(org, customer):
    return org.rep.create("contacts", customerId=customer["id"], name="Inês Duarte", phone="202 555 0101")


def test_list_filters_by_customer(org, customer, contact):
    other_customer = org.rep.create("customers", name="Cobalt")
    org.rep.create("contacts", customerId=other_customer["id"], name="Omar Haddad")

    assert org.rep.list("contacts", customerId=customer["id"]) == [contact]


def test_search_ignores_accents(org, contact):
    assert org.rep.list("contacts", query="ines") == [contact]


def test_colleague_in_the_customers_territory_edits_a_contact(org, contact):
    updated_contact = org.colleague.update("contacts", contact, title="Fleet manager").json()

    assert (updated_contact["title"], updated_contact["version"]) == ("Fleet manager", 2)


def test_stale_version_returns_409(org, contact):
    org.colleague.update("contacts", contact, title="Fleet manager")

    assert org.rep.update("contacts", contact, title="Buyer").status_code == 409


def test_create_contact_returns_403_when_the_customer_is_unreadable(org, customer):
    assert org.south_rep.post("/contacts", {"customerId": customer["id"], "name": "Ravi"}).status_code == 403


def test_create_contact_returns_404_for_another_companys_customer(other_org, customer):
    response = other_org.admin.post("/contacts", {"customerId": customer["id"], "name": "Ravi"})

    assert response.status_code == 404


def test_rep_of_another_territory_cannot_read_a_contact(org, contact):
    assert org.south_rep.list("contacts") == []
    assert org.south_rep.get(f"/contacts/{contact['id']}").status_code == 403


def test_rep_of_another_territory_cannot_delete_a_contact(org, contact):
    assert org.south_rep.delete(f"/contacts/{contact['id']}", version=1).status_code == 403


def test_delete_removes_the_contact(org, contact):
    org.rep.delete(f"/contacts/{contact['id']}", version=1)

    assert org.rep.list("contacts") == []
