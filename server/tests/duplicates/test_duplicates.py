import pytest


@pytest.fixture
def customer(org):
    return org.rep.create("customers", name="Ibérica 100% Packaging", phone="(202) 555-0101")


@pytest.fixture
def lead(org):
    return org.rep.create(
        "leads", name="Omar Haddad", company="Cobalt", phone="202.555.0101", email="Omar@example.com"
    )


@pytest.mark.parametrize(
    "params",
    [
        {"name": "  IBÉRICA 100%  packaging "},
        {"phone": "+1 202-555-0101"},
        {"phone": "1 202 555 0101 ext. 4"},
    ],
)
def test_customer_matches_by_name_or_normalized_phone(org, customer, params):
    assert org.rep.get("/duplicates/customers", **params).json() == [customer]


@pytest.mark.parametrize(
    "params", [{}, {"name": "Ibérica"}, {"name": "Ibérica % Packaging"}, {"phone": "(303) 555-0101"}]
)
def test_customer_does_not_match_a_partial_name_or_another_area_code(org, customer, params):
    assert org.rep.get("/duplicates/customers", **params).json() == []


def test_customer_matches_by_a_chinese_name(org):
    customer = org.rep.create("customers", name="华为")

    assert org.rep.get("/duplicates/customers", name="华为").json() == [customer]


def test_placeholder_phone_matches_nothing(org):
    org.rep.create("customers", name="Cobalt", phone="000")

    assert org.rep.get("/duplicates/customers", phone="000").json() == []


def test_customer_warning_omits_an_unreadable_customer(org, customer):
    assert org.south_rep.get("/duplicates/customers", name=customer["name"]).json() == []


def test_customer_being_edited_is_not_its_own_duplicate(org, customer):
    assert org.rep.get("/duplicates/customers", name=customer["name"], excludedId=customer["id"]).json() == []


@pytest.mark.parametrize(
    "params",
    [
        {"phone": "+12025550101"},
        {"email": "omar@EXAMPLE.com"},
        {"name": "omar haddad", "company": "COBALT"},
        {"name": "Omar Haddad"},
    ],
)
def test_lead_matches_by_phone_email_or_name(org, lead, params):
    assert org.rep.get("/duplicates/leads", **params).json() == [lead]


def test_lead_does_not_match_the_same_name_at_another_company(org, lead):
    assert org.rep.get("/duplicates/leads", name="Omar Haddad", company="Alder").json() == []


def test_lead_warning_omits_an_unreadable_lead(org, lead):
    assert org.colleague.get("/duplicates/leads", email="omar@example.com").json() == []


def test_lead_being_edited_is_not_its_own_duplicate(org, lead):
    assert org.rep.get("/duplicates/leads", phone=lead["phone"], excludedId=lead["id"]).json() == []
