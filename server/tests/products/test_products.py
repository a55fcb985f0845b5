import pytest


@pytest.fixture
def product(org):
    return org.manager.create("products", code="GPS-1", name="GPS tracker", unitPrice="19.99")


def test_new_product_is_active_and_in_the_companys_currency(product):
    assert (product["active"], product["currency"]) == (True, "USD")


def test_catalogue_is_read_only_for_a_rep(org, product):
    responses = [
        org.rep.get(f"/products/{product['id']}"),
        org.rep.post("/products", {"code": "A", "name": "A", "unitPrice": "1"}),
        org.rep.update("products", product, unitPrice="1"),
        org.rep.delete(f"/products/{product['id']}", version=1),
    ]

    assert [response.status_code for response in responses] == [200, 403, 403, 403]


@pytest.mark.usefixtures("product")
def test_duplicate_code_is_refused(org):
    response = org.admin.post("/products", {"code": "gps-1", "name": "Copy", "unitPrice": "1"})

    assert response.json()["fieldErrors"] == {"code": "duplicate_product_code"}


def test_other_company_may_use_the_same_code(other_org, product):
    copy = other_org.admin.create("products", code=product["code"], name="Tracker", unitPrice="1")

    assert other_org.admin.list("products") == [copy]


def test_search_matches_the_code(org, product):
    org.manager.create("products", code="SIM-1", name="Data plan", unitPrice="5")

    assert org.rep.list("products", query="gps-") == [product]


def test_active_filter_hides_a_deactivated_product(org, product):
    org.manager.update("products", product, active=False)

    assert org.rep.list("products", active=True) == []


def test_delete_keeps_the_lines_that_name_the_product(org, product):
    customer = org.rep.create("customers", name="Borealis Logistics")
    line_items = [{"productId": product["id"], "quantity": "2"}]
    opportunity = org.rep.create(
        "opportunities", customerId=customer["id"], title="Fleet", lineItems=line_items
    )

    org.manager.delete(f"/products/{product['id']}", version=1)

    updated = org.rep.update("opportunities", opportunity, lineItems=opportunity["lineItems"]).json()
    assert (updated["amount"], org.rep.list("products")) == ("39.98", [])
