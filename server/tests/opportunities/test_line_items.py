import pytest


@pytest.fixture
def product(org):
    return org.manager.create("products", code="GPS-1", name="GPS tracker", unitPrice="19.99")


@pytest.fixture
def opportunity(create_opportunity, product):
    return create_opportunity(lineItems=[{"productId": product["id"], "quantity": "3"}])


def update_lines(org, opportunity, *line_items):
    return org.rep.update("opportunities", opportunity, lineItems=list(line_items))


def test_amount_is_the_total_of_the_lines(opportunity):
    assert opportunity["amount"] == "59.97"


def test_each_line_is_rounded_before_the_sum(org, opportunity, product):
    line_item = {"productId": product["id"], "quantity": "0.5", "unitPrice": "0.05"}

    assert update_lines(org, opportunity, line_item, line_item).json()["amount"] == "0.06"


def test_amount_cannot_be_edited_apart_from_the_lines(org, opportunity):
    response = org.rep.update("opportunities", opportunity, amount="1")

    assert response.json()["fieldErrors"] == {"amount": "amount_from_line_items"}


def test_removing_all_lines_keeps_the_amount(org, opportunity):
    assert update_lines(org, opportunity).json()["amount"] == "59.97"


def test_catalogue_change_does_not_alter_a_line(org, opportunity, product):
    org.manager.update("products", product, name="Tracker 2", unitPrice="99", active=False)

    updated = update_lines(org, opportunity, {"productId": product["id"], "quantity": "100"}).json()

    assert updated["lineItems"] == [
        {"productId": product["id"], "name": "GPS tracker", "quantity": "100", "unitPrice": "19.99"}
    ]


def test_inactive_product_cannot_be_added(org, create_opportunity, product):
    org.manager.update("products", product, active=False)

    response = update_lines(org, create_opportunity(), {"productId": product["id"], "quantity": "1"})

    assert response.json()["fieldErrors"] == {"lineItems.0.productId": "product_inactive"}


def test_price_in_another_currency_is_no_default(org, create_opportunity, product):
    opportunity = create_opportunity(currency="EUR")

    response = update_lines(org, opportunity, {"productId": product["id"], "quantity": "1"})

    assert response.json()["fieldErrors"] == {"lineItems.0.unitPrice": "required"}


def test_other_companys_product_returns_404(org, other_org, opportunity):
    product = other_org.admin.create("products", code="X", name="Secret", unitPrice="1")

    assert update_lines(org, opportunity, {"productId": product["id"], "quantity": "1"}).status_code == 404


def test_total_above_the_maximum_amount_is_refused(org, opportunity, product):
    line_item = {"productId": product["id"], "quantity": "1000000", "unitPrice": "999999999999"}

    assert update_lines(org, opportunity, line_item).json()["fieldErrors"] == {"lineItems": "too_large"}


def test_quantity_must_be_positive(org, opportunity, product):
    response = update_lines(org, opportunity, {"productId": product["id"], "quantity": "0"})

    assert response.json()["fieldErrors"] == {"lineItems.0.quantity": "too_small"}
