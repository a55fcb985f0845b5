import pytest

LINK = {"title": "Quote", "url": "https://files.example.com/Quote%202027.pdf"}


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Borealis")


def test_document_on_an_opportunity_belongs_to_its_customer(org, customer):
    opportunity = org.rep.create("opportunities", customerId=customer["id"], title="Fleet")

    document = org.rep.create("documents", opportunityId=opportunity["id"], **LINK)

    assert org.colleague.list("documents", customerId=customer["id"]) == [document]


@pytest.mark.parametrize("url", ["javascript:alert(1)", "files.example.com/quote", "https://", "https://a b"])
def test_url_that_is_no_web_address_returns_422(org, customer, url):
    response = org.rep.post("/documents", LINK | {"customerId": customer["id"], "url": url})

    assert response.json()["fieldErrors"] == {"url": "invalid"}


def test_document_without_a_parent_returns_422(org):
    assert org.rep.post("/documents", LINK).json()["fieldErrors"] == {"customerId": "required"}


def test_document_on_an_unreadable_customer_returns_403(org, customer):
    assert org.south_rep.post("/documents", LINK | {"customerId": customer["id"]}).status_code == 403


def test_deleted_document_leaves_the_list(org, customer):
    document = org.rep.create("documents", customerId=customer["id"], **LINK)

    org.rep.delete(f"/documents/{document['id']}", version=1)

    assert org.rep.list("documents") == []
